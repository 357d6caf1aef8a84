import { useToast } from '../../../contexts/ToastContext';
import { useRepairAction } from '../../../hooks/useMaintenance';
import ShareWithTenantsSheet from '../ShareWithTenantsSheet';

export default function ShareRepairSheet({ repair, ...sheetProps }) {
  const { showToast } = useToast();
  const mutation = useRepairAction(repair.id);

  async function shareRepair(body) {
    await mutation.mutateAsync({ action: 'share', ...body });
    showToast('Repair shared.');
  }

  return (
    <ShareWithTenantsSheet
      {...sheetProps}
      message="They will see its description, photos and comments, but no internal notes."
      onShare={shareRepair}
    />
  );
}
