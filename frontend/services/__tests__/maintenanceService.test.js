import { createPage, failWith, failWithNetworkError, mockApi } from '../../../tests/support/mockApi';
import { fetchReportableHomes } from '../maintenanceService';
import { removePersistedQueries } from '../queryPersistence';

const SCOPE_KEY = 'user-1/membership-1';
const HOMES = [{ propertyId: 'property-1', emergencyPhone: '0113 496 0123' }];

beforeEach(async () => {
  mockApi({ 'GET /maintenance-homes': createPage(HOMES) });
  await fetchReportableHomes(SCOPE_KEY);
  mockApi({ 'GET /maintenance-homes': failWithNetworkError });
});

test('the stored homes are returned when the server cannot be reached', async () => {
  expect(await fetchReportableHomes(SCOPE_KEY)).toEqual(HOMES);
});

test('the stored homes are not returned after a refusal', async () => {
  mockApi({ 'GET /maintenance-homes': failWith(403) });

  await expect(fetchReportableHomes(SCOPE_KEY)).rejects.toMatchObject({ status: 403 });
});

test('sign-out removes the stored homes', async () => {
  await removePersistedQueries('user-1');

  await expect(fetchReportableHomes(SCOPE_KEY)).rejects.toMatchObject({ code: 'networkError' });
});
