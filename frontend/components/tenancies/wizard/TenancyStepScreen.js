import { FormErrorBanner, WizardScreen } from '../../forms';
import { Button } from '../../ui';
import InviteButtons from './InviteButtons';

/** The frame around the current step of `wizard`, which comes from `useWizardForm`. */
export default function TenancyStepScreen({ wizard, nation, isHmo, tenancy, saveLabel, ...screenProps }) {
  const { form, steps, stepIndex, isSaveStep } = wizard;
  const { key, name, Body } = steps[stepIndex];
  const isAgreementUnsent = key === 'agreement' && tenancy.status === 'draft';
  const continueLabel = isAgreementUnsent ? 'Do this later' : 'Continue';

  const footer =
    key === 'invite' ? (
      <InviteButtons tenancy={tenancy} />
    ) : (
      <>
        <FormErrorBanner control={form.control} />
        <Button
          title={isSaveStep ? saveLabel : continueLabel}
          variant={isAgreementUnsent ? 'secondary' : 'primary'}
          onPress={wizard.submitStep}
        />
      </>
    );

  return (
    <WizardScreen
      {...screenProps}
      step={stepIndex + 1}
      stepCount={steps.length}
      stepName={name}
      canStepBack={stepIndex > 0 && !tenancy?.signedAt}
      onStepBack={wizard.showPreviousStep}
      exitLabel="Finish later"
      footer={footer}
    >
      <Body control={form.control} nation={nation} isHmo={isHmo} tenancy={tenancy} />
    </WizardScreen>
  );
}
