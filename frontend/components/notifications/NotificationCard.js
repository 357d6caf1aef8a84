import { StyleSheet, View } from 'react-native';

import { useAuth } from '../../contexts/AuthContext';
import { getNotificationIcon } from '../../data/notificationCategories';
import { colors, tones } from '../../styles/theme';
import { formatRelativeTime } from '../../utils/dates';
import { ROLE_LABELS } from '../../utils/roles';
import { joinDetails } from '../../utils/text';
import { ListCard } from '../ui';

const URGENT_BADGE = { label: 'Urgent', tone: 'danger' };

export default function NotificationCard({ notification, onPress }) {
  const { user } = useAuth();
  const { title, body, createdAt, readAt, isUrgent, membershipId } = notification;
  const { icon, tone } = getNotificationIcon(notification);
  const otherMembership =
    membershipId !== user.membershipId && user.memberships.find(({ id }) => id === membershipId);
  const caption = joinDetails(
    formatRelativeTime(createdAt),
    otherMembership && `Opens as ${ROLE_LABELS[otherMembership.role].toLowerCase()}`,
  );

  return (
    <ListCard
      aria-label={[!readAt && 'Unread', isUrgent && 'Urgent', title, body, caption]
        .filter(Boolean)
        .join(', ')}
      icon={icon}
      tone={readAt ? 'neutral' : tone}
      title={title}
      subtitle={body}
      caption={caption}
      badge={isUrgent ? URGENT_BADGE : undefined}
      trailing={<View style={[styles.dot, !readAt && styles.unreadDot]} />}
      style={isUrgent && !readAt && styles.urgentCard}
      onPress={() => onPress(notification)}
    />
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: 4, alignSelf: 'flex-start', marginTop: 6 },
  unreadDot: { backgroundColor: colors.primary },
  urgentCard: { borderColor: tones.danger.border },
});
