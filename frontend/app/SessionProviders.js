import { OfflineQueueProvider } from '../contexts/OfflineQueueContext';

/**
 * Wraps the navigator while a user is signed in. It is inside the query client and the navigation
 * container, and is remounted when the user or the active membership changes.
 */
export function SessionProviders({ children }) {
  return <OfflineQueueProvider>{children}</OfflineQueueProvider>;
}
