const { AndroidConfig, withGradleProperties } = require('expo/config-plugins')

const CAPACITY_MB = 1024

/** Raises AsyncStorage's 6 MB default on Android, which unlimited builds would exceed. */
module.exports = function withStorageCapacity(config) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(CAPACITY_MB),
    )
    return gradleConfig
  })
}
