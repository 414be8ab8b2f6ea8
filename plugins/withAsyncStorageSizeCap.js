const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// The default cap is 6 MB. Ten years of five entries a day take about 9 MB.
const DATABASE_SIZE_MB = 100;

module.exports = function withAsyncStorageSizeCap(config) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return modConfig;
  });
};
