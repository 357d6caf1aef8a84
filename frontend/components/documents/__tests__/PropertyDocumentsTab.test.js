import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPage, failWithNetworkError, getRequests } from '../../../../tests/support/mockApi';
import { createUser, renderScreen } from '../../../../tests/support/render';
import { chooseSheetAction } from '../../../../tests/support/sheets';
import PropertyDocumentsTab from '../PropertyDocumentsTab';

const LICENCE = {
  id: 'document-1',
  createdAt: '2027-01-10T12:00:00Z',
  title: 'HMO licence',
  category: 'licence',
  visibleTo: [],
  tenancyIds: [],
  isOwned: true,
};

function renderTab(api) {
  return renderScreen(() => <PropertyDocumentsTab property={{ id: 'property-1', agencyId: 'agency-1' }} />, {
    user: createUser('agentAdmin'),
    api: { 'GET /documents': createPage([LICENCE]), 'GET /tenancies': createPage([]), ...api },
  });
}

async function chooseDocumentAction(name) {
  fireEvent.press(await screen.findByRole('button', { name: 'Options for HMO licence' }));
  await chooseSheetAction(name);
}

test('a search reaches documents on later pages', async () => {
  const laterPage = createPage([{ ...LICENCE, id: 'document-2', title: 'Boiler manual' }]);
  await renderTab({
    'GET /documents': ({ params }) => (params.cursor ? laterPage : createPage([LICENCE], 'next')),
  });

  fireEvent.changeText(await screen.findByLabelText('Search documents'), 'boiler');

  expect(await screen.findByText('Boiler manual')).toBeOnTheScreen();
});

test('the landlord switch shares with that role', async () => {
  await renderTab({ 'PATCH /documents/document-1': LICENCE });
  await chooseDocumentAction('Who can see this');

  fireEvent.press(await screen.findByRole('switch', { name: 'The landlord' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText('Sharing saved.');
  expect(getRequests('PATCH /documents/document-1')[0].body).toEqual({ visibleTo: ['landlord'] });
});

test('a failed rename keeps the typed name', async () => {
  await renderTab({ 'PATCH /documents/document-1': failWithNetworkError });
  await chooseDocumentAction('Rename');

  fireEvent.changeText(await screen.findByLabelText('Name'), 'Licence 2027');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText(/couldn’t reach Fanlight/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Licence 2027');
});

test('deleting asks first', async () => {
  await renderTab({ 'DELETE /documents/document-1': '' });
  await chooseDocumentAction('Delete');
  await screen.findByText('Delete this document?');
  expect(getRequests('DELETE /documents/document-1')).toEqual([]);

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  await waitFor(() => expect(getRequests('DELETE /documents/document-1')).toHaveLength(1));
});

test('a signed agreement has no options', async () => {
  await renderTab({
    'GET /documents': createPage([{ ...LICENCE, isOwned: false, isProtected: true, isSharingLocked: true }]),
  });

  await screen.findByText('HMO licence');
  expect(screen.queryByRole('button', { name: /Options/ })).toBeNull();
});
