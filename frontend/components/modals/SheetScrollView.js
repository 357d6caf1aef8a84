import { useRef } from 'react';
import { Platform, ScrollView, TextInput } from 'react-native';

import { ScrollContext } from '../../contexts/ScrollContext';
import { spacing } from '../../styles/theme';

/** Keeps the focused input in view when the keyboard shrinks the sheet, which only Android does itself. */
export default function SheetScrollView(scrollViewProps) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const offsetRef = useRef(0);

  function revealFocusedInput({ nativeEvent }) {
    const viewportHeight = nativeEvent.layout.height;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const minimumOffset = top + height + spacing.lg - viewportHeight;
        if (minimumOffset > offsetRef.current)
          scrollViewRef.current.scrollTo({ y: minimumOffset, animated: false });
      },
    );
  }

  function storeOffset({ nativeEvent }) {
    offsetRef.current = nativeEvent.contentOffset.y;
  }

  return (
    <ScrollContext value={{ scrollViewRef, contentRef }}>
      <ScrollView
        ref={scrollViewRef}
        innerViewRef={contentRef}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        onLayout={Platform.OS === 'ios' ? revealFocusedInput : undefined}
        onScroll={Platform.OS === 'ios' ? storeOffset : undefined}
        {...scrollViewProps}
      />
    </ScrollContext>
  );
}
