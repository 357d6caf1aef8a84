import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { colors, durations } from '../../styles/theme';
import { Icon } from '../ui';

/** Shows the image at `query.data.uri`; `fallback`, or an icon, stands in if the query failed. */
export default function ImageFrame({ query, label, contentFit = 'cover', contentPosition, fallback, style }) {
  const uri = query.data?.uri;

  return (
    <View style={[styles.frame, (!uri || contentFit === 'cover') && styles.placeholder, style]}>
      {Boolean(uri) && (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          // The file is already on disk, in a directory that sign-out clears.
          cachePolicy="memory"
          contentFit={contentFit}
          contentPosition={contentPosition}
          transition={durations.fast}
          accessible={Boolean(label)}
          accessibilityLabel={label ?? ''}
          style={StyleSheet.absoluteFill}
        />
      )}
      {!uri && query.isError && (fallback ?? <Icon name="image-outline" color="textMuted" />)}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  placeholder: { backgroundColor: colors.surfaceRaised },
});
