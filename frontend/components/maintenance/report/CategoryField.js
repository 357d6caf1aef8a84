import { useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { colors, spacing, surfaceStyle } from '../../../styles/theme';
import { CATEGORY_OPTIONS } from '../../../utils/repairs';
import { FieldFrame } from '../../forms';
import { AppText, IconBox, Row, Touchable } from '../../ui';

const MAX_THREE_COLUMN_FONT_SCALE = 1.2;

export default function CategoryField({ control }) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name: 'category' });
  const { fontScale } = useWindowDimensions();
  const flexBasis = fontScale > MAX_THREE_COLUMN_FONT_SCALE ? '45%' : '30%';

  return (
    <FieldFrame ref={ref} error={fieldState.error?.message}>
      <Row wrap align="stretch" role="radiogroup" aria-label="Type of problem">
        {CATEGORY_OPTIONS.map(({ value, label, icon }) => (
          <Touchable
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={value === field.value}
            onPress={() => field.onChange(value)}
            style={[styles.tile, { flexBasis }, value === field.value && styles.selected]}
          >
            <IconBox icon={icon} size={44} tone={value === field.value ? 'success' : 'neutral'} />
            <AppText variant="captionStrong" align="center">
              {label}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...surfaceStyle,
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.surfaceRaised },
});
