import { countPendingUploads } from '../../services/offlineQueue/uploadReferences';
import { formatCount } from '../../utils/text';
import QueueEntryStatus from '../offline/QueueEntryStatus';
import { AppText, Badge, Card, Row } from '../ui';

/** Whether an inspection's `entries` have been sent. Only the first can have failed: it blocks the rest. */
export default function SyncStatus({ entries }) {
  const [entry] = entries;
  if (!entry) return <Badge label="All changes sent" tone="success" icon="cloud-done-outline" />;
  if (entry.status === 'pending') {
    const photoCount = countPendingUploads(entries);
    return (
      <Row wrap>
        <QueueEntryStatus entry={entry} />
        {photoCount > 0 && <AppText variant="caption">{formatCount(photoCount, 'photo')} to send</AppText>}
      </Row>
    );
  }

  return (
    <Card tone="danger">
      <QueueEntryStatus entry={entry} />
    </Card>
  );
}
