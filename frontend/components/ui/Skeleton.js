import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { colors, radius, spacing } from '../../styles/theme';
import Card from './Card';
import Row from './Row';
import Stack from './Stack';

const PULSE_DURATION_MS = 800;

/** Loading placeholder: `rowCount` list cards, below a main card when `variant` is "detail". */
export default function Skeleton({ variant = 'list', rowCount = variant === 'list' ? 5 : 3 }) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[styles.list, pulseStyle]}>
      {variant === 'detail' && (
        <Card isMain>
          <View style={[styles.line, styles.short]} />
          <View style={[styles.line, styles.heading]} />
          <View style={styles.line} />
        </Card>
      )}
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <View style={styles.icon} />
            <Stack gap="sm" flex={1}>
              <View style={styles.line} />
              <View style={[styles.line, styles.short]} />
            </Stack>
          </Row>
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  icon: { width: 40, height: 40, borderRadius: radius.iconBox, backgroundColor: colors.border },
  line: { width: '80%', height: 12, borderRadius: radius.badge, backgroundColor: colors.border },
  short: { width: '45%' },
  heading: { width: '60%', height: 32 },
});
