import { createOfflineQueue } from '../createOfflineQueue';

export const createHttpError = (status, code) => Object.assign(new Error(code), { status, code });

/** Fault injectors. Each receives the function that commits the request on the fake server. */
export const FAULTS = {
  none: (commit) => commit(),
  requestLost: () => Promise.reject(createHttpError(undefined, 'networkError')),
  replyLost: (commit) => {
    commit();
    return FAULTS.requestLost();
  },
  sessionExpired: () => Promise.reject(createHttpError(401, 'unauthenticated')),
  unavailable: () => Promise.reject(createHttpError(503, 'unavailable')),
  serverError: () => Promise.reject(createHttpError(500, 'internalError')),
  refused: () => Promise.reject(createHttpError(403, 'forbidden')),
};

/** A server that honours idempotency keys. Each request consumes the first of `faults`. */
function createFakeServer() {
  const server = { faults: [], files: [], requests: [], sentBodies: new Map() };
  const results = new Map();

  async function handleRequest(idempotencyKey, createResult) {
    const injectFault = server.faults.shift() ?? FAULTS.none;
    return injectFault(() => {
      if (!results.has(idempotencyKey)) {
        results.set(idempotencyKey, createResult());
      }
      return results.get(idempotencyKey);
    });
  }

  server.createHttp = (ownerKey) => ({
    uploadFile: (file, idempotencyKey) =>
      handleRequest(idempotencyKey, () => {
        server.files.push(file.name);
        return `id-of-${file.name}`;
      }),
    sendRequest: (request, idempotencyKey) => {
      const bodies = server.sentBodies.get(idempotencyKey) ?? new Set();
      server.sentBodies.set(idempotencyKey, bodies.add(JSON.stringify(request.body)));
      return handleRequest(idempotencyKey, () => {
        server.requests.push({ ...request, ownerKey });
        return request.body;
      });
    },
  });
  return server;
}

function createFakeStorage() {
  const items = new Map();
  const storage = {
    items,
    isFull: false,
    getAllKeys: async () => [...items.keys()].reverse(),
    multiGet: async (keys) => keys.map((key) => [key, items.get(key)]),
    removeItem: async (key) => items.delete(key),
    setItem: async (key, text) => {
      if (storage.isFull) {
        throw new Error('SQLITE_FULL');
      }
      items.set(key, text);
    },
  };
  return storage;
}

/** A phone's storage and document directory, which outlive its queues, and the server. */
export function createFakeDevice() {
  const server = createFakeServer();
  const storage = createFakeStorage();
  const copiedUris = new Set();
  const onConfirmed = jest.fn();
  let idCount = 0;
  let currentQueue;

  const generateId = () => `id-${(idCount += 1)}`;
  const localFiles = {
    copyFile: async (file) => {
      const uri = `documents/${generateId()}`;
      copiedUris.add(uri);
      return { ...file, uri };
    },
    hasFile: async ({ uri }) => uri.startsWith('cache/') || copiedUris.has(uri),
    removeFile: async ({ uri }) => copiedUris.delete(uri),
  };

  /** Start the app, offline, in place of any earlier run. */
  async function startQueue(ownerKey = 'sam/tenant') {
    currentQueue?.pause();
    const http = server.createHttp(ownerKey);
    currentQueue = createOfflineQueue({
      ownerKey,
      storage,
      http,
      localFiles,
      generateId,
      onConfirmed,
      onFailed: () => {},
    });
    await currentQueue.loadEntries();
    return currentQueue;
  }

  return { server, storage, copiedUris, onConfirmed, startQueue };
}
