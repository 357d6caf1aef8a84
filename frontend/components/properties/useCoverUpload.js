import { useState } from 'react';

import { useToast } from '../../contexts/ToastContext';
import { useFileUpload } from '../../hooks/useFiles';
import { useUpdateProperty } from '../../hooks/useProperties';
import useFilePicker from '../files/useFilePicker';

/** Picks, uploads and sets a cover photo. `uploadCardProps` is set until that succeeds or is cancelled. */
export default function useCoverUpload(propertyId) {
  const { showToast } = useToast();
  const upload = useFileUpload();
  const updateProperty = useUpdateProperty();
  const [pendingFile, setPendingFile] = useState(null);

  function finishUpload() {
    setPendingFile(null);
    showToast('Cover photo saved.');
  }

  function startUpload(file) {
    setPendingFile(file);
    updateProperty.reset();
    upload.mutate(file, {
      onSuccess: ({ id }) =>
        updateProperty.mutate({ propertyId, coverFileId: id }, { onSuccess: finishUpload }),
    });
  }

  function cancelUpload() {
    upload.cancel();
    setPendingFile(null);
  }

  const picker = useFilePicker({
    kind: 'image',
    title: 'Cover photo',
    onPick: ([file]) => startUpload(file),
  });
  const uploadCardProps = pendingFile && {
    title: 'Cover photo',
    progress: upload.progress,
    error: upload.error ?? updateProperty.error,
    onRetry: () => startUpload(pendingFile),
    onRemove: cancelUpload,
  };

  return { picker, uploadCardProps };
}
