import { toQueuedRepair } from '../../utils/repairs';
import QueueBadge from '../offline/QueueBadge';
import RepairCard from './RepairCard';
import UnsentEmergencyCallout from './UnsentEmergencyCallout';

export default function QueuedReportCard({ entry, showsAddress }) {
  return (
    <>
      <UnsentEmergencyCallout entry={entry} />
      <RepairCard
        repair={toQueuedRepair(entry)}
        showsAddress={showsAddress}
        statusBadge={<QueueBadge entry={entry} />}
      />
    </>
  );
}
