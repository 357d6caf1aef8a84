import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { DateField, FormScreen, MoneyField, OptionCardsField, useZodForm } from '../../components/forms';
import { Callout, QueryScreen } from '../../components/ui';
import { useToast } from '../../contexts/ToastContext';
import { useRentNotice, useRentNoticeAction } from '../../hooks/useRentNotices';
import { formatDate, getToday } from '../../utils/dates';
import { createChoiceSchema, moneySchema } from '../../utils/fieldSchemas';
import { formatPence } from '../../utils/money';
import { formatNewRent, formatTribunalDeadline, WITHDRAW_DIALOG } from '../../utils/rentNotices';

const TITLE = 'Record the outcome';
const OPTIONS = [
  {
    value: 'noApplication',
    icon: 'checkmark-circle-outline',
    label: 'No application was made',
    description: 'The notice applies from its own date.',
  },
  {
    value: 'agreed',
    icon: 'create-outline',
    label: 'We agreed in writing',
    description: 'A lower rent, a later date, or both.',
  },
  {
    value: 'tribunal',
    icon: 'business-outline',
    label: 'The tribunal decided',
    description: 'We work out the rent and its start.',
  },
  {
    value: 'withdrawn',
    icon: 'close-circle-outline',
    label: 'The notice is withdrawn',
    description: 'The rent stays as it is.',
  },
];

const termsShape = { rentPence: moneySchema, startDate: z.string().nullable() };
const outcomeSchema = z.discriminatedUnion(
  'outcome',
  [
    z.object({ outcome: z.enum(['noApplication', 'withdrawn']) }),
    z.object({ outcome: z.literal('agreed'), ...termsShape }),
    z.object({
      outcome: z.literal('tribunal'),
      ...termsShape,
      decisionDate: createChoiceSchema('Choose the date of the decision.'),
    }),
  ],
  'Choose what happened.',
);

const CONFIRMATION = {
  title: 'Record this outcome?',
  message: 'We’ll tell the tenants. If the new rent’s date has passed, it applies straight away.',
  confirmLabel: 'Record',
};

export default function RentNoticeOutcomeScreen({ route }) {
  const noticeQuery = useRentNotice(route.params.noticeId);

  return (
    <QueryScreen query={noticeQuery} title={TITLE}>
      {(notice) => <OutcomeForm notice={notice} />}
    </QueryScreen>
  );
}

function OutcomeForm({ notice }) {
  const { showToast } = useToast();
  const outcomeMutation = useRentNoticeAction(notice.id, 'record-outcome');
  const withdrawMutation = useRentNoticeAction(notice.id, 'withdraw');
  const form = useZodForm(outcomeSchema, {
    outcome: null,
    rentPence: '',
    startDate: null,
    decisionDate: null,
  });
  const { control } = form;
  const outcome = useWatch({ control, name: 'outcome' });
  const options = OPTIONS.filter(({ value }) => value !== 'noApplication' || notice.status === 'challenged');
  const proposedRent = formatPence(notice.proposedRentPence);

  async function recordOutcome(values) {
    if (values.outcome === 'withdrawn') {
      await withdrawMutation.mutateAsync();
      showToast('Notice withdrawn.');
    } else {
      showToast(`Recorded: ${formatNewRent(await outcomeMutation.mutateAsync(values))}.`);
    }
  }

  return (
    <FormScreen
      form={form}
      title={TITLE}
      subtitle={notice.homeName}
      submitLabel="Record outcome"
      offlineAction="record the outcome"
      getConfirmation={(values) => (values.outcome === 'withdrawn' ? WITHDRAW_DIALOG : CONFIRMATION)}
      onSubmit={recordOutcome}
    >
      <OptionCardsField control={control} name="outcome" label="What happened?" options={options} />
      {outcome === 'noApplication' && getToday() < notice.effectiveDate && (
        <Callout
          tone="warning"
          message={`The tenants can apply until ${formatTribunalDeadline(notice)}. If they do, record the challenge again.`}
        />
      )}
      {outcome === 'agreed' && (
        <>
          <MoneyField
            control={control}
            name="rentPence"
            label="Agreed rent"
            hint={`The notice proposed ${proposedRent}.`}
            isLast
          />
          <DateField
            control={control}
            name="startDate"
            label="Later start date"
            hint={`Leave it empty to keep ${formatDate(notice.effectiveDate)}.`}
            minimumDate={notice.effectiveDate}
            isOptional
          />
        </>
      )}
      {outcome === 'tribunal' && (
        <>
          <MoneyField
            control={control}
            name="rentPence"
            label="Market rent it decided"
            hint={`The tenants never pay more than the ${proposedRent} proposed.`}
            isLast
          />
          <DateField control={control} name="decisionDate" label="Date of the decision" />
          <DateField
            control={control}
            name="startDate"
            label="Later start date"
            hint="Only if the tribunal named one."
            minimumDate={notice.effectiveDate}
            isOptional
          />
        </>
      )}
    </FormScreen>
  );
}
