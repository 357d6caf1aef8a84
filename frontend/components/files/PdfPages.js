import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../contexts/AdaptersContext';
import { colors, radius, spacing, surfaceStyle } from '../../styles/theme';
import { AppText, ErrorState, Icon, IconButton, Row } from '../ui';
import PageSkeleton from './PageSkeleton';

const ZOOM_FACTOR = 1.5;

/** The pages of the LocalFile `file`, with the page count and zoom controls. */
export default function PdfPages({ file, onLoad }) {
  const { PdfView } = useAdapters();
  const viewRef = useRef(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [position, setPosition] = useState(null);
  const [errorCode, setErrorCode] = useState(null);

  function handleLoad() {
    setIsLoaded(true);
    onLoad?.();
  }

  function reloadView() {
    setIsLoaded(false);
    setErrorCode(null);
  }

  if (errorCode) return <ErrorState error={{ code: errorCode }} onRetry={reloadView} />;

  return (
    <View style={styles.fill}>
      <PdfView
        ref={viewRef}
        file={file}
        onLoad={handleLoad}
        onPageChange={setPosition}
        onError={setErrorCode}
      />
      {!isLoaded && <PageSkeleton />}
      {isLoaded && position && (
        <Row gap="xs" style={styles.controls}>
          <AppText variant="bodyStrong" maxFontSizeMultiplier={1.4}>
            {`Page ${position.pageNumber} of ${position.pageCount}`}
          </AppText>
          <View style={styles.divider} />
          <Icon name="search-outline" size={16} color="textMuted" />
          <IconButton
            icon="remove"
            label="Zoom out"
            variant="plain"
            onPress={() => viewRef.current.zoomBy(1 / ZOOM_FACTOR)}
          />
          <IconButton
            icon="add"
            label="Zoom in"
            variant="plain"
            onPress={() => viewRef.current.zoomBy(ZOOM_FACTOR)}
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  divider: { width: 1, height: 20, marginHorizontal: spacing.sm, backgroundColor: colors.inputBorder },
  controls: {
    ...surfaceStyle,
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radius.tabBar,
    backgroundColor: colors.surfaceRaised,
  },
});
