import { io } from 'socket.io-client';

const INITIAL_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 30_000;
const RESYNC_EVENT = 'sync.required';

/**
 * Open the realtime connection of one session. It reconnects with exponential backoff until `close`.
 *
 * @param {object} options
 * @param {string} options.url
 * @param {string} options.token
 * @param {(eventName: string, payload: object) => void} options.onEvent
 * @param {() => void} options.onResync Events may have been missed; the server does not replay them.
 * @param {() => void} options.onRejected The server refused or ended the connection, so the session may
 *   have been revoked.
 * @returns {{reconnect: () => void, close: () => void}}
 */
export function openSocket({ url, token, onEvent, onResync, onRejected }) {
  const socket = io(url, {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnectionDelay: INITIAL_RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
  let rejectionCount = 0;
  let retryTimeoutId;

  function reconnect() {
    clearTimeout(retryTimeoutId);
    if (!socket.connected) socket.disconnect().connect();
  }

  // socket.io-client retries after a transport failure, but never after a rejection.
  function handleRejection() {
    const delayMs = Math.min(INITIAL_RECONNECT_DELAY_MS * 2 ** rejectionCount, MAX_RECONNECT_DELAY_MS);
    rejectionCount += 1;
    retryTimeoutId = setTimeout(reconnect, delayMs);
    onRejected();
  }

  socket.on('connect', () => {
    rejectionCount = 0;
    onResync();
  });
  socket.on('connect_error', () => {
    if (!socket.active) handleRejection();
  });
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') handleRejection();
  });
  socket.onAny((eventName, payload) =>
    eventName === RESYNC_EVENT ? onResync() : onEvent(eventName, payload),
  );

  return {
    reconnect,
    close() {
      clearTimeout(retryTimeoutId);
      socket.disconnect();
    },
  };
}
