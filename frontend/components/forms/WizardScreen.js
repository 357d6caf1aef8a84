import { useNavigation } from '@react-navigation/native';

import { IconButton, Screen, WizardHeader } from '../ui';
import useStepBack from './useStepBack';

/**
 * A Screen for the 1-based `step` of a wizard. While `canStepBack`, the header's and the system's
 * Back call `onStepBack`, and a separate button leaves the wizard.
 */
export default function WizardScreen({
  step,
  stepCount,
  stepName,
  canStepBack = step > 1,
  onStepBack,
  exitLabel = 'Exit',
  actions,
  ...screenProps
}) {
  const navigation = useNavigation();
  const exitWizard = () => navigation.goBack();
  useStepBack(canStepBack, onStepBack);

  return (
    <Screen
      {...screenProps}
      scrollKey={step}
      onBack={canStepBack ? onStepBack : exitWizard}
      actions={
        (actions || canStepBack) && (
          <>
            {actions}
            {canStepBack && <IconButton icon="close" label={exitLabel} onPress={exitWizard} />}
          </>
        )
      }
      toolbar={<WizardHeader step={step} stepCount={stepCount} stepName={stepName} />}
    />
  );
}
