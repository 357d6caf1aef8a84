import { StyleSheet } from 'react-native';

import { colors, radius, sizes, tones } from '../../../styles/theme';
import { getRatingOption, getRatingOptions } from '../../../utils/inspections';
import { AppText, Row, Touchable } from '../../ui';

/** Pressing the selected rating clears it, so `onChange` may get null. */
export default function RatingPicker({ item, onChange }) {
  const selectedOption = getRatingOption(item.kind, item.rating);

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
            style={[styles.option, isSelected && { borderColor: color, backgroundColor: tint }]}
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
});
