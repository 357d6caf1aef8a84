import { z } from 'zod';

import { useUpdateMoveInChecklist } from '../../hooks/useCompliance';
import { DEPOSIT_SCHEME_NAMES } from '../../utils/compliance';
import { formatDate, getToday } from '../../utils/dates';
import { createChoiceSchema, createOptionalTextSchema } from '../../utils/fieldSchemas';
import { DateField, FormScreen, SelectField, TextField, useZodForm } from '../forms';
import { Callout } from '../ui';

const SCHEME_OPTIONS = Object.entries(DEPOSIT_SCHEME_NAMES).map(([value, label]) => ({ value, label }));

const depositSchema = z.object({
  depositReceivedDate: createChoiceSchema('Choose the date that the deposit arrived.'),
  depositScheme: z.string().nullable(),
  depositReference: createOptionalTextSchema(60),
  depositProtectedDate: z.string().nullable(),
  prescribedInformationDate: z.string().nullable(),
});

export default function DepositProtectionForm({ checklist: { tenancyId, items, record } }) {
  const updateChecklist = useUpdateMoveInChecklist(tenancyId);
  const form = useZodForm(depositSchema, { ...record, depositReference: record.depositReference ?? '' });
  const { dueDate, isOverdue } = items.find(({ key }) => key === 'depositProtected') ?? {};
  const { control } = form;
  const today = getToday();

  return (
    <FormScreen
      form={form}
      title="Deposit protection"
      submitLabel="Save"
      onSubmit={updateChecklist.mutateAsync}
    >
      <Callout
        tone={isOverdue ? 'danger' : 'info'}
        icon="shield-checkmark-outline"
        title={dueDate && `Deadline: ${formatDate(dueDate)}`}
        message="In England, protect the deposit and give the prescribed information within 30 days of receiving it. Other nations have their own deadlines."
      />
      <DateField control={control} name="depositReceivedDate" label="Date received" maximumDate={today} />
      <SelectField control={control} name="depositScheme" label="Scheme" options={SCHEME_OPTIONS} />
      <TextField
        control={control}
        name="depositReference"
        label="Scheme reference"
        autoCapitalize="characters"
        isLast
      />
      <DateField
        control={control}
        name="depositProtectedDate"
        label="Date protected"
        maximumDate={today}
        isOptional
      />
      <DateField
        control={control}
        name="prescribedInformationDate"
        label="Prescribed information given"
        maximumDate={today}
        isOptional
      />
    </FormScreen>
  );
}
