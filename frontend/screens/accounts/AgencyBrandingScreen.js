import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import BrandedPagePreview from '../../components/accounts/BrandedPagePreview';
import FileField from '../../components/files/FileField';
import { FormScreen, TextField, useZodForm } from '../../components/forms';
import { QueryScreen } from '../../components/ui';
import { useToast } from '../../contexts/ToastContext';
import { useAgency, useUpdateAgency } from '../../hooks/useAgency';

const TITLE = 'Logo and footer';
const MAX_FOOTER_LENGTH = 300;

const brandingSchema = z.object({
  logoFileId: z.string().nullable(),
  reportFooter: z.string().trim().max(MAX_FOOTER_LENGTH, `Use ${MAX_FOOTER_LENGTH} characters or fewer.`),
});

export default function AgencyBrandingScreen() {
  return (
    <QueryScreen query={useAgency()} title={TITLE}>
      {(agency) => <AgencyBrandingForm agency={agency} />}
    </QueryScreen>
  );
}

function AgencyBrandingForm({ agency }) {
  const { showToast } = useToast();
  const updateAgency = useUpdateAgency();
  const form = useZodForm(brandingSchema, {
    logoFileId: agency.logoFileId,
    reportFooter: agency.reportFooter,
  });
  const [logo, footer] = useWatch({ control: form.control, name: ['logoFileId', 'reportFooter'] });

  async function saveBranding(changes) {
    await updateAgency.mutateAsync(changes);
    showToast('Saved. New PDFs will use this.');
  }

  return (
    <FormScreen
      form={form}
      title={TITLE}
      subtitle="On every PDF that you create"
      submitLabel="Save"
      onSubmit={saveBranding}
    >
      <BrandedPagePreview
        name={agency.name}
        logoFileId={typeof logo === 'string' ? logo : null}
        footer={footer.replace(/\s+/g, ' ')}
      />
      <FileField control={form.control} name="logoFileId" label="Logo" kind="image" isOptional />
      <TextField
        control={form.control}
        name="reportFooter"
        label="Footer"
        kind="multiline"
        placeholder="Company number, redress scheme, contact details"
        hint={`${footer.length} of ${MAX_FOOTER_LENGTH} characters`}
        isOptional
      />
    </FormScreen>
  );
}
