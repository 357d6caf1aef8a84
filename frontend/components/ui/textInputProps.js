import { colors, typography } from '../../styles/theme';

/** Appearance shared by every TextInput. The surrounding box draws the border and focus state. */
export const textInputProps = {
  placeholderTextColor: colors.textMuted,
  selectionColor: colors.primary,
  keyboardAppearance: 'dark',
  maxFontSizeMultiplier: 2,
  style: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingTop: 0,
    paddingBottom: 0,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
};
