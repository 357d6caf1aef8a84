import { randomUUID } from 'expo-crypto';

import { INSPECTIONS_PATH } from '../services/inspectionsService';
import { getToday } from '../utils/dates';
import { applyChanges, mergeChanges } from '../utils/inspectionChanges';
import { getInspectionTitle } from '../utils/inspections';
import { useOfflineQueue, useQueueEntries } from './useOfflineQueue';
import { useRunAction } from './useRunAction';

export const COLLECTION = 'inspections';

const KIND = 'inspection';
const SUMMARY_QUERY_KEYS = [[COLLECTION, 'list'], [COLLECTION, 'baselines'], ['dashboard'], ['tasks']];

const getRecordKey = (inspectionId) => `inspection:${inspectionId}`;

export const isCreation = (entry) => entry.path === INSPECTIONS_PATH;

/** Return whether `inspection` is final, or will be once its `entries` are sent. */
export function isLocked(inspection, entries) {
  return inspection.status === 'final' || entries.some(({ path }) => path.endsWith('/finalise'));
}

/** Return the fields of `inspection` that never change, which is all that its writes need. */
export function getIdentity({ id, propertyId, address1, type, inspectedDate }) {
  return { id, propertyId, address1, type, inspectedDate };
}

/** Return the unsent entries of `inspectionId`, or of every inspection. */
export function useInspectionEntries(inspectionId) {
  return useQueueEntries({ kind: KIND, recordKey: inspectionId && getRecordKey(inspectionId) });
}

/** Return `record`, or the inspection that `entries` create, with their changes. Undefined if it is neither. */
export function applyEntries(record, entries) {
  const creation = entries.find(isCreation);
  const inspection =
    record ??
    (creation && {
      ...creation.preview.identity,
      status: 'inProgress',
      items: applyChanges([], { items: creation.preview.items }),
    });
  if (!inspection) return undefined;
  const edits = entries.filter(({ method }) => method === 'PATCH');
  return {
    ...inspection,
    items: edits.reduce((items, { body }) => applyChanges(items, body), inspection.items),
  };
}

function buildRequest(identity, request) {
  return {
    kind: KIND,
    recordKey: getRecordKey(identity.id),
    title: `${getInspectionTitle(identity)} at ${identity.address1}`,
    method: 'POST',
    preview: { identity },
    responseQueryKey: [COLLECTION, identity.id],
    staleQueryKeys: SUMMARY_QUERY_KEYS,
    ...request,
  };
}

/** Return a new item for each one in the `{room, items}` of `sections`. */
export function createItems(sections) {
  return sections.flatMap(({ room, items }) =>
    items.map((item) => ({ id: randomUUID(), room, ...(typeof item === 'string' ? { item } : item) })),
  );
}

/**
 * Return `startInspection(property, type, sourceItems)`, which resolves to the new id. A source item from
 * the last inspection keeps its id, and its rating and first photo are shown as the previous ones.
 */
export function useStartInspection() {
  const { enqueue } = useOfflineQueue();

  return async (property, type, sourceItems) => {
    const fields = { id: randomUUID(), propertyId: property.id, type, inspectedDate: getToday() };
    const identity = { ...fields, address1: property.address1 };
    const items = sourceItems.map(({ id, kind = 'condition', room, item }) => ({ id, kind, room, item }));
    const previewItems = sourceItems.map(({ rating, photoFileIds }, index) => ({
      ...items[index],
      previousRating: rating,
      previousPhotoFileId: photoFileIds?.[0],
    }));
    await enqueue(
      buildRequest(identity, {
        path: INSPECTIONS_PATH,
        body: { ...fields, items },
        preview: { identity, items: previewItems },
      }),
    );
    return fields.id;
  };
}

/**
 * Return `saveChanges({items, removedItemIds}, {confirmation, isFormSubmit})`, which resolves to whether they
 * were stored. With `isFormSubmit` a failure rejects instead, so that the form keeps its input.
 */
export function useSaveChanges(identity) {
  const { enqueue } = useOfflineQueue();
  const runAction = useRunAction();
  const request = { method: 'PATCH', path: `${INSPECTIONS_PATH}/${identity.id}`, staleQueryKeys: [] };

  return (body, { confirmation, isFormSubmit } = {}) => {
    const enqueueChanges = () =>
      enqueue(buildRequest(identity, { ...request, body }), { mergeBodies: mergeChanges });
    return isFormSubmit ? enqueueChanges() : runAction(enqueueChanges, { confirmation });
  };
}

export function useFinaliseInspection(identity) {
  const { enqueue } = useOfflineQueue();
  return (body) =>
    enqueue(buildRequest(identity, { path: `${INSPECTIONS_PATH}/${identity.id}/finalise`, body }));
}
