import { useWatch } from 'react-hook-form';

import { useAuth } from '../../../contexts/AuthContext';
import { useFormDraft } from '../../../hooks/useFormDraft';
import { useAddComment } from '../../../hooks/useMaintenance';
import { commentSchema } from '../../../utils/repairSchemas';
import { isManager } from '../../../utils/roles';
import { FormErrorBanner, SwitchField, TextField, useZodForm } from '../../forms';
import { Button } from '../../ui';

export default function CommentForm({ repair }) {
  const { user } = useAuth();
  const addComment = useAddComment(repair);
  // Sharing a repair later reveals its comments, so notes on an unshared one default to internal.
  const form = useZodForm(commentSchema, { body: '', isInternal: repair.tenancies.length === 0 });
  const { control } = form;
  const isInternal = useWatch({ control, name: 'isInternal' });
  useFormDraft(`repairComment/${repair.id}`, form);

  const submitComment = form.createSubmitHandler(async (comment) => {
    await addComment(comment);
    form.reset();
  });

  return (
    <>
      <TextField control={control} name="body" kind="multiline" label="Add a comment" />
      {isManager(user) && (
        <SwitchField
          control={control}
          name="isInternal"
          label="Internal note"
          description="Tenants never see it."
        />
      )}
      <FormErrorBanner control={control} />
      <Button
        title={isInternal ? 'Save note' : 'Send comment'}
        icon={isInternal ? 'lock-closed-outline' : 'send-outline'}
        variant="secondary"
        onPress={submitComment}
      />
    </>
  );
}
