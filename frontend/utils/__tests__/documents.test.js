import { WHOLE_HOUSE, getOtherManager, getSharingValues, searchDocuments, toSharingBody } from '../documents';

const LANDLORD = getOtherManager({ role: 'agentAdmin' }, {});
const ROOMS = ['room-1', 'room-2', 'room-3'].map((id) => ({ id, status: 'active' }));
const DOCUMENTS = [
  { title: 'CP12 2027', category: 'gasSafety' },
  { title: 'Siân’s deposit certificate', category: 'other' },
];

test.each([
  ['gas', 'CP12 2027'],
  ['certifcate', 'Siân’s deposit certificate'],
  ['sian', 'Siân’s deposit certificate'],
])('a search for "%s" finds "%s"', (searchText, expectedTitle) => {
  expect(searchDocuments(DOCUMENTS, searchText).map(({ title }) => title)).toEqual([expectedTitle]);
});

test('a new document is private', () => {
  expect(toSharingBody(getSharingValues(null, LANDLORD, ROOMS.slice(0, 1)), null, LANDLORD)).toEqual({
    visibleTo: [],
  });
});

test('a house of rooms has no default audience', () => {
  expect(getSharingValues(null, LANDLORD, ROOMS).audience).toBeNull();
});

test('a share with every current tenancy is shown as the whole house', () => {
  const document = { visibleTo: ['tenant'], tenancyIds: ['room-3', 'room-2', 'room-1'] };

  expect(getSharingValues(document, LANDLORD, ROOMS).audience).toBe(WHOLE_HOUSE);
});

test.each([[['room-1', 'room-2']], [['ended']]])(
  'saving a share with %j unchanged adds no newcomer',
  (tenancyIds) => {
    const document = { visibleTo: ['tenant'], tenancyIds };

    const body = toSharingBody(getSharingValues(document, LANDLORD, ROOMS), document, LANDLORD);

    expect(body).toEqual({ visibleTo: ['tenant'] });
  },
);
