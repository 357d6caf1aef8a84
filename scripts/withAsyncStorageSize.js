const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** An Expo config plugin that replaces Android's AsyncStorage limit of 6 MB with `megabyteCount`. */
module.exports = function withAsyncStorageSize(config, { megabyteCount }) {
  return withGradleProperties(config, (modConfig) => ({
    ...modConfig,
    modResults: [
      ...modConfig.modResults.filter(({ key }) => key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: String(megabyteCount) },
    ],
  }));
};
