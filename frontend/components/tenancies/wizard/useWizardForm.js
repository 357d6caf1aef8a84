import { useEffect, useState } from 'react';
import { z } from 'zod';

import { useZodForm } from '../../forms';
import { getWizardSteps } from './steps';

const SERVER_FIELD_NAMES = { tenancyOverlap: 'startDate' };

function createSchema(steps) {
  return z.object(Object.assign({}, ...steps.map((step) => step.shape)));
}

/**
 * One form across the wizard's steps. `submitStep` validates the steps so far and advances. On the last
 * step that has fields it advances only if `onSave(body)` resolves to true; an error shows the step of its field.
 */
export default function useWizardForm({ initialValues, initialStepKey, onSave }) {
  const [stepKey, setStepKey] = useState(initialStepKey);
  const [isAlreadySigned, setIsAlreadySigned] = useState(initialValues.isAlreadySigned);
  const steps = getWizardSteps({ isAlreadySigned });
  const stepIndex = steps.findIndex((step) => step.key === stepKey);
  const form = useZodForm(createSchema(steps.slice(0, stepIndex + 1)), initialValues, SERVER_FIELD_NAMES);
  const { subscribe } = form;
  const isSaveStep = stepIndex === steps.findLastIndex((step) => step.shape);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => setIsAlreadySigned(values.isAlreadySigned),
      }),
    [subscribe],
  );

  function showStepOfError({ code, details }) {
    const [fieldName] = (
      SERVER_FIELD_NAMES[code] ??
      details?.field ??
      Object.keys(details?.fields ?? {})[0] ??
      ''
    ).split('.');
    const step = steps.find(({ shape }) => shape && fieldName in shape);
    if (step) setStepKey(step.key);
  }

  const submitStep = form.createSubmitHandler(async (body) => {
    try {
      if (isSaveStep && !(await onSave(body))) return;
    } catch (error) {
      showStepOfError(error);
      throw error;
    }
    setStepKey(steps[stepIndex + 1].key);
  });

  return {
    form,
    steps,
    stepIndex,
    isSaveStep,
    submitStep,
    showPreviousStep: () => setStepKey(steps[stepIndex - 1].key),
  };
}
