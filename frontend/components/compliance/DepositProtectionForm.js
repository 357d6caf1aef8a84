import { z } from 'zod';

import { useToast } from '../../contexts/ToastContext';
import { useUpdateMoveInChecklist } from '../../hooks/useCompliance';
import { DEPOSIT_SCHEME_NAMES } from '../../utils/compliance';
import { formatDate, getToday } from '../../utils/dates';
import { createChoiceSchema, createOptionalTextSchema } from '../../utils/fieldSchemas';
import { formatHomeName } from '../../utils/tenancies';
import { DateField, FormScreen, SelectField, TextField, useZodForm } from '../forms';
import { Callout } from '../ui';

const SCHEMES_BY_NATION = {
  england: ['dps', 'mydeposits', 'tds'],
  wales: ['dps', 'mydeposits', 'tds'],
  scotland: ['lpsScotland', 'mydeposits', 'safeDepositsScotland'],
  northernIreland: ['mydeposits', 'tds'],
};

/** Return the schemes of `nation`, or all while it is unknown. `savedScheme` is always among them. */
function getSchemeOptions(nation, savedScheme) {
  return Object.entries(DEPOSIT_SCHEME_NAMES)
    .filter(([value]) => !nation || SCHEMES_BY_NATION[nation].includes(value) || value === savedScheme)
    .map(([value, label]) => ({ value, label }));
}

const depositSchema = z
  .object({
    depositReceivedDate: createChoiceSchema('Choose the date that the deposit arrived.'),
    depositScheme: z.string().nullable(),
    depositReference: createOptionalTextSchema(60),
    depositProtectedDate: z.string().nullable(),
    prescribedInformationDate: z.string().nullable(),
  })
  .refine((values) => !values.depositReference || values.depositProtectedDate, {
    path: ['depositProtectedDate'],
    message: 'Choose the date on the scheme’s certificate.',
  });

export default function DepositProtectionForm({ checklist: { tenancyId, items, record }, tenancy }) {
  const { showToast } = useToast();
  const updateChecklist = useUpdateMoveInChecklist(tenancyId);
  const form = useZodForm(depositSchema, { ...record, depositReference: record.depositReference ?? '' });
  const { dueDate, isOverdue } = items.find(({ key }) => key === 'depositProtected') ?? {};
  const { control } = form;
  const today = getToday();

  async function saveDeposit(values) {
    await updateChecklist.mutateAsync(values);
    showToast('Deposit details saved.');
  }

  return (
    <FormScreen
      form={form}
      title="Deposit protection"
      subtitle={tenancy && formatHomeName(tenancy)}
      submitLabel="Save"
      onSubmit={saveDeposit}
    >
      <Callout
        tone={isOverdue ? 'danger' : 'info'}
        icon="shield-checkmark-outline"
        title={dueDate && `Deadline: ${formatDate(dueDate)}`}
        message="In England, protect the deposit and give the prescribed information within 30 days of receiving it. Other nations have their own deadlines."
      />
      <DateField control={control} name="depositReceivedDate" label="Date received" maximumDate={today} />
      <SelectField
        control={control}
        name="depositScheme"
        label="Scheme"
        options={getSchemeOptions(tenancy?.nation, record.depositScheme)}
      />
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
        hint="If it isn’t protected yet, save just the date received."
        maximumDate={today}
        isOptional
      />
      <DateField
        control={control}
        name="prescribedInformationDate"
        label="Prescribed information given"
        hint="The scheme’s form and leaflet, which tell tenants how their deposit is held."
        maximumDate={today}
        isOptional
      />
    </FormScreen>
  );
}
