import { addCalendarDays, formatDate } from '../../utils/dates';
import { formatPence } from '../../utils/money';

function describeOverlap({ roomName, status, startDate, endDate }) {
  const subject = roomName ?? 'This home';
  if (endDate) {
    const nextDate = formatDate(addCalendarDays(endDate, 1));
    return `${subject} is let from ${formatDate(startDate)} to ${formatDate(endDate)}. Another tenancy can start on ${nextDate}.`;
  }
  if (status === 'active') {
    return `${subject} has been let since ${formatDate(startDate)}. Record that tenancy’s end date first.`;
  }
  return `${subject} already has a tenancy starting on ${formatDate(startDate)}. Finish or cancel that one first.`;
}

export const tenanciesErrorMessages = {
  depositAboveCap: ({ capPence }) => `The deposit can’t be more than ${formatPence(capPence)} at this rent.`,
  duplicateTenantEmail: 'Each tenant needs their own email address.',
  endBeforeStart: ({ startDate }) => `Choose a date on or after the start, ${formatDate(startDate)}.`,
  endNotAtPeriodBoundary: ({ validEndDate }) =>
    `Your notice must end on a rent day or the day before. The next such date is ${formatDate(validEndDate)}.`,
  noSharerChanged: 'Choose who is leaving, or add someone who is moving in.',
  noSharerStaying:
    'At least one tenant must stay. If everyone is leaving, record the end of the tenancy instead.',
  periodStartTooLate: 'Choose a rent day that is no more than one rent period away.',
  propertyNotActive: 'Finish adding this property, or restore it from the archive, before you add tenants.',
  rentIncreaseOutsideTenancy: 'A past rent increase must fall between the start of the tenancy and today.',
  rentIncreasesOutOfOrder: 'The first increase can’t be later than the latest one.',
  startDateTooLate: 'This tenancy has started, so choose today or an earlier date.',
  successorStartsTooEarly: ({ startDate }) =>
    `Choose a date after the current tenancy’s start, ${formatDate(startDate)}.`,
  tenancyAlreadyEnding:
    'This tenancy is already due to end. Message your landlord or agent to change the date.',
  tenancyAlreadySigned: 'Everyone has signed, so these terms can no longer be changed.',
  tenancyOverlap: describeOverlap,
  tenantEmailMissing: 'Enter an email address, so that this tenant can sign.',
  tenantNoticeTooShort: ({ validEndDate }) =>
    `The earliest date you can choose is ${formatDate(validEndDate)}.`,
  tooManyTenants: ({ limit }) => `A tenancy can have up to ${limit} tenants, counting those who are staying.`,
};
