import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../../tests/support/actions';
import { createPage, getRequests, mockApi } from '../../../../tests/support/mockApi';
import { createUser, renderScreen } from '../../../../tests/support/render';
import { chooseSheetAction } from '../../../../tests/support/sheets';
import MaintenanceDetailScreen from '../MaintenanceDetailScreen';
import MaintenanceEditScreen from '../MaintenanceEditScreen';
import { REPAIR } from './repairFixtures';

const PATH = '/maintenance-requests/repair-1';
const TENANCY = {
  id: 'tenancy-1',
  propertyId: REPAIR.propertyId,
  status: 'active',
  startDate: '2026-03-01',
  tenantNames: ['Siân Evans'],
};

function renderRepair(Component, role, changes = {}) {
  return renderScreen(Component, {
    user: createUser(role),
    params: { requestId: REPAIR.id },
    api: {
      [`GET ${PATH}`]: { ...REPAIR, ...changes },
      [`GET ${PATH}/assignees`]: createPage([]),
      'GET /tenancies': createPage([TENANCY]),
      [`POST ${PATH}/share`]: REPAIR,
      [`PATCH ${PATH}`]: REPAIR,
      [`POST ${PATH}/comments`]: {},
      [`POST ${PATH}/reopen`]: REPAIR,
    },
  });
}

const expectBody = (route, expectedBody) =>
  waitFor(() => expect(getRequests(route).map(({ body }) => body)).toEqual([expectedBody]));

test('a tenant reopens a repair with a note', async () => {
  await renderRepair(MaintenanceDetailScreen, 'tenant', {
    status: 'resolved',
    allowedActions: ['confirm', 'reopen'],
  });
  await pressButton('It’s not fixed');
  fireEvent.changeText(await screen.findByLabelText('What’s still wrong?'), 'Still dripping');
  await pressButton('Reopen repair');

  await expectBody(`POST ${PATH}/reopen`, { note: 'Still dripping' });
});

test('a comment written offline is pending', async () => {
  const { setOnline } = await renderRepair(MaintenanceDetailScreen, 'tenant');
  fireEvent.changeText(await screen.findByLabelText('Add a comment'), 'It is worse');
  await setOnline(false);
  await pressButton('Send comment');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(screen.getByText('It is worse')).toBeOnTheScreen();
});

test('a note on an unshared repair is internal by default', async () => {
  await renderRepair(MaintenanceDetailScreen, 'landlord', { tenancies: [] });
  fireEvent.changeText(await screen.findByLabelText('Add a comment'), 'Quoted £95');
  await pressButton('Save note');

  await expectBody(`POST ${PATH}/comments`, { id: expect.any(String), body: 'Quoted £95', isInternal: true });
});

test('a manager shares an unshared repair with a tenancy', async () => {
  await renderRepair(MaintenanceDetailScreen, 'landlord', { tenancies: [] });
  await pressButton('Repair options');
  await chooseSheetAction('Share with tenants');
  fireEvent.press(await screen.findByRole('radio', { name: /Siân Evans/ }));
  await pressButton('Share');

  await expectBody(`POST ${PATH}/share`, { tenancyId: TENANCY.id });
});

test('a comment no longer defaults to internal once the repair is shared', async () => {
  await renderRepair(MaintenanceDetailScreen, 'landlord', { tenancies: [] });
  await screen.findByRole('button', { name: 'Save note' });
  await pressButton('Repair options');
  await chooseSheetAction('Share with tenants');
  mockApi({ [`GET ${PATH}`]: REPAIR, [`POST ${PATH}/share`]: REPAIR });

  await pressButton('Share');

  expect(await screen.findByRole('button', { name: 'Send comment' })).toBeOnTheScreen();
});

test('editing arrangements sends only the changed field', async () => {
  await renderRepair(MaintenanceEditScreen, 'agentStaff');
  fireEvent.changeText(await screen.findByLabelText('Contractor'), 'Aire Plumbing');
  await pressButton('Save');

  await expectBody(`PATCH ${PATH}`, { contractorName: 'Aire Plumbing' });
});
