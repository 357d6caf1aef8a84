import { useFormState } from 'react-hook-form';
import { z } from 'zod';

import { FormScreen, MoneyField, useZodForm } from '../../components/forms';
import DepositField from '../../components/tenancies/DepositField';
import EmailServiceField from '../../components/tenancies/EmailServiceField';
import TenancyQueryScreen from '../../components/tenancies/TenancyQueryScreen';
import TermsFields from '../../components/tenancies/TermsFields';
import { Callout } from '../../components/ui';
import { useToast } from '../../contexts/ToastContext';
import { useTenancyAction } from '../../hooks/useTenancies';
import { formatHomeName } from '../../utils/tenancies';
import { pickDirtyValues, termsShape, toTermsValues } from '../../utils/tenancySchemas';

const TITLE = 'Correct a mistake';
const transcribedTermsSchema = z.object({ ...termsShape, allowsEmailService: z.boolean() });
const amountsSchema = transcribedTermsSchema.pick({ rentPence: true, depositPence: true });

export default function TenancyCorrectionScreen() {
  return (
    <TenancyQueryScreen title={TITLE}>{(tenancy) => <CorrectionForm tenancy={tenancy} />}</TenancyQueryScreen>
  );
}

function CorrectionForm({ tenancy }) {
  const { isAlreadySigned, nation, allowsEmailService } = tenancy;
  const { showToast } = useToast();
  const form = useZodForm(isAlreadySigned ? transcribedTermsSchema : amountsSchema, {
    ...toTermsValues(tenancy),
    allowsEmailService,
  });
  const { control } = form;
  const { isDirty, dirtyFields } = useFormState({ control });
  const correction = useTenancyAction(tenancy.id, 'correct');

  async function correctTerms(values) {
    await correction.mutateAsync(pickDirtyValues(values, dirtyFields));
    showToast('Correction recorded.');
  }

  return (
    <FormScreen
      form={form}
      title={TITLE}
      subtitle={formatHomeName(tenancy)}
      submitLabel="Record correction"
      isSubmitDisabled={!isDirty}
      onSubmit={correctTerms}
    >
      <Callout
        tone="warning"
        title="Only for typing mistakes"
        message="The tenants are told, and the old and new values stay in the history. To raise the rent, use a rent increase."
      />
      {isAlreadySigned ? (
        <>
          <TermsFields control={control} nation={nation} isAlreadySigned />
          <EmailServiceField control={control} />
        </>
      ) : (
        <>
          <MoneyField control={control} name="rentPence" label="Rent" />
          <DepositField control={control} nation={nation} isAlreadySigned={false} />
        </>
      )}
    </FormScreen>
  );
}
