import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastContext } from '../../contexts/ToastContext';
import { colors, durations, radius, spacing, tones } from '../../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import { TONE_ICONS } from './toneIcons';

const SUCCESS_DURATION_MS = 3000;
const PROBLEM_DURATION_MS = 6000;

export default function ToastProvider({ children }) {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState(null);
  const contextValue = useMemo(
    () => ({ showToast: (message, tone = 'success') => setToast({ message, tone }) }),
    [],
  );

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.tone === 'success' ? SUCCESS_DURATION_MS : PROBLEM_DURATION_MS;
    const timeoutId = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={contextValue}>
      {children}
      {toast && (
        <Animated.View
          role="status"
          entering={FadeInUp.duration(durations.fast)}
          style={[styles.toast, { top: insets.top + spacing.sm, borderColor: tones[toast.tone].border }]}
        >
          <Icon name={TONE_ICONS[toast.tone]} size={22} tone={toast.tone} />
          <AppText variant="bodyStrong">{toast.message}</AppText>
        </Animated.View>
      )}
    </ToastContext>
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
