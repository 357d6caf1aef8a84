import { formatRent } from './money';
import { isAgent } from './roles';
import { formatCount, joinDetails } from './text';

export const NATION_LABELS = {
  england: 'England',
  wales: 'Wales',
  scotland: 'Scotland',
  northernIreland: 'Northern Ireland',
};

export const PROPERTY_TYPE_LABELS = {
  house: 'House',
  flat: 'Flat',
  bungalow: 'Bungalow',
  maisonette: 'Maisonette',
  studio: 'Studio',
};

/** Each certificate's expiry and status are the property's fields `${key}Expiry` and `${key}Status`. */
export const CERTIFICATES = [
  { key: 'gasSafety', shortName: 'Gas', name: 'Gas safety record', icon: 'flame-outline' },
  { key: 'epc', shortName: 'EPC', name: 'Energy certificate (EPC)', icon: 'leaf-outline' },
  { key: 'eicr', shortName: 'EICR', name: 'Electrical report (EICR)', icon: 'flash-outline' },
];

export const CERTIFICATE_STATUS_BADGES = {
  inDate: { label: 'In date', tone: 'success' },
  dueSoon: { label: 'Due soon', tone: 'warning' },
  expired: { label: 'Expired', tone: 'danger' },
  missing: { label: 'Missing', tone: 'warning' },
  notApplicable: { label: 'Not needed', tone: 'neutral' },
};

/** The wizard's sections in order. A landlord owns what they add, so they have no owner step. */
export function getWizardSectionNames(user) {
  return ['address', 'details', 'certificates', ...(isAgent(user) ? ['owner'] : [])];
}

/** Return the 1-based step at which `user` resumes `draft`. */
export function getResumeStep(draft, user) {
  return Math.min(draft.wizardStep, getWizardSectionNames(user).length);
}

export function isLet({ tenantNames }) {
  return tenantNames.length > 0;
}

export function getPropertyBadge(property) {
  if (property.status === 'draft') return { label: 'Draft', tone: 'neutral' };
  if (property.status === 'archived') return { label: 'Archived', tone: 'neutral' };
  if (isLet(property)) return { label: 'Let', tone: 'success' };
  return property.hasUpcomingTenancy
    ? { label: 'Being let', tone: 'info' }
    : { label: 'Vacant', tone: 'warning' };
}

/** "House · 5 beds · HMO" */
export function formatPropertyKind({ type, bedrooms, isHmo }) {
  const showsBedrooms = bedrooms > 0 && type !== 'studio';
  return joinDetails(
    PROPERTY_TYPE_LABELS[type],
    showsBedrooms && formatCount(bedrooms, 'bed'),
    isHmo && 'HMO',
  );
}

/** "£1,300.00 a month"; with both weekly and monthly lets, the two totals. */
export function formatTotalRent({ monthlyRentPence, weeklyRentPence }) {
  return [
    monthlyRentPence > 0 && formatRent(monthlyRentPence, 'monthly'),
    weeklyRentPence > 0 && formatRent(weeklyRentPence, 'weekly'),
  ]
    .filter(Boolean)
    .join(' + ');
}
