/**
 * A reference to a file on the phone. It is plain JSON and holds no absolute path, because iOS moves the
 * app's directories when the app is updated.
 *
 * @typedef {object} LocalFile
 * @property {'cache' | 'document'} area `cache` is cleared at sign-out; `document` stays until removed.
 * @property {string} id
 * @property {string} name
 * @property {string} mime
 * @property {number} sizeBytes
 */

const MAX_BASE_NAME_LENGTH = 50;

/** Split `name` into its base name and its extension, which includes the dot and may be empty. */
export function splitFileName(name) {
  const [, baseName, extension = ''] = name.match(/^([^]*?)(\.[a-z0-9]{1,5})?$/i);
  return { baseName, extension };
}

/** Return `name` as one path segment that every file system and URI parser accepts. */
export function getSafeFileName(name) {
  const { baseName, extension } = splitFileName(name);
  const characters = Array.from(baseName.replace(/[^\p{L}\p{N}\p{M}(),&'_-]+/gu, ' ').trim());
  return `${characters.slice(0, MAX_BASE_NAME_LENGTH).join('').trim() || 'File'}${extension}`;
}
