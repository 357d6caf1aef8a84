import { useNavigation } from '@react-navigation/native';

import { FormErrorBanner, useStepBack } from '../../forms';
import { Button, Screen, WizardHeader } from '../../ui';
import InviteButtons from './InviteButtons';

/** The frame around the current step of `wizard`, which comes from `useWizardForm`. */
export default function WizardScreen({ wizard, nation, tenancy, saveLabel, ...screenProps }) {
  const navigation = useNavigation();
  const { form, steps, stepIndex, isSaveStep } = wizard;
  const { key, name, Body } = steps[stepIndex];
  const canEditPreviousStep = stepIndex > 0 && !tenancy?.signedAt;
  useStepBack(canEditPreviousStep, wizard.showPreviousStep);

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

  // The key resets the scroll position for each step.
  return (
    <Screen
      key={key}
      {...screenProps}
      onBack={canEditPreviousStep ? wizard.showPreviousStep : navigation.goBack}
      toolbar={<WizardHeader step={stepIndex + 1} stepCount={steps.length} stepName={name} />}
      footer={footer}
    >
      <Body control={form.control} nation={nation} tenancy={tenancy} />
    </Screen>
  );
}
