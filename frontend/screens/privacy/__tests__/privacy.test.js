import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../../tests/support/actions';
import { createPage, failWith, getRequests } from '../../../../tests/support/mockApi';
import { renderScreen } from '../../../../tests/support/render';
import DataExportScreen from '../DataExportScreen';
import DeleteAccountScreen from '../DeleteAccountScreen';
import PrivacyNoticeScreen from '../PrivacyNoticeScreen';

const PREVIEW = {
  erasureDate: '2027-02-06',
  liveTenancyCount: 0,
  selfManagedPropertyCount: 0,
  agencyManagedPropertyCount: 0,
  isSupplier: false,
  openOrderCount: 0,
  agencies: [],
};

test.each([
  [{ liveTenancyCount: 1 }, 'Your tenancy does not end'],
  [{ selfManagedPropertyCount: 2 }, 'We archive 2 properties'],
  [{ agencies: [{ name: 'Harbour', isClosing: true, successorName: null }] }, 'Harbour closes'],
  [{ agencies: [{ name: 'Harbour', isClosing: false, successorName: 'Tom' }] }, /Tom becomes its admin/],
])('deletion explains the effect of %j', async (overrides, expectedText) => {
  await renderScreen(DeleteAccountScreen, {
    api: { 'GET /me/deletion-preview': { ...PREVIEW, ...overrides } },
  });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('declining the confirmation requests no deletion', async () => {
  await renderScreen(DeleteAccountScreen, { api: { 'GET /me/deletion-preview': PREVIEW } });
  await pressButton('Delete my account');
  await pressButton('Keep my account');

  await waitFor(() => expect(screen.queryByText('Delete your account?')).toBeNull());
  expect(getRequests('POST /me/deletion-request')).toEqual([]);
});

test('a failed export says to try again', async () => {
  const dataExport = { id: 'export-1', status: 'failed', fileId: null };
  await renderScreen(DataExportScreen, {
    api: { 'GET /me/exports': createPage([dataExport]), 'GET /me/exports/export-1': dataExport },
  });

  expect(await screen.findByText(/Ask for a new export/)).toBeOnTheScreen();
});

test('the notice is readable when its contact cannot be loaded', async () => {
  await renderScreen(PrivacyNoticeScreen, { api: { 'GET /privacy-contact': failWith(404, 'notFound') } });

  await waitFor(() => expect(getRequests('GET /privacy-contact')).toHaveLength(1));
  expect(await screen.findByText('Have it erased')).toBeOnTheScreen();
});
