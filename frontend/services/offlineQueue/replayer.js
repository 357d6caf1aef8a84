import { isServerError, isTransientError } from './queueErrors';
import { findNextUpload, listUploads, replaceUploads } from './uploadReferences';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Send the entries of `store`: those of one record in order, different records concurrently. */
export function createReplayer({ store, queuedFiles, http, onConfirmed, onFailed }) {
  const activeRecordKeys = new Set();
  const retryTimers = new Map();
  const failureCounts = new Map();
  let isRunning = false;

  function findNextEntry(recordKey) {
    const entry = store.getEntries().find((candidate) => candidate.recordKey === recordKey);
    return isRunning && entry?.status === 'pending' ? entry : undefined;
  }

  /** A paused queue writes nothing: a newer queue may own the same storage keys by now. */
  function runUnlessPaused(operation) {
    return store.runTransaction(() => (isRunning ? operation() : undefined));
  }

  /**
   * Store the progress of `entryId` and return it. Once all its files are uploaded it is sealed:
   * its request may reach the server, so nothing is merged into its body again.
   */
  async function prepareEntry(entryId) {
    const entry = store.getEntry(entryId);
    if (entry.isSealed) {
      return entry;
    }
    const body = queuedFiles.applyFileIds(entry.body);
    const isSealed = !findNextUpload(body);
    await store.saveEntry({ ...entry, body, isSealed });
    return store.getEntry(entryId);
  }

  async function uploadNextFile(entry) {
    const upload = findNextUpload(entry.body);
    await queuedFiles.requireFile(upload);
    if (isRunning) {
      const fileId = await http.uploadFile(upload.file, upload.id);
      queuedFiles.cacheFileIds([{ ...upload, fileId }]);
    }
  }

  async function sendRequest(entry) {
    const body = replaceUploads(entry.body, ({ fileId }) => fileId);
    const record = await http.sendRequest({ method: entry.method, path: entry.path, body }, entry.id);
    if (isRunning) {
      await onConfirmed(entry, record);
    }
    await runUnlessPaused(async () => {
      await store.removeEntry(entry.id);
      await queuedFiles.releaseUploads(listUploads(entry.body));
    });
  }

  /** Make the next HTTP request of `entryId`: one upload, or the entry's own request. */
  async function advanceEntry(entryId) {
    const entry = await runUnlessPaused(() => prepareEntry(entryId));
    if (entry && isRunning) {
      await (entry.isSealed ? sendRequest(entry) : uploadNextFile(entry));
    }
  }

  function markFailed(entryId, { status, code, details }) {
    return runUnlessPaused(async () => {
      const error = { status, code, details };
      const entry = { ...store.getEntry(entryId), status: 'failed', error };
      await store.saveEntry(entry).catch(() => store.publishEntry(entry));
      onFailed(entry);
    });
  }

  function scheduleRetry(recordKey, failureCount) {
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
    const timer = setTimeout(() => {
      retryTimers.delete(recordKey);
      replayRecord(recordKey);
    }, delayMs);
    retryTimers.set(recordKey, timer);
  }

  async function handleFailure({ id, recordKey }, error) {
    const previousCounts = failureCounts.get(id) ?? { failureCount: 0, serverErrorCount: 0 };
    const failureCount = previousCounts.failureCount + 1;
    const serverErrorCount = previousCounts.serverErrorCount + (isServerError(error) ? 1 : 0);
    if (!isTransientError(error, serverErrorCount)) {
      failureCounts.delete(id);
      await markFailed(id, error);
    } else if (isRunning) {
      failureCounts.set(id, { failureCount, serverErrorCount });
      scheduleRetry(recordKey, failureCount);
    }
  }

  async function replayRecord(recordKey) {
    if (activeRecordKeys.has(recordKey)) {
      return;
    }
    activeRecordKeys.add(recordKey);
    let entry;
    while (!retryTimers.has(recordKey) && (entry = findNextEntry(recordKey))) {
      try {
        await advanceEntry(entry.id);
        failureCounts.delete(entry.id);
      } catch (error) {
        await handleFailure(entry, error);
      }
    }
    activeRecordKeys.delete(recordKey);
  }

  function cancelRetries() {
    retryTimers.forEach((timer) => clearTimeout(timer));
    retryTimers.clear();
  }

  function replayQueue() {
    new Set(store.getEntries().map(({ recordKey }) => recordKey)).forEach(replayRecord);
  }

  return {
    replayQueue,

    resume() {
      isRunning = true;
      cancelRetries();
      replayQueue();
    },

    pause() {
      isRunning = false;
      cancelRetries();
    },
  };
}
