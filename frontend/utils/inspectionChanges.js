// A change set is the body of `PATCH /inspections/{id}`: `{items, removedItemIds}`, both optional.
// An item's photos change by `addedPhotoFileIds` and `removedPhotoFileIds`, so that a colleague's are kept.

function upsertItems(items, changes = [], applyChange) {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  for (const change of changes) itemsById.set(change.id, applyChange(itemsById.get(change.id), change));
  return [...itemsById.values()];
}

const omitItems = (items, removedIds = []) => items.filter(({ id }) => !removedIds.includes(id));

/** Return the ids of a photo, which is a file id or an upload reference. */
const getPhotoIds = (photo) =>
  photo.upload ? [photo.upload.id, photo.upload.fileId].filter(Boolean) : [photo];

function omitPhotos(photos = [], omittedPhotos = []) {
  const omittedIds = new Set(omittedPhotos.flatMap(getPhotoIds));
  return photos.filter((photo) => !getPhotoIds(photo).some((id) => omittedIds.has(id)));
}

/** A photo that `earlier` adds and `later` removes is in neither list, so it is never uploaded. */
function mergeItemChanges(earlier = {}, later) {
  const addedPhotoFileIds = [
    ...omitPhotos(earlier.addedPhotoFileIds, later.removedPhotoFileIds),
    ...(later.addedPhotoFileIds ?? []),
  ];
  const removedPhotoFileIds = [
    ...(earlier.removedPhotoFileIds ?? []),
    ...omitPhotos(later.removedPhotoFileIds, earlier.addedPhotoFileIds),
  ];
  const hasPhotoChange = earlier.addedPhotoFileIds ?? earlier.removedPhotoFileIds;
  return { ...earlier, ...later, ...(hasPhotoChange && { addedPhotoFileIds, removedPhotoFileIds }) };
}

/** Return one change set with the effect of `earlier` and then `later`. */
export function mergeChanges(earlier, later) {
  const changes = [...(earlier.items ?? []), ...(later.items ?? [])];
  const items = upsertItems([], changes, mergeItemChanges);
  const earlierRemovedIds = (earlier.removedItemIds ?? []).filter(
    (id) => !items.some((item) => item.id === id),
  );
  return {
    items: omitItems(items, later.removedItemIds),
    removedItemIds: [...earlierRemovedIds, ...(later.removedItemIds ?? [])],
  };
}

function applyItemChange(item, { addedPhotoFileIds, removedPhotoFileIds, ...change }) {
  const staleScore = 'hazard' in change && { hazardScore: null, hazardBand: null };
  const changedItem = { kind: 'condition', photoFileIds: [], ...item, ...change, ...staleScore };
  const photos = [...changedItem.photoFileIds, ...omitPhotos(addedPhotoFileIds, changedItem.photoFileIds)];
  return { ...changedItem, photoFileIds: omitPhotos(photos, removedPhotoFileIds) };
}

/** Return `items` after `changes`. An untouched item keeps its identity. */
export function applyChanges(items, changes) {
  const changedItems = upsertItems(items, changes.items, applyItemChange);
  // A change to an item that a colleague removed has no name until the server restores the item.
  return omitItems(changedItems, changes.removedItemIds).filter((item) => item.room);
}
