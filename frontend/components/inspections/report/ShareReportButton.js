import { z } from 'zod';

import { useToast } from '../../../contexts/ToastContext';
import { useShareReport } from '../../../hooks/useInspections';
import { WHOLE_HOUSE } from '../../../utils/documents';
import { createChoiceSchema } from '../../../utils/fieldSchemas';
import { toAudienceBody } from '../../../utils/repairSchemas';
import { FormSheet, OptionCardsField, useZodForm } from '../../forms';
import useAudienceOptions from '../../maintenance/useAudienceOptions';
import { useDisclosure } from '../../modals';
import { AppText, Button } from '../../ui';

const shareSchema = z.object({ audience: createChoiceSchema('Choose who gets this report.') });

/** The button is hidden once every current tenancy has the report. */
export default function ShareReportButton({ inspection }) {
  const { showToast } = useToast();
  const sheet = useDisclosure();
  const mutation = useShareReport(inspection.id);
  const options = useAudienceOptions(inspection.propertyId).filter(
    ({ value }) => !inspection.sharedTenancyIds.includes(value),
  );
  const form = useZodForm(shareSchema, { audience: null });
  const title = inspection.sharedWithTenant ? 'Share with more tenants' : 'Share with tenants';

  async function shareReport({ audience }) {
    await mutation.mutateAsync(toAudienceBody(audience));
    showToast('Report shared.');
  }

  return (
    <>
      {options.some(({ value }) => value !== WHOLE_HOUSE) && (
        <Button title={title} icon="people-outline" variant="secondary" onPress={sheet.open} />
      )}
      <FormSheet {...sheet.sheetProps} form={form} title={title} submitLabel="Share" onSubmit={shareReport}>
        <AppText>They will see every room’s notes and photos, and can comment. This can’t be undone.</AppText>
        <OptionCardsField control={form.control} name="audience" label="Which tenants" options={options} />
      </FormSheet>
    </>
  );
}
