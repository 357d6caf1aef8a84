import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';

import { useSaveAgreement } from '../../../hooks/useAgreements';
import { useLandlordAddressPrompt } from '../../../hooks/useLandlordAddressPrompt';
import { agreementFormSchema, convertToFormValues, convertToOptions } from '../../../utils/agreementForm';
import { TEMPLATE_EXCLUSION_MESSAGES, isSignable } from '../../../utils/agreements';
import { formatHomeName } from '../../../utils/tenancies';
import LandlordAddressSheet from '../../accounts/LandlordAddressSheet';
import FileField from '../../files/FileField';
import { FormScreen, OptionCardsField, useZodForm } from '../../forms';
import { Callout } from '../../ui';
import TemplateFields from './TemplateFields';

const SOURCE_OPTIONS = [
  {
    value: 'template',
    icon: 'document-text-outline',
    label: 'Use our template',
    description: 'An assured periodic tenancy in plain English, filled in from this tenancy.',
  },
  {
    value: 'upload',
    icon: 'cloud-upload-outline',
    label: 'Use my own PDF',
    description: 'Everyone signs your document in the app.',
  },
];

/** Edits `agreement`. Without one it creates a draft, and with a voided one a draft that starts from it. */
export default function AgreementForm({ tenancy, agreement }) {
  const navigation = useNavigation();
  const editedId = agreement?.status === 'voided' ? undefined : agreement?.id;
  const saveMutation = useSaveAgreement(tenancy.id, editedId);
  const addressPrompt = useLandlordAddressPrompt();
  const defaultValues = convertToFormValues(agreement?.terms.options, tenancy.isAssured);
  const form = useZodForm(agreementFormSchema, defaultValues);
  const source = useWatch({ control: form.control, name: 'source' });
  const exclusion = tenancy.nation === 'england' ? 'rentAboveLimit' : 'outsideEngland';

  async function saveAgreement(values) {
    try {
      return await addressPrompt.runWithAddress(() => saveMutation.mutateAsync(convertToOptions(values)));
    } catch (error) {
      if (error.code === 'serviceAddressOutsideEnglandAndWales') {
        form.setValue('serviceAddress.isEnabled', true);
      }
      throw error;
    }
  }

  function openSavedAgreement({ id, status }) {
    navigation.popTo(status === 'draft' ? 'AgreementReview' : 'AgreementDetail', { agreementId: id });
  }

  return (
    <FormScreen
      form={form}
      title={editedId ? 'Edit agreement' : 'New agreement'}
      subtitle={formatHomeName(tenancy)}
      submitLabel="Save and review"
      onSubmit={saveAgreement}
      onSuccess={openSavedAgreement}
    >
      {agreement && isSignable(agreement) && (
        <Callout tone="warning" message="If you save a change, everyone will need to sign again." />
      )}
      {tenancy.isAssured ? (
        <OptionCardsField control={form.control} name="source" options={SOURCE_OPTIONS} />
      ) : (
        <Callout title="Use your own agreement" message={TEMPLATE_EXCLUSION_MESSAGES[exclusion]} />
      )}
      {source === 'template' ? (
        <TemplateFields control={form.control} tenancy={tenancy} />
      ) : (
        <FileField
          control={form.control}
          name="uploadedFileId"
          label="Your agreement"
          kind="pdf"
          hint="A PDF of up to 20 MB. Check that its names, dates, rent and deposit match this tenancy."
        />
      )}
      <LandlordAddressSheet {...addressPrompt.sheetProps} />
    </FormScreen>
  );
}
