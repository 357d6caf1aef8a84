import { createContext, use, useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { createSessionStore } from '../services/sessionStore';
import { useAdapters } from './AdaptersContext';

const AuthContext = createContext(null);

/** Renders nothing until the stored session has been read. */
export function AuthProvider({ children }) {
  const { localFiles, secureStorage } = useAdapters();
  const [store] = useState(() => createSessionStore(secureStorage));
  const { isRestoring, user, wasSessionRevoked } = useSyncExternalStore(store.subscribe, store.getState);

  useEffect(() => {
    store.restoreSession();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') store.refreshUser();
    });
    return () => subscription.remove();
  }, [store]);

  const isSignedOut = !isRestoring && user === null;
  useEffect(() => {
    if (isSignedOut) localFiles.clearCache();
  }, [isSignedOut, localFiles]);

  const auth = {
    user,
    scopeKey: user ? `${user.id}/${user.membershipId ?? 'noMembership'}` : 'signedOut',
    wasSessionRevoked,
    startSession: store.startSession,
    setUser: store.setUser,
    refreshUser: store.refreshUser,
    signOut: store.signOut,
  };

  return isRestoring ? null : <AuthContext value={auth}>{children}</AuthContext>;
}

/** `user` is the body of `GET /me`, or null. `scopeKey` identifies the user and the active membership. */
export function useAuth() {
  return use(AuthContext);
}
