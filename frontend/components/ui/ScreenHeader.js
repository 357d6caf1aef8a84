import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';
import { useIsTabScreen } from './useBottomInset';
import useIsLargeText from './useIsLargeText';

/** With `isCompact` it has one line of title and no subtitle. */
export default function ScreenHeader({ title, subtitle, onBack, actions, isCompact }) {
  const navigation = useContext(NavigationContext);
  const isTabScreen = useIsTabScreen();
  const isLargeText = useIsLargeText();
  const canGoBack = Boolean(onBack) || (!isTabScreen && Boolean(navigation?.canGoBack()));
  if (!canGoBack && !title && !actions) return null;

  // The actions of a tab have labels, which would break a large title in the middle of a word.
  const wrapsActions = isLargeText && !canGoBack;

  return (
    <Row gap="md" wrap={wrapsActions} style={[styles.header, isCompact && styles.compact]}>
      {canGoBack && (
        <IconButton icon="chevron-back" label="Back" onPress={() => (onBack ?? navigation.goBack)()} />
      )}
      <View style={wrapsActions ? styles.wrappingText : styles.text}>
        {Boolean(title) && (
          <AppText variant="title" role="heading" numberOfLines={isCompact ? 1 : 2}>
            {title}
          </AppText>
        )}
        {Boolean(subtitle) && !isCompact && <AppText numberOfLines={1}>{subtitle}</AppText>}
      </View>
      {actions && <Row>{actions}</Row>}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 68, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  compact: { minHeight: 0, paddingVertical: spacing.xs },
  text: { flex: 1 },
  wrappingText: { flexGrow: 1, flexShrink: 1 },
});
