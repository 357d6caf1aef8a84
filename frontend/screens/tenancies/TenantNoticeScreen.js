import { z } from 'zod';

import { DateField, FormScreen, useZodForm } from '../../components/forms';
import TenancyQueryScreen from '../../components/tenancies/TenancyQueryScreen';
import { AppText, Callout, Card, Stack } from '../../components/ui';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useToast } from '../../contexts/ToastContext';
import { useTenancyAction } from '../../hooks/useTenancies';
import { formatDate } from '../../utils/dates';
import { createChoiceSchema } from '../../utils/fieldSchemas';
import { formatHomeName } from '../../utils/tenancies';

const TITLE = 'Give notice';
const noticeSchema = z.object({ endDate: createChoiceSchema('Choose your last day.') });

export default function TenantNoticeScreen() {
  return (
    <TenancyQueryScreen title={TITLE}>{(tenancy) => <NoticeForm tenancy={tenancy} />}</TenancyQueryScreen>
  );
}

function NoticeForm({ tenancy }) {
  const { haptics } = useAdapters();
  const { showToast } = useToast();
  const { earliestEndDate, isAssured } = tenancy;
  const form = useZodForm(noticeSchema, { endDate: isAssured ? earliestEndDate : null });
  const notice = useTenancyAction(tenancy.id, 'give-notice');

  async function giveNotice(values) {
    await notice.mutateAsync(values);
    haptics.playLightImpact();
    showToast('Your notice has been given.');
  }

  return (
    <FormScreen
      form={form}
      title={TITLE}
      subtitle={formatHomeName(tenancy)}
      submitLabel="Give notice"
      offlineAction="give notice"
      getConfirmation={({ endDate }) => ({
        title: `End your tenancy on ${formatDate(endDate)}?`,
        message: 'You can take this back only if your landlord agrees.',
        confirmLabel: 'Yes, give notice',
        isDestructive: true,
      })}
      onSubmit={giveNotice}
    >
      {isAssured && earliestEndDate && (
        <Card isMain>
          <Stack gap="xs">
            <AppText variant="label">Earliest last day</AppText>
            <AppText variant="title">{formatDate(earliestEndDate)}</AppText>
          </Stack>
          <AppText>
            You must give at least two months’ notice, ending on a rent day or the day before. Rent is due
            until your last day.
          </AppText>
        </Card>
      )}
      {!isAssured && (
        <Callout message="England’s standard notice rules don’t apply to your tenancy. Check your agreement for how much notice to give. Your landlord or agent will confirm the date." />
      )}
      <DateField control={form.control} name="endDate" label="Your last day" minimumDate={earliestEndDate} />
      {tenancy.tenants.length > 1 && (
        <Callout
          tone="warning"
          title="This ends the tenancy for everyone"
          message="Your joint tenants will be told. If they want to stay, ask your landlord or agent for a change of sharer instead."
        />
      )}
    </FormScreen>
  );
}
