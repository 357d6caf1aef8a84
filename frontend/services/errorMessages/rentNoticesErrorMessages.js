import { formatDate } from '../../utils/dates';

export const rentNoticesErrorMessages = {
  agreedDateTooEarly: 'An agreed date can’t be earlier than the date on the notice.',
  agreedRentOutOfRange:
    'Enter a rent above the current one, up to the proposed one. To keep the current rent, withdraw the notice.',
  agreementUnchanged: 'Enter a lower rent or choose a later date than the notice proposed.',
  decisionDateOutOfRange: 'Choose a date between the service of the notice and today.',
  form4aNotApplicable: 'Form 4A doesn’t apply to this tenancy. Go back and record the change instead.',
  form4aRequired: 'This rent can only change through a Form 4A notice. Go back and serve one.',
  increaseHistoryFixed: 'An increase has been recorded since you opened this. Go back and start again.',
  noPendingRentChange: 'That change has already started or been cancelled.',
  noticeInvalid:
    'This notice would not be valid, so nothing was served. Fix the problem shown and try again.',
  rentChangeTooEarly: ({ previousDate }) => `Choose a date after ${formatDate(previousDate)}.`,
  noticeServedAtEmail:
    'A rent increase notice went to this address. If it’s wrong, withdraw the notice and serve a new one. If not, change it once the new rent starts.',
  rentIncreasePending: 'A change of rent is waiting to start. Withdraw or cancel it first.',
  rentUnchanged: 'That is the current rent. Enter the new one.',
};
