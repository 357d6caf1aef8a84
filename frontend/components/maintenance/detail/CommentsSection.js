import { useAuth } from '../../../contexts/AuthContext';
import { useQueuedComments } from '../../../hooks/useMaintenance';
import QueueEntryStatus from '../../offline/QueueEntryStatus';
import { AppText, Section } from '../../ui';
import CommentCard from './CommentCard';
import CommentForm from './CommentForm';

export default function CommentsSection({ repair }) {
  const { user } = useAuth();
  const queuedComments = useQueuedComments(repair);
  // Sharing the repair changes the form's default for `isInternal`.
  const formKey = `${repair.id}/${repair.tenancies.length}`;

  return (
    <Section title="Comments">
      {repair.comments.length + queuedComments.length === 0 && <AppText>No comments yet.</AppText>}
      {repair.comments.map((comment) => (
        <CommentCard key={comment.id} {...comment} />
      ))}
      {queuedComments.map((entry) => (
        <CommentCard key={entry.id} {...entry.body} authorName={user.name} createdAt={entry.createdAt}>
          <QueueEntryStatus entry={entry} />
        </CommentCard>
      ))}
      {repair.canComment ? (
        <CommentForm key={formKey} repair={repair} />
      ) : (
        <AppText>Your tenancy has ended, so you can read this repair but not add to it.</AppText>
      )}
    </Section>
  );
}
