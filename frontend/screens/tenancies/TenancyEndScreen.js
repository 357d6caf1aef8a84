import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { DateField, FormScreen, SelectField, useZodForm } from '../../components/forms';
import TenancyQueryScreen from '../../components/tenancies/TenancyQueryScreen';
import { Callout, Heading } from '../../components/ui';
import { useToast } from '../../contexts/ToastContext';
import { useTenancyAction } from '../../hooks/useTenancies';
import { formatDate, getToday } from '../../utils/dates';
import { createChoiceSchema } from '../../utils/fieldSchemas';
import { END_REASON_LABELS, formatHomeName } from '../../utils/tenancies';

const TITLE = 'End tenancy';
const REASON_OPTIONS = Object.entries(END_REASON_LABELS)
  .filter(([value]) => value !== 'sharerReplaced')
  .map(([value, label]) => ({ value, label }));
const endSchema = z.object({
  endDate: createChoiceSchema('Choose the last day.'),
  reason: createChoiceSchema('Choose a reason.'),
});

function getConfirmation({ endDate }) {
  const isImmediate = endDate <= getToday();
  return {
    title: isImmediate ? 'End this tenancy now?' : `End this tenancy on ${formatDate(endDate)}?`,
    message: isImmediate
      ? `Its last day is recorded as ${formatDate(endDate)}. This can’t be undone.`
      : 'The tenants will be told. You can change the date until then.',
    confirmLabel: 'Yes, end it',
    isDestructive: true,
  };
}

export default function TenancyEndScreen() {
  return <TenancyQueryScreen title={TITLE}>{(tenancy) => <EndForm tenancy={tenancy} />}</TenancyQueryScreen>;
}

function EndForm({ tenancy }) {
  const { showToast } = useToast();
  const form = useZodForm(endSchema, {
    endDate: tenancy.endDate ?? tenancy.noticeEndDate,
    reason: tenancy.endReason ?? (tenancy.noticeEndDate && 'tenantNotice'),
  });
  const reason = useWatch({ control: form.control, name: 'reason' });
  const ending = useTenancyAction(tenancy.id, 'end');

  async function recordEnd(values) {
    const { status } = await ending.mutateAsync(values);
    showToast(status === 'ended' ? 'Tenancy ended.' : 'End date recorded.');
  }

  return (
    <FormScreen
      form={form}
      title={TITLE}
      subtitle={formatHomeName(tenancy)}
      submitLabel="Record the end"
      getConfirmation={getConfirmation}
      onSubmit={recordEnd}
    >
      <Heading
        title="When does it end?"
        message="After their last day the tenants keep their own papers, and see nothing newer."
      />
      <DateField control={form.control} name="endDate" label="Last day" minimumDate={tenancy.startDate} />
      <SelectField control={form.control} name="reason" label="Reason" options={REASON_OPTIONS} />
      {['possession', 'other'].includes(reason) && (
        <Callout
          tone="warning"
          title="This is a record, not a notice"
          message="Unless the tenants choose to leave, you need a valid possession notice and usually a court order."
        />
      )}
    </FormScreen>
  );
}
