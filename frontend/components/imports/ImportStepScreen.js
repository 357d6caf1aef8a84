import { Screen, WizardHeader } from '../ui';

const STEP_NAMES = ['Choose a file', 'Check', 'Import'];

/** `step` is 1-based. */
export default function ImportStepScreen({ step, ...screenProps }) {
  return (
    <Screen
      title="Import a spreadsheet"
      toolbar={<WizardHeader step={step} stepCount={STEP_NAMES.length} stepName={STEP_NAMES[step - 1]} />}
      {...screenProps}
    />
  );
}
