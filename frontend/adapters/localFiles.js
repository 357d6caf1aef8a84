import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { getSafeFileName } from '../utils/localFile';

const getAreaDirectory = (area) => new Directory(Paths[area], 'files');

// One directory per file keeps the file's own name, which the share sheet shows.
const getDirectory = ({ area, id }) => new Directory(getAreaDirectory(area), id);

export const getDeviceFile = (file) => new File(getDirectory(file), getSafeFileName(file.name));

function removeIfPresent(fileOrDirectory) {
  if (fileOrDirectory.exists) fileOrDirectory.delete();
}

/** Let `writeContent` fill a temporary file, then rename it, so that `file` is never partly written. */
async function createFile(file, writeContent) {
  const directory = getDirectory(file);
  directory.create({ intermediates: true, idempotent: true });
  const temporaryFile = new File(directory, `${randomUUID()}.tmp`);
  try {
    await writeContent(temporaryFile);
  } catch (error) {
    removeIfPresent(temporaryFile);
    throw error;
  }
  await temporaryFile.move(getDeviceFile(file), { overwrite: true });
  return { ...file, sizeBytes: getDeviceFile(file).size };
}

/** Move the file that a picker wrote at `uri` into the cache area. */
export function importFile({ uri, name, mime }) {
  return createFile({ area: 'cache', id: randomUUID(), name, mime }, (target) => new File(uri).move(target));
}

/** Every `file` is a `LocalFile`; see `utils/localFile.js`. */
export const localFiles = {
  /** Return a copy of `file` that survives a restart, until `removeFile`. */
  copyFile: (file) =>
    createFile({ ...file, area: 'document', id: randomUUID() }, (target) => getDeviceFile(file).copy(target)),
  /** Store `bytes`, a Uint8Array, as `file`. */
  writeFile: (file, bytes) => createFile(file, (target) => target.write(bytes)),
  /** Stream `url` to disk as `file`. A failure carries no HTTP status. */
  downloadFile: (file, { url, headers }) =>
    createFile(file, (target) => File.downloadFileAsync(url, target, { headers })),
  hasFile: async (file) => getDeviceFile(file).exists,
  removeFile: async (file) => removeIfPresent(getDirectory(file)),
  clearCache: async () => removeIfPresent(getAreaDirectory('cache')),
  getUri: async (file) => getDeviceFile(file).uri,
  /** Return the value that `FormData.append` takes for `file`. */
  getFormPart: async (file) => ({ uri: getDeviceFile(file).uri, name: file.name, type: file.mime }),
};
