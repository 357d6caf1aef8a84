import { useQueuedReports, useRepairs } from '../../hooks/useMaintenance';
import { PagedList, Stack } from '../ui';
import QueuedReportCard from './QueuedReportCard';
import RepairCard from './RepairCard';

/** The requests that `params` select, below any reports that are still queued. */
export default function RepairList({ params, showsAddress, header, emptyState }) {
  const query = useRepairs(params);
  const queuedReports = useQueuedReports(query.items, params.propertyId);

  const renderRow = ({ item }) =>
    item.recordKey ? (
      <Stack>
        <QueuedReportCard entry={item} showsAddress={showsAddress} />
      </Stack>
    ) : (
      <RepairCard repair={item} showsAddress={showsAddress} />
    );

  return (
    <PagedList
      query={query}
      items={[...queuedReports, ...query.items]}
      renderItem={renderRow}
      header={header}
      emptyState={{ illustration: 'repairs', ...emptyState }}
    />
  );
}
