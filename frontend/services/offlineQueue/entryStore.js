import { QueueError } from './queueErrors';

const FORMAT_VERSION = 1;

/** An entry that cannot be read is listed as failed, so that only the user discards it. */
function parseEntry(id, text) {
  const unreadableEntry = {
    id,
    recordKey: id,
    sequence: 0,
    status: 'failed',
    error: { code: 'queueEntryUnreadable' },
    isUnreadable: true,
  };
  try {
    const { version, entry } = JSON.parse(text);
    return version === FORMAT_VERSION ? entry : unreadableEntry;
  } catch {
    return unreadableEntry;
  }
}

/**
 * Keep the entries of `ownerKey` in `storage` (AsyncStorage's interface), one key per entry, with
 * an immutable snapshot in memory. The snapshot changes only after the write has succeeded.
 */
export function createEntryStore(storage, ownerKey) {
  const keyPrefix = `offlineQueue/${ownerKey}/`;
  const listeners = new Set();
  let entries = [];
  let isLoaded = false;
  let lastTransaction = Promise.resolve();

  function publishEntries(nextEntries) {
    entries = nextEntries.sort((first, second) => first.sequence - second.sequence);
    listeners.forEach((listener) => listener());
  }

  function publishEntry(entry) {
    publishEntries([...entries.filter(({ id }) => id !== entry.id), entry]);
  }

  async function accessStorage(operation) {
    try {
      return await operation();
    } catch (cause) {
      throw new QueueError('storageFailed', `Storage failed for keyPrefix=${keyPrefix}`, { cause });
    }
  }

  async function loadEntries() {
    const keys = await storage.getAllKeys();
    const pairs = await storage.multiGet(keys.filter((key) => key.startsWith(keyPrefix)));
    isLoaded = true;
    publishEntries(pairs.map(([key, text]) => parseEntry(key.slice(keyPrefix.length), text)));
  }

  return {
    getEntries: () => entries,
    getEntry: (entryId) => entries.find(({ id }) => id === entryId),

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Run `operation` once the entries are loaded and every earlier transaction has ended. */
    runTransaction(operation) {
      const result = lastTransaction.then(async () => {
        if (!isLoaded) {
          await accessStorage(loadEntries);
        }
        return operation();
      });
      // The caller handles the rejection of `result`; the next transaction runs regardless.
      lastTransaction = result.catch(() => {});
      return result;
    },

    async saveEntry(entry) {
      const text = JSON.stringify({ version: FORMAT_VERSION, entry });
      await accessStorage(() => storage.setItem(keyPrefix + entry.id, text));
      publishEntry(entry);
    },

    async removeEntry(entryId) {
      await accessStorage(() => storage.removeItem(keyPrefix + entryId));
      publishEntries(entries.filter(({ id }) => id !== entryId));
    },

    /** Show `entry` although it could not be stored. A restart restores its stored state. */
    publishEntry,
  };
}
