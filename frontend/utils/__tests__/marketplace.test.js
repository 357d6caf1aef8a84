import { coverageAreasSchema } from '../marketplace';

test.each([
  ['ls, HG yo', ['LS', 'HG', 'YO']],
  ['B; b,BS,', ['B', 'BS']],
  [' ', []],
])('coverage text %j gives %j', (text, expectedAreas) => {
  expect(coverageAreasSchema.parse(text)).toEqual(expectedAreas);
});

test.each(['LS6', 'QQ', 'LEEDS'])('%s is named as an invalid area', (area) => {
  expect(coverageAreasSchema.safeParse(`HG, ${area}`).error.issues[0].message).toContain(area);
});
