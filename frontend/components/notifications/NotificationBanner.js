import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getNotificationIcon } from '../../data/notificationCategories';
import { colors, durations, radius, spacing, tones } from '../../styles/theme';
import { IconButton, ListRow } from '../ui';

const DISPLAY_DURATION_MS = 5000;

/** Shows `notification` over the screen for a few seconds, or until dismissed if it is urgent. */
export default function NotificationBanner({ notification, onPress, onDismiss }) {
  const insets = useSafeAreaInsets();
  const { title, body, isUrgent } = notification;
  const { icon, tone } = getNotificationIcon(notification);
  const dismissBanner = useEffectEvent(onDismiss);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);
    if (isUrgent) return undefined;
    const timeoutId = setTimeout(() => dismissBanner(), DISPLAY_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [title, body, isUrgent]);

  return (
    <Animated.View
      role="status"
      entering={FadeInUp.duration(durations.normal)}
      style={[styles.banner, { top: insets.top + spacing.sm, borderColor: tones[tone].border }]}
    >
      <ListRow
        icon={icon}
        tone={tone}
        title={title}
        subtitle={body}
        action={<IconButton icon="close" label="Dismiss" variant="plain" onPress={onDismiss} />}
        onPress={onPress}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
});
