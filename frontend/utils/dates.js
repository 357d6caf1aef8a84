import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatCount } from './text';

// A `value` in this module is a calendar date ("2027-03-10"), an ISO instant or a Date.
// Instants are read in Europe/London, whatever the device's time zone.

const ISO_DATE_LENGTH = 10;
const MINUTE_MS = 60_000;

const londonFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Europe/London',
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});

function getLondonParts(instant) {
  const [day, month, year, hour, minute] = londonFormat.format(new Date(instant)).match(/\d+/g);
  return { isoDate: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

/** Return the London calendar date of `value` as "YYYY-MM-DD". */
export function getLondonDate(value) {
  return value.length === ISO_DATE_LENGTH ? value : getLondonParts(value).isoDate;
}

/** Return today's London date as "YYYY-MM-DD". */
export function getToday() {
  return getLondonDate(new Date());
}

/** Return a Date at device-local midnight on the calendar date of `value`. */
export function toLocalDate(value) {
  return parseISO(getLondonDate(value));
}

/** Return the device-local year, month and day of `localDate` as "YYYY-MM-DD". */
export function toIsoDate(localDate) {
  return format(localDate, 'yyyy-MM-dd');
}

export function addCalendarDays(value, dayCount) {
  return toIsoDate(addDays(toLocalDate(value), dayCount));
}

/** Return the calendar days from `now` to `value`; negative when `value` is in the past. */
export function getDaysUntil(value, now = new Date()) {
  return differenceInCalendarDays(toLocalDate(value), toLocalDate(now));
}

/** "10 March 2027" */
export function formatDate(value) {
  return format(toLocalDate(value), 'd MMMM yyyy');
}

/** "Wednesday 10 March 2027" */
export function formatDateWithWeekday(value) {
  return format(toLocalDate(value), 'EEEE d MMMM yyyy');
}

/** "10 Mar 2027" */
export function formatShortDate(value) {
  return format(toLocalDate(value), 'd MMM yyyy');
}

/** "14:05" */
export function formatTime(instant) {
  return getLondonParts(instant).time;
}

/** "10 March 2027 at 14:05" */
export function formatDateTime(instant) {
  return `${formatDate(instant)} at ${formatTime(instant)}`;
}

/** "Today", "Tomorrow", "Yesterday", "In 5 days" or "5 days ago"; the date beyond 30 days. */
export function formatRelativeDate(value, now = new Date()) {
  const dayCount = getDaysUntil(value, now);
  if (Math.abs(dayCount) > 30) return formatDate(value);
  if (dayCount > 1) return `In ${dayCount} days`;
  if (dayCount < -1) return `${-dayCount} days ago`;
  return ['Yesterday', 'Today', 'Tomorrow'][dayCount + 1];
}

/** "Just now", "5 minutes ago" or "2 hours ago"; as `formatRelativeDate` beyond 24 hours. */
export function formatRelativeTime(instant, now = new Date()) {
  const minuteCount = Math.floor((new Date(now) - new Date(instant)) / MINUTE_MS);
  if (minuteCount < 1) return 'Just now';
  if (minuteCount < 60) return `${formatCount(minuteCount, 'minute')} ago`;
  if (minuteCount < 24 * 60) return `${formatCount(Math.floor(minuteCount / 60), 'hour')} ago`;
  return formatRelativeDate(instant, now);
}

/** Limits `isoDate` to the optional inclusive bounds. */
export function clampDate(isoDate, minimumDate, maximumDate) {
  if (minimumDate && isoDate < minimumDate) return minimumDate;
  return maximumDate && isoDate > maximumDate ? maximumDate : isoDate;
}
