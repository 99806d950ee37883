const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Overlay windows of our type exist from Android 8. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'android.minSdkVersion',
      '26',
    );
    return gradle;
  });
