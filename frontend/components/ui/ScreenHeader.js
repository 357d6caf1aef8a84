import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';
import { useIsTabScreen } from './useBottomInset';

/**
 * `layout` is `regular`; `compact`, with one line of title and no subtitle; or `stacked`, with the
 * whole title and subtitle below the buttons.
 */
export default function ScreenHeader({ title, subtitle, onBack, actions, layout }) {
  const navigation = useContext(NavigationContext);
  const isTabScreen = useIsTabScreen();
  const canGoBack = Boolean(onBack) || (!isTabScreen && Boolean(navigation?.canGoBack()));
  if (!canGoBack && !title && !actions) return null;

  const isCompact = layout === 'compact';
  const isStacked = layout === 'stacked';
  const titleLineCount = isCompact ? 1 : 2;
  const textView = (
    <View style={isStacked ? styles.stackedText : styles.text}>
      {Boolean(title) && (
        <AppText
          variant="title"
          role="heading"
          numberOfLines={isStacked ? undefined : titleLineCount}
          adjustsFontSizeToFit={isCompact}
        >
          {title}
        </AppText>
      )}
      {Boolean(subtitle) && !isCompact && (
        <AppText numberOfLines={isStacked ? undefined : 1}>{subtitle}</AppText>
      )}
    </View>
  );

  return (
    <Row
      gap="md"
      wrap={isStacked}
      justify="space-between"
      style={[styles.header, isCompact && styles.compact]}
    >
      {canGoBack && (
        <IconButton icon="chevron-back" label="Back" onPress={() => (onBack ?? navigation.goBack)()} />
      )}
      {!isStacked && textView}
      {actions && <Row>{actions}</Row>}
      {isStacked && textView}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 68, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  compact: { minHeight: 0, paddingVertical: spacing.xs },
  text: { flex: 1 },
  stackedText: { width: '100%' },
});
