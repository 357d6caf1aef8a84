import { createEntryStore } from './entryStore';
import { createQueuedFiles } from './queuedFiles';
import { hasUnusableFile } from './queueErrors';
import { createReplayer } from './replayer';
import { findNextUpload, listUploads, replaceUploads } from './uploadReferences';

// Keeps each write short, and a merged body far below the server's 1 MB limit.
const MAX_MERGED_BODY_LENGTH = 100_000;

/**
 * @typedef {object} QueuedRequest
 * @property {string} kind The type of request, by which screens select entries.
 * @property {string} recordKey Entries with the same key are sent in order.
 * @property {string} title The label that the user sees.
 * @property {'POST' | 'PATCH'} method
 * @property {string} path
 * @property {object} body JSON, with upload references in place of file ids.
 * @property {object} [preview] Extra data for rendering the entry. Never sent.
 * @property {unknown[]} [responseQueryKey] The query that receives the response.
 * @property {unknown[][]} [staleQueryKeys] The queries to refetch on confirmation.
 */

/**
 * Create the queue of `ownerKey`, paused. `http` must authenticate as that owner only.
 * `onConfirmed(entry, record)` is awaited before a confirmed entry is removed;
 * `onFailed(entry)` is called when one fails.
 */
export function createOfflineQueue({
  ownerKey,
  storage,
  http,
  localFiles,
  generateId,
  onConfirmed,
  onFailed,
}) {
  const store = createEntryStore(storage, ownerKey);
  const queuedFiles = createQueuedFiles({ store, localFiles, generateId });
  const replayer = createReplayer({ store, queuedFiles, http, onConfirmed, onFailed });

  async function changeEntries(operation) {
    const result = await store.runTransaction(operation);
    replayer.replayQueue();
    return result;
  }

  function createEntry(request) {
    return {
      ...request,
      id: generateId(),
      sequence: (store.getEntries().at(-1)?.sequence ?? 0) + 1,
      createdAt: new Date().toISOString(),
      status: 'pending',
      isSealed: false,
    };
  }

  /** Return the record's last entry with `request` merged into it, or null if that is unsafe. */
  function mergeIntoLastEntry(request, mergeBodies) {
    const lastEntry = store.getEntries().findLast(({ recordKey }) => recordKey === request.recordKey);
    const isSameRoute = lastEntry?.method === request.method && lastEntry.path === request.path;
    if (!isSameRoute || lastEntry.isSealed || lastEntry.status !== 'pending') {
      return null;
    }
    const body = mergeBodies(lastEntry.body, request.body);
    const isWithinLimit = JSON.stringify(body).length <= MAX_MERGED_BODY_LENGTH;
    return isWithinLimit ? { ...lastEntry, ...request, body } : null;
  }

  async function storeRequest(unstoredRequest, mergeBodies) {
    const body = queuedFiles.applyFileIds(await queuedFiles.copyFiles(unstoredRequest.body));
    const request = { ...unstoredRequest, body };
    const entry = (mergeBodies && mergeIntoLastEntry(request, mergeBodies)) ?? createEntry(request);
    const replacedBody = store.getEntry(entry.id)?.body;
    try {
      await store.saveEntry(entry);
    } finally {
      await queuedFiles.releaseUploads(listUploads([replacedBody, body]));
    }
    return entry;
  }

  return {
    getEntries: store.getEntries,
    subscribe: store.subscribe,
    resume: replayer.resume,
    pause: replayer.pause,

    loadEntries: () =>
      changeEntries(() => queuedFiles.cacheFileIds(listUploads(store.getEntries().map(({ body }) => body)))),

    /**
     * Store `request` and its files, and resolve with its entry. Rejects with code `storageFailed`,
     * and then nothing is queued.
     *
     * @param {QueuedRequest} request
     * @param {{ mergeBodies?: (earlierBody: object, laterBody: object) => object }} [options]
     */
    enqueue: (request, { mergeBodies } = {}) => changeEntries(() => storeRequest(request, mergeBodies)),

    retryEntry: (entryId) =>
      changeEntries(async () => {
        const entry = store.getEntry(entryId);
        if (entry?.status === 'failed' && !entry.isUnreadable) {
          await store.saveEntry({ ...entry, status: 'pending', error: undefined });
        }
      }),

    /** Retry `entryId` without the file that failed. Its request has never been sent, so its body may change. */
    skipUnusableFile: (entryId) =>
      changeEntries(async () => {
        const entry = store.getEntry(entryId);
        if (!entry || !hasUnusableFile(entry)) return;
        const unusableUpload = findNextUpload(entry.body);
        const body = replaceUploads(entry.body, (upload) => (upload === unusableUpload ? null : { upload }));
        await store.saveEntry({ ...entry, body, status: 'pending', error: undefined });
        await queuedFiles.releaseUploads([unusableUpload]);
      }),

    /** Only a failed entry can be discarded: a pending one may be in flight. */
    discardEntry: (entryId) =>
      changeEntries(async () => {
        const entry = store.getEntry(entryId);
        if (entry?.status === 'failed') {
          await store.removeEntry(entryId);
          await queuedFiles.releaseUploads(listUploads(entry.body));
        }
      }),
  };
}
