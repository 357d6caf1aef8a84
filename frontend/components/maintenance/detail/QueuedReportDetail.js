import { useNavigation } from '@react-navigation/native';

import { useNetwork } from '../../../contexts/NetworkContext';
import { REPAIR_CATEGORIES } from '../../../data/repairCategories';
import { toQueuedRepair } from '../../../utils/repairs';
import QueueBadge from '../../offline/QueueBadge';
import QueueEntryStatus from '../../offline/QueueEntryStatus';
import { Callout, Card, Screen } from '../../ui';
import UnsentEmergencyCallout from '../UnsentEmergencyCallout';
import RepairSummaryCard from './RepairSummaryCard';

export default function QueuedReportDetail({ entry }) {
  const navigation = useNavigation();
  const { isOnline } = useNetwork();
  const repair = toQueuedRepair(entry);
  const isPending = entry.status === 'pending';

  return (
    <Screen title={REPAIR_CATEGORIES[repair.category].label} subtitle={repair.address1}>
      <UnsentEmergencyCallout entry={entry} />
      {isPending ? (
        <Callout
          tone="warning"
          icon="cloud-upload-outline"
          title={isOnline ? 'Sending your report' : 'Saved on this phone'}
          message="It’s sent automatically as soon as Fanlight is open and has a connection."
        />
      ) : (
        <Card tone="danger">
          <QueueEntryStatus entry={entry} onDiscarded={navigation.goBack} />
        </Card>
      )}
      <RepairSummaryCard repair={repair} statusBadge={isPending && <QueueBadge entry={entry} />} />
    </Screen>
  );
}
