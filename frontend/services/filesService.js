import { api, getApiUrl, getAuthorizationHeaders } from './apiClient';
import { ApiError } from './ApiError';

/** @typedef {import('./schema').components['schemas']['File']} StoredFile */
/** @typedef {import('../utils/localFile').LocalFile} LocalFile */

// Long enough for a 20 MB PDF at 0.5 Mbit/s.
const TRANSFER_TIMEOUT_MS = 6 * 60_000;

// React Native holds an axios response in memory several times over, which an export can exhaust.
const MAX_BUFFERED_BYTES = 5 * 1024 * 1024;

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
 * @param {{fileId: string, size?: 'thumbnail' | 'preview', sizeBytes?: number, target: LocalFile}} download
 */
export async function downloadFile(localFiles, { fileId, size, sizeBytes = 0, target }) {
  if (await localFiles.hasFile(target)) return;
  const path = `/files/${fileId}`;
  if (sizeBytes > MAX_BUFFERED_BYTES) await streamResource(localFiles, { path, target });
  else await downloadResource(localFiles, { path, params: { size }, target });
}

async function streamResource(localFiles, { path, target }) {
  try {
    await localFiles.downloadFile(target, { url: getApiUrl(path), headers: getAuthorizationHeaders() });
  } catch ({ message }) {
    throw new ApiError({ status: null, code: 'networkError', message });
  }
}

/** Write the bytes that the API returns for `path` to the LocalFile `target`. */
export async function downloadResource(localFiles, { path, params, target }) {
  const config = { responseType: 'arraybuffer', timeout: TRANSFER_TIMEOUT_MS };
  const content = await api.get(path, params, config);
  await localFiles.writeFile(target, new Uint8Array(content));
}
