import { Badge } from '../ui';

const BADGES = {
  pending: { label: 'Pending', tone: 'warning', icon: 'time-outline' },
  failed: { label: 'Not sent', tone: 'danger', icon: 'alert-circle-outline' },
};

export default function QueueBadge({ entry }) {
  return <Badge {...BADGES[entry.status]} />;
}
