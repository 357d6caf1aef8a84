import { useAdapters } from '../../contexts/AdaptersContext';
import { useToast } from '../../contexts/ToastContext';
import { useDownloadedFile, useFileMetadata } from '../../hooks/useFiles';
import { IconButton } from '../ui';

function DownloadedFileButton({ metadata }) {
  const { sharing } = useAdapters();
  const { showToast } = useToast();
  const file = useDownloadedFile(metadata).data?.file;

  function shareFile() {
    sharing.shareFile(file).catch(() => showToast('This file couldn’t be shared. Try again.', 'danger'));
  }

  return <IconButton icon="share-outline" label="Share" isDisabled={!file} onPress={shareFile} />;
}

/** A header button that opens the system's share sheet. It downloads the file when it is shown. */
export default function ShareFileButton({ fileId }) {
  const { data: metadata } = useFileMetadata(fileId);
  return metadata ? <DownloadedFileButton metadata={metadata} /> : null;
}
