const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// expo-notifications links Android's messaging library, which by default requests a token from
// Google at first launch. Without auto-init it does so only when the user turns an alert on.
module.exports = function withoutFirebaseAutoInit(expoConfig) {
  return withAndroidManifest(expoConfig, (config) => {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults),
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return config;
  });
};
