import { StyleSheet, View } from 'react-native';

import { colors, spacing, surfaceStyle } from '../../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import IconBox from './IconBox';
import Touchable from './Touchable';
import useIsLargeText from './useIsLargeText';

/** A radio option when `isSelected` is given; otherwise a button with a chevron. */
export default function OptionCard({
  icon,
  tone,
  leading,
  title,
  description,
  value,
  isSelected,
  children,
  ...touchableProps
}) {
  const isLargeText = useIsLargeText();
  const isRadio = isSelected !== undefined;
  const radioIcon = isSelected ? 'radio-button-on' : 'radio-button-off';

  return (
    <Touchable
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isSelected}
      style={[styles.card, isSelected && styles.selected]}
      {...touchableProps}
    >
      {icon && !isLargeText ? (
        <IconBox icon={icon} size={44} tone={tone ?? (isSelected === false ? 'neutral' : 'success')} />
      ) : (
        leading
      )}
      <View style={styles.text}>
        <AppText variant="cardTitle">{title}</AppText>
        {Boolean(value) && (
          <AppText variant="row" color="primary">
            {value}
          </AppText>
        )}
        {Boolean(description) && <AppText>{description}</AppText>}
        {children}
      </View>
      <Icon
        name={isRadio ? radioIcon : 'chevron-forward'}
        size={isRadio ? 22 : 16}
        color={isSelected ? 'primary' : 'textMuted'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaceStyle, flexDirection: 'row', alignItems: 'center', gap: 14, padding: spacing.lg },
  selected: { borderColor: colors.primary, backgroundColor: colors.surfaceRaised },
  text: { flex: 1, gap: 2 },
});
