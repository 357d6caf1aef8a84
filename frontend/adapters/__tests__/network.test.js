import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { network } from '../network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected=%p is reported as isOnline=%p', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  network.subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenLastCalledWith(expectedIsOnline);
});

test('the state is read again when the app returns to the foreground', () => {
  network.subscribe(jest.fn());

  AppState.addEventListener.mock.lastCall[1]('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
