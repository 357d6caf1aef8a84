import { useWatch } from 'react-hook-form';

import {
  LIKELIHOOD_DENOMINATORS,
  OUTCOMES,
  OUTCOME_SCALE,
  getOutcomePercentages,
  hazardSchema,
  toHazardValues,
} from '../../../utils/hazards';
import MountedFormSheet from '../../documents/MountedFormSheet';
import { ChipsField, TextField, useZodForm } from '../../forms';

const LIKELIHOOD_OPTIONS = LIKELIHOOD_DENOMINATORS.map((value) => ({
  value,
  label: `1 in ${value.toLocaleString('en-GB')}`,
}));
const PERCENTAGE_OPTIONS = OUTCOME_SCALE.map((value) => ({ value, label: `${value}%` }));

/** Scores the hazard of `item`. It opens when it is mounted. */
export default function HazardSheet({ item, onSave, onClosed }) {
  const form = useZodForm(hazardSchema, toHazardValues(item.hazard));
  const { control } = form;
  const [likeliestOutcome, percentages] = useWatch({ control, name: ['likeliestOutcome', 'percentages'] });
  const likeliestIndex = OUTCOMES.findIndex(({ value }) => value === likeliestOutcome);
  const remainder = getOutcomePercentages({ likeliestOutcome, percentages })[likeliestIndex];

  return (
    <MountedFormSheet
      form={form}
      title={item.item}
      submitLabel="Save score"
      onSubmit={onSave}
      onClosed={onClosed}
    >
      <ChipsField
        control={control}
        name="likelihoodDenominator"
        label="Chance of harm in a year"
        options={LIKELIHOOD_OPTIONS}
      />
      <ChipsField
        control={control}
        name="likeliestOutcome"
        label="Likeliest harm"
        hint={`If someone were harmed, how badly? Give the chance of the other three below. This one gets the rest: ${Math.max(remainder, 0)}%.`}
        options={OUTCOMES}
      />
      {OUTCOMES.filter(({ value }) => value !== likeliestOutcome).map(({ value, label, examples }) => (
        <ChipsField
          key={value}
          control={control}
          name={`percentages.${value}`}
          label={`${label} harm`}
          hint={`Such as ${examples}.`}
          options={PERCENTAGE_OPTIONS}
        />
      ))}
      <TextField control={control} name="action" kind="multiline" label="Action needed" />
    </MountedFormSheet>
  );
}
