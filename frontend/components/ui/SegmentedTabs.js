import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radius, sizes, spacing, surfaceStyle, tones } from '../../styles/theme';
import AppText from './AppText';
import Touchable from './Touchable';

const SCROLL_MARGIN = 72;

/** Tabs that share the width, or scroll sideways when they do not fit. */
export default function SegmentedTabs({ options, value, onChange }) {
  const scrollViewRef = useRef(null);
  const [tabOffsets, setTabOffsets] = useState({});
  const selectedOffset = tabOffsets[value] ?? 0;

  useEffect(() => {
    scrollViewRef.current.scrollTo({ x: Math.max(selectedOffset - SCROLL_MARGIN, 0) });
  }, [selectedOffset]);

  function recordOffset(tabValue, { x }) {
    setTabOffsets((offsets) => ({ ...offsets, [tabValue]: x }));
  }

  return (
    <View style={styles.track}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={option.value === value}
            onPress={() => onChange(option.value)}
            onLayout={(event) => recordOffset(option.value, event.nativeEvent.layout)}
            style={[styles.tab, option.value === value && styles.selected]}
          >
            <AppText variant="bodyStrong" color={option.value === value ? 'primary' : 'textSecondary'}>
              {option.label}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { ...surfaceStyle, overflow: 'hidden' },
  content: { flexGrow: 1, padding: 2 },
  tab: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.iconBox,
  },
  selected: { backgroundColor: tones.success.tint },
});
