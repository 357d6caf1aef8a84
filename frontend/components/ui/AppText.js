import { Text } from 'react-native';

import { colors, tones, typography } from '../../styles/theme';

const SECONDARY_VARIANTS = ['body', 'caption', 'label'];
const DISPLAY_VARIANTS = ['amount', 'title', 'statistic'];

/** Text in a `typography` variant. `color` is a key of `colors`; `tone`, of `tones`, overrides it. */
export default function AppText({ variant = 'body', color, tone, align, style, ...textProps }) {
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'textPrimary';
  const textColor = tone ? tones[tone].color : colors[color ?? defaultColor];

  return (
    <Text
      maxFontSizeMultiplier={DISPLAY_VARIANTS.includes(variant) ? 1.4 : 2}
      style={[typography[variant], { color: textColor, textAlign: align, flexShrink: 1 }, style]}
      {...textProps}
    />
  );
}
