const { AndroidConfig, withGradleProperties } = require('expo/config-plugins')

/**
 * Raises Android's 6 MB limit on AsyncStorage, which holds the outbox and downloaded jobs.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ sizeMb: number }>}
 */
module.exports = function withAsyncStorageSize(config, { sizeMb }) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMb)
    )
    return gradleConfig
  })
}
