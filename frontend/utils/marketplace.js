import { z } from 'zod';

import postTowns from '../data/postTowns.json';
import { SERVICE_TYPES } from '../data/serviceTypes';
import { searchItems } from './search';

export const AWAITING_REPLY_STATUSES = ['requested', 'dateProposed'];
export const OPEN_STATUSES = [...AWAITING_REPLY_STATUSES, 'accepted'];

const SEARCH_OPTIONS = {
  keys: [
    'supplierName',
    'description',
    { name: 'service', weight: 2, getFn: ({ serviceType }) => SERVICE_TYPES[serviceType].label },
    { name: 'keywords', getFn: ({ serviceType }) => SERVICE_TYPES[serviceType].keywords },
  ],
  threshold: 0.3,
  ignoreLocation: true,
  ignoreDiacritics: true,
};
const SERVICE_ORDER = Object.keys(SERVICE_TYPES);

/** Return the matches for `searchText`, best first, or without one all `offerings` in display order. */
export function searchOfferings(offerings, searchText) {
  if (searchText.trim()) return searchItems(offerings, searchText, SEARCH_OPTIONS);
  return SERVICE_ORDER.flatMap((type) => offerings.filter(({ serviceType }) => serviceType === type));
}

export function isCertificateService(serviceType) {
  return SERVICE_TYPES[serviceType]?.deliverable === 'certificate';
}

export function canInviteSupplier(user) {
  return ['agentAdmin', 'landlord'].includes(user.role);
}

export function getOrderBadge({ status, isVisitMissed, hasFailed }, user) {
  const isSupplier = user.role === 'supplier';
  if (hasFailed) return { label: 'Check failed', tone: 'danger' };
  if (status === 'accepted' && isVisitMissed) return { label: 'No access', tone: 'danger' };
  return {
    requested: { label: isSupplier ? 'Needs your reply' : 'Waiting for supplier', tone: 'warning' },
    dateProposed: { label: isSupplier ? 'Waiting for customer' : 'New date proposed', tone: 'warning' },
    accepted: { label: 'Accepted', tone: 'info' },
    completed: { label: 'Completed', tone: 'success' },
    declined: { label: 'Declined', tone: 'danger' },
    cancelled: { label: 'Cancelled', tone: 'neutral' },
  }[status];
}

/** Split "ls, HG yo" into distinct upper-case words. */
function parseAreas(text) {
  return [...new Set(text.toUpperCase().match(/[^\s,;]+/g))];
}

export const coverageAreasSchema = z
  .string()
  .transform(parseAreas)
  .pipe(
    z.array(z.string()).superRefine((areas, context) => {
      const invalidArea = areas.find((area) => !(area in postTowns));
      if (!invalidArea) return;
      const message = `${invalidArea} isn’t a postcode area. Use only the first letters, like LS for LS6 2AB.`;
      context.addIssue({ code: 'custom', message });
    }),
  );
