import { QueueError } from './queueErrors';
import { listUploads, replaceUploads } from './uploadReferences';

/** Manage the copies of the files that the entries of `store` refer to. */
export function createQueuedFiles({ store, localFiles, generateId }) {
  // A form may still hold a reference whose entry has been confirmed and whose copy is deleted.
  const fileIdsByUploadId = new Map();

  const listQueuedUploads = () => store.getEntries().flatMap(({ body }) => listUploads(body));

  async function releaseUploads(uploads) {
    if (uploads.length === 0) {
      return;
    }
    const queuedIds = new Set(listQueuedUploads().map(({ id }) => id));
    const unusedUploads = uploads.filter(({ id }) => !queuedIds.has(id));
    // A copy that cannot be deleted only occupies space; it must not fail a confirmed entry.
    await Promise.allSettled(unusedUploads.map(({ file }) => localFiles.removeFile(file)));
  }

  async function requireFile({ file }) {
    if (!(await localFiles.hasFile(file))) {
      throw new QueueError('localFileMissing', `No local file with id=${file.id}`);
    }
  }

  return {
    requireFile,

    /** Delete the copies of those `uploads` that no entry refers to. */
    releaseUploads,

    /** Return `body` with each newly picked file replaced by a durable copy. */
    async copyFiles(body) {
      const newUploads = listUploads(body).filter(({ id }) => !id);
      await Promise.all(newUploads.map(requireFile));
      const copies = new Map();
      try {
        for (const upload of newUploads) {
          copies.set(upload, { id: generateId(), file: await localFiles.copyFile(upload.file) });
        }
      } catch (cause) {
        await releaseUploads([...copies.values()]);
        throw new QueueError('storageFailed', 'localFiles.copyFile failed', { cause });
      }
      return replaceUploads(body, (upload) => ({ upload: copies.get(upload) ?? upload }));
    },

    cacheFileIds(uploads) {
      for (const { id, fileId } of uploads.filter((upload) => upload.fileId)) {
        fileIdsByUploadId.set(id, fileId);
      }
    },

    /** Return `body` with `fileId` set on each reference that is known to be uploaded. */
    applyFileIds(body) {
      return replaceUploads(body, (upload) => ({
        upload: { ...upload, fileId: upload.fileId ?? fileIdsByUploadId.get(upload.id) },
      }));
    },
  };
}
