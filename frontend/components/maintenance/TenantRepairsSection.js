import { useNavigation } from '@react-navigation/native';

import { useQueuedReports, useRepairs, useReportableHomes } from '../../hooks/useMaintenance';
import { STATUS_BADGES, UNCLOSED_STATUSES, getUpcomingStatuses } from '../../utils/repairs';
import { AppText, Button, ProgressBar, QueryState, Section } from '../ui';
import QueuedReportCard from './QueuedReportCard';
import RepairCard from './RepairCard';

const MAX_REPAIR_COUNT = 3;
const STATUS_COUNT = Object.keys(STATUS_BADGES).length;

export default function TenantRepairsSection() {
  const navigation = useNavigation();
  const query = useRepairs({ status: UNCLOSED_STATUSES });
  const queuedReports = useQueuedReports(query.items);
  // Loading the homes here stores the emergency number before it is needed.
  const hasSeveralHomes = useReportableHomes().data?.length > 1;

  const renderRepair = (repair) => (
    <RepairCard key={repair.id} repair={repair} showsAddress={hasSeveralHomes}>
      <ProgressBar label="Repair progress" progress={1 - getUpcomingStatuses(repair).length / STATUS_COUNT} />
      {repair.status === 'resolved' && (
        <AppText variant="bodyStrong" color="primary">
          Is it fixed? Tap to tell us.
        </AppText>
      )}
    </RepairCard>
  );

  return (
    <Section title="Repairs" action={{ title: 'See all', onPress: () => navigation.navigate('Repairs') }}>
      <Button
        title="Report a repair"
        icon="construct-outline"
        onPress={() => navigation.navigate('MaintenanceForm')}
      />
      {queuedReports.map((entry) => (
        <QueuedReportCard key={entry.id} entry={entry} showsAddress={hasSeveralHomes} />
      ))}
      <QueryState query={query} isCompact>
        {() => query.items.slice(0, MAX_REPAIR_COUNT).map(renderRepair)}
      </QueryState>
    </Section>
  );
}
