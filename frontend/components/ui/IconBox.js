import { StyleSheet, View } from 'react-native';

import { tones } from '../../styles/theme';
import Icon from './Icon';

export default function IconBox({ icon, tone = 'success', size = 40 }) {
  const boxStyle = { width: size, height: size, borderRadius: size * 0.3 };

  return (
    <View style={[styles.box, boxStyle, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} size={size / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
});
