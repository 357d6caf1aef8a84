import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing, tones } from '../../styles/theme';
import { formatTime } from '../../utils/dates';
import { AGENT_ROLES, ROLE_LABELS } from '../../utils/roles';
import { joinDetails } from '../../utils/text';
import { formatDayHeading } from '../../utils/threads';
import QueueEntryStatus from '../offline/QueueEntryStatus';
import { AppText, Row } from '../ui';
import MessageAttachment from './MessageAttachment';

const BUBBLE_RADIUS = 18;

function DaySeparator({ instant }) {
  return (
    <Row gap="md" style={styles.day}>
      <View style={styles.dayRule} />
      <AppText variant="captionStrong" color="textMuted" role="heading">
        {formatDayHeading(instant)}
      </AppText>
      <View style={styles.dayRule} />
    </Row>
  );
}

/** `row` is an element of `buildChatRows`. */
export default function MessageRow({ row, isOwn }) {
  const roleLabel = AGENT_ROLES.includes(row.senderRole) ? 'Agent' : ROLE_LABELS[row.senderRole];

  return (
    <View style={row.startsGroup ? styles.firstOfGroup : styles.laterInGroup}>
      {row.startsDay && <DaySeparator instant={row.sentAt} />}
      {row.startsGroup && !isOwn && (
        <AppText variant="captionStrong" color="textSecondary" numberOfLines={1} style={styles.sender}>
          {joinDetails(row.senderName, roleLabel)}
        </AppText>
      )}
      <View
        style={[
          styles.bubble,
          isOwn ? styles.ownBubble : styles.otherBubble,
          row.entry?.status === 'failed' && styles.failedBubble,
        ]}
      >
        {row.attachment && <MessageAttachment attachment={row.attachment} fileId={row.attachmentFileId} />}
        {Boolean(row.body) && (
          <AppText selectable color="textPrimary" style={styles.body}>
            {row.body}
          </AppText>
        )}
        {row.entry ? (
          <View style={styles.status}>
            <QueueEntryStatus entry={row.entry} />
          </View>
        ) : (
          <AppText variant="caption" align="right">
            {joinDetails(formatTime(row.sentAt), isOwn && 'Sent')}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  firstOfGroup: { paddingTop: spacing.md },
  laterInGroup: { paddingTop: spacing.xs },
  day: { paddingTop: spacing.xs, paddingBottom: spacing.lg },
  dayRule: { flex: 1, height: 1, backgroundColor: colors.divider },
  sender: { marginBottom: spacing.xs, marginLeft: spacing.xs },
  bubble: {
    maxWidth: '84%',
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: BUBBLE_RADIUS,
  },
  ownBubble: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: radius.badge,
    borderColor: tones.success.border,
    backgroundColor: tones.success.tint,
  },
  otherBubble: {
    alignSelf: 'flex-start',
    borderTopLeftRadius: radius.badge,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  failedBubble: { borderColor: tones.danger.border, backgroundColor: colors.surfaceRaised },
  body: { fontSize: 15, lineHeight: 21 },
  status: { alignSelf: 'flex-end', maxWidth: '100%', paddingVertical: spacing.xs },
});
