import { StyleSheet, View } from 'react-native';

import { colors, radius, sizes, surfaceStyle } from '../../styles/theme';
import Icon from './Icon';
import Touchable from './Touchable';

const ICON_COLORS = { surface: 'textPrimary', primary: 'onPrimary', plain: 'textSecondary' };

export default function IconButton({ icon, label, variant = 'surface', hasDot, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant]]} {...touchableProps}>
      <Icon name={icon} color={ICON_COLORS[variant]} />
      {hasDot && <View style={styles.dot} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  surface: surfaceStyle,
  primary: { backgroundColor: colors.primary },
  dot: {
    position: 'absolute',
    top: 8,
    right: 9,
    width: 11,
    height: 11,
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.dangerText,
  },
});
