import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { ScrollContext } from '../../contexts/ScrollContext';
import { spacing } from '../../styles/theme';
import { useBottomInset } from './useBottomInset';
import useRefreshControl from './useRefreshControl';

/**
 * A scrolling column with the page gutter. `footerHeight` is that of any actions pinned below it.
 * `header` and `footer` scroll with the column, at the full width.
 */
export default function ScrollContent({
  onRefresh,
  footerHeight = 0,
  header,
  footer,
  contentStyle,
  children,
}) {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const paddingBottom = spacing.xl + (footerHeight || footer ? 0 : bottomInset);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={footerHeight + spacing.xxl}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      style={styles.scrollView}
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={styles.container}>
        {header}
        <View style={[styles.content, { paddingBottom }, contentStyle]}>
          <ScrollContext value={{ scrollViewRef, contentRef }}>{children}</ScrollContext>
        </View>
        {footer}
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
});
