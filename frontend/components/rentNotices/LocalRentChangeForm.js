import { z } from 'zod';

import { useToast } from '../../contexts/ToastContext';
import { useRecordRentChange } from '../../hooks/useRentNotices';
import { createChoiceSchema, moneySchema } from '../../utils/fieldSchemas';
import { formatHomeName } from '../../utils/tenancies';
import { DateField, FormScreen, useZodForm } from '../forms';
import { Callout, Heading } from '../ui';
import NewRentField from './NewRentField';

const REASONS = {
  england:
    'This rent is above £100,000 a year, so it is not an assured tenancy. Follow the agreement’s terms.',
  wales: 'It is only for England. In Wales, serve form RHW12.',
  scotland: 'It is only for England. In Scotland, serve a rent-increase notice under Scottish rules.',
  northernIreland:
    'It is only for England. In Northern Ireland, give written notice under the Private Tenancies Act.',
};

const changeSchema = z.object({
  rentPence: moneySchema,
  startDate: createChoiceSchema('Choose the date on which the new rent starts.'),
});

export default function LocalRentChangeForm({ tenancy }) {
  const { showToast } = useToast();
  const changeMutation = useRecordRentChange(tenancy.id);
  const form = useZodForm(changeSchema, { rentPence: '', startDate: null });

  async function recordChange(change) {
    await changeMutation.mutateAsync(change);
    showToast('Change of rent recorded.');
  }

  return (
    <FormScreen
      form={form}
      title="Change of rent"
      subtitle={formatHomeName(tenancy)}
      submitLabel="Record the change"
      offlineAction="record this change"
      onSubmit={recordChange}
    >
      <Callout title="Form 4A doesn’t apply here" message={REASONS[tenancy.nation]} />
      <Heading
        title="Record a change"
        message="Once you have given notice under the local rules, record it here. Fanlight doesn’t serve or check that notice."
      />
      <NewRentField control={form.control} name="rentPence" tenancy={tenancy} />
      <DateField control={form.control} name="startDate" label="New rent starts" />
    </FormScreen>
  );
}
