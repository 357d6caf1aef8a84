import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useAdapters } from '../../contexts/AdaptersContext';
import { useAuth } from '../../contexts/AuthContext';
import { useDialog } from '../../contexts/DialogContext';
import { useNetwork } from '../../contexts/NetworkContext';
import { useToast } from '../../contexts/ToastContext';
import { useActivateProperty, useCreateProperty, useUpdateProperty } from '../../hooks/useProperties';
import { hasPropertyAt } from '../../services/propertiesService';
import { getResumeStep, getWizardSectionNames } from '../../utils/properties';
import { FormErrorBanner, useUnsavedChangesGuard, useZodForm, WizardScreen } from '../forms';
import { Button, Heading, OfflineNotice } from '../ui';
import DiscardDraftButton from './DiscardDraftButton';
import { PROPERTY_SECTIONS } from './propertySections';

const DUPLICATE_ADDRESS_DIALOG = {
  title: 'You already have this address',
  message: 'It’s in your Properties list. To let another room there, add tenants to that property.',
  confirmLabel: 'Add it again',
  icon: 'copy-outline',
};

function getFormValues(draft = {}) {
  return Object.assign({}, ...Object.values(PROPERTY_SECTIONS).map(({ getValues }) => getValues(draft)));
}

/** One form spans the steps, so that going back keeps what was typed. Step 1 creates `draft`. */
export default function PropertyWizard({ draft }) {
  const navigation = useNavigation();
  const { user } = useAuth();
  const { isOnline } = useNetwork();
  const { haptics } = useAdapters();
  const { confirm } = useDialog();
  const { showToast } = useToast();
  const createProperty = useCreateProperty();
  const updateProperty = useUpdateProperty();
  const activateProperty = useActivateProperty();

  const sectionNames = getWizardSectionNames(user);
  const [step, setStep] = useState(draft ? getResumeStep(draft, user) : 1);
  const isLastStep = step === sectionNames.length;
  const { name, heading, Fields, schema, getValues } = PROPERTY_SECTIONS[sectionNames[step - 1]];
  const form = useZodForm(schema, getFormValues(draft));

  const formValues = useWatch({ control: form.control });
  const hasChanges = Object.entries(getFormValues(draft)).some(
    ([fieldName, savedValue]) => JSON.stringify(savedValue) !== JSON.stringify(formValues[fieldName]),
  );
  const allowLeaving = useUnsavedChangesGuard(hasChanges);

  function leaveWizard() {
    allowLeaving();
    navigation.goBack();
  }

  const saveStep = form.createSubmitHandler(async (values) => {
    if (!draft) {
      if ((await hasPropertyAt(values)) && !(await confirm(DUPLICATE_ADDRESS_DIALOG))) return;
      const { id } = await createProperty.mutateAsync(values);
      navigation.setParams({ propertyId: id });
      return;
    }
    const wizardStep = isLastStep ? step : step + 1;
    const savedDraft = await updateProperty.mutateAsync({ propertyId: draft.id, ...values, wizardStep });
    form.reset({ ...form.getValues(), ...getValues(savedDraft) });
    setStep(wizardStep);
    if (!isLastStep) return;
    await activateProperty.mutateAsync(draft.id);
    haptics.playLightImpact();
    showToast('Property added.');
  });

  function showPreviousStep() {
    form.clearErrors();
    setStep(step - 1);
  }

  return (
    <WizardScreen
      title="Add property"
      subtitle={draft && `Draft saved · ${draft.address1}`}
      actions={draft && <DiscardDraftButton draft={draft} onDiscarded={leaveWizard} />}
      step={step}
      stepCount={sectionNames.length}
      stepName={name}
      onStepBack={showPreviousStep}
      footer={
        <>
          <OfflineNotice action="save this step" />
          <FormErrorBanner control={form.control} />
          <Button title={isLastStep ? 'Finish' : 'Continue'} isDisabled={!isOnline} onPress={saveStep} />
        </>
      }
    >
      <Heading {...heading} />
      <Fields form={form} />
    </WizardScreen>
  );
}
