// A change set is the body of `PATCH /inspections/{id}`: `{items, removedItemIds}`, both optional.

function upsertItems(items, changes = [], applyChange) {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  for (const change of changes) itemsById.set(change.id, applyChange(itemsById.get(change.id), change));
  return [...itemsById.values()];
}

const omitItems = (items, removedIds = []) => items.filter(({ id }) => !removedIds.includes(id));

/** Return one change set with the effect of `earlier` and then `later`. */
export function mergeChanges(earlier, later) {
  const changes = [...(earlier.items ?? []), ...(later.items ?? [])];
  const items = upsertItems([], changes, (item, change) => ({ ...item, ...change }));
  const earlierRemovedIds = (earlier.removedItemIds ?? []).filter(
    (id) => !items.some((item) => item.id === id),
  );
  return {
    items: omitItems(items, later.removedItemIds),
    removedItemIds: [...earlierRemovedIds, ...(later.removedItemIds ?? [])],
  };
}

function applyItemChange(item, change) {
  const staleScore = 'hazard' in change && { hazardScore: null, hazardBand: null };
  return { kind: 'condition', photoFileIds: [], ...item, ...change, ...staleScore };
}

/** Return `items` after `changes`. An untouched item keeps its identity. */
export function applyChanges(items, changes) {
  const changedItems = upsertItems(items, changes.items, applyItemChange);
  // A change to an item that a colleague removed has no name until the server restores the item.
  return omitItems(changedItems, changes.removedItemIds).filter((item) => item.room);
}
