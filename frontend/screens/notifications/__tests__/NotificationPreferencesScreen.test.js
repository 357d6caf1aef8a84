import { fireEvent, screen } from '@testing-library/react-native';

import { createFakePushService } from '../../../../dev/adapters/createFakePushService';
import { createPage, failWith } from '../../../../tests/support/mockApi';
import { renderScreen } from '../../../../tests/support/render';
import { getErrorMessage } from '../../../services/errorMessages';
import NotificationPreferencesScreen from '../NotificationPreferencesScreen';

const api = {
  'GET /me/notification-preferences': createPage([
    { category: 'messages', isPushEnabled: true, isEmailEnabled: true },
  ]),
};

test('a change that is not stored moves the switch back', async () => {
  const error = { status: 500, code: 'internalError' };
  await renderScreen(NotificationPreferencesScreen, {
    api: { ...api, 'PATCH /me/notification-preferences': failWith(error.status, error.code) },
  });

  fireEvent.press(await screen.findByRole('switch', { name: 'Messages' }));
  await screen.findByText(getErrorMessage(error));

  expect(await screen.findByRole('switch', { name: 'Messages', checked: true })).toBeOnTheScreen();
});

test('a denied permission is explained', async () => {
  const push = Object.assign(createFakePushService(), { isPermissionGranted: false });

  await renderScreen(NotificationPreferencesScreen, { api, adapters: { push } });

  expect(await screen.findByText('Notifications are off on this phone')).toBeOnTheScreen();
});
