import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { removeOldestQuery } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { getSessionToken } from './apiClient';
import { CACHE_MAX_AGE_MS } from './queryClient';

const KEY_PREFIX = 'queryCache/';

// Android cannot read back an AsyncStorage value above 2 MB; a character takes at most 3 bytes of UTF-8.
const MAX_CACHE_LENGTH = 650_000;

function shouldDehydrateQuery(query) {
  return query.state.data !== undefined && query.meta?.isPersisted !== false;
}

function keepFirstPage(data) {
  return data?.pageParams ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;
}

/** Return the `persistOptions` that keep the active session's queries under `scopeKey`. */
export function createPersistOptions(scopeKey) {
  const sessionToken = getSessionToken();
  const storage = {
    getItem: (key) => AsyncStorage.getItem(key),
    removeItem: (key) => AsyncStorage.removeItem(key),
    async setItem(key, value) {
      // Writes are throttled, so one can follow the sign-out that removed this cache.
      if (sessionToken === null || getSessionToken() !== sessionToken) return;
      if (value.length > MAX_CACHE_LENGTH) {
        throw new RangeError(`Cache length ${value.length} exceeds MAX_CACHE_LENGTH=${MAX_CACHE_LENGTH}`);
      }
      await AsyncStorage.setItem(key, value);
    },
  };
  return {
    persister: createAsyncStoragePersister({ storage, key: KEY_PREFIX + scopeKey, retry: removeOldestQuery }),
    maxAge: CACHE_MAX_AGE_MS,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      shouldDehydrateQuery,
      shouldDehydrateMutation: () => false,
      serializeData: keepFirstPage,
    },
  };
}

/** Remove the stored queries of every membership of `userId`, except those in `keptMemberships`. */
export async function removePersistedQueries(userId, keptMemberships = []) {
  const userPrefix = `${KEY_PREFIX}${userId}/`;
  const keptPrefixes = keptMemberships.map(({ id }) => userPrefix + id);
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    keys.filter(
      (key) => key.startsWith(userPrefix) && !keptPrefixes.some((prefix) => key.startsWith(prefix)),
    ),
  );
}
