import { io } from 'socket.io-client';

const INITIAL_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 30_000;
const RESYNC_EVENT = 'sync.required';

/**
 * Opens the realtime connection of one session. A dropped transport reconnects with jittered
 * exponential backoff. The server does not replay events, so `onResync` is called whenever some
 * may have been missed.
 *
 * @param {object} options
 * @param {string} options.url
 * @param {string} options.token
 * @param {(eventName: string, payload: object) => void} options.onEvent
 * @param {() => void} options.onResync
 * @param {() => void} options.onRevoked Called when the server refuses or ends the connection.
 * @returns {{reconnect: () => void, close: () => void}}
 */
export function openSocket({ url, token, onEvent, onResync, onRevoked }) {
  const socket = io(url, {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnectionDelay: INITIAL_RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });

  socket.on('connect', onResync);
  socket.onAny((eventName, payload) => {
    if (eventName === RESYNC_EVENT) {
      onResync();
    } else {
      onEvent(eventName, payload);
    }
  });
  socket.on('connect_error', () => {
    if (!socket.active) {
      onRevoked();
    }
  });
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') {
      onRevoked();
    }
  });

  return {
    /** Skips the remaining backoff delay, if the connection is down. */
    reconnect() {
      if (!socket.connected) {
        socket.disconnect().connect();
      }
    },
    close() {
      socket.disconnect();
    },
  };
}
