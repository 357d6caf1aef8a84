import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { useAdapters } from '../../../contexts/AdaptersContext';
import { useFormDraft } from '../../../hooks/useFormDraft';
import { useReportRepair } from '../../../hooks/useMaintenance';
import { reportSchema } from '../../../utils/repairSchemas';
import { FormErrorBanner, useUnsavedChangesGuard, useZodForm, WizardScreen } from '../../forms';
import { Button } from '../../ui';
import { BLANK_VALUES, getSteps } from './steps';

/** `renderHomeField(form)` draws the choice of home on the first step, where there is one to make. */
export default function RepairWizard({ title, submitLabel, initialValues, renderHomeField }) {
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const reportRepair = useReportRepair();
  const form = useZodForm(reportSchema, { ...BLANK_VALUES, ...initialValues });
  const { control, clearErrors } = form;
  const removeDraft = useFormDraft(`repair/${initialValues?.home?.id ?? 'anyProperty'}`, form);
  const { isDirty } = useFormState({ control });
  const [stepKey, home, category, urgency] = useWatch({
    control,
    name: ['stepKey', 'home', 'category', 'urgency'],
  });
  const steps = getSteps(category, urgency);
  const stepIndex = steps.findIndex(({ key }) => key === stepKey);
  const { name, Body, fieldNames } = steps[stepIndex];
  const isLastStep = stepIndex === steps.length - 1;

  const showStep = (index) => form.setValue('stepKey', steps[index].key);

  // Before the first submit, react-hook-form does not revalidate a field when it changes.
  useEffect(() => clearErrors(), [clearErrors, home?.id, category, urgency]);

  const allowLeaving = useUnsavedChangesGuard(isDirty, removeDraft);

  async function showNextStep() {
    if (fieldNames.length === 0 || (await form.trigger(fieldNames))) showStep(stepIndex + 1);
  }

  const submitReport = form.createSubmitHandler(async (values) => {
    const requestId = await reportRepair(values);
    await removeDraft();
    haptics.playLightImpact();
    allowLeaving();
    navigation.replace('MaintenanceDetail', { requestId });
  });

  return (
    <WizardScreen
      title={title}
      subtitle={home?.address1}
      step={stepIndex + 1}
      stepCount={steps.length}
      stepName={name}
      onStepBack={() => showStep(stepIndex - 1)}
      footer={
        <>
          <FormErrorBanner control={control} />
          <Button
            title={isLastStep ? submitLabel : 'Continue'}
            onPress={isLastStep ? submitReport : showNextStep}
          />
        </>
      }
    >
      <Body control={control} homeField={renderHomeField?.(form)} />
    </WizardScreen>
  );
}
