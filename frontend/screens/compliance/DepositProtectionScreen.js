import DepositProtectionForm from '../../components/compliance/DepositProtectionForm';
import { QueryScreen } from '../../components/ui';
import { useMoveInChecklist } from '../../hooks/useCompliance';
import { useTenancy } from '../../hooks/useTenancies';

export default function DepositProtectionScreen({ route }) {
  const checklistQuery = useMoveInChecklist(route.params.tenancyId);
  const { data: tenancy } = useTenancy(route.params.tenancyId);

  return (
    <QueryScreen query={checklistQuery} title="Deposit protection">
      {(checklist) => <DepositProtectionForm checklist={checklist} tenancy={tenancy} />}
    </QueryScreen>
  );
}
