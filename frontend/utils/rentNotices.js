import { addCalendarDays, formatDate, getToday } from './dates';
import { formatPence, formatRent } from './money';

export const SERVICE_METHODS = {
  email: { label: 'Email', phrase: 'by email', icon: 'mail-outline' },
  handDelivery: { label: 'Hand delivery', phrase: 'by hand', icon: 'hand-left-outline' },
  post: { label: 'Post', phrase: 'by post', icon: 'paper-plane-outline' },
};

export const WITHDRAW_DIALOG = {
  title: 'Withdraw this notice?',
  message:
    'The rent stays as it is, and a new notice needs a fresh two months. If it was served on paper, write to the tenants as well.',
  confirmLabel: 'Withdraw',
  isDestructive: true,
};

const PHASE_BADGES = {
  sending: { label: 'Sending', tone: 'warning' },
  toDeliver: { label: 'Being delivered', tone: 'warning' },
  served: { label: 'Served', tone: 'info' },
  accepted: { label: 'Accepted', tone: 'success' },
  challenged: { label: 'Challenged', tone: 'warning' },
  settled: { label: 'Settled', tone: 'success' },
  applied: { label: 'In effect', tone: 'success' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral' },
  notServed: { label: 'Not served', tone: 'danger' },
  lapsed: { label: 'Lapsed', tone: 'neutral' },
};

/** Return whether the day on which the tenants must receive an open paper notice is not yet over. */
export function isPaperDue({ isOpen, serviceMethod, servedDate }) {
  return isOpen && serviceMethod !== 'email' && servedDate >= getToday();
}

/** Return the status, refined by whether the notice has been delivered, settled or applied. */
function getNoticePhase(notice) {
  if (notice.appliedAt) return 'applied';
  if (!notice.isOpen) return ['withdrawn', 'notServed'].includes(notice.status) ? notice.status : 'lapsed';
  if (notice.isAwaitingEmail) return 'sending';
  if (notice.outcome) return 'settled';
  return isPaperDue(notice) && notice.status === 'served' ? 'toDeliver' : notice.status;
}

/** A tenant sees their own part in a served notice, in place of the legal term. */
export function getNoticeBadge(notice) {
  const phase = getNoticePhase(notice);
  const ownRecipient = notice.recipients?.find(({ isCaller }) => isCaller);
  if (phase !== 'served' || !ownRecipient) return PHASE_BADGES[phase];
  return ownRecipient.response === 'accepted'
    ? { label: 'You accepted', tone: 'success' }
    : { label: 'For you to answer', tone: 'info' };
}

/** "Up £100.00 (7.7%)", "Down £50.00 (3.8%)" or "No change". */
export function formatRentDifference(previousPence, newPence) {
  if (newPence === previousPence) return 'No change';
  const differencePence = Math.abs(newPence - previousPence);
  const percentage = ((100 * differencePence) / previousPence).toFixed(1);
  return `${newPence > previousPence ? 'Up' : 'Down'} ${formatPence(differencePence)} (${percentage}%)`;
}

/** "£1,400.00 a month from 10 March 2027": the settled rent if there is one, otherwise the proposal. */
export function formatNewRent(notice) {
  const rent = formatRent(notice.newRentPence ?? notice.proposedRentPence, notice.rentPeriod);
  return `${rent} from ${formatDate(notice.newRentStartDate ?? notice.effectiveDate)}`;
}

/** The last day on which the tribunal can receive an application. */
export function formatTribunalDeadline({ effectiveDate }) {
  return formatDate(addCalendarDays(effectiveDate, -1));
}

/** "by post on 12 January 2027" */
export function formatService({ serviceMethod, servedDate }) {
  return `${SERVICE_METHODS[serviceMethod].phrase} on ${formatDate(servedDate)}`;
}

/** Return what the notice's phase means for a manager or, if `isTenant`, for a tenant. */
export function describeNotice(notice, isTenant) {
  const currentRent = formatRent(notice.currentRentPence, notice.rentPeriod);
  const newRent = formatNewRent(notice);
  const deadline = formatTribunalDeadline(notice);
  const waitingMessage = isTenant
    ? `If you do nothing, the rent becomes ${newRent}. To challenge it, the tribunal must receive your application by ${deadline}.`
    : `Unless a tenant challenges it, the rent becomes ${newRent}.`;
  const messages = {
    sending: isTenant
      ? 'The notice is being emailed to you. It has no effect unless it is sent today.'
      : 'We’re emailing each tenant. If an email can’t be sent today, we’ll tell you and the notice will have no effect.',
    toDeliver: waitingMessage,
    served: waitingMessage,
    accepted: `Every tenant has accepted. The rent becomes ${newRent}.`,
    challenged: isTenant
      ? `The rent stays at ${currentRent} for now. Telling your landlord is not a tribunal application: the tribunal must receive form MR1 by ${deadline}, or the new rent applies.`
      : `The rent stays at ${currentRent} until you record the outcome. The tribunal must receive any application by ${deadline}.`,
    settled: `The rent becomes ${newRent}.`,
    applied: `The rent became ${newRent}.`,
    withdrawn: 'This notice was withdrawn, so it does not change the rent.',
    notServed: isTenant
      ? 'This notice was not served on every tenant, so it does not change the rent.'
      : `The email did not reach every tenant on ${formatDate(notice.servedDate)}, so this notice has no effect. Check the addresses, or serve a new one on paper.`,
    lapsed: 'The tenancy ended before the new rent started.',
  };
  return messages[getNoticePhase(notice)];
}
