import { formatList, getInitials } from '../text';

test.each([
  ['Łukasz Żak', 'ŁŻ'],
  ['mary anne smith', 'MS'],
  ['A & B <Lettings>', 'AL'],
  ['Cher', 'C'],
  ['', ''],
])('the initials of %p are %p', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

test('a list is joined with commas and a final "and"', () => {
  expect([['A'], ['A', 'B'], ['A', 'B', 'C']].map(formatList)).toEqual(['A', 'A and B', 'A, B and C']);
});
