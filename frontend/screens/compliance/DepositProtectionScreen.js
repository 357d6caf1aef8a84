import DepositProtectionForm from '../../components/compliance/DepositProtectionForm';
import { QueryScreen } from '../../components/ui';
import { useMoveInChecklist } from '../../hooks/useCompliance';

export default function DepositProtectionScreen({ route }) {
  const checklistQuery = useMoveInChecklist(route.params.tenancyId);

  return (
    <QueryScreen query={checklistQuery} title="Deposit protection">
      {(checklist) => <DepositProtectionForm checklist={checklist} />}
    </QueryScreen>
  );
}
