import QueuedReportDetail from '../../components/maintenance/detail/QueuedReportDetail';
import RepairDetail from '../../components/maintenance/detail/RepairDetail';
import { QueryScreen } from '../../components/ui';
import { useRepair } from '../../hooks/useMaintenance';

export default function MaintenanceDetailScreen({ route }) {
  const { query, queuedReport } = useRepair(route.params.requestId);
  if (queuedReport && !query.data) return <QueuedReportDetail entry={queuedReport} />;

  return (
    <QueryScreen query={query} title="Repair">
      {(repair) => <RepairDetail repair={repair} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
