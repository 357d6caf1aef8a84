import { screen } from '@testing-library/react-native';

import { failWith } from '../../../../tests/support/mockApi';
import { renderScreen } from '../../../../tests/support/render';
import InviteScreen from '../InviteScreen';

const PENDING_INVITE = {
  email: 'lena@example.test',
  role: 'tenant',
  status: 'pending',
  inviterName: 'Harbour Lettings',
  propertyAddress: '12 Albion Street',
};

test.each([
  ['has expired', { status: 'expired' }, 'This invite has expired'],
  ['has been used', { status: 'accepted' }, 'This invite has been used'],
  ['is for another address', { email: 'sam@example.test' }, 'This invite is for another address'],
])('an invite that %s says so and cannot be accepted', async (_, overrides, expectedTitle) => {
  await renderScreen(InviteScreen, {
    params: { token: 'abc' },
    api: { 'GET /invites/abc/preview': { ...PENDING_INVITE, ...overrides } },
  });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Accept invite' })).toBeNull();
});

test('an unknown invite offers a way to Home', async () => {
  await renderScreen(InviteScreen, {
    params: { token: 'abc' },
    api: { 'GET /invites/abc/preview': failWith(404, 'inviteNotFound') },
  });

  expect(await screen.findByRole('button', { name: 'Go to Home' })).toBeOnTheScreen();
});
