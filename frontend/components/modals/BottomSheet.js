import { useEffect, useEffectEvent, useState } from 'react';
import { Modal, Platform, Pressable, StyleSheet, View, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, durations, spacing } from '../../styles/theme';
import { AppText, IconButton, Row, Stack, ToastOutlet, useIsShortWindow } from '../ui';
import SheetScrollView from './SheetScrollView';

const CLOSE_DRAG_DISTANCE = 80;
const SHEET_RADIUS = 28;

/**
 * `onClose` asks the parent to clear `isVisible`; `onClosed` runs once the sheet has gone.
 * `children` are mounted only while it is shown. With `isScrollable` false the sheet takes the full
 * height and `children` scroll themselves.
 */
export default function BottomSheet({
  isVisible,
  title,
  subtitle,
  onClose,
  onClosed,
  footer,
  isScrollable = true,
  children,
}) {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const hasScrollingBars = useIsShortWindow() && isScrollable;
  const [isMounted, setIsMounted] = useState(isVisible);
  const progress = useSharedValue(0);
  const dragDistance = useSharedValue(0);
  if (isVisible && !isMounted) setIsMounted(true);

  const finishClosing = useEffectEvent(() => {
    setIsMounted(false);
    // iOS presents nothing else until the Modal's `onDismiss`, which Android never emits.
    if (Platform.OS !== 'ios') onClosed?.();
  });

  useEffect(() => {
    if (!isMounted) return undefined;
    progress.set(withTiming(isVisible ? 1 : 0, { duration: isVisible ? durations.slow : durations.fast }));
    if (isVisible) return undefined;
    const timeoutId = setTimeout(() => finishClosing(), durations.fast);
    return () => clearTimeout(timeoutId);
  }, [isVisible, isMounted, progress]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate((event) => dragDistance.set(Math.max(event.translationY, 0)))
    .onEnd((event) => {
      dragDistance.set(withTiming(0, { duration: durations.slow }));
      if (event.translationY > CLOSE_DRAG_DISTANCE) onClose();
    });
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * windowHeight + dragDistance.get() }],
  }));

  return (
    <Modal
      visible={isMounted}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onClose()}
      onDismiss={Platform.OS === 'ios' ? onClosed : undefined}
    >
      <GestureHandlerRootView style={styles.fill}>
        <Animated.View style={[styles.scrim, scrimStyle]}>
          <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={styles.fill} />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
        >
          <Animated.View
            style={[styles.sheet, !isScrollable && styles.fill, { paddingBottom: insets.bottom }, slideStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                <Row gap="md">
                  <Stack gap="none" flex={1}>
                    <AppText variant="statistic" role="heading" numberOfLines={3}>
                      {title}
                    </AppText>
                    {Boolean(subtitle) && !hasScrollingBars && (
                      <AppText numberOfLines={3}>{subtitle}</AppText>
                    )}
                  </Stack>
                  <IconButton icon="close" label="Close" onPress={() => onClose()} />
                </Row>
              </View>
            </GestureDetector>
            {isScrollable ? (
              <SheetScrollView contentContainerStyle={styles.content}>
                {Boolean(subtitle) && hasScrollingBars && <AppText>{subtitle}</AppText>}
                {children}
                {Boolean(footer) && hasScrollingBars && <Stack gap="sm">{footer}</Stack>}
              </SheetScrollView>
            ) : (
              children
            )}
            {Boolean(footer) && !hasScrollingBars && (
              <Stack gap="sm" style={styles.footer}>
                {footer}
              </Stack>
            )}
          </Animated.View>
        </KeyboardAvoidingView>
        {isVisible && <ToastOutlet />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: SHEET_RADIUS,
    borderTopRightRadius: SHEET_RADIUS,
    backgroundColor: colors.surfaceRaised,
  },
  header: { gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.sm, paddingBottom: spacing.md },
  handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: 2, backgroundColor: colors.inputBorder },
  content: { gap: spacing.lg, padding: spacing.gutter, paddingTop: spacing.xs },
  footer: {
    padding: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
