import { getLastSocket } from '../../../tests/support/fakeSocketClient';
import { openSocket } from '../socket';

function openTestSocket() {
  const listeners = { onEvent: jest.fn(), onResync: jest.fn(), onRejected: jest.fn() };
  const connection = openSocket({ url: 'https://api.example.test', token: 'token-1', ...listeners });
  return { ...listeners, connection, socket: getLastSocket() };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the token is sent in auth, over the WebSocket transport only', () => {
  expect(openTestSocket().socket.options).toMatchObject({
    auth: { token: 'token-1' },
    transports: ['websocket'],
  });
});

test('each connection and each sync.required event causes a resync', () => {
  const { socket, onResync } = openTestSocket();

  socket.receiveConnection();
  socket.receiveEvent('sync.required', {});

  expect(onResync).toHaveBeenCalledTimes(2);
});

test('consecutive rejections double the reconnect delay', () => {
  const { socket } = openTestSocket();
  socket.receiveDisconnection();
  jest.advanceTimersByTime(500);
  socket.receiveDisconnection();

  const connectCounts = [999, 1].map((durationMs) => {
    jest.advanceTimersByTime(durationMs);
    return socket.connectCount;
  });

  expect(connectCounts).toEqual([2, 3]);
});

test('closing cancels a scheduled reconnect', () => {
  const { socket, connection } = openTestSocket();
  socket.receiveDisconnection();

  connection.close();
  jest.runAllTimers();

  expect(socket.connectCount).toBe(1);
});
