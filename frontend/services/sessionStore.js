import AsyncStorage from '@react-native-async-storage/async-storage';

import { setApiSession } from './apiClient';
import { fetchCurrentUser, revokeSession } from './authService';
import { removePersistedQueries } from './queryPersistence';

const TOKEN_KEY = 'sessionToken';
const USER_KEY = 'currentUser';

/** Hold the signed-in user. The token is kept in `secureStorage`, the profile in AsyncStorage. */
export function createSessionStore(secureStorage) {
  const listeners = new Set();
  let state = { isRestoring: true, user: null, wasSessionRevoked: false };

  function publishState(nextState) {
    state = { isRestoring: false, wasSessionRevoked: false, ...nextState };
    listeners.forEach((listener) => listener());
  }

  function activateSession(token, user) {
    setApiSession({ token, onUnauthorized: () => endSession({ wasSessionRevoked: true }) });
    publishState({ user });
  }

  async function endSession({ wasSessionRevoked }) {
    const userId = state.user.id;
    setApiSession(null);
    publishState({ user: null, wasSessionRevoked });
    await Promise.all([
      secureStorage.removeItem(TOKEN_KEY),
      AsyncStorage.removeItem(USER_KEY),
      removePersistedQueries(userId),
    ]);
  }

  async function setUser(user) {
    if (state.user?.id !== user.id) return;
    publishState({ user });
    await AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
    // An agency may have removed the user while another of their memberships was active.
    await removePersistedQueries(user.id, user.memberships);
  }

  async function refreshUser() {
    const previousState = state;
    if (!previousState.user) return;
    // A 401 ends the session in the API client. After any other failure the stored profile stays in use.
    const user = await fetchCurrentUser().catch(() => null);
    if (user && state === previousState && JSON.stringify(user) !== JSON.stringify(state.user)) {
      await setUser(user);
    }
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setUser,
    refreshUser,

    async restoreSession() {
      // The iOS keychain outlives a reinstall and AsyncStorage does not, so a session needs both values.
      const [token, userJson] = await Promise.all([
        secureStorage.getItem(TOKEN_KEY),
        AsyncStorage.getItem(USER_KEY),
      ]).catch(() => []);
      if (token && userJson) {
        activateSession(token, JSON.parse(userJson));
        await refreshUser();
      } else {
        publishState({ user: null });
      }
    },

    async startSession({ token, user }) {
      await secureStorage.setItem(TOKEN_KEY, token);
      await AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
      activateSession(token, user);
    },

    async signOut() {
      if (!state.user) {
        // After an account deletion the server may end the session first, which needs no warning.
        publishState({ user: null });
        return;
      }
      // Signing out must work offline; a token that the server never revokes expires unused.
      revokeSession().catch(() => {});
      await endSession({ wasSessionRevoked: false });
    },
  };
}
