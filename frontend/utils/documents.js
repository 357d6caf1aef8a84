import { z } from 'zod';

import { DOCUMENT_CATEGORIES } from '../data/documentCategories';
import { createChoiceSchema, createRequiredTextSchema } from './fieldSchemas';
import { AGENT_ROLES, isAgent } from './roles';
import { searchItems } from './search';
import { formatTenancyDates } from './tenancies';
import { formatList, joinDetails } from './text';

export const MAX_TITLE_LENGTH = 120;
export const WHOLE_HOUSE = 'wholeHouse';

const SEARCH_OPTIONS = {
  keys: [
    { name: 'title', weight: 2 },
    { name: 'category', getFn: ({ category }) => DOCUMENT_CATEGORIES[category].label },
  ],
  threshold: 0.3,
  ignoreLocation: true,
  ignoreDiacritics: true,
};

/** Return the `documents` that match `searchText` by title or category, best first, allowing for typos. */
export function searchDocuments(documents, searchText) {
  return searchItems(documents, searchText, SEARCH_OPTIONS);
}

/** Return the property's other manager as `user` sees it, or null if a landlord has no agency. */
export function getOtherManager(user, property) {
  if (isAgent(user)) return { name: 'landlord', roles: ['landlord'] };
  return property.agencyId ? { name: 'agent', roles: AGENT_ROLES } : null;
}

const isVisibleToManager = (document, manager) =>
  Boolean(manager?.roles.some((role) => document.visibleTo.includes(role)));

export function getSharingBadge(document, otherManager) {
  const readers = [
    document.isOwned && isVisibleToManager(document, otherManager) && otherManager.name,
    document.tenancyIds.length > 0 && 'tenants',
  ].filter(Boolean);
  if (readers.length > 0) return { label: `Shared with ${formatList(readers)}`, tone: 'success' };
  if (document.isOwned) return { label: 'Private', icon: 'lock-closed' };
  return { label: 'Not shared with tenants' };
}

const WHOLE_HOUSE_OPTION = {
  value: WHOLE_HOUSE,
  icon: 'home-outline',
  label: 'The whole house',
  description: 'Everyone living here now. Not anyone who moves in later.',
};

/** Return an option per tenancy, after one for the whole house if several are active. */
export function getAudienceOptions(tenancies) {
  const options = tenancies.map((tenancy) => ({
    value: tenancy.id,
    icon: 'person-outline',
    label: formatList(tenancy.tenantNames),
    description: joinDetails(tenancy.roomName, formatTenancyDates(tenancy)),
  }));
  const activeCount = tenancies.filter(({ status }) => status === 'active').length;
  return activeCount > 1 ? [WHOLE_HOUSE_OPTION, ...options] : options;
}

export const detailsSchema = z.object({
  title: createRequiredTextSchema('Enter a name for this document.', MAX_TITLE_LENGTH),
  category: createChoiceSchema('Choose a category.'),
});

/** `audience` is a tenancy id, `WHOLE_HOUSE`, or null to leave the existing shares as they are. */
export function createSharingSchema(document, otherFields = {}) {
  const hasShares = Boolean(document?.tenancyIds.length);
  return z
    .object({
      ...otherFields,
      isSharedWithManager: z.boolean(),
      isSharedWithTenants: z.boolean(),
      audience: z.string().nullable(),
    })
    .refine(({ isSharedWithTenants, audience }) => !isSharedWithTenants || hasShares || audience !== null, {
      path: ['audience'],
      message: 'Choose who to share it with.',
    });
}

function getAudience(tenancyIds, openTenancies) {
  const sharedIds = openTenancies.map(({ id }) => id).filter((id) => tenancyIds.includes(id));
  const activeIds = openTenancies.filter(({ status }) => status === 'active').map(({ id }) => id);
  if (tenancyIds.length === 0)
    return activeIds.length === 1 && openTenancies.length === 1 ? activeIds[0] : null;
  if (sharedIds.length === 1) return sharedIds[0];
  return sharedIds.length > 1 && sharedIds.join() === activeIds.join() ? WHOLE_HOUSE : null;
}

/** Return the sharing form's values for `document`, or for a new document if it is null. */
export function getSharingValues(document, otherManager, openTenancies) {
  const tenancyIds = document?.tenancyIds ?? [];
  return {
    isSharedWithManager: Boolean(document) && isVisibleToManager(document, otherManager),
    isSharedWithTenants: tenancyIds.length > 0,
    audience: getAudience(tenancyIds, openTenancies),
  };
}

/** Return the request fields for the sharing form's `values`. Roles that it does not show are kept. */
export function toSharingBody(values, document, otherManager) {
  const editedRoles = ['tenant', ...(otherManager?.roles ?? [])];
  const visibleTo = [
    ...(document?.visibleTo ?? []).filter((role) => !editedRoles.includes(role)),
    ...(values.isSharedWithManager ? otherManager.roles : []),
    ...(values.isSharedWithTenants ? ['tenant'] : []),
  ];
  if (!values.isSharedWithTenants || values.audience === null) return { visibleTo };
  if (values.audience === WHOLE_HOUSE) return { visibleTo, isSharedWithAllTenancies: true };
  return { visibleTo, tenancyId: values.audience };
}
