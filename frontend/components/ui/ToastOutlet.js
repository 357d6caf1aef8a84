import { useContext, useEffect, useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastOutletContext } from '../../contexts/ToastContext';
import { colors, durations, radius, spacing, tones } from '../../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import { TONE_ICONS } from './toneIcons';

/**
 * A Modal is a native window that covers the root view, so each renders an outlet as its last child.
 * The newest of those draws the current toast; the one with `isRoot` does while there is none.
 */
export default function ToastOutlet({ isRoot }) {
  const modalOutletId = useId();
  const outletId = isRoot ? undefined : modalOutletId;
  const insets = useSafeAreaInsets();
  const { toast, activeOutletId, registerOutlet } = useContext(ToastOutletContext);

  useEffect(() => outletId && registerOutlet(outletId), [registerOutlet, outletId]);

  if (!toast || activeOutletId !== outletId) return null;

  return (
    <Animated.View
      role="status"
      entering={FadeInUp.duration(durations.fast)}
      style={[styles.toast, { top: insets.top + spacing.sm, borderColor: tones[toast.tone].border }]}
    >
      <Icon name={TONE_ICONS[toast.tone]} size={22} tone={toast.tone} />
      <AppText variant="bodyStrong">{toast.message}</AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 8px 24px ${colors.scrim}`,
    pointerEvents: 'none',
  },
});
