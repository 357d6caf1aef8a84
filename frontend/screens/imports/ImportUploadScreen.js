import { useState } from 'react';

import UploadCard from '../../components/files/UploadCard';
import ImportStepScreen from '../../components/imports/ImportStepScreen';
import RecentImportsSection from '../../components/imports/RecentImportsSection';
import UploadArea from '../../components/imports/UploadArea';
import { Callout, Heading, ListCard, OfflineNotice } from '../../components/ui';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useNetwork } from '../../contexts/NetworkContext';
import { MAX_SHEET_BYTES, SHEET_MIME_TYPES } from '../../data/fileLimits';
import { useFileUpload } from '../../hooks/useFiles';
import { useWorkbookSharing } from '../../hooks/useImports';
import { getErrorMessage } from '../../services/errorMessages';

export default function ImportUploadScreen({ navigation }) {
  const { pickers } = useAdapters();
  const { isOnline } = useNetwork();
  const { shareTemplate, isPending: isSharing } = useWorkbookSharing();
  const upload = useFileUpload('/imports');
  const [pickerError, setPickerError] = useState(null);
  const isRetryable = Boolean(upload.error?.isTransient);
  const refusal = pickerError ?? (isRetryable ? null : upload.error);

  function uploadSheet(file) {
    upload.mutate(file, { onSuccess: ({ id }) => navigation.navigate('ImportDetail', { importId: id }) });
  }

  function acceptFiles({ files: [file] }) {
    if (!file) return;
    upload.reset();
    const isOversized = file.sizeBytes > MAX_SHEET_BYTES;
    setPickerError(isOversized ? { code: 'fileTooLarge', details: { limitBytes: MAX_SHEET_BYTES } } : null);
    if (!isOversized) uploadSheet(file);
  }

  function pickSheet() {
    pickers
      .pickDocuments({ mimeTypes: SHEET_MIME_TYPES, maxCount: 1 })
      .then(acceptFiles, () => setPickerError({ code: 'pickerFailed' }));
  }

  return (
    <ImportStepScreen step={1}>
      <Heading
        title="Bring in your whole portfolio"
        message="Use your own spreadsheet, with one row for each tenant or empty home. You check everything before it’s added."
      />
      <OfflineNotice action="import a spreadsheet" />
      {upload.isPending || isRetryable ? (
        <UploadCard
          title={upload.variables.name}
          progress={upload.progress}
          error={upload.error}
          onRetry={() => uploadSheet(upload.variables)}
          onRemove={upload.cancel}
        />
      ) : (
        <UploadArea onPress={pickSheet} isDisabled={!isOnline} />
      )}
      {refusal && <Callout tone="danger" message={getErrorMessage(refusal)} />}
      <ListCard
        icon="document-text-outline"
        tone="info"
        title="Share the template"
        subtitle="No spreadsheet yet? Send this one to your computer and fill it in."
        isDisabled={isSharing}
        onPress={shareTemplate}
      />
      <RecentImportsSection />
    </ImportStepScreen>
  );
}
