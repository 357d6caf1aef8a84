import postTowns from '../../data/postTowns.json';
import { lookUpPostcode } from '../postcodeLookup';

test.each([
  ['ls62ab', ['Leeds'], 'england'],
  ['LS29 ', ['Ilkley'], 'england'],
  ['SW1A 1AA', ['London'], 'england'],
  ['M3 5AN', ['Manchester', 'Salford'], 'england'],
  ['SY23 1AA', ['Aberystwyth', 'Llanon', 'Llanrhystud'], 'wales'],
  ['G12 8QQ', ['Glasgow'], 'scotland'],
  ['BT48 6AA', ['Londonderry'], 'northernIreland'],
  ['TD15 1AA', ['Berwick-upon-Tweed'], null],
  ['JE2 3AB', [], null],
])('%p suggests %p and the nation %p', (text, towns, nation) => {
  expect(lookUpPostcode(text)).toMatchObject({ towns, nation });
});

test.each(['', 'LS', 'LS1', 'Leeds'])('%p is too incomplete to look up', (text) => {
  expect(lookUpPostcode(text)).toBeNull();
});

test('the table has all 121 UK areas, each a well-formed list of towns and districts', () => {
  const entries = Object.values(postTowns).flatMap((towns) => towns.split('; '));

  expect(Object.keys(postTowns)).toHaveLength(121);
  expect(entries.filter((entry) => !/^[A-Z][A-Za-z' -]+ \d+([-,]\d+)*$/.test(entry))).toEqual([]);
});
