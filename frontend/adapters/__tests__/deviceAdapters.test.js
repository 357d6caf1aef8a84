import * as Haptics from 'expo-haptics';
import * as SecureStore from 'expo-secure-store';
import * as Sharing from 'expo-sharing';

import { createTestAdapters } from '../../../tests/support/createTestAdapters';
import { deviceAdapters } from '../deviceAdapters';

jest.mock('@notifee/react-native', () => {
  const notifee = require('@notifee/react-native/jest-mock');
  notifee.default.getInitialNotification.mockResolvedValue(null);
  return notifee;
});
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('react-native-webview', () => ({}));
jest.mock('expo-haptics', () => ({ impactAsync: jest.fn(), ImpactFeedbackStyle: { Light: 'light' } }));
jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'thisDevice',
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('every adapter that the tests replace exists on the phone', () => {
  expect(Object.keys(deviceAdapters).sort()).toEqual(Object.keys(createTestAdapters()).sort());
});

test('a secret is stored for this device only', async () => {
  await deviceAdapters.secureStorage.setItem('sessionToken', 'token-1');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('sessionToken', 'token-1', {
    keychainAccessible: 'thisDevice',
  });
});

test('a file is shared under its own name and type', async () => {
  await deviceAdapters.sharing.shareFile({
    area: 'cache',
    id: 'file-1',
    name: 'Lease.pdf',
    mime: 'application/pdf',
  });

  expect(Sharing.shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/Lease\.pdf$/), {
    mimeType: 'application/pdf',
    dialogTitle: 'Lease.pdf',
  });
});

test('the haptic is the light impact', async () => {
  await deviceAdapters.haptics.playLightImpact();

  expect(Haptics.impactAsync).toHaveBeenCalledWith('light');
});
