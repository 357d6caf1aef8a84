import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';

import { useDialog } from '../../../contexts/DialogContext';
import { useCreateTenancy } from '../../../hooks/useTenancies';
import { toTenantValues } from '../../../utils/tenancySchemas';
import { IconButton } from '../../ui';
import { toWizardValues } from './steps';
import useWizardForm from './useWizardForm';
import TenancyStepScreen from './TenancyStepScreen';

const BLANK_VALUES = toWizardValues();
const DISCARD_DIALOG = {
  title: 'Discard these details?',
  message: 'What you have entered for this tenancy will be deleted.',
  confirmLabel: 'Discard',
  isDestructive: true,
};

/** The steps before the server has the tenancy. Each change is stored through `saveDraft`. */
export default function NewTenancyWizard({ property, tenant, draft, saveDraft }) {
  const navigation = useNavigation();
  const { confirm } = useDialog();
  const creation = useCreateTenancy();
  const wizard = useWizardForm({
    initialValues: { ...BLANK_VALUES, tenants: [toTenantValues(tenant)], ...draft?.values },
    initialStepKey: draft?.stepKey ?? 'tenants',
    onSave: createTenancy,
  });
  const values = useWatch({ control: wizard.form.control });
  const stepKey = wizard.steps[wizard.stepIndex].key;

  const storeInput = useEffectEvent(() => {
    const hasInput = values.tenants.some(({ name, email }) => name || email) || values.rentPence;
    // A file that is still uploading cannot be resumed.
    const agreementFileId = typeof values.agreementFileId === 'string' ? values.agreementFileId : null;
    if (!creation.isSuccess) saveDraft(hasInput ? { stepKey, values: { ...values, agreementFileId } } : null);
  });
  useEffect(() => {
    storeInput();
  }, [values, stepKey]);

  async function createTenancy(body) {
    const { isAlreadySigned } = wizard.form.getValues();
    const tenancy = await creation.mutateAsync({ ...body, isAlreadySigned, propertyId: property.id });
    await saveDraft(null);
    navigation.setParams({ tenancyId: tenancy.id });
    return false;
  }

  async function discardInput() {
    if (!(await confirm(DISCARD_DIALOG))) return;
    await saveDraft(null);
    navigation.goBack();
  }

  return (
    <TenancyStepScreen
      wizard={wizard}
      nation={property.nation}
      isHmo={property.isHmo}
      title="Add tenants"
      subtitle={property.address1}
      saveLabel={values.isAlreadySigned ? 'Add tenancy' : 'Save and continue'}
      actions={draft && <IconButton icon="trash-outline" label="Discard" onPress={discardInput} />}
    />
  );
}
