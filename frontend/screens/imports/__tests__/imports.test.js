import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { failWith, getRequests } from '../../../../tests/support/mockApi';
import { createUser, renderScreen } from '../../../../tests/support/render';
import ImportDetailScreen from '../ImportDetailScreen';

const PROBLEM = {
  rowNumber: 4,
  column: 'Postcode',
  code: 'invalidPostcode',
  value: 'BS1',
  explanation: 'Enter the whole postcode.',
};

function renderImport(changes, api = {}) {
  const record = {
    id: 'import-1',
    status: 'ready',
    fileName: 'portfolio.csv',
    columns: [
      { index: 0, heading: 'Address', example: '3 Orchard Close', field: 'address1' },
      { index: 1, heading: 'Key number', example: '12', field: null },
    ],
    errors: [],
    errorCount: 0,
    rejectedRowCount: 0,
    propertyCount: 4,
    draftCount: 0,
    tenancyCount: 4,
    tenantCount: 5,
    landlordCount: 3,
    existingPropertyCount: 0,
    existingTenancyCount: 0,
    ...changes,
  };
  return renderScreen(ImportDetailScreen, {
    user: createUser('agentAdmin'),
    params: { importId: record.id },
    api: { 'GET /imports/import-1': record, ...api },
  });
}

test('a problem is named with its row, column and value', async () => {
  await renderImport({ errors: [PROBLEM], errorCount: 1, rejectedRowCount: 1 });

  expect(await screen.findByText('Row 4 · Postcode')).toBeOnTheScreen();
  expect(screen.getByText('“BS1”')).toBeOnTheScreen();
});

test('unused columns are listed', async () => {
  await renderImport();

  expect(await screen.findByText('Not used: Key number')).toBeOnTheScreen();
});

test('a file with a missing column cannot be confirmed', async () => {
  await renderImport({ errors: [{ ...PROBLEM, code: 'columnMissing' }], errorCount: 1 });

  expect(await screen.findByRole('button', { name: 'Match columns' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Confirm|Import/ })).toBeNull();
});

test('a failed confirmation can be tried again', async () => {
  await renderImport({}, { 'POST /imports/import-1/confirm': failWith(503, 'databaseUnavailable') });

  fireEvent.press(await screen.findByRole('button', { name: 'Confirm import' }));

  await waitFor(() => expect(getRequests('POST /imports/import-1/confirm')).toHaveLength(1));
  await waitFor(() => expect(screen.getByRole('button', { name: 'Confirm import' })).not.toBeBusy());
});

test('a failed import names its cause', async () => {
  await renderImport({
    status: 'failed',
    failure: { code: 'severalSheets', details: { sheetNames: ['North', 'South'] } },
  });

  expect(await screen.findByText(/The sheets North and South/)).toBeOnTheScreen();
});

test('a tenancy without a landlord offers to choose an owner', async () => {
  const errors = [{ ...PROBLEM, code: 'landlordMissing' }];
  const { navigations } = await renderImport({ errors, errorCount: 1, rejectedRowCount: 1 });

  fireEvent.press(await screen.findByRole('button', { name: /Choose an owner/ }));

  expect(navigations).toMatchObject([{ name: 'ImportOwner', params: { importId: 'import-1' } }]);
});
