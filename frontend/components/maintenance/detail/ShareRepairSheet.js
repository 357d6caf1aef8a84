import { useToast } from '../../../contexts/ToastContext';
import { useRepairAction } from '../../../hooks/useMaintenance';
import { audienceSchema, toAudienceBody } from '../../../utils/repairSchemas';
import { FormSheet, OptionCardsField, useZodForm } from '../../forms';
import { AppText } from '../../ui';

export default function ShareRepairSheet({ repair, options, ...sheetProps }) {
  const { showToast } = useToast();
  const mutation = useRepairAction(repair.id);
  const form = useZodForm(audienceSchema, { audience: null });

  async function shareRepair({ audience }) {
    await mutation.mutateAsync({ action: 'share', ...toAudienceBody(audience) });
    showToast('Repair shared.');
  }

  return (
    <FormSheet
      {...sheetProps}
      form={form}
      title="Share with tenants"
      submitLabel="Share"
      onSubmit={shareRepair}
    >
      <AppText>
        They will see its description, photos and comments, but no internal notes. This can’t be undone.
      </AppText>
      <OptionCardsField control={form.control} name="audience" label="Which tenants" options={options} />
    </FormSheet>
  );
}
