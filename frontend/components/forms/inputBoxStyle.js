import { colors, radius, sizes, spacing } from '../../styles/theme';

export function getInputBoxStyle({ isFocused, hasError }) {
  const validBorderColor = isFocused ? colors.primary : colors.inputBorder;

  return {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: hasError ? colors.dangerText : validBorderColor,
    backgroundColor: colors.surfaceInset,
  };
}
