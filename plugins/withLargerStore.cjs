const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

// Android's default of 6 MB would fill up after some years of entries and chat.
module.exports = (config) =>
  withGradleProperties(config, (mod) => ({
    ...mod,
    modResults: [
      ...mod.modResults.filter(({ key }) => key !== KEY),
      { type: 'property', key: KEY, value: '128' },
    ],
  }));
