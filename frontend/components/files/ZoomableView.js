import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durations } from '../../styles/theme';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;
const TIMING = { duration: durations.normal };

/** Pinch, double-tap and pan. At normal size a sideways swipe calls `onSwipe(-1 or 1)`, if given. */
export default function ZoomableView({ onSwipe, children }) {
  const layout = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function animateToScale(nextScale) {
    'worklet';
    const maxOffsetX = (layout.get().width * (nextScale - 1)) / 2;
    const maxOffsetY = (layout.get().height * (nextScale - 1)) / 2;
    scale.set(withTiming(nextScale, TIMING));
    offsetX.set(withTiming(clamp(offsetX.get(), -maxOffsetX, maxOffsetX), TIMING));
    offsetY.set(withTiming(clamp(offsetY.get(), -maxOffsetY, maxOffsetY), TIMING));
  }

  const pinchGesture = Gesture.Pinch()
    .onChange((event) => scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE)))
    .onEnd(() => animateToScale(scale.get()));
  const panGesture = Gesture.Pan()
    .maxPointers(1)
    .onChange((event) => {
      offsetX.set(offsetX.get() + event.changeX);
      if (scale.get() > 1) offsetY.set(offsetY.get() + event.changeY);
    })
    .onEnd((event, isCompleted) => {
      const isSwipe = isCompleted && scale.get() === 1 && Math.abs(event.translationX) > SWIPE_DISTANCE;
      if (isSwipe && onSwipe) scheduleOnRN(onSwipe, -Math.sign(event.translationX));
      if (isCompleted) animateToScale(scale.get());
    });
  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => animateToScale(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
  const transformStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(doubleTapGesture, Gesture.Simultaneous(pinchGesture, panGesture))}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => layout.set(nativeEvent.layout)}
        style={styles.viewport}
      >
        <Animated.View style={[styles.content, transformStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
