import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radius } from '../../styles/theme';

const A4_ASPECT_RATIO = 210 / 297;

/** Covers its parent with an empty page while a file loads. */
export default function PageSkeleton() {
  return (
    <View style={styles.cover}>
      <View style={styles.page}>
        <ActivityIndicator aria-label="Loading" color={colors.primary} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  page: {
    width: '100%',
    maxHeight: '100%',
    aspectRatio: A4_ASPECT_RATIO,
    justifyContent: 'center',
    borderRadius: radius.badge,
    backgroundColor: colors.surfaceRaised,
  },
});
