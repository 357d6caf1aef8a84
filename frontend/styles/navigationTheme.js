import { DarkTheme } from '@react-navigation/native';

import { colors } from './theme';

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.textPrimary,
    border: colors.border,
    notification: colors.dangerFill,
  },
};
