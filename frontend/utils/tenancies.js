import { formatShortDate } from './dates';

export const END_REASON_LABELS = {
  tenantNotice: 'Tenant gave notice',
  mutualAgreement: 'Agreed with the tenant',
  possession: 'Possession notice or order',
  sharerReplaced: 'Change of sharer',
  other: 'Another reason',
};

const PHASE_BADGES = {
  draft: { label: 'Draft', tone: 'neutral' },
  awaitingSignature: { label: 'Waiting for signatures', tone: 'warning' },
  upcoming: { label: 'Signed, not started', tone: 'info' },
  active: { label: 'Active', tone: 'success' },
  ending: { label: 'Ending', tone: 'warning' },
  ended: { label: 'Ended', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

/** Return the status, refined to `upcoming` (signed, not started) or `ending` (active, with an end date). */
export function getTenancyPhase({ status, signedAt, endDate }) {
  if (status === 'awaitingSignature' && signedAt) return 'upcoming';
  return status === 'active' && endDate ? 'ending' : status;
}

export function getTenancyBadge(tenancy) {
  return PHASE_BADGES[getTenancyPhase(tenancy)];
}

export function isUnsigned(tenancy) {
  return ['draft', 'awaitingSignature'].includes(getTenancyPhase(tenancy));
}

export function isClosed({ status }) {
  return status === 'ended' || status === 'cancelled';
}

/** "Room 2, 14 Ash Grove" */
export function formatHomeName({ roomName, address1, address }) {
  return [roomName, address1 ?? address.address1].filter(Boolean).join(', ');
}

/** "Since 1 Mar 2026", "From 1 Mar 2027" or "1 Mar 2026 to 28 Feb 2027". */
export function formatTenancyDates({ status, startDate, endDate }) {
  if (endDate) return `${formatShortDate(startDate)} to ${formatShortDate(endDate)}`;
  return `${status === 'active' ? 'Since' : 'From'} ${formatShortDate(startDate)}`;
}
