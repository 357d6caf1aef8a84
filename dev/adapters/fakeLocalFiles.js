import { randomUUID } from 'expo-crypto';
import { del, delMany, get, keys, set } from 'idb-keyval';

const objectUrls = new Map();

const getKey = ({ area, id }) => `${area}/${id}`;

export const readBlob = (file) => get(getKey(file));

export async function writeBlob(file, content) {
  const blob = new Blob([content], { type: file.mime });
  await set(getKey(file), blob);
  return { ...file, sizeBytes: blob.size };
}

async function getUri(file) {
  const key = getKey(file);
  const blob = await readBlob(file);
  if (!objectUrls.has(key)) objectUrls.set(key, URL.createObjectURL(blob));
  return objectUrls.get(key);
}

/** Keeps files in IndexedDB, so that they survive a reload as a phone's survive a restart. */
export const fakeLocalFiles = {
  copyFile: async (file) => writeBlob({ ...file, area: 'document', id: randomUUID() }, await readBlob(file)),
  writeFile: writeBlob,
  async downloadFile(file, { url, headers }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`GET ${url} returned status=${response.status}`);
    return writeBlob(file, await response.blob());
  },
  hasFile: async (file) => (await readBlob(file)) !== undefined,
  removeFile: (file) => del(getKey(file)),
  clearCache: async () => delMany((await keys()).filter((key) => key.startsWith('cache/'))),
  getUri,
  getFormPart: async (file) => new File([await readBlob(file)], file.name, { type: file.mime }),
};
