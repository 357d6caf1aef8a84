import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, durations, tones } from '../../styles/theme';

/** `progress` runs from 0 to 1. */
export default function ProgressBar({ progress, label, tone = 'success' }) {
  const percentage = Math.round(progress * 100);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percentage}%`, { duration: durations.slow }),
  }));

  return (
    <View accessible role="progressbar" aria-label={label} aria-valuenow={percentage} style={styles.track}>
      <Animated.View style={[styles.fill, { backgroundColor: tones[tone].color }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: 2, overflow: 'hidden', backgroundColor: colors.border },
  fill: { height: 4, borderRadius: 2 },
});
