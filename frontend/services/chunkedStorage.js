import AsyncStorage from '@react-native-async-storage/async-storage';

// Android cannot read back an AsyncStorage value above 2 MB; a character takes at most 3 bytes of UTF-8.
const MAX_CHUNK_LENGTH = 650_000;

const getCountKey = (key) => `${key}/chunkCount`;

const getChunkKeys = (key, chunkCount) =>
  Array.from({ length: chunkCount }, (_, index) => (index === 0 ? key : `${key}/chunk${index}`));

const readChunkKeys = async (key) =>
  getChunkKeys(key, Number((await AsyncStorage.getItem(getCountKey(key))) ?? 1));

/** A surrogate pair is never split, because neither half can be stored as UTF-8. */
function splitText(text) {
  if (text.length <= MAX_CHUNK_LENGTH) return [text];
  const splitsSurrogatePair = text.codePointAt(MAX_CHUNK_LENGTH - 1) > 0xffff;
  const endIndex = splitsSurrogatePair ? MAX_CHUNK_LENGTH - 1 : MAX_CHUNK_LENGTH;
  return [text.slice(0, endIndex), ...splitText(text.slice(endIndex))];
}

/** AsyncStorage for values of any length. Every key that it writes starts with the given `key`. */
export const chunkedStorage = {
  async getItem(key) {
    const pairs = await AsyncStorage.multiGet(await readChunkKeys(key));
    const chunks = pairs.map(([, chunk]) => chunk);
    return chunks.includes(null) ? null : chunks.join('');
  },

  async setItem(key, value) {
    const chunks = splitText(value);
    const pairs = getChunkKeys(key, chunks.length).map((chunkKey, index) => [chunkKey, chunks[index]]);
    // Both calls are queued at once, so that a later removal of `key` cannot precede the write.
    const [previousCount] = await Promise.all([
      AsyncStorage.getItem(getCountKey(key)),
      AsyncStorage.multiSet([...pairs, [getCountKey(key), String(chunks.length)]]),
    ]);
    const unusedKeys = getChunkKeys(key, Number(previousCount)).slice(chunks.length);
    if (unusedKeys.length > 0) await AsyncStorage.multiRemove(unusedKeys);
  },

  async removeItem(key) {
    await AsyncStorage.multiRemove([...(await readChunkKeys(key)), getCountKey(key)]);
  },
};
