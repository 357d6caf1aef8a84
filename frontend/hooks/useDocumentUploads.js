import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAdapters } from '../contexts/AdaptersContext';
import { createDocument } from '../services/documentsService';
import { uploadFile } from '../services/filesService';

// Both live in the query cache, so an upload outlasts its screen. Only the uploads survive a restart.
const UPLOADS_QUERY = { queryKey: ['documentUploads'], queryFn: skipToken };
const ATTEMPTS_QUERY = {
  queryKey: ['documentUploadAttempts'],
  queryFn: skipToken,
  meta: { isPersisted: false },
};

const INTERRUPTED_ATTEMPT = { error: { code: 'uploadInterrupted' } };

/**
 * The documents of `propertyId` that are not on the server yet. Each of `uploads` is `{file, body}`, with
 * the `progress` or `error` of its latest attempt.
 */
export function useDocumentUploads(propertyId) {
  const queryClient = useQueryClient();
  const { localFiles } = useAdapters();
  const { data: uploads = [] } = useQuery(UPLOADS_QUERY);
  const { data: attempts = {} } = useQuery(ATTEMPTS_QUERY);

  function replaceUpload(file, replacements) {
    queryClient.setQueryData(UPLOADS_QUERY.queryKey, (current = []) => [
      ...replacements,
      ...current.filter((upload) => upload.file.id !== file.id),
    ]);
  }

  function updateAttempt(file, changes) {
    queryClient.setQueryData(ATTEMPTS_QUERY.queryKey, (current = {}) => ({
      ...current,
      [file.id]: { ...current[file.id], ...changes },
    }));
  }

  function removeUpload({ file }) {
    attempts[file.id]?.controller.abort();
    replaceUpload(file, []);
    return localFiles.removeFile(file);
  }

  async function sendUpload({ file, body }, signal) {
    const onProgress = (progress) => updateAttempt(file, { progress });
    const { id: fileId } = await uploadFile(localFiles, file, { onProgress, signal });
    // Both requests are keyed by the local file, so a retry after a lost reply adds no duplicate.
    await createDocument({ ...body, fileId }, { idempotencyKey: `${file.id}/document`, signal });
    await queryClient.invalidateQueries({ queryKey: ['documents'] });
    queryClient.invalidateQueries({ queryKey: ['tenancies'] });
    await removeUpload({ file });
  }

  /** Start or retry the upload of the LocalFile `file`. `body` is that of `POST /documents`. */
  function startUpload({ file, body }) {
    const controller = new AbortController();
    updateAttempt(file, { controller, progress: 0, error: null });
    replaceUpload(file, [{ file, body }]);
    sendUpload({ file, body }, controller.signal).catch((error) => updateAttempt(file, { error }));
  }

  return {
    uploads: uploads
      .filter(({ body }) => body.propertyId === propertyId)
      .map((upload) => ({ ...upload, ...(attempts[upload.file.id] ?? INTERRUPTED_ATTEMPT) })),
    startUpload,
    removeUpload,
  };
}
