import { useController } from 'react-hook-form';

import { useFileUpload } from '../../hooks/useFiles';
import { FieldFrame } from '../forms';
import { ActionSheet } from '../modals';
import { Button, IconButton } from '../ui';
import FileCard from './FileCard';
import UploadCard from './UploadCard';
import useFilePicker from './useFilePicker';

const TEXTS_BY_KIND = {
  image: { action: 'Add a picture', hint: 'JPEG, PNG, WebP or HEIC, up to 10 MB.' },
  pdf: { action: 'Choose a PDF', hint: 'A PDF of up to 20 MB.' },
  any: { action: 'Add a file', hint: 'A PDF of up to 20 MB, or a photo of up to 10 MB.' },
};

/**
 * Picks and uploads one file of `kind` (image, pdf or any). The value is its id, or null. Until the upload
 * succeeds the value is the LocalFile, which a string schema rejects, so a form is never sent without it.
 */
export default function FileField({ control, name, label, hint, isOptional, kind = 'any' }) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const upload = useFileUpload();
  const texts = TEXTS_BY_KIND[kind];
  const picker = useFilePicker({ kind, title: texts.action, onPick: ([file]) => startUpload(file) });
  const pendingFile = typeof field.value === 'object' ? field.value : null;
  const fieldError = pendingFile ? 'This file hasn’t uploaded yet.' : fieldState.error?.message;

  function startUpload(file) {
    field.onChange(file);
    upload.mutate(file, { onSuccess: ({ id }) => field.onChange(id) });
  }

  function removeFile() {
    upload.cancel();
    field.onChange(null);
  }

  return (
    <FieldFrame
      ref={ref}
      label={label}
      isOptional={isOptional}
      hint={hint ?? texts.hint}
      error={picker.errorMessage ?? (fieldState.invalid && fieldError)}
    >
      {!field.value && (
        <Button title={texts.action} icon="cloud-upload-outline" variant="secondary" onPress={picker.open} />
      )}
      {pendingFile && (
        <UploadCard
          title={pendingFile.name}
          progress={upload.progress}
          error={upload.error}
          onRetry={() => startUpload(pendingFile)}
          onRemove={removeFile}
        />
      )}
      {Boolean(field.value) && !pendingFile && (
        <FileCard
          fileId={field.value}
          // The field may be in a sheet, which would cover the viewer.
          onPress={undefined}
          action={
            <IconButton icon="trash-outline" label="Remove file" variant="plain" onPress={removeFile} />
          }
        />
      )}
      <ActionSheet {...picker.sheetProps} />
    </FieldFrame>
  );
}
