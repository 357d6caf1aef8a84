import { z } from 'zod';

import FileField from '../../components/files/FileField';
import { FormScreen, useZodForm } from '../../components/forms';
import ApplicantFields from '../../components/referencing/ApplicantFields';
import { Heading } from '../../components/ui';
import { useToast } from '../../contexts/ToastContext';
import { useCreateExternalReference } from '../../hooks/useReferencing';
import { applicantShape } from '../../utils/referencing';

const externalReferenceSchema = z.object({
  ...applicantShape,
  fileId: z.string('Add the reference, and wait for it to upload.'),
});
const BLANK_VALUES = { applicantName: '', applicantEmail: '', propertyId: null, fileId: null };

/** Takes the same parameters as ReferenceOrderScreen. */
export default function ExternalReferenceScreen({ route }) {
  const { subject, initialValues } = route.params ?? {};
  const { showToast } = useToast();
  const creation = useCreateExternalReference();
  const form = useZodForm(externalReferenceSchema, { ...BLANK_VALUES, ...initialValues });

  async function saveReference(values) {
    await creation.mutateAsync({ ...values, ...subject });
    showToast('Reference saved.');
  }

  return (
    <FormScreen title="Attach a reference" form={form} submitLabel="Save reference" onSubmit={saveReference}>
      <Heading
        title="Already have one?"
        message="Keep a report or a letter from another provider with your records. Tenants can’t open it."
      />
      <ApplicantFields control={form.control} subject={subject} />
      <FileField control={form.control} name="fileId" label="Reference" kind="any" />
    </FormScreen>
  );
}
