import { useDialog } from '../../contexts/DialogContext';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useOfflineQueue } from '../../hooks/useOfflineQueue';
import { getErrorMessage } from '../../services/errorMessages';
import { hasUnusableFile } from '../../services/offlineQueue/queueErrors';
import { AppText, Button, Row, Stack } from '../ui';
import QueueBadge from './QueueBadge';

const DISCARD_DIALOG = {
  title: 'Discard this?',
  message: 'It hasn’t been sent, and it will be removed from this phone.',
  confirmLabel: 'Discard it',
  cancelLabel: 'Keep it',
  isDestructive: true,
};

/** The badge of `entry` and, if it has failed, the cause with the actions that can resolve it. */
export default function QueueEntryStatus({ entry, onDiscarded }) {
  const { retryEntry, skipUnusableFile, discardEntry } = useOfflineQueue();
  const { confirm } = useDialog();
  const showError = useErrorToast();

  if (entry.status === 'pending') return <QueueBadge entry={entry} />;

  async function confirmDiscard() {
    if (await confirm(DISCARD_DIALOG)) await discardEntry(entry.id).then(() => onDiscarded?.(), showError);
  }

  return (
    <Stack gap="sm">
      <QueueBadge entry={entry} />
      <AppText role="alert" color="textPrimary">
        {getErrorMessage(entry.error)}
      </AppText>
      <Row wrap>
        {!entry.isUnreadable && !hasUnusableFile(entry) && (
          <Button
            title="Retry"
            icon="refresh"
            variant="secondary"
            isCompact
            onPress={() => retryEntry(entry.id).catch(showError)}
          />
        )}
        {hasUnusableFile(entry) && (
          <Button
            title="Send without that file"
            variant="secondary"
            isCompact
            onPress={() => skipUnusableFile(entry.id).catch(showError)}
          />
        )}
        <Button title="Discard" variant="destructiveOutline" isCompact onPress={confirmDiscard} />
      </Row>
    </Stack>
  );
}
