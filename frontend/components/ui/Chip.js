import { StyleSheet, View } from 'react-native';

import { colors, radius, sizes, spacing, surfaceStyle } from '../../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

export default function Chip({ label, icon, count, isSelected, role = 'radio', onPress }) {
  const color = isSelected ? 'onPrimary' : 'textSecondary';

  return (
    <Touchable role={role} aria-checked={isSelected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {Boolean(icon) && <Icon name={icon} size={16} color={color} />}
        <AppText variant="bodyStrong" color={color}>
          {count ? `${label} · ${count}` : label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    ...surfaceStyle,
    minWidth: sizes.touchTarget,
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.chip,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
});
