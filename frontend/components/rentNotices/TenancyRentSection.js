import { useNavigation } from '@react-navigation/native';

import { useAuth } from '../../contexts/AuthContext';
import { useRentHistory } from '../../hooks/useRentNotices';
import { formatDate } from '../../utils/dates';
import { isManager } from '../../utils/roles';
import { ListCard, QueryState, Section } from '../ui';
import NoticeListCard from './NoticeListCard';
import PendingChangeCard from './PendingChangeCard';
import RentHistoryCard from './RentHistoryCard';

export default function TenancyRentSection({ tenancy }) {
  const hasStarted = tenancy.status === 'active' || tenancy.status === 'ended';
  return hasStarted ? <RentSection tenancy={tenancy} /> : null;
}

function RentSection({ tenancy }) {
  const historyQuery = useRentHistory(tenancy.id);
  const canChangeRent = isManager(useAuth().user) && tenancy.status === 'active';

  function renderHistory(history) {
    const pendingChange = history.changes.find(({ appliedAt }) => !appliedAt);
    const isPending = Boolean(pendingChange) || history.notices.some(({ isOpen }) => isOpen);
    return (
      <>
        {canChangeRent && !isPending && <ChangeRentCard tenancy={tenancy} history={history} />}
        {pendingChange && (
          <PendingChangeCard tenancy={tenancy} change={pendingChange} canCancel={canChangeRent} />
        )}
        {history.notices.map((notice) => (
          <NoticeListCard key={notice.id} notice={notice} />
        ))}
        <RentHistoryCard tenancy={tenancy} history={history} showsEmptyText={!canChangeRent && !isPending} />
      </>
    );
  }

  return (
    <Section title="Rent">
      <QueryState query={historyQuery} isCompact>
        {renderHistory}
      </QueryState>
    </Section>
  );
}

function ChangeRentCard({ tenancy, history: { earliestEffectiveDate } }) {
  const navigation = useNavigation();

  return (
    <ListCard
      icon="trending-up-outline"
      title={earliestEffectiveDate ? 'Increase the rent' : 'Record a change of rent'}
      subtitle={
        earliestEffectiveDate
          ? `A new rent can start on ${formatDate(earliestEffectiveDate)} at the earliest`
          : 'Form 4A doesn’t apply to this tenancy'
      }
      onPress={() => navigation.navigate('RentIncrease', { tenancyId: tenancy.id })}
    />
  );
}
