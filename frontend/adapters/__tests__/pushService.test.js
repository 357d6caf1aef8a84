import { Platform } from 'react-native';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const PRESS_DETAIL = { notification: { id: 'notification-1' } };
const EXPECTED_PRESS = { notificationId: 'notification-1', isPressed: true };

/** Evaluate the adapter as a new process does, after a launch by a press if `launchDetail` is given. */
async function launchApp(launchDetail = null) {
  jest.resetModules();
  const { default: notifee, ...constants } = require('@notifee/react-native');
  notifee.getInitialNotification.mockResolvedValue(launchDetail);
  const { pushService } = require('../pushService');
  const emitEvent = notifee.onForegroundEvent.mock.lastCall[0];
  if (launchDetail && Platform.OS === 'ios')
    emitEvent({ type: constants.EventType.PRESS, detail: launchDetail });
  await Promise.resolve();
  return { notifee, pushService, emitEvent, ...constants };
}

test('the press that launched the app reaches a listener that subscribes later', async () => {
  const { pushService } = await launchApp(PRESS_DETAIL);
  const listener = jest.fn();

  pushService.onReceive(listener);

  expect(listener.mock.calls).toEqual([[EXPECTED_PRESS]]);
});

test('the press that launched the app is not repeated after a role switch', async () => {
  const { pushService } = await launchApp(PRESS_DETAIL);
  const secondListener = jest.fn();
  const unsubscribe = pushService.onReceive(jest.fn());
  unsubscribe();

  pushService.onReceive(secondListener);
  await Promise.resolve();

  expect(secondListener).not.toHaveBeenCalled();
});

test('a dismissal is not reported', async () => {
  const { pushService, emitEvent, EventType } = await launchApp();
  const listener = jest.fn();
  pushService.onReceive(listener);

  emitEvent({ type: EventType.DISMISSED, detail: PRESS_DETAIL });

  expect(listener).not.toHaveBeenCalled();
});

test('there is no token if permission is denied', async () => {
  const { pushService, notifee, AuthorizationStatus } = await launchApp();
  notifee.requestPermission.mockResolvedValue({ authorizationStatus: AuthorizationStatus.DENIED });

  expect(await pushService.register()).toBeNull();
});

test('an installation keeps its token', async () => {
  const { pushService, notifee, AuthorizationStatus } = await launchApp();
  notifee.requestPermission.mockResolvedValue({ authorizationStatus: AuthorizationStatus.AUTHORIZED });
  const token = await pushService.register();

  expect([token, await pushService.register()]).toEqual([expect.any(String), token]);
});

test('markup in a title is displayed as text', async () => {
  const { pushService, notifee } = await launchApp();

  await pushService.display({ id: 'notification-1', title: '<b> & co', body: 'Leak' });

  const expectedTitle = Platform.OS === 'android' ? '&lt;b> &amp; co' : '<b> & co';
  expect(notifee.displayNotification.mock.lastCall[0].title).toBe(expectedTitle);
});
