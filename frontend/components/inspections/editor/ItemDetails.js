import { useState } from 'react';

import { createUploadReference } from '../../../services/offlineQueue/uploadReferences';
import { toPhoto } from '../../../utils/inspections';
import PhotosInput from '../../files/PhotosInput';
import { Button, Row } from '../../ui';
import NameSheet from './NameSheet';
import NoteInput from './NoteInput';

/** The note, photos and name of an expanded item. The statutory hazards cannot be renamed or removed. */
export default function ItemDetails({ item, maxPhotoCount, saveItem, onRemove }) {
  const [isRenaming, setIsRenaming] = useState(false);
  const photos = item.photoFileIds.map(toPhoto);
  const savePhotos = (newPhotos) =>
    saveItem({
      addedPhotoFileIds: newPhotos.filter((photo) => !photos.includes(photo)).map(createUploadReference),
      removedPhotoFileIds: item.photoFileIds.filter((reference) => !newPhotos.includes(toPhoto(reference))),
    });

  return (
    <>
      <PhotosInput label="Photos" photos={photos} maxCount={maxPhotoCount} onChange={savePhotos} />
      <NoteInput item={item} saveItem={saveItem} />
      {item.kind !== 'hazard' && (
        <Row wrap>
          <Button title="Rename item" variant="secondary" isCompact onPress={() => setIsRenaming(true)} />
          <Button title="Remove item" variant="destructiveOutline" isCompact onPress={onRemove} />
        </Row>
      )}
      {isRenaming && (
        <NameSheet
          title="Rename item"
          label="Item name"
          initialName={item.item}
          onSave={(name) => saveItem({ item: name }, { isFormSubmit: true })}
          onClosed={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
