import { z } from 'zod';

import { createChoiceSchema, createRequiredTextSchema } from './fieldSchemas';

export const LIKELIHOOD_DENOMINATORS = [
  1, 2, 3, 5, 10, 20, 30, 50, 100, 200, 300, 500, 1000, 2000, 3000, 5000,
];
export const OUTCOME_SCALE = [0, 0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 30, 50];
export const OUTCOMES = [
  { value: 'extreme', label: 'Extreme', weight: 10_000, examples: 'death or permanent paralysis' },
  {
    value: 'severe',
    label: 'Severe',
    weight: 1000,
    examples: 'asthma, a serious fracture or a serious burn',
  },
  {
    value: 'serious',
    label: 'Serious',
    weight: 300,
    examples: 'a broken skull, severe concussion or losing a finger',
  },
  {
    value: 'moderate',
    label: 'Moderate',
    weight: 10,
    examples: 'a broken finger, bad bruising or regular colds',
  },
];

const BANDS = {
  high: { label: 'High, category 1', tone: 'danger' },
  medium: { label: 'Medium, category 2', tone: 'warning' },
  low: { label: 'Low, category 2', tone: 'info' },
};

/** Return the four percentages of the form's values. The likeliest outcome takes the remainder. */
export function getOutcomePercentages({ likeliestOutcome, percentages }) {
  const tenths = OUTCOMES.map(({ value }) => (value === likeliestOutcome ? 0 : percentages[value] * 10));
  const remainder = 1000 - tenths.reduce((total, value) => total + value);
  return OUTCOMES.map(({ value }, index) => (value === likeliestOutcome ? remainder : tenths[index]) / 10);
}

export const hazardSchema = z
  .object({
    likelihoodDenominator: z.number('Choose how likely harm is.'),
    likeliestOutcome: createChoiceSchema('Choose the likeliest outcome.'),
    percentages: z.record(z.string(), z.number().nullable()),
    action: createRequiredTextSchema('Say what needs to be done.', 1000),
  })
  .superRefine(({ likeliestOutcome, percentages }, context) => {
    for (const { value } of OUTCOMES) {
      if (value !== likeliestOutcome && percentages[value] === null) {
        context.addIssue({
          code: 'custom',
          path: ['percentages', value],
          message: 'Choose a percentage, even if it is 0%.',
        });
      }
    }
  })
  .refine(
    (values) => {
      const percentages = getOutcomePercentages(values);
      const index = OUTCOMES.findIndex(({ value }) => value === values.likeliestOutcome);
      return percentages[index] === Math.max(...percentages);
    },
    {
      path: ['likeliestOutcome'],
      message: 'Another outcome has a higher percentage. Lower it, or choose it here.',
    },
  )
  .transform(({ likelihoodDenominator, action, ...values }) => ({
    likelihoodDenominator,
    action,
    outcomePercentages: getOutcomePercentages(values),
  }));

/** Return the form values of `hazard`, which is null for a new one. No share is assumed to be 0%. */
export function toHazardValues(hazard) {
  const percentages = hazard?.outcomePercentages ?? [0, 0, 0, 100];
  const likeliestIndex = percentages.lastIndexOf(Math.max(...percentages));
  return {
    likelihoodDenominator: hazard?.likelihoodDenominator ?? null,
    likeliestOutcome: OUTCOMES[likeliestIndex].value,
    percentages: Object.fromEntries(
      OUTCOMES.map(({ value }, index) => [
        value,
        index === likeliestIndex || !hazard ? null : percentages[index],
      ]),
    ),
    action: hazard?.action ?? '',
  };
}

/** An offline preview only: the server's score and band replace it, and are the ones in the report. */
function estimateScore({ likelihoodDenominator, outcomePercentages }) {
  const weightedSum = OUTCOMES.reduce(
    (sum, { weight }, index) => sum + weight * outcomePercentages[index],
    0,
  );
  const score = Math.round(weightedSum) / likelihoodDenominator;
  if (score >= 1000) return { score, band: 'high' };
  return { score, band: score >= 100 ? 'medium' : 'low' };
}

/** Return the Badge props of the score of an item that has a `hazard`. */
export function getHazardBadge({ hazard, hazardScore, hazardBand }) {
  const { score, band } = hazardBand ? { score: hazardScore, band: hazardBand } : estimateScore(hazard);
  const scoreText = score.toLocaleString('en-GB', { maximumFractionDigits: 2 });
  const prefix = hazardBand ? 'Score' : 'Provisional';
  return { label: `${prefix} ${scoreText} · ${BANDS[band].label}`, tone: BANDS[band].tone };
}
