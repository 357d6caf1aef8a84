import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { useAdapters } from '../../../contexts/AdaptersContext';
import { useNetwork } from '../../../contexts/NetworkContext';
import { useToast } from '../../../contexts/ToastContext';
import { useLandlordAddressPrompt } from '../../../hooks/useLandlordAddressPrompt';
import {
  usePreviewRentNotice,
  useRentNoticeAssessment,
  useServeRentNotice,
  useValidateRentNotice,
} from '../../../hooks/useRentNotices';
import { setServerErrors } from '../../../services/formErrors';
import {
  buildDateProposal,
  buildProposal,
  getInitialValues,
  STEP_SCHEMAS,
} from '../../../utils/rentNoticeForm';
import { explainViolations, FIELD_VIOLATIONS } from '../../../utils/rentNoticeViolations';
import { formatHomeName } from '../../../utils/tenancies';
import LandlordAddressSheet from '../../accounts/LandlordAddressSheet';
import { FormErrorBanner, useUnsavedChangesGuard, useZodForm, WizardScreen } from '../../forms';
import { Button, OfflineNotice } from '../../ui';
import ChargesStep from './ChargesStep';
import DateStep from './DateStep';
import RentStep from './RentStep';
import ServiceStep from './ServiceStep';
import SignatureStep from './SignatureStep';
import ViolationCallouts from './ViolationCallouts';

const STEPS = [
  { key: 'rent', name: 'New rent', Fields: RentStep },
  { key: 'date', name: 'Start date', Fields: DateStep, isAssessed: true },
  { key: 'charges', name: 'Included bills', Fields: ChargesStep },
  { key: 'service', name: 'Service', Fields: ServiceStep, isAssessed: true },
  { key: 'signature', name: 'Check and sign', Fields: SignatureStep, isAssessed: true },
];

/** One form spans the steps. The server decides every rule; an assessed step shows its answer live. */
export default function NoticeWizard({ tenancy, defaults }) {
  const navigation = useNavigation();
  const { isOnline } = useNetwork();
  const { haptics } = useAdapters();
  const { showToast } = useToast();
  const validateMutation = useValidateRentNotice();
  const previewMutation = usePreviewRentNotice();
  const serveMutation = useServeRentNotice();
  const addressPrompt = useLandlordAddressPrompt();

  const [stepIndex, setStepIndex] = useState(0);
  const { key, name, Fields, isAssessed = false } = STEPS[stepIndex];
  const isLastStep = stepIndex === STEPS.length - 1;
  const initialValues = getInitialValues(tenancy, defaults);
  const form = useZodForm(STEP_SCHEMAS[key], initialValues, { proposedRentPence: 'proposedRent' });
  const values = useWatch({ control: form.control });
  const allowLeaving = useUnsavedChangesGuard(useFormState({ control: form.control }).isDirty);
  const [presetDate, setPresetDate] = useState(initialValues.effectiveDate);

  const assessmentQuery = useRentNoticeAssessment(buildDateProposal(tenancy, defaults, values), isAssessed);
  const assessment = isAssessed && !assessmentQuery.isPlaceholderData && assessmentQuery.data;
  const explanations = assessment ? explainViolations(assessment, tenancy, values.serviceMethod) : [];
  const getProposal = () => buildProposal(tenancy, defaults, form.getValues());

  function showStep(index) {
    form.clearErrors();
    setStepIndex(index);
  }

  function applyFix(fix) {
    form.clearErrors();
    form.setValue(fix.name, fix.value);
  }

  async function completeStep() {
    const result = await validateMutation.mutateAsync(getProposal());
    const fieldError = result.violations
      .map((code) => FIELD_VIOLATIONS[code])
      .find((item) => item?.step === key);
    if (fieldError) {
      form.setError(fieldError.name, { type: 'server', message: fieldError.message });
    } else if (isAssessed && explainViolations(result, tenancy, values.serviceMethod).length > 0) {
      await assessmentQuery.refetch();
    } else {
      // Confirming a past increase can move the earliest date. A date that the user picked is kept.
      if (key === 'rent' && values.effectiveDate === presetDate) {
        form.setValue('effectiveDate', result.earliestEffectiveDate);
        setPresetDate(result.earliestEffectiveDate);
      }
      showStep(stepIndex + 1);
    }
  }

  /** A rule can start to fail while the last step is open, for example at midnight. */
  async function sendProposal(mutation, signature) {
    try {
      return await addressPrompt.runWithAddress(() =>
        mutation.mutateAsync({ ...getProposal(), ...signature }),
      );
    } catch (error) {
      if (error.code === 'noticeInvalid') assessmentQuery.refetch();
      throw error;
    }
  }

  function openPreview() {
    return sendProposal(previewMutation).then(
      ({ fileId }) => navigation.navigate('FileViewer', { fileId, title: 'Form 4A preview' }),
      (error) => setServerErrors(form, error),
    );
  }

  async function serveNotice(signature) {
    const notice = await sendProposal(serveMutation, signature);
    haptics.playLightImpact();
    showToast(notice.serviceMethod === 'email' ? 'Sending the notice.' : 'Signed and ready to print.');
    allowLeaving();
    navigation.replace('RentNoticeDetail', { noticeId: notice.id });
  }

  return (
    <>
      <WizardScreen
        title="Rent increase notice"
        subtitle={formatHomeName(tenancy)}
        step={stepIndex + 1}
        stepCount={STEPS.length}
        stepName={name}
        onStepBack={() => showStep(stepIndex - 1)}
        footer={
          <>
            <OfflineNotice action="serve a notice" />
            <FormErrorBanner control={form.control} />
            <Button
              title={isLastStep ? 'Serve notice' : 'Continue'}
              isDisabled={!isOnline || explanations.length > 0}
              onPress={form.createSubmitHandler(isLastStep ? serveNotice : completeStep)}
            />
          </>
        }
      >
        <Fields
          form={form}
          tenancy={tenancy}
          defaults={defaults}
          assessmentQuery={assessmentQuery}
          problems={
            explanations.length > 0 && <ViolationCallouts explanations={explanations} onFix={applyFix} />
          }
          onPreview={openPreview}
        />
      </WizardScreen>
      <LandlordAddressSheet {...addressPrompt.sheetProps} />
    </>
  );
}
