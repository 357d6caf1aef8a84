import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { removeOldestQuery } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { getSessionToken } from './apiClient';
import { chunkedStorage } from './chunkedStorage';
import { CACHE_MAX_AGE_MS } from './queryClient';

const KEY_PREFIX = 'queryCache/';

// Bounds the JSON that is written after each change and parsed at startup.
const MAX_EVICTABLE_LENGTH = 650_000;

function shouldDehydrateQuery(query) {
  return query.state.data !== undefined && query.meta?.isPersisted !== false;
}

function keepFirstPage(data) {
  return data?.pageParams ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;
}

/** Offline, such an inspection can be continued only from its stored record. */
function isInspectionInProgress({ queryKey, state }) {
  return queryKey[0] === 'inspections' && state.data.status === 'inProgress';
}

/** Keep every inspection in progress, and the newest other queries that fit in MAX_EVICTABLE_LENGTH. */
function serializeClient(client) {
  const newestQueries = [...client.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const queries = [];
  let remainingLength = MAX_EVICTABLE_LENGTH;
  for (const query of newestQueries) {
    const length = isInspectionInProgress(query) ? 0 : JSON.stringify(query).length;
    if (length <= remainingLength) {
      queries.push(query);
      remainingLength -= length;
    }
  }
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}

/** Return the `persistOptions` that keep the active session's queries under `scopeKey`. */
export function createPersistOptions(scopeKey) {
  const sessionToken = getSessionToken();
  const storage = {
    ...chunkedStorage,
    async setItem(key, value) {
      // Writes are throttled, so one can follow the sign-out that removed this cache.
      if (sessionToken !== null && getSessionToken() === sessionToken)
        await chunkedStorage.setItem(key, value);
    },
  };
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: KEY_PREFIX + scopeKey,
      serialize: serializeClient,
      retry: removeOldestQuery,
    }),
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
