import { useAdapters } from '../../contexts/AdaptersContext';
import { useDownloadedFile, useFileMetadata } from '../../hooks/useFiles';
import { useExport } from '../../hooks/usePrivacy';
import { useRunAction } from '../../hooks/useRunAction';
import { formatDate, formatDateTime } from '../../utils/dates';
import { AppText, Badge, Button, Card, QueryState } from '../ui';

const STATUS_BADGES = {
  preparing: { label: 'Preparing', tone: 'warning' },
  ready: { label: 'Ready', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
};

function describeExport({ status, createdAt, expiresAt }) {
  if (status === 'preparing') return 'You can leave this screen. We’ll tell you when it’s ready.';
  if (status === 'failed') return 'We couldn’t prepare it. Ask for a new export to try again.';
  return `Made on ${formatDateTime(createdAt)}. We delete it on ${formatDate(expiresAt)}.`;
}

export default function ExportCard({ exportId }) {
  return (
    <QueryState query={useExport(exportId)} isCompact>
      {(dataExport) => (
        <Card title="Your export" isMain accessory={<Badge {...STATUS_BADGES[dataExport.status]} />}>
          <AppText>{describeExport(dataExport)}</AppText>
          {dataExport.fileId && <ExportDownload fileId={dataExport.fileId} />}
        </Card>
      )}
    </QueryState>
  );
}

function ExportDownload({ fileId }) {
  return (
    <QueryState query={useFileMetadata(fileId)} isCompact>
      {(metadata) => <SaveButton metadata={metadata} />}
    </QueryState>
  );
}

function SaveButton({ metadata }) {
  const { sharing } = useAdapters();
  const runAction = useRunAction();
  const download = useDownloadedFile(metadata);
  const file = download.data?.file;

  if (!file && download.isError && !download.isFetching) {
    return (
      <Button title="Download failed. Try again" variant="secondary" onPress={() => download.refetch()} />
    );
  }
  return (
    <Button
      title="Save or share the ZIP"
      icon="share-outline"
      isBusy={!file}
      onPress={() => runAction(() => sharing.shareFile(file))}
    />
  );
}
