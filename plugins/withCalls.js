const { AndroidConfig, withInfoPlist } = require('expo/config-plugins')

/** Neither WebRTC nor InCallManager declares the permissions that it needs. */
const ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.BLUETOOTH',
  'android.permission.BLUETOOTH_CONNECT',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.WAKE_LOCK'
]

/**
 * Allows audio routing on Android, and a call's sound in the background on iOS.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withCalls(config) {
  const androidConfig = AndroidConfig.Permissions.withPermissions(config, ANDROID_PERMISSIONS)
  return withInfoPlist(androidConfig, (plistConfig) => {
    const { UIBackgroundModes: modes = [] } = plistConfig.modResults
    plistConfig.modResults.UIBackgroundModes = [...new Set([...modes, 'audio'])]
    return plistConfig
  })
}
