import { useAuth } from '../../../contexts/AuthContext';
import { useQueuedComments } from '../../../hooks/useMaintenance';
import { formatRelativeTime } from '../../../utils/dates';
import QueueEntryStatus from '../../offline/QueueEntryStatus';
import { AppText, Avatar, Badge, Card, Row, Section, Stack } from '../../ui';
import CommentForm from './CommentForm';

function CommentCard({ authorName, createdAt, body, isInternal, children }) {
  return (
    <Card tone={isInternal ? 'warning' : undefined}>
      <Row gap="md" wrap>
        <Avatar name={authorName} size={32} />
        <Stack gap="none" flex={1}>
          <AppText variant="bodyStrong">{authorName}</AppText>
          <AppText variant="caption" color="textMuted">
            {formatRelativeTime(createdAt)}
          </AppText>
        </Stack>
        {isInternal && <Badge label="Internal" tone="warning" icon="lock-closed" />}
      </Row>
      <AppText color="textPrimary" selectable>
        {body}
      </AppText>
      {children}
    </Card>
  );
}

export default function CommentsSection({ repair }) {
  const { user } = useAuth();
  const queuedComments = useQueuedComments(repair);

  return (
    <Section title="Comments">
      {repair.comments.map((comment) => (
        <CommentCard key={comment.id} {...comment} />
      ))}
      {queuedComments.map((entry) => (
        <CommentCard key={entry.id} {...entry.body} authorName={user.name} createdAt={entry.createdAt}>
          <QueueEntryStatus entry={entry} />
        </CommentCard>
      ))}
      {repair.canComment ? (
        <CommentForm key={repair.id} repair={repair} />
      ) : (
        <AppText>Your tenancy has ended, so you can read this repair but not add to it.</AppText>
      )}
    </Section>
  );
}
