import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radius, sizes, spacing, tones } from '../../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';
import useIsLargeText from './useIsLargeText';

const VARIANTS = {
  primary: { color: 'onPrimary', fill: colors.primary },
  secondary: { color: 'textPrimary', fill: colors.surfaceRaised, border: tones.neutral.border },
  tinted: { color: 'primary', fill: tones.success.tint },
  destructive: { color: 'textPrimary', fill: colors.dangerFill },
  destructiveOutline: { color: 'dangerText', fill: tones.danger.tint, border: tones.danger.border },
  link: { color: 'primary', fill: colors.transparent },
};

/** Shows a spinner and ignores presses while `isBusy`, or while the promise of `onPress` is pending. */
export default function Button({
  title,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isBusy,
  style,
  ...touchableProps
}) {
  const isLargeText = useIsLargeText();
  const [isPending, setIsPending] = useState(false);
  // State lags by a render, so a ref rejects a second press in the same frame.
  const isPendingRef = useRef(false);
  const { color, fill, border = colors.transparent } = VARIANTS[variant];
  const showsSpinner = Boolean(isBusy) || isPending;

  function updatePending(nextIsPending) {
    isPendingRef.current = nextIsPending;
    setIsPending(nextIsPending);
  }

  function handlePress() {
    if (isBusy || isPendingRef.current) return;
    const result = onPress();
    if (typeof result?.then !== 'function') return;
    updatePending(true);
    Promise.resolve(result).finally(() => updatePending(false));
  }

  return (
    <Touchable
      aria-label={title}
      aria-busy={showsSpinner}
      onPress={handlePress}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: fill, borderColor: border },
        style,
      ]}
      {...touchableProps}
    >
      {showsSpinner && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!showsSpinner && !isLargeText && Boolean(icon) && <Icon name={icon} size={18} color={color} />}
      <AppText variant={isCompact ? 'bodyStrong' : 'cardTitle'} color={color} align="center">
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  compact: {
    minHeight: sizes.touchTarget,
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.iconBox,
  },
});
