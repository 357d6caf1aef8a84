import { useCancelRentChange } from '../../hooks/useRentNotices';
import { useRunAction } from '../../hooks/useRunAction';
import { formatDate } from '../../utils/dates';
import { formatRent } from '../../utils/money';
import { IconButton, ListCard } from '../ui';

const CANCEL_DIALOG = {
  title: 'Cancel this change?',
  message: 'The rent will stay as it is, and we’ll tell the tenants.',
  confirmLabel: 'Cancel the change',
  cancelLabel: 'Keep it',
  isDestructive: true,
};

export default function PendingChangeCard({ tenancy, change, canCancel }) {
  const runAction = useRunAction();
  const cancelMutation = useCancelRentChange(tenancy.id);
  const cancelChange = () =>
    runAction(cancelMutation.mutateAsync, {
      confirmation: CANCEL_DIALOG,
      successMessage: 'Change cancelled.',
    });

  return (
    <ListCard
      icon="time-outline"
      tone="warning"
      title={formatRent(change.rentPence, tenancy.rentPeriod)}
      subtitle={`Starts on ${formatDate(change.startDate)}`}
      action={
        canCancel && (
          <IconButton
            icon="trash-outline"
            variant="plain"
            label="Cancel this change"
            onPress={cancelChange}
          />
        )
      }
    />
  );
}
