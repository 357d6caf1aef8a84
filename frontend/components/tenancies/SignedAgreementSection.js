import { z } from 'zod';

import { useTenancyAction } from '../../hooks/useTenancies';
import { createChoiceSchema } from '../../utils/fieldSchemas';
import FileCard from '../files/FileCard';
import FileField from '../files/FileField';
import { FormSheet, useZodForm } from '../forms';
import { useDisclosure } from '../modals';
import { AppText, ListCard, Section } from '../ui';

const fileSchema = z.object({ fileId: createChoiceSchema('Choose the PDF.') });

/** The copy of an agreement that was signed outside the app. */
export default function SignedAgreementSection({ tenancy, isManagerView }) {
  const sheet = useDisclosure();
  const form = useZodForm(fileSchema, { fileId: null });
  const upload = useTenancyAction(tenancy.id, 'agreement-file');

  return (
    <Section title="Agreement">
      {tenancy.agreementFileId ? (
        <FileCard fileId={tenancy.agreementFileId} title="Signed tenancy agreement" />
      ) : (
        <ListCard
          icon="document-text-outline"
          tone="neutral"
          title="Signed outside Fanlight"
          subtitle={isManagerView ? 'Add a copy of the agreement' : 'No copy has been added yet'}
          onPress={isManagerView ? sheet.open : undefined}
        />
      )}
      <FormSheet
        {...sheet.sheetProps}
        form={form}
        title="Add the agreement"
        submitLabel="Add agreement"
        onSubmit={upload.mutateAsync}
      >
        <AppText>
          The tenants will be able to read it, and it can’t be replaced or deleted afterwards.
        </AppText>
        <FileField control={form.control} name="fileId" label="Signed agreement" kind="pdf" />
      </FormSheet>
    </Section>
  );
}
