import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../styles/theme';
import { AppText, IconButton, Row, ToastOutlet } from '../ui';
import Photo from './Photo';
import ZoomableView from './ZoomableView';

/** Shows `photos[index]` full screen. Each photo is a file id or a LocalFile. */
export default function PhotoViewer({ photos, index, onIndexChange, onClose }) {
  const insets = useSafeAreaInsets();
  const animationType = useReducedMotion() ? 'none' : 'fade';
  const title = `Photo ${index + 1} of ${photos.length}`;
  const showAdjacentPhoto = (offset) => photos[index + offset] && onIndexChange(index + offset);
  const fillProps = { photo: photos[index], contentFit: 'contain', style: styles.photo };

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      aria-label="Photos"
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Row justify="space-between" style={styles.bar}>
          <AppText variant="cardTitle" role="heading" aria-live="polite">
            {title}
          </AppText>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </Row>
        <ZoomableView key={index} onSwipe={showAdjacentPhoto}>
          {/* The cached thumbnail shows until the full image arrives, and stays if it cannot. */}
          <Photo {...fillProps} size="thumbnail" />
          <Photo {...fillProps} size="full" label={title} fallback={false} />
        </ZoomableView>
        {photos.length > 1 && (
          <Row justify="center" gap="xl" style={styles.bar}>
            <IconButton
              icon="chevron-back"
              label="Previous photo"
              isDisabled={index === 0}
              onPress={() => showAdjacentPhoto(-1)}
            />
            <IconButton
              icon="chevron-forward"
              label="Next photo"
              isDisabled={index === photos.length - 1}
              onPress={() => showAdjacentPhoto(1)}
            />
          </Row>
        )}
        <ToastOutlet />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.background },
  bar: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  photo: { position: 'absolute', inset: 0, backgroundColor: colors.transparent },
});
