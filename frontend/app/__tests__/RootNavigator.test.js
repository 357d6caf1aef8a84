import { act, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { Text } from 'react-native';

import { getRequests } from '../../../tests/support/mockApi';
import { createUser, renderWithProviders } from '../../../tests/support/render';
import { useAuth } from '../../contexts/AuthContext';
import { RootNavigator } from '../RootNavigator';

jest.mock('../../components/notifications/LiveUpdates', () => () => null);
jest.mock('../tabs', () => ({ TABS_BY_ROLE: {} }));
jest.mock('../TabNavigator', () => ({}));
jest.mock('../routes', () => ({
  routes: [
    { name: 'Home', path: 'home' },
    { name: 'Agreement', path: 'agreements/:agreementId' },
  ].map((route) => ({ ...route, roles: ['landlord', 'tenant'], component: MockScreen })),
}));

function MockScreen({ route }) {
  return <Text>{`${useAuth().user.role} ${route.name}`}</Text>;
}

const memberships = ['landlord', 'tenant'].map((role) => ({ id: `membership-${role}`, role }));
const SWITCH_ROUTE = 'POST /me/memberships/membership-tenant/activate';

function launchApp(launchUrl = null) {
  let user = createUser('landlord', { memberships });
  Linking.getInitialURL.mockResolvedValueOnce(launchUrl);
  return renderWithProviders(<RootNavigator />, {
    user,
    api: { 'GET /me': () => user, [SWITCH_ROUTE]: () => (user = createUser('tenant', { memberships })) },
  });
}

test('a link that launches the app opens in the role that it names', async () => {
  await launchApp('fanlight://agreements/1?role=tenant');

  expect(await screen.findByText('tenant Agreement')).toBeOnTheScreen();
});

test('a link that reaches the running app opens in the role that it names', async () => {
  await launchApp();

  await act(async () =>
    Linking.addEventListener.mock.lastCall[1]({ url: 'fanlight://agreements/1?role=tenant' }),
  );

  expect(await screen.findByText('tenant Agreement')).toBeOnTheScreen();
});

test.each(['landlord', 'supplier'])('a link for the role %s opens without a switch', async (role) => {
  await launchApp(`fanlight://agreements/1?role=${role}`);

  expect(await screen.findByText('landlord Agreement')).toBeOnTheScreen();
  expect(getRequests(SWITCH_ROUTE)).toEqual([]);
});
