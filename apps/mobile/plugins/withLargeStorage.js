const { withGradleProperties } = require('expo/config-plugins');

const key = 'AsyncStorage_db_size_in_MB';

// Android caps AsyncStorage at 6 MB, which a few seasons of entries would fill.
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = [
      ...gradle.modResults.filter((item) => item.key !== key),
      { type: 'property', key, value: '512' },
    ];
    return gradle;
  });
