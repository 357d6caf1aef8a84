import { formatCount } from '../../utils/text';

const NEW_CODE_PROMPT = 'Ask for a new one below.';

function describeIncorrectCode({ remainingAttemptCount }) {
  if (remainingAttemptCount === 0)
    return `That code isn’t right, and that was its last try. ${NEW_CODE_PROMPT}`;
  const tries = formatCount(remainingAttemptCount, 'try', 'tries');
  return `That code isn’t right. You have ${tries} left.`;
}

function describeCodeLimit({ retryAfterSeconds }) {
  const minuteCount = Math.ceil(retryAfterSeconds / 60);
  const delay = minuteCount === 1 ? 'a minute' : `${minuteCount} minutes`;
  return `You’ve asked for too many codes. Try again in ${delay}.`;
}

export const accountsErrorMessages = {
  accountDisabled: 'This account has been closed and is being deleted.',
  agencyAlreadyAppointed: 'An agency already manages this property.',
  alreadyStaff: 'This person is already on your team.',
  appointmentPending: 'You’ve already asked an agency. Withdraw that request first.',
  codeExpired: `That code has expired. ${NEW_CODE_PROMPT}`,
  codeIncorrect: describeIncorrectCode,
  codeLocked: `That code has had too many tries. ${NEW_CODE_PROMPT}`,
  codeUsed: `That code has already been used. ${NEW_CODE_PROMPT}`,
  contactAlreadyJoined: 'This person has already joined Fanlight with their own email address.',
  contactEmailMismatch: 'That isn’t the address saved for this person. Change their details first.',
  inviteAddressMismatch: 'This invite was sent to a different email address.',
  inviteExpired: 'This invite has expired. Ask for a new one.',
  inviteNotFound: 'This link isn’t a current invite. Use the newest email that you were sent.',
  inviteRevoked: 'This invite was cancelled or replaced. Use the newest email, or ask for a new one.',
  inviteUsed: 'This invite has already been used.',
  lastAdmin: 'Your agency needs at least one admin. Make someone else an admin first.',
  noAppointment: 'This appointment has already ended.',
  ownerAppointedAgency:
    'This owner appointed you, so they keep their access. You can end the appointment instead.',
  ownerNotJoined: 'The owner has no Fanlight account. Invite them first, or archive the property.',
  propertyNotAppointable: 'This property is a draft or has been archived.',
  tooManyCodes: describeCodeLimit,
};
