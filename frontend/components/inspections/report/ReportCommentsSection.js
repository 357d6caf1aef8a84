import { z } from 'zod';

import { useAuth } from '../../../contexts/AuthContext';
import { useFormDraft } from '../../../hooks/useFormDraft';
import { useAddReportComment } from '../../../hooks/useInspections';
import { createRequiredTextSchema } from '../../../utils/fieldSchemas';
import { isManager } from '../../../utils/roles';
import { FormErrorBanner, TextField, useZodForm } from '../../forms';
import CommentCard from '../../maintenance/detail/CommentCard';
import { AppText, Button, Section } from '../../ui';

const commentSchema = z.object({ body: createRequiredTextSchema('Write a comment first.', 4000) });

function ReportCommentForm({ inspectionId }) {
  const { user } = useAuth();
  const mutation = useAddReportComment(inspectionId);
  const form = useZodForm(commentSchema, { body: '' });
  useFormDraft(`reportComment/${inspectionId}`, form);
  const hint = isManager(user)
    ? 'Every current tenant who has this report sees your comment.'
    : 'Your landlord, their agent and anyone on your tenancy see your comment.';

  const submitComment = form.createSubmitHandler(async (comment) => {
    await mutation.mutateAsync(comment);
    form.reset();
  });

  return (
    <>
      <TextField control={form.control} name="body" kind="multiline" label="Add a comment" hint={hint} />
      <FormErrorBanner control={form.control} />
      <Button title="Send comment" icon="send-outline" variant="secondary" onPress={submitComment} />
    </>
  );
}

export default function ReportCommentsSection({ inspection }) {
  return (
    <Section title="Comments">
      {inspection.comments.length === 0 && <AppText>No comments yet.</AppText>}
      {inspection.comments.map((comment) => (
        <CommentCard key={comment.id} {...comment} />
      ))}
      {inspection.canComment ? (
        <ReportCommentForm key={inspection.id} inspectionId={inspection.id} />
      ) : (
        <AppText>Comments are closed, because the tenancy has ended.</AppText>
      )}
    </Section>
  );
}
