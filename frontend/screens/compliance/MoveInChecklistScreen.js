import MoveInDutyRow from '../../components/compliance/MoveInDutyRow';
import { MOVE_IN_DUTIES } from '../../components/compliance/moveInDuties';
import MoveInSummaryCard from '../../components/compliance/MoveInSummaryCard';
import RecordableDutyRow from '../../components/compliance/RecordableDutyRow';
import { QueryScreen, QueryState, RowGroup, Screen } from '../../components/ui';
import { useMoveInChecklist } from '../../hooks/useCompliance';
import { useTenancy } from '../../hooks/useTenancies';
import { formatHomeName } from '../../utils/tenancies';

const SCREEN_NAMES = { agreementSigned: 'TenancyDetail', depositProtected: 'DepositProtection' };

export default function MoveInChecklistScreen({ navigation, route }) {
  const { tenancyId } = route.params;
  const tenancyQuery = useTenancy(tenancyId);
  const checklistQuery = useMoveInChecklist(tenancyId);

  function renderDuty(tenancy, item, record) {
    if (item.key in MOVE_IN_DUTIES) {
      return <RecordableDutyRow key={item.key} tenancy={tenancy} item={item} record={record} />;
    }
    const openScreen = () => navigation.navigate(SCREEN_NAMES[item.key], { tenancyId }, { pop: true });
    return <MoveInDutyRow key={item.key} tenancy={tenancy} item={item} onPress={openScreen} />;
  }

  return (
    <QueryScreen query={tenancyQuery} title="Move-in">
      {(tenancy) => (
        <Screen title="Move-in" subtitle={formatHomeName(tenancy)} onRefresh={checklistQuery.refetch}>
          <QueryState query={checklistQuery} skeleton="list">
            {({ items, record }) => (
              <>
                <MoveInSummaryCard items={items} />
                <RowGroup>{items.map((item) => renderDuty(tenancy, item, record))}</RowGroup>
              </>
            )}
          </QueryState>
        </Screen>
      )}
    </QueryScreen>
  );
}
