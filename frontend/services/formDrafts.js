import AsyncStorage from '@react-native-async-storage/async-storage';

const FORMAT_VERSION = 1;

/** Return the stored draft `draftKey` of the user and membership `scopeKey`. */
export function createDraftStore(scopeKey, draftKey) {
  const key = `formDraft/${FORMAT_VERSION}/${scopeKey}/${draftKey}`;

  return {
    readDraft: async () => JSON.parse(await AsyncStorage.getItem(key)),
    writeDraft: (values) => AsyncStorage.setItem(key, JSON.stringify(values)),
    removeDraft: () => AsyncStorage.removeItem(key),
  };
}
