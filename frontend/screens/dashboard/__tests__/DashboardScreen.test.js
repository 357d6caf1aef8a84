import { fireEvent, screen } from '@testing-library/react-native';

import { createUser, renderScreen } from '../../../../tests/support/render';
import DashboardScreen from '../DashboardScreen';

const EMPTY_DASHBOARD = {
  propertyCount: 0,
  compliantPropertyCount: 0,
  activeTenancyCount: 0,
  monthlyRentRollPence: 0,
  openMaintenanceCount: 0,
  ordersAwaitingReplyCount: 0,
  agreementsAwaitingSignatureCount: 0,
  tasks: [],
  hasMoreTasks: false,
};
const TASK = {
  priority: 1,
  refId: 'p1',
  propertyId: 'p1',
  propertyAddress: '14 Albion Terrace',
  dueDate: '2027-01-04',
};

function renderDashboard(values) {
  return renderScreen(DashboardScreen, {
    user: createUser('landlord'),
    api: { 'GET /dashboard': { ...EMPTY_DASHBOARD, ...values } },
  });
}

test('Add property on the empty dashboard opens the wizard', async () => {
  const { navigations } = await renderDashboard();

  fireEvent.press(await screen.findByRole('button', { name: 'Add property' }));

  expect(navigations).toMatchObject([{ name: 'PropertyWizard' }]);
});

test('the rent roll is shown in pounds', async () => {
  await renderDashboard({ propertyCount: 1, monthlyRentRollPence: 102410 });

  expect(await screen.findByText('£1,024.10')).toBeOnTheScreen();
});

test('a task is worded for its kind', async () => {
  await renderDashboard({ propertyCount: 1, tasks: [{ ...TASK, kind: 'gasSafetyExpired' }] });

  expect(await screen.findByText('Gas safety record has expired')).toBeOnTheScreen();
});

test('a task of an unknown kind is still listed', async () => {
  await renderDashboard({ propertyCount: 1, tasks: [{ ...TASK, kind: 'unknownKind' }] });

  expect(await screen.findByText('14 Albion Terrace')).toBeOnTheScreen();
});

function renderAdminDashboard(agency, values) {
  return renderScreen(DashboardScreen, {
    user: createUser('agentAdmin'),
    api: { 'GET /dashboard': { ...EMPTY_DASHBOARD, ...values }, 'GET /agency': agency },
  });
}

test('the admin of a new agency is offered the team’s invites', async () => {
  const { navigations } = await renderAdminDashboard({ address: null, logoFileId: null });

  fireEvent.press(await screen.findByRole('button', { name: 'Invite your team' }));

  expect(navigations).toMatchObject([{ name: 'AgencySettings' }]);
});

test('a missing office address is the only setup step once there are properties', async () => {
  await renderAdminDashboard({ address: null, logoFileId: null }, { propertyCount: 1 });

  expect(await screen.findByText('Add your office address')).toBeOnTheScreen();
  expect(screen.queryByText('Add your logo')).toBeNull();
});

test('a new urgent repair is labelled urgent, not overdue', async () => {
  await renderDashboard({ propertyCount: 1, tasks: [{ ...TASK, kind: 'urgentRepairReported' }] });

  expect(await screen.findByText('Urgent')).toBeOnTheScreen();
});
