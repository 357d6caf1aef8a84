import { REPAIR_CATEGORIES } from '../data/repairCategories';

export const OPEN_STATUSES = ['reported', 'acknowledged', 'inProgress'];
export const UNCLOSED_STATUSES = [...OPEN_STATUSES, 'resolved'];

/** In the order in which a repair passes through them. */
export const STATUS_BADGES = {
  reported: { label: 'Reported', tone: 'warning' },
  acknowledged: { label: 'Acknowledged', tone: 'info' },
  inProgress: { label: 'In progress', tone: 'info' },
  resolved: { label: 'Marked as fixed', tone: 'success' },
  closed: { label: 'Closed', tone: 'neutral' },
};

export const URGENCIES = {
  emergency: {
    label: 'Emergency',
    tone: 'danger',
    icon: 'warning-outline',
    description:
      'Someone could get hurt or the home is being damaged: a burst pipe, a gas smell, no way to lock up.',
  },
  urgent: {
    label: 'Urgent',
    tone: 'warning',
    icon: 'alarm-outline',
    description:
      'It’s safe, but can’t wait long: no hot water, a broken fridge, a leak you can catch in a bucket.',
  },
  routine: {
    label: 'Routine',
    tone: 'info',
    icon: 'calendar-outline',
    description: 'You can live with it for now: a dripping tap, a loose handle, a sticking door.',
  },
};

export const URGENCY_OPTIONS = Object.entries(URGENCIES).map(([value, urgency]) => ({ value, ...urgency }));

export const CATEGORY_OPTIONS = Object.entries(REPAIR_CATEGORIES).map(([value, { label, icon }]) => ({
  value,
  label,
  icon,
}));

export const isOpen = ({ status }) => OPEN_STATUSES.includes(status);

/** Return the statuses that `repair` has yet to reach. */
export function getUpcomingStatuses({ status }) {
  const statuses = Object.keys(STATUS_BADGES);
  return statuses.slice(statuses.indexOf(status) + 1);
}

/** Return the queued report `entry` in the shape of a list row, with local files as its photos. */
export function toQueuedRepair({ body, preview, createdAt }) {
  const photoFileIds = body.photoFileIds.map(({ upload }) => upload.file);
  return { ...body, ...preview, createdAt, photoFileIds, status: 'reported' };
}
