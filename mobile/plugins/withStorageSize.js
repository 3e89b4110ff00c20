const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// Android's default of 6 MB cannot hold the response cache and 200 saved articles.
const STORAGE_SIZE_MB = 64;

module.exports = function withStorageSize(expoConfig) {
  return withGradleProperties(expoConfig, (config) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      config.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_SIZE_MB),
    );
    return config;
  });
};
