import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors, tones } from '../../styles/theme';
import AppText from './AppText';

/** `progress` runs from 0 to 1. The centre shows `children`, or the percentage. */
export default function ProgressRing({ progress, label, size = 84, tone = 'success', children }) {
  const strokeWidth = size / 10;
  const ring = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * ring.r;
  // 100% is reserved for a complete ring.
  const percentage = progress < 1 ? Math.min(Math.round(progress * 100), 99) : 100;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={percentage}
      style={[styles.container, { width: size, height: size }]}
    >
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={colors.border} />
          {progress > 0 && (
            <Circle
              {...ring}
              stroke={tones[tone].color}
              strokeLinecap="round"
              strokeDasharray={[circumference * progress, circumference]}
            />
          )}
        </Svg>
      </View>
      {children ?? (
        <AppText variant="cardTitle" allowFontScaling={false}>
          {percentage}%
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
