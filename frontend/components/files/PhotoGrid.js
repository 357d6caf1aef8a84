import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, sizes, spacing } from '../../styles/theme';
import { AppText, Icon, Touchable } from '../ui';
import Photo from './Photo';
import PhotoViewer from './PhotoViewer';

/**
 * Thumbnails that open the photo viewer. Each photo is a file id or a LocalFile. `onRemove(index)` adds a
 * Remove button to each, and `onAdd` an Add tile at the end.
 */
export default function PhotoGrid({ photos, columnCount = 3, onRemove, onAdd }) {
  const [openIndex, setOpenIndex] = useState(null);
  const cellStyle = [styles.cell, { width: `${100 / columnCount}%` }];

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.id ?? photo} style={cellStyle}>
          <Touchable aria-label={`Open photo ${index + 1}`} onPress={() => setOpenIndex(index)}>
            <Photo photo={photo} style={styles.tile} />
          </Touchable>
          {onRemove && (
            <Touchable
              aria-label={`Remove photo ${index + 1}`}
              onPress={() => onRemove(index)}
              style={styles.remove}
            >
              <View style={styles.removeCircle}>
                <Icon name="close" size={16} color="textPrimary" />
              </View>
            </Touchable>
          )}
        </View>
      ))}
      {onAdd && (
        <View style={cellStyle}>
          <Touchable aria-label="Add photo" onPress={onAdd} style={[styles.tile, styles.add]}>
            <Icon name="camera-outline" size={24} color="primary" />
            <AppText variant="captionStrong" color="primary" align="center" maxFontSizeMultiplier={1.4}>
              Add photo
            </AppText>
          </Touchable>
        </View>
      )}
      {Boolean(photos[openIndex]) && (
        <PhotoViewer
          photos={photos}
          index={openIndex}
          onIndexChange={setOpenIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: { width: '100%', aspectRatio: 1, borderRadius: radius.control },
  add: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    backgroundColor: colors.surfaceInset,
  },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeCircle: { padding: spacing.xs, borderRadius: radius.card, backgroundColor: colors.scrim },
});
