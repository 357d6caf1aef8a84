import { useNavigation } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';

import { useDialog } from '../../contexts/DialogContext';
import { useNetwork } from '../../contexts/NetworkContext';
import { Button, OfflineNotice, Screen } from '../ui';
import FormErrorBanner from './FormErrorBanner';
import useUnsavedChangesGuard from './useUnsavedChangesGuard';

/**
 * A Screen for `form` (from `useZodForm`) with a pinned submit button, the error banner and the
 * unsaved-changes guard. Once `onSubmit(values)` resolves it calls `onSuccess(result)`, or goes back.
 * If `getConfirmation(values)` returns a dialog's options, the user must confirm it first.
 * Offline, the button is disabled and `offlineAction` completes the notice above it.
 */
export default function FormScreen({
  form,
  submitLabel,
  isSubmitDisabled,
  offlineAction = 'save this',
  getConfirmation,
  onSubmit,
  onSuccess,
  onDiscard,
  ...screenProps
}) {
  const navigation = useNavigation();
  const { confirm } = useDialog();
  const { isOnline } = useNetwork();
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
          <OfflineNotice action={offlineAction} />
          <FormErrorBanner control={form.control} />
          <Button title={submitLabel} isDisabled={isSubmitDisabled || !isOnline} onPress={submitForm} />
        </>
      }
    />
  );
}
