import { useState } from 'react';

import RepairList from '../../components/maintenance/RepairList';
import { ChipRow, HeaderButton, Screen, SearchBox } from '../../components/ui';
import { useAuth } from '../../contexts/AuthContext';
import { useReportableHomes } from '../../hooks/useMaintenance';
import useSearchText from '../../hooks/useSearchText';
import { OPEN_STATUSES, UNCLOSED_STATUSES } from '../../utils/repairs';
import { isManager } from '../../utils/roles';

const CLOSED_FILTER = {
  value: 'closed',
  label: 'Closed',
  params: { status: ['closed'] },
  emptyState: { title: 'No closed repairs', message: 'Finished repairs are kept here as a record.' },
};

const MANAGER_FILTERS = [
  {
    value: 'open',
    label: 'Open',
    params: { status: OPEN_STATUSES },
    emptyState: {
      title: 'No open repairs',
      message: 'Repairs that tenants report appear here, emergencies first.',
    },
  },
  {
    value: 'urgent',
    label: 'Urgent',
    params: { status: OPEN_STATUSES, urgency: ['emergency', 'urgent'] },
    emptyState: { title: 'Nothing urgent', message: 'There are no open emergencies or urgent repairs.' },
  },
  {
    value: 'mine',
    label: 'Mine',
    params: { status: OPEN_STATUSES, isAssignedToMe: true },
    emptyState: { title: 'Nothing assigned to you', message: 'Open a repair to assign it to yourself.' },
  },
  {
    value: 'resolved',
    label: 'Fixed',
    params: { status: ['resolved'] },
    emptyState: {
      title: 'Nothing to confirm',
      message: 'Fixed repairs wait here for the tenant to confirm.',
    },
  },
  CLOSED_FILTER,
];

const TENANT_FILTERS = [
  {
    value: 'open',
    label: 'Open',
    params: { status: UNCLOSED_STATUSES },
    emptyState: {
      title: 'No open repairs',
      message: 'If something needs fixing, report it here. It works without a signal too.',
    },
  },
  CLOSED_FILTER,
];

const NO_MATCHES_STATE = {
  illustration: 'search',
  title: 'No repairs match',
  message: 'Check the spelling, or try another filter.',
};

export default function MaintenanceListScreen({ navigation }) {
  const { user } = useAuth();
  const homes = useReportableHomes().data;
  const [filterValue, setFilterValue] = useState('open');
  const { search, searchBoxProps } = useSearchText();
  const filters = isManager(user) ? MANAGER_FILTERS : TENANT_FILTERS;
  const filter = filters.find(({ value }) => value === filterValue);

  const openForm = () => navigation.navigate('MaintenanceForm');
  const reportButton = homes?.length !== 0 && (
    <HeaderButton
      title={isManager(user) ? 'Log' : 'Report'}
      label={isManager(user) ? 'Log a repair' : 'Report a repair'}
      icon="add"
      onPress={openForm}
    />
  );
  const reportAction = { title: 'Report a problem', icon: 'construct-outline', onPress: openForm };
  const canReport = !isManager(user) && filter.value === 'open' && homes?.length > 0;
  const emptyState = { ...filter.emptyState, action: canReport ? reportAction : undefined };
  const toolbar = (
    <>
      {isManager(user) && (
        <SearchBox label="Search repairs" placeholder="Address or problem" {...searchBoxProps} />
      )}
      <ChipRow options={filters} value={filterValue} onChange={setFilterValue} />
    </>
  );

  return (
    <Screen title="Repairs" isScrollable={false} actions={reportButton} toolbar={toolbar}>
      <RepairList
        params={{ ...filter.params, search }}
        showsAddress={isManager(user) || homes?.length > 1}
        emptyState={search ? NO_MATCHES_STATE : emptyState}
      />
    </Screen>
  );
}
