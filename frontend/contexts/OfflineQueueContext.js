import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createContext, use, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { createOfflineQueue } from '../services/offlineQueue/createOfflineQueue';
import { createQueueHttp } from '../services/offlineQueue/queueHttp';
import { useAdapters } from './AdaptersContext';
import { useAuth } from './AuthContext';
import { useNetwork } from './NetworkContext';
import { useToast } from './ToastContext';

const OfflineQueueContext = createContext(null);

async function refreshQueries(queryClient, { responseQueryKey, staleQueryKeys = [] }, record) {
  if (responseQueryKey) {
    // A read that started before the write would replace `record` with older data.
    await queryClient.cancelQueries({ queryKey: responseQueryKey, exact: true });
    queryClient.setQueryData(responseQueryKey, record);
  }
  await Promise.all(staleQueryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

/** Holds the queue of one `scopeKey` and replays it while online. The parent remounts it when that changes. */
export function OfflineQueueProvider({ children }) {
  const { user, scopeKey } = useAuth();
  const { localFiles } = useAdapters();
  const { isOnline } = useNetwork();
  const { showToast } = useToast();
  const queryClient = useQueryClient();
  const [queue] = useState(() =>
    createOfflineQueue({
      ownerKey: scopeKey,
      storage: AsyncStorage,
      http: createQueueHttp({ membershipId: user.membershipId, localFiles }),
      localFiles,
      generateId: randomUUID,
      onConfirmed: (entry, record) => refreshQueries(queryClient, entry, record),
      onFailed: (entry) => showToast(`Not sent: ${entry.title}.`, 'danger'),
    }),
  );

  useEffect(() => {
    queue
      .loadEntries()
      .catch(() => showToast('We couldn’t read your unsent items. Restart Fanlight.', 'danger'));
  }, [queue, showToast]);

  useEffect(() => {
    if (!isOnline) return undefined;
    queue.resume();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') queue.resume();
    });
    return () => {
      subscription.remove();
      queue.pause();
    };
  }, [queue, isOnline]);

  return <OfflineQueueContext value={queue}>{children}</OfflineQueueContext>;
}

/** Return the queue, with `enqueue`, `retryEntry` and `discardEntry`. */
export function useOfflineQueue() {
  return use(OfflineQueueContext);
}
