import { useState } from 'react';

import { useAdapters } from '../../contexts/AdaptersContext';
import { MAX_IMAGE_BYTES, MAX_PDF_BYTES, PDF_MIME } from '../../data/fileLimits';
import { getErrorMessage } from '../../services/errorMessages';
import { useDisclosure } from '../modals';

const MIME_TYPES_BY_KIND = { image: ['image/*'], pdf: [PDF_MIME], any: [PDF_MIME, 'image/*'] };

const DENIAL_TEXTS = {
  takePhoto: {
    title: 'Camera access is off',
    subtitle: 'Fanlight needs the camera to take the photo. You can still add one from your files.',
  },
  pickPhotos: {
    title: 'Photo access is off',
    subtitle: 'Fanlight needs access to add the photos you choose. You can still add them from your files.',
  },
};

const getSizeLimit = (file) => (file.mime.startsWith('image/') ? MAX_IMAGE_BYTES : MAX_PDF_BYTES);
const isOversized = (file) => file.sizeBytes > getSizeLimit(file);

/**
 * Picks LocalFiles of `kind` (image, pdf or any) and passes those within the limits to `onPick(files)`.
 * Render `<ActionSheet {...picker.sheetProps} />`, call `picker.open`, and show `picker.errorMessage`.
 * `existingCount` of the `maxCount` files have been added already.
 */
export default function useFilePicker({ kind, title, maxCount = 1, existingCount = 0, onPick }) {
  const { pickers } = useAdapters();
  const sheet = useDisclosure();
  const [deniedPicker, setDeniedPicker] = useState(null);
  const [error, setError] = useState(null);
  const remainingCount = maxCount - existingCount;

  function acceptFiles(files) {
    const oversizedFile = files.find(isOversized);
    const validFiles = files.filter((file) => !isOversized(file));
    if (oversizedFile)
      setError({ code: 'fileTooLarge', details: { limitBytes: getSizeLimit(oversizedFile) } });
    if (validFiles.length > remainingCount) setError({ code: 'tooManyFiles', details: { limit: maxCount } });
    if (validFiles.length > 0) onPick(validFiles.slice(0, remainingCount));
  }

  function runPicker(pickerName) {
    pickers[pickerName]({ mimeTypes: MIME_TYPES_BY_KIND[kind], maxCount: remainingCount }).then(
      ({ isDenied, files }) => {
        if (!isDenied) return acceptFiles(files);
        setDeniedPicker(pickerName);
        return sheet.open();
      },
      () => setError({ code: 'pickerFailed' }),
    );
  }

  function open() {
    setError(null);
    setDeniedPicker(null);
    if (kind === 'pdf') runPicker('pickDocuments');
    else sheet.open();
  }

  const fileAction = {
    icon: 'folder-open-outline',
    title: 'Choose a file',
    onPress: () => runPicker('pickDocuments'),
  };
  const sheetContent = deniedPicker
    ? {
        ...DENIAL_TEXTS[deniedPicker],
        actions: [
          fileAction,
          { icon: 'settings-outline', title: 'Open Settings', onPress: pickers.openSettings },
        ],
      }
    : {
        title,
        actions: [
          { icon: 'camera-outline', title: 'Take a photo', onPress: () => runPicker('takePhoto') },
          { icon: 'images-outline', title: 'Choose from library', onPress: () => runPicker('pickPhotos') },
          fileAction,
        ],
      };

  return {
    open,
    clearError: () => setError(null),
    errorMessage: error && getErrorMessage(error),
    sheetProps: { ...sheet.sheetProps, ...sheetContent },
  };
}
