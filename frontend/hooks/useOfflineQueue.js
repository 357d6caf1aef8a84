import { useSyncExternalStore } from 'react';

import { useDialog } from '../contexts/DialogContext';
import { useOfflineQueue } from '../contexts/OfflineQueueContext';
import { formatCount } from '../utils/text';

export { useOfflineQueue };

/** Return the unconfirmed entries, oldest first, that have `kind` and `recordKey` where those are given. */
export function useQueueEntries({ kind, recordKey } = {}) {
  const queue = useOfflineQueue();
  const entries = useSyncExternalStore(queue.subscribe, queue.getEntries);
  return entries.filter(
    (entry) => (!kind || entry.kind === kind) && (!recordKey || entry.recordKey === recordKey),
  );
}

/** Return `confirmSignOut()`, which asks the user, with a warning if entries are unsent, and gives a boolean. */
export function useConfirmSignOut() {
  const { confirm } = useDialog();
  const entryCount = useQueueEntries().length;
  const warning = {
    title: `${formatCount(entryCount, 'item hasn’t', 'items haven’t')} been sent`,
    message: 'Anything unsent stays on this phone, and nobody gets it until you sign in here again.',
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    isDestructive: true,
  };
  const question = {
    title: 'Sign out?',
    message: 'You’ll need a new code from your email to sign in again.',
    confirmLabel: 'Sign out',
  };

  return () => confirm({ icon: 'log-out-outline', ...(entryCount > 0 ? warning : question) });
}
