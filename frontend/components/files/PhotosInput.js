import { FieldFrame } from '../forms';
import { ActionSheet } from '../modals';
import PhotoGrid from './PhotoGrid';
import useFilePicker from './useFilePicker';

/** A controlled list of `photos`: file ids, and the LocalFiles that the user picks. It uploads nothing. */
export default function PhotosInput({ photos, onChange, maxCount, columnCount, hint, error, ...frameProps }) {
  const picker = useFilePicker({
    kind: 'image',
    title: 'Add photos',
    maxCount,
    existingCount: photos.length,
    onPick: (files) => onChange([...photos, ...files]),
  });
  const isFull = photos.length >= maxCount;

  return (
    <FieldFrame
      {...frameProps}
      hint={isFull ? `You’ve added the most allowed: ${maxCount}. Remove one to add another.` : hint}
      error={picker.errorMessage ?? error}
    >
      <PhotoGrid
        photos={photos}
        columnCount={columnCount}
        onAdd={isFull ? undefined : picker.open}
        onRemove={(removedIndex) => {
          picker.clearError();
          onChange(photos.filter((_, index) => index !== removedIndex));
        }}
      />
      <ActionSheet {...picker.sheetProps} />
    </FieldFrame>
  );
}
