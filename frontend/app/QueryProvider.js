import { focusManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useAuth } from '../contexts/AuthContext';
import { createQueryClient } from '../services/queryClient';
import { createPersistOptions } from '../services/queryPersistence';

/** Holds the query cache of one `scopeKey`. The parent remounts it when that changes. */
export function QueryProvider({ children }) {
  const { scopeKey, refreshUser } = useAuth();
  const [queryClient] = useState(() => createQueryClient({ onForbidden: refreshUser }));
  const [persistOptions] = useState(() => createPersistOptions(scopeKey));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
