import { z } from 'zod';

import FileField from '../../components/files/FileField';
import { ChipsField, DateField, FormScreen, useZodForm } from '../../components/forms';
import { Callout } from '../../components/ui';
import { useToast } from '../../contexts/ToastContext';
import { useCreateCertificate } from '../../hooks/useCompliance';
import { CERTIFICATE_KINDS, EPC_RATING_OPTIONS } from '../../utils/compliance';
import { formatDate, getToday } from '../../utils/dates';
import { createChoiceSchema } from '../../utils/fieldSchemas';

function createCertificateSchema(kind) {
  return z.object({
    fileId: createChoiceSchema('Add the certificate.'),
    issueDate: createChoiceSchema('Choose the date on the certificate.'),
    expiryDate: z.string().nullable(),
    epcRating: kind === 'epc' ? createChoiceSchema('Choose the rating.') : z.null(),
  });
}

export default function CertificateUploadScreen({ route }) {
  const { propertyId, kind } = route.params;
  const { showToast } = useToast();
  const createCertificate = useCreateCertificate(propertyId);
  const form = useZodForm(createCertificateSchema(kind), {
    fileId: null,
    issueDate: null,
    expiryDate: null,
    epcRating: null,
  });
  const { control } = form;
  const isLicence = kind === 'hmoLicence';

  async function saveCertificate(values) {
    const { expiryDate } = await createCertificate.mutateAsync({ kind, ...values });
    showToast(`Saved. In date until ${formatDate(expiryDate)}.`);
  }

  return (
    <FormScreen
      form={form}
      title="Upload certificate"
      subtitle={CERTIFICATE_KINDS[kind].name}
      submitLabel="Save certificate"
      onSubmit={saveCertificate}
    >
      <FileField control={control} name="fileId" label="Certificate" kind="any" />
      <DateField
        control={control}
        name="issueDate"
        label={isLicence ? 'Date granted' : 'Date of the check'}
        maximumDate={getToday()}
      />
      <DateField
        control={control}
        name="expiryDate"
        label="Expiry date"
        hint="Leave this empty and we work it out. Enter it if the certificate names its own date."
        minimumDate={getToday()}
        isOptional
      />
      {kind === 'epc' && (
        <ChipsField control={control} name="epcRating" label="Rating" options={EPC_RATING_OPTIONS} />
      )}
      {!isLicence && (
        <Callout
          tone="info"
          icon="mail-outline"
          message="Current tenants get a copy by email and in the app."
        />
      )}
    </FormScreen>
  );
}
