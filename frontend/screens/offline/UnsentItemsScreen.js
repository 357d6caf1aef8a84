import QueueEntryStatus from '../../components/offline/QueueEntryStatus';
import { AppText, Card, EmptyState, Screen } from '../../components/ui';
import { useQueueEntries } from '../../hooks/useOfflineQueue';
import { formatRelativeTime } from '../../utils/dates';

export default function UnsentItemsScreen() {
  const entries = useQueueEntries();

  return (
    <Screen title="Unsent items" subtitle="Saved on this phone">
      {entries.length === 0 && (
        <EmptyState
          illustration="done"
          title="Everything has been sent"
          message="Anything you write without a signal waits here until you’re back online."
        />
      )}
      {entries.map((entry) => (
        <Card key={entry.id} title={entry.title ?? 'Unreadable item'}>
          {Boolean(entry.createdAt) && <AppText>{formatRelativeTime(entry.createdAt)}</AppText>}
          <QueueEntryStatus entry={entry} />
        </Card>
      ))}
    </Screen>
  );
}
