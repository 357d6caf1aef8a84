import { useNavigation } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';

import { useDialog } from '../../contexts/DialogContext';
import { Button, Screen } from '../ui';
import FormErrorBanner from './FormErrorBanner';
import useUnsavedChangesGuard from './useUnsavedChangesGuard';

/**
 * A Screen for `form` (from `useZodForm`) with a pinned submit button, the error banner and the
 * unsaved-changes guard. Once `onSubmit(values)` resolves it calls `onSuccess(result)`, or goes back.
 * If `getConfirmation(values)` returns a dialog's options, the user must confirm it first.
 */
export default function FormScreen({
  form,
  submitLabel,
  isSubmitDisabled,
  getConfirmation,
  onSubmit,
  onSuccess,
  onDiscard,
  notice,
  ...screenProps
}) {
  const navigation = useNavigation();
  const { confirm } = useDialog();
  const { isDirty } = useFormState({ control: form.control });
  const allowLeaving = useUnsavedChangesGuard(isDirty, onDiscard);

  const submitForm = form.createSubmitHandler(async (values) => {
    const confirmation = getConfirmation?.(values);
    if (confirmation && !(await confirm(confirmation))) return;
    const result = await onSubmit(values);
    allowLeaving();
    if (onSuccess) onSuccess(result);
    else navigation.goBack();
  });

  return (
    <Screen
      {...screenProps}
      footer={
        <>
          {notice}
          <FormErrorBanner control={form.control} />
          <Button title={submitLabel} isDisabled={isSubmitDisabled} onPress={submitForm} />
        </>
      }
    />
  );
}
