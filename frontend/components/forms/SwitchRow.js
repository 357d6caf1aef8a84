import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, durations } from '../../styles/theme';
import { ListRow } from '../ui';

const THUMB_TRAVEL = 20;

/** A controlled switch whose whole row is the touch target. */
export default function SwitchRow({ label, description, value, onChange, ...rowProps }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durations.fast }) }],
  }));

  return (
    <ListRow
      role="switch"
      aria-label={label}
      aria-checked={Boolean(value)}
      accessibilityHint={description}
      title={label}
      subtitle={description}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, height: 30, padding: 3, borderRadius: 15, backgroundColor: colors.inputBorder },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: colors.textPrimary },
});
