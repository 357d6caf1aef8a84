import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';
import { useIsTabScreen } from './useBottomInset';

export default function ScreenHeader({ title, subtitle, onBack, actions }) {
  const navigation = useContext(NavigationContext);
  const isTabScreen = useIsTabScreen();
  const canGoBack = Boolean(onBack) || (!isTabScreen && Boolean(navigation?.canGoBack()));
  if (!canGoBack && !title && !actions) return null;

  return (
    <Row gap="md" style={styles.header}>
      {canGoBack && (
        <IconButton icon="chevron-back" label="Back" onPress={() => (onBack ?? navigation.goBack)()} />
      )}
      <View style={styles.text}>
        {Boolean(title) && (
          <AppText variant="title" role="heading" numberOfLines={2}>
            {title}
          </AppText>
        )}
        {Boolean(subtitle) && <AppText numberOfLines={1}>{subtitle}</AppText>}
      </View>
      {actions && <Row>{actions}</Row>}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 68, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  text: { flex: 1 },
});
