import * as fc from 'fast-check';

import { formatPence, formatPenceInput, parsePence } from '../money';

const OPTIONS = { seed: 1 };
const anyPence = fc.integer({ min: 0, max: 100_000_000 });

test.each([
  ['1300', 130_000],
  ['1,300.5', 130_050],
  ['£1,300.50', 130_050],
  ['£1,024.10', 102_410],
  [' £ 19.99 ', 1999],
  ['.5', 50],
  ['12.', 1200],
  ['0', 0],
])('%p parses to %p pence', (text, expectedPence) => {
  expect(parsePence(text)).toBe(expectedPence);
});

test.each([
  '',
  '£',
  '.',
  '-5',
  '1.234',
  '13,00',
  '1,30',
  '1.300,50',
  '0,500',
  '1e3',
  '1 300',
  '9'.repeat(20),
])('%p is not an amount', (text) => {
  expect(parsePence(text)).toBeNull();
});

test('pence are formatted with grouping and two decimals', () => {
  expect([5, 102_410, 100_000_000, -150].map(formatPence)).toEqual([
    '£0.05',
    '£1,024.10',
    '£1,000,000.00',
    '-£1.50',
  ]);
});

test.each([formatPence, formatPenceInput])('parsing reverses %p', (formatAmount) => {
  fc.assert(
    fc.property(anyPence, (pence) => parsePence(formatAmount(pence)) === pence),
    OPTIONS,
  );
});

test('any text parses to null or to a non-negative integer', () => {
  const anyText = fc.string({ unit: fc.constantFrom(...'0123456789£,. -e') });
  fc.assert(
    fc.property(anyText, (text) => {
      const pence = parsePence(text);
      return pence === null || (Number.isSafeInteger(pence) && pence >= 0);
    }),
    OPTIONS,
  );
});
