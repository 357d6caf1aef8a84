import { api } from './apiClient';

/** @typedef {import('./schema').components['schemas']['File']} StoredFile */
/** @typedef {import('../utils/localFile').LocalFile} LocalFile */

// Long enough for a 20 MB PDF at 0.5 Mbit/s.
const TRANSFER_TIMEOUT_MS = 6 * 60_000;

/**
 * Upload `file`. A repeat with the same `idempotencyKey` returns the first result.
 *
 * @param {LocalFile} file
 * @param {{idempotencyKey?: string, headers?: object, onProgress?: (fraction: number) => void, signal?: AbortSignal, path?: string}} options
 * @returns {Promise<StoredFile>}
 */
export async function uploadFile(localFiles, file, options = {}) {
  const { idempotencyKey = file.id, headers, onProgress, signal, path = '/files' } = options;
  const form = new FormData();
  // React Native percent-encodes a part's filename, so the name is also sent as a field.
  form.append('name', file.name);
  form.append('file', await localFiles.getFormPart(file));
  return api.post(path, form, {
    idempotencyKey,
    signal,
    timeout: TRANSFER_TIMEOUT_MS,
    headers: { ...headers, 'Content-Type': 'multipart/form-data' },
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });
}

/** @returns {Promise<StoredFile>} */
export function fetchFileMetadata(fileId) {
  return api.get(`/files/${fileId}/metadata`);
}

/**
 * Download the file `fileId` into the LocalFile `target`, unless `target` exists.
 *
 * @param {{fileId: string, size?: 'thumbnail' | 'preview', target: LocalFile}} download
 */
export async function downloadFile(localFiles, { fileId, size, target }) {
  if (await localFiles.hasFile(target)) return;
  await downloadResource(localFiles, { path: `/files/${fileId}`, params: { size }, target });
}

/** Write the bytes that the API returns for `path` to the LocalFile `target`. */
export async function downloadResource(localFiles, { path, params, target }) {
  const config = { responseType: 'arraybuffer', timeout: TRANSFER_TIMEOUT_MS };
  const content = await api.get(path, params, config);
  await localFiles.writeFile(target, new Uint8Array(content));
}
