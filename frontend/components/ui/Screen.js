import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../styles/theme';
import OfflineBar from './OfflineBar';
import ScreenHeader from './ScreenHeader';
import ScrollContent from './ScrollContent';
import { useBottomInset } from './useBottomInset';
import useIsShortWindow from './useIsShortWindow';

/**
 * The frame of every screen. `toolbar` is fixed below the header and `footer` above the keyboard or
 * the bottom inset. With `isScrollable` false, `children` fill the screen and scroll themselves.
 * A change of `scrollKey`, such as a wizard's step, remounts `children` scrolled to the top.
 * In a short window the header, toolbar and footer of a scrollable screen scroll with `children`.
 */
export default function Screen({
  title,
  subtitle,
  onBack,
  actions,
  header,
  toolbar,
  footer,
  isScrollable = true,
  onRefresh,
  scrollKey,
  contentStyle,
  children,
}) {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isShortWindow = useIsShortWindow();
  const [footerHeight, setFooterHeight] = useState(0);

  const footerView = Boolean(footer) && (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
    >
      {footer}
    </View>
  );

  const shortWindowLayout = isScrollable ? 'stacked' : 'compact';
  const headerView = (
    <>
      {header ?? (
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          onBack={onBack}
          actions={actions}
          layout={isShortWindow ? shortWindowLayout : 'regular'}
        />
      )}
      {Boolean(toolbar) && <View style={styles.toolbar}>{toolbar}</View>}
    </>
  );
  const hasScrollingBars = isShortWindow && isScrollable;
  const scrollProps = hasScrollingBars
    ? { header: headerView, footer: footerView }
    : { footerHeight: footer ? footerHeight : 0 };

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <OfflineBar />
      {!hasScrollingBars && headerView}
      {isScrollable ? (
        <>
          <ScrollContent key={scrollKey} onRefresh={onRefresh} contentStyle={contentStyle} {...scrollProps}>
            {children}
          </ScrollContent>
          {!hasScrollingBars && (
            <KeyboardStickyView offset={{ opened: bottomInset }}>{footerView}</KeyboardStickyView>
          )}
        </>
      ) : (
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={styles.body}>
          <View style={[styles.body, contentStyle]}>{children}</View>
          {footerView}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  toolbar: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
});
