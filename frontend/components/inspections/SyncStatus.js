import QueueEntryStatus from '../offline/QueueEntryStatus';
import { Badge, Card } from '../ui';

/** Whether an inspection's `entries` have been sent. Only the first can have failed: it blocks the rest. */
export default function SyncStatus({ entries }) {
  const [entry] = entries;
  if (!entry) return <Badge label="All changes sent" tone="success" icon="cloud-done-outline" />;
  if (entry.status === 'pending') return <QueueEntryStatus entry={entry} />;

  return (
    <Card tone="danger">
      <QueueEntryStatus entry={entry} />
    </Card>
  );
}
