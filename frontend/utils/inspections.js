export const INSPECTION_TYPES = {
  midTerm: {
    label: 'Mid-term',
    icon: 'home-outline',
    description: 'Every room, the alarms and the meter readings.',
  },
  hmo: {
    label: 'HMO',
    icon: 'people-outline',
    description: 'For a shared house: management duties, occupiers, bedroom sizes and every room.',
  },
  hhsrs: {
    label: 'HHSRS',
    icon: 'shield-checkmark-outline',
    description:
      'The Housing Health and Safety Rating System: 21 hazards, with a score for each one you find.',
  },
};

export const GOOD_RATING = 4;
export const MAX_ITEM_COUNT = 1000;
export const MAX_PHOTO_COUNT = 600;

const CONDITION_RATINGS = [
  { value: 1, label: 'Very poor', tone: 'danger' },
  { value: 2, label: 'Poor', tone: 'danger' },
  { value: 3, label: 'Fair', tone: 'warning' },
  { value: GOOD_RATING, label: 'Good', tone: 'success' },
  { value: 5, label: 'Excellent', tone: 'success' },
];
const ALARM_RATINGS = [
  { value: 1, label: 'Not working', tone: 'danger' },
  { value: GOOD_RATING, label: 'Working', tone: 'success' },
];

const MEASUREMENT_FORMATTERS = {
  meter: ({ meterReading }) => meterReading,
  occupancy: ({ occupierCount }) => occupierCount?.toString(),
  bedroomSize: ({ areaSquareMetres }) => areaSquareMetres && `${areaSquareMetres} m²`,
};

export const getInspectionTitle = ({ type }) => `${INSPECTION_TYPES[type].label} inspection`;

export const isRatedKind = (kind) => !(kind in MEASUREMENT_FORMATTERS);

export const getRatingOptions = (kind) => (kind === 'alarm' ? ALARM_RATINGS : CONDITION_RATINGS);

/** Return the `{value, label, tone}` of `rating`, or undefined for an unrated item. */
export function getRatingOption(kind, rating) {
  if (!rating) return undefined;
  return kind === 'alarm' ? ALARM_RATINGS[rating > 2 ? 1 : 0] : CONDITION_RATINGS[rating - 1];
}

/** Return the Badge props of the item's rating or measurement, or undefined if it was not inspected. */
export function getResultBadge(item) {
  if (!isRatedKind(item.kind)) {
    const label = MEASUREMENT_FORMATTERS[item.kind](item);
    return label ? { label, tone: item.needsAction ? 'danger' : 'info' } : undefined;
  }
  const option = getRatingOption(item.kind, item.rating);
  if (option) return { label: option.label, tone: option.tone };
  return item.hazard ? { label: 'Hazard found', tone: 'danger' } : undefined;
}

export const isInspected = (item) => getResultBadge(item) !== undefined;

/** Return a `{name, items, inspectedCount}` per room, in the order of each room's first item. */
export function groupByRoom(items) {
  const names = [...new Set(items.map(({ room }) => room))];
  return names.map((name) => {
    const roomItems = items.filter(({ room }) => room === name);
    return { name, items: roomItems, inspectedCount: roomItems.filter(isInspected).length };
  });
}

/** Return the file id or LocalFile of an element of `photoFileIds`, which may be an upload reference. */
export const toPhoto = (reference) => reference.upload?.file ?? reference;
