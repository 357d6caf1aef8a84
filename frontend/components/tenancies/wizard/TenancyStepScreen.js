import { FormErrorBanner, WizardScreen } from '../../forms';
import { Button } from '../../ui';
import InviteButtons from './InviteButtons';

/** The frame around the current step of `wizard`, which comes from `useWizardForm`. */
export default function TenancyStepScreen({ wizard, nation, tenancy, saveLabel, ...screenProps }) {
  const { form, steps, stepIndex, isSaveStep } = wizard;
  const { key, name, Body } = steps[stepIndex];

  const footer =
    key === 'invite' ? (
      <InviteButtons tenancy={tenancy} />
    ) : (
      <>
        <FormErrorBanner control={form.control} />
        <Button
          title={isSaveStep ? saveLabel : 'Continue'}
          variant={key === 'agreement' && tenancy.status === 'draft' ? 'secondary' : 'primary'}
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
      <Body control={form.control} nation={nation} tenancy={tenancy} />
    </WizardScreen>
  );
}
