import { useFormState } from 'react-hook-form';

import { useDialog } from '../../contexts/DialogContext';
import { BottomSheet } from '../modals';
import { Button } from '../ui';
import FormErrorBanner from './FormErrorBanner';
import { DISCARD_CHANGES_DIALOG } from './useUnsavedChangesGuard';

/**
 * A short `form` (from `useZodForm`) in a bottom sheet. It closes and resets once `onSubmit(values)`
 * resolves, stays open with the error if that rejects, and asks before discarding input.
 */
export default function FormSheet({
  form,
  submitLabel,
  isDestructive,
  isSubmitDisabled,
  onSubmit,
  onClose,
  onClosed,
  children,
  ...sheetProps
}) {
  const { confirm } = useDialog();
  const { isDirty } = useFormState({ control: form.control });

  const submitForm = form.createSubmitHandler(async (values) => {
    await onSubmit(values);
    onClose();
  });

  async function requestClose() {
    if (!isDirty || (await confirm(DISCARD_CHANGES_DIALOG))) onClose();
  }

  function handleClosed() {
    form.resetToLatestDefaults();
    onClosed?.();
  }

  return (
    <BottomSheet
      {...sheetProps}
      onClose={requestClose}
      onClosed={handleClosed}
      footer={
        <>
          <FormErrorBanner control={form.control} />
          <Button
            title={submitLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isDisabled={isSubmitDisabled}
            onPress={submitForm}
          />
        </>
      }
    >
      {children}
    </BottomSheet>
  );
}
