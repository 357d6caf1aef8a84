import * as fc from 'fast-check';

import {
  addCalendarDays,
  formatDate,
  formatDateTime,
  formatRelativeDate,
  formatRelativeTime,
  getDaysUntil,
} from '../dates';

const NOW = '2027-07-10T12:00:00Z';

test('a calendar date is formatted as it is', () => {
  expect(formatDate('2027-03-10')).toBe('10 March 2027');
});

test.each([
  ['2027-01-10T23:30:00Z', '10 January 2027 at 23:30'],
  ['2027-07-10T23:30:00Z', '11 July 2027 at 00:30'],
  ['2027-03-28T01:00:00.123456+00:00', '28 March 2027 at 02:00'],
])('the instant %s is read in London', (instant, expectedText) => {
  expect(formatDateTime(instant)).toBe(expectedText);
});

test.each([
  ['2027-07-10T12:00:30Z', 'Just now'],
  ['2027-07-10T11:59:00Z', '1 minute ago'],
  ['2027-07-10T09:30:00Z', '2 hours ago'],
  ['2027-07-09T08:00:00Z', 'Yesterday'],
  ['2027-07-05T12:00:00Z', '5 days ago'],
  ['2027-05-01T12:00:00Z', '1 May 2027'],
])('%s is %p', (instant, expectedText) => {
  expect(formatRelativeTime(instant, NOW)).toBe(expectedText);
});

test('today changes at midnight in London', () => {
  expect(formatRelativeDate('2027-07-11', '2027-07-10T22:59:00Z')).toBe('Tomorrow');
  expect(formatRelativeDate('2027-07-11', '2027-07-10T23:00:00Z')).toBe('Today');
});

test('counting days reverses adding them, across clock changes', () => {
  const isReversible = (dayCount) =>
    getDaysUntil(addCalendarDays('2027-03-27', dayCount), '2027-03-27') === dayCount;
  fc.assert(fc.property(fc.integer({ min: -800, max: 800 }), isReversible), { seed: 1 });
});
