const { AndroidConfig } = require('expo/config-plugins');

// AsyncStorage on Android rejects writes beyond 6 MB by default, which is less than the cache's budget.
const DATABASE_SIZE_MB = 20;

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin(
  [{ propName: 'AsyncStorage_db_size_in_MB', propValueGetter: () => String(DATABASE_SIZE_MB) }],
  'withAsyncStorageSize',
);
