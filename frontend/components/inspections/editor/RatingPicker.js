import { StyleSheet, useWindowDimensions } from 'react-native';

import { colors, radius, sizes, tones } from '../../../styles/theme';
import { getRatingOption, getRatingOptions } from '../../../utils/inspections';
import { AppText, Row, Touchable } from '../../ui';

// In a narrower window the longest label needs more than a fifth of the row.
const MIN_WIDTH_FOR_EQUAL_OPTIONS = 360;

/** Pressing the selected rating clears it, so `onChange` may get null. */
export default function RatingPicker({ item, onChange }) {
  const selectedOption = getRatingOption(item.kind, item.rating);
  const { width, fontScale } = useWindowDimensions();
  const hasEqualWidths = width / fontScale >= MIN_WIDTH_FOR_EQUAL_OPTIONS;

  return (
    <Row gap="xs" align="stretch" wrap role="radiogroup" aria-label={item.item}>
      {getRatingOptions(item.kind).map((option) => {
        const isSelected = option === selectedOption;
        const { color, tint } = tones[option.tone];
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? null : option.value)}
            style={[
              styles.option,
              hasEqualWidths && styles.equalOption,
              isSelected && { borderColor: color, backgroundColor: tint },
            ]}
          >
            {item.kind !== 'alarm' && (
              <AppText variant="cardTitle" tone={isSelected ? option.tone : undefined}>
                {option.value}
              </AppText>
            )}
            <AppText
              variant={item.kind === 'alarm' ? 'bodyStrong' : 'tabLabel'}
              color="textSecondary"
              tone={isSelected ? option.tone : undefined}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.input,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.iconBox,
    borderColor: colors.border,
    backgroundColor: colors.surfaceInset,
  },
  equalOption: { flexBasis: 0 },
});
