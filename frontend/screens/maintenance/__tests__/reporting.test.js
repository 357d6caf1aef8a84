import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { pressButton } from '../../../../tests/support/actions';
import { createPage, failWithNetworkError, getRequests } from '../../../../tests/support/mockApi';
import { createUser, renderScreen } from '../../../../tests/support/render';
import MaintenanceListScreen from '../MaintenanceListScreen';
import TenantRepairFormScreen from '../TenantRepairFormScreen';
import { HOME, REPAIR } from './repairFixtures';

const ONLINE = {
  user: createUser('tenant'),
  api: { 'GET /maintenance-homes': createPage([HOME]), 'POST /maintenance-requests': REPAIR },
};
const OFFLINE = {
  user: ONLINE.user,
  isOnline: false,
  api: { 'GET /maintenance-homes': failWithNetworkError },
};

async function chooseOption(name) {
  fireEvent.press(await screen.findByRole('radio', { name }));
  await pressButton('Continue');
}

async function describeProblem() {
  fireEvent.changeText(await screen.findByLabelText('What’s wrong?'), 'Water everywhere');
}

/** Restart offline, after the query cache has expired. */
async function restartOffline(Component) {
  screen.unmount();
  await AsyncStorage.removeItem('queryCache/user-1/membership-tenant');
  return renderScreen(Component, OFFLINE);
}

test('a report is sent for the tenant’s own tenancy', async () => {
  await renderScreen(TenantRepairFormScreen, ONLINE);
  await chooseOption('Plumbing');
  await chooseOption(/Routine/);
  await describeProblem();
  await pressButton('Send report');

  await waitFor(() => expect(getRequests('POST /maintenance-requests')).toHaveLength(1));
  expect(getRequests('POST /maintenance-requests')[0].body).toMatchObject({
    propertyId: HOME.propertyId,
    tenancyId: HOME.tenancyId,
    category: 'plumbing',
    urgency: 'routine',
    description: 'Water everywhere',
  });
});

test('a tenant with two homes reports for the chosen one', async () => {
  const otherHome = {
    ...HOME,
    propertyId: 'property-2',
    tenancyId: 'tenancy-2',
    address1: '3 Orchard Close',
  };
  const api = { ...ONLINE.api, 'GET /maintenance-homes': createPage([HOME, otherHome]) };
  await renderScreen(TenantRepairFormScreen, { ...ONLINE, api });
  await pressButton(/Which home/);
  fireEvent.press(await screen.findByRole('radio', { name: otherHome.address1 }));
  await chooseOption('Plumbing');
  await chooseOption(/Routine/);
  await describeProblem();
  await pressButton('Send report');

  await waitFor(() =>
    expect(getRequests('POST /maintenance-requests')).toMatchObject([
      { body: { propertyId: 'property-2', tenancyId: 'tenancy-2' } },
    ]),
  );
});

test('a missing category is an error until one is chosen', async () => {
  await renderScreen(TenantRepairFormScreen, ONLINE);
  await pressButton('Continue');
  await screen.findByText('Choose what the problem is with.');
  fireEvent.press(screen.getByRole('radio', { name: 'Pests' }));

  await waitFor(() => expect(screen.queryByText('Choose what the problem is with.')).toBeNull());
});

test('gas offers the gas emergency line before any other question', async () => {
  await renderScreen(TenantRepairFormScreen, ONLINE);
  await chooseOption('Gas');
  await pressButton('Call 0800 111 999');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:0800111999');
});

test('Back returns to the previous step', async () => {
  await renderScreen(TenantRepairFormScreen, ONLINE);
  await chooseOption('Plumbing');
  await screen.findByText('How urgent is it?');
  await pressButton('Back');

  expect(await screen.findByRole('radio', { name: 'Plumbing' })).toBeChecked();
});

test('an unfinished report resumes at its step after a restart', async () => {
  await renderScreen(TenantRepairFormScreen, ONLINE);
  await chooseOption('Plumbing');
  await chooseOption(/Routine/);
  await describeProblem();
  await restartOffline(TenantRepairFormScreen);

  expect(await screen.findByDisplayValue('Water everywhere')).toBeOnTheScreen();
});

test('a queued emergency says that it is unsent and whom to phone', async () => {
  await renderScreen(TenantRepairFormScreen, ONLINE);
  await screen.findByRole('radio', { name: 'Plumbing' });
  const { navigations } = await restartOffline(TenantRepairFormScreen);
  await chooseOption('Plumbing');
  await chooseOption(/Emergency/);
  await screen.findByText('Stay safe first');
  await pressButton('Continue');
  await describeProblem();
  await pressButton('Send report');
  await waitFor(() => expect(navigations).toHaveLength(1));
  await restartOffline(MaintenanceListScreen);

  expect(await screen.findByText('This emergency has not been sent')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Call 0113 496 0123' })).toBeOnTheScreen();
});
