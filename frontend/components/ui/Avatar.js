import { StyleSheet, View } from 'react-native';

import { tones } from '../../styles/theme';
import { getInitials } from '../../utils/text';
import AppText from './AppText';
import Icon from './Icon';

export default function Avatar({ name, size = 40, tone = 'success', hasRing }) {
  const initials = getInitials(name);
  const circleStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    borderWidth: hasRing ? 2 : 0,
    borderColor: tones[tone].color,
    backgroundColor: tones[tone].tint,
  };

  return (
    <View aria-hidden style={[styles.circle, circleStyle]}>
      {initials ? (
        <AppText
          variant="cardTitle"
          tone={tone}
          allowFontScaling={false}
          style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
        >
          {initials}
        </AppText>
      ) : (
        <Icon name="person-outline" size={size * 0.45} tone={tone} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});
