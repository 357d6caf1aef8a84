import { StyleSheet } from 'react-native';

import { PDF_MIME } from '../../data/fileLimits';
import { useDownloadedFile } from '../../hooks/useFiles';
import { formatFileSize } from '../../utils/fileSize';
import { EmptyState, ErrorState } from '../ui';
import ImageFrame from './ImageFrame';
import PageSkeleton from './PageSkeleton';
import PdfPages from './PdfPages';
import ZoomableView from './ZoomableView';

/** Downloads and shows the file that `metadata` describes. */
export default function FileContent({ metadata, onLoad }) {
  const download = useDownloadedFile(metadata);

  if (!download.data) {
    const hasFailed = download.isError && !download.isFetching;
    return hasFailed ? <ErrorState error={download.error} onRetry={download.refetch} /> : <PageSkeleton />;
  }
  const { file } = download.data;
  if (metadata.mime === PDF_MIME) return <PdfPages key={file.id} file={file} onLoad={onLoad} />;
  if (metadata.mime.startsWith('image/')) {
    return (
      <ZoomableView>
        <ImageFrame query={download} label={metadata.name} contentFit="contain" style={styles.fill} />
      </ZoomableView>
    );
  }
  return (
    <EmptyState
      illustration="documents"
      title={metadata.name}
      message={`${formatFileSize(metadata.sizeBytes)}. Use Share to save it or open it in another app.`}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
