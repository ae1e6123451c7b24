const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/**
 * Raises AsyncStorage's total size on Android, which defaults to 6 MB.
 * @type {import("expo/config-plugins").ConfigPlugin<{ megabytes: number }>}
 */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(megabytes),
    );
    return gradleConfig;
  });
