import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { failWith, failWithNetworkError } from '../../../tests/support/mockApi';
import { createUser, renderWithProviders } from '../../../tests/support/render';
import { AppText } from '../../components/ui';
import { useAuth } from '../../contexts/AuthContext';

function UserName() {
  return <AppText>{useAuth().user?.name ?? 'Signed out'}</AppText>;
}

test('a stored session opens without a connection', async () => {
  await renderWithProviders(<UserName />, { api: { 'GET /me': failWithNetworkError } });

  expect(screen.getByText('Lena Marsh')).toBeOnTheScreen();
});

test('a 401 signs the user out and removes only their stored data', async () => {
  await AsyncStorage.setItem('queryCache/user-1/other-membership', '{}');
  await AsyncStorage.setItem('queryCache/user-2/membership', '{}');

  await renderWithProviders(<UserName />, { api: { 'GET /me': failWith(401) } });

  expect(await screen.findByText('Signed out')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await AsyncStorage.getAllKeys()).toEqual(['queryCache/user-2/membership']),
  );
});

test('the stored queries of a membership that has ended are removed', async () => {
  await AsyncStorage.setItem('queryCache/user-1/former-agency', '{}');
  const user = createUser('landlord', {
    memberships: [{ id: 'former-agency' }, { id: 'membership-landlord' }],
  });

  await renderWithProviders(<UserName />, { user, api: { 'GET /me': createUser('landlord') } });

  await waitFor(async () => expect(await AsyncStorage.getItem('queryCache/user-1/former-agency')).toBeNull());
});
