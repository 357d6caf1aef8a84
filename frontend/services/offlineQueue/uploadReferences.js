/**
 * An upload reference, `{ upload: { file, id, fileId } }`, stands in a request body wherever the id
 * of a file that is still on the phone belongs. The queue sets `id`, the upload's idempotency key,
 * when it copies `file`, and `fileId` when the server has stored it.
 */
export function createUploadReference(file) {
  return { upload: { file } };
}

/**
 * Return a deep copy of `value` with each upload reference replaced by `replace(upload)`.
 * A reference that is replaced by null is left out of an array.
 */
export function replaceUploads(value, replace) {
  if (Array.isArray(value)) {
    return value.flatMap((element) => {
      const replacement = replaceUploads(element, replace);
      return element?.upload && replacement === null ? [] : [replacement];
    });
  }
  if (value === null || typeof value !== 'object') {
    return value;
  }
  if (value.upload) {
    return replace(value.upload);
  }
  return Object.fromEntries(
    Object.entries(value).map(([name, child]) => [name, replaceUploads(child, replace)]),
  );
}

/** Return the `upload` of every upload reference in `value`, in document order. */
export function listUploads(value) {
  const uploads = [];
  replaceUploads(value, (upload) => uploads.push(upload));
  return uploads;
}

/** Return the upload of `body` that is sent next, or undefined if all have been. */
export function findNextUpload(body) {
  return listUploads(body).find(({ fileId }) => !fileId);
}

/** Return the number of distinct files that `entries` have yet to upload. */
export function countPendingUploads(entries) {
  const uploads = listUploads(entries.map(({ body }) => body));
  const uploadedIds = new Set(uploads.filter(({ fileId }) => fileId).map(({ id }) => id));
  return new Set(uploads.map(({ id }) => id).filter((id) => !uploadedIds.has(id))).size;
}
