import { StyleSheet, View } from 'react-native';

import { useFileMetadata } from '../../hooks/useFiles';
import { QueryState } from '../ui';
import FileContent from './FileContent';
import PageSkeleton from './PageSkeleton';

/**
 * Shows the file `fileId` with its loading, error and no-access states. It fills its parent unless `style`
 * sets a height. `onLoad` runs once a PDF's first page is drawn. A null `fileId` shows as loading.
 */
export default function PdfViewer({ fileId, onLoad, style = styles.fill }) {
  const metadataQuery = useFileMetadata(fileId);
  const isLoading = metadataQuery.isPending && !metadataQuery.isPaused;

  return (
    <View style={style}>
      {isLoading ? (
        <PageSkeleton />
      ) : (
        <QueryState query={metadataQuery}>
          {(metadata) => <FileContent metadata={metadata} onLoad={onLoad} />}
        </QueryState>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
