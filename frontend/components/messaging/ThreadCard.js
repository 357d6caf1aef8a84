import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useAuth } from '../../contexts/AuthContext';
import { useQueuedMessages } from '../../hooks/useMessaging';
import { colors, spacing, surfaceStyle } from '../../styles/theme';
import { formatBadgeCount, joinDetails } from '../../utils/text';
import { formatActivityTime, formatMessagePreview, getThreadLabels } from '../../utils/threads';
import QueueBadge from '../offline/QueueBadge';
import { AppText, Avatar, IconBox, Row, Touchable, useIsLargeText } from '../ui';

const AVATAR_SIZE = 44;

function ThreadAvatar({ thread, title }) {
  if (thread.contextType === 'property')
    return <IconBox icon="home-outline" tone="info" size={AVATAR_SIZE} />;
  if (thread.contextType === 'order')
    return <IconBox icon="clipboard-outline" tone="warning" size={AVATAR_SIZE} />;
  const isSharedTenancy = title !== thread.managerName && thread.tenantNames.length > 1;
  const name = isSharedTenancy ? thread.tenantNames[0] : title;
  return <Avatar name={name} size={AVATAR_SIZE} tone={thread.isClosed ? 'neutral' : 'success'} />;
}

export default function ThreadCard({ thread }) {
  const navigation = useNavigation();
  const { user } = useAuth();
  const [queuedEntry] = useQueuedMessages(thread.id);
  const { title, subtitle } = getThreadLabels(thread, user);
  const { lastMessage, unreadCount } = thread;
  const isUnread = unreadCount > 0;
  const isLargeText = useIsLargeText();
  const lineCount = isLargeText ? 2 : 1;

  return (
    <Touchable onPress={() => navigation.navigate('Chat', { threadId: thread.id })} style={styles.card}>
      {!isLargeText && <ThreadAvatar thread={thread} title={title} />}
      <View style={styles.text}>
        <Row justify="space-between" wrap={isLargeText}>
          <AppText variant="row" numberOfLines={lineCount}>
            {title}
          </AppText>
          {lastMessage && (
            <AppText variant="caption" color={isUnread ? 'primary' : 'textMuted'} style={styles.time}>
              {formatActivityTime(lastMessage.sentAt)}
            </AppText>
          )}
        </Row>
        <AppText variant="caption" color="textMuted" numberOfLines={lineCount}>
          {joinDetails(thread.isClosed && 'Ended', subtitle)}
        </AppText>
        <Row justify="space-between">
          <AppText color={isUnread ? 'textPrimary' : 'textSecondary'} numberOfLines={lineCount}>
            {lastMessage ? formatMessagePreview(thread, user) : 'Start the conversation'}
          </AppText>
          {queuedEntry && <QueueBadge entry={queuedEntry} />}
          {isUnread && (
            <View role="img" aria-label={`${unreadCount} unread`} style={styles.count}>
              <AppText variant="captionStrong" color="onPrimary">
                {formatBadgeCount(unreadCount)}
              </AppText>
            </View>
          )}
        </Row>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaceStyle, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 14 },
  text: { flex: 1, gap: 2 },
  time: { flexShrink: 0 },
  count: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: 10,
    backgroundColor: colors.primary,
  },
});
