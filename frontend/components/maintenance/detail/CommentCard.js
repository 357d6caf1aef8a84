import { formatRelativeTime } from '../../../utils/dates';
import { AppText, Avatar, Badge, Card, Row, Stack } from '../../ui';

export default function CommentCard({ authorName, createdAt, body, isInternal, children }) {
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
