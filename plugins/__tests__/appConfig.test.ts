import { execFileSync } from 'node:child_process'
import path from 'node:path'

function introspectConfig() {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: path.resolve(__dirname, '../..'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8'
  })
  return JSON.parse(output)._internal.modResults
}

const { ios, android } = introspectConfig()
const { manifest } = android.manifest

function listNames(elements = []) {
  return elements.map((element) => element.$['android:name'])
}

describe('iOS', () => {
  it.each([
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
    'NSSpeechRecognitionUsageDescription'
  ])('replaces the default text of %s', (key) => {
    expect(ios.infoPlist[key]).toMatch(/^Stepmark .+\.$/)
  })

  it('declares no location permission', () => {
    expect(Object.keys(ios.infoPlist).filter((key) => key.includes('Location'))).toEqual([])
  })

  it("runs in the background only for a call's audio", () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio'])
  })

  it('adopts the scene life cycle that iOS 27 requires', () => {
    expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }]
    })
  })

  it('has the push entitlement', () => {
    expect(ios.entitlements).toHaveProperty('aps-environment')
  })

  it('targets the iOS version that Viro requires', () => {
    expect(ios.podfileProperties['ios.deploymentTarget']).toBe('17.6')
  })
})

describe('Android', () => {
  it('requests only the permissions that the app uses', () => {
    const permissions = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove')

    expect([...new Set(listNames(permissions))].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.BLUETOOTH',
      'android.permission.BLUETOOTH_CONNECT',
      'android.permission.CAMERA',
      'android.permission.HIGH_SAMPLING_RATE_SENSORS',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK',
      'android.permission.WRITE_EXTERNAL_STORAGE'
    ])
  })

  it.each([
    'android.permission.ACTIVITY_RECOGNITION',
    'android.permission.NFC',
    'com.oculus.permission.EYE_TRACKING'
  ])('blocks %s, which a library declares', (name) => {
    expect(manifest['uses-permission']).toContainEqual({
      $: { 'android:name': name, 'tools:node': 'remove' }
    })
  })

  it('can query the speech recognition service', () => {
    const intents = manifest.queries.flatMap((query) => query.intent ?? [])

    expect(intents.flatMap((intent) => listNames(intent.action))).toContain(
      'android.speech.RecognitionService'
    )
  })

  it('can query ARCore', () => {
    expect(manifest.queries.flatMap((query) => listNames(query.package))).toContain(
      'com.google.ar.core'
    )
  })

  it('installs on devices without ARCore', () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.ar.core', 'android:value': 'optional' }
    })
  })

  it('posts a push without a known channel to the blocked channel', () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: {
        'android:name': 'com.google.firebase.messaging.default_notification_channel_id',
        'android:value': 'signed-out'
      }
    })
  })

  it('raises the AsyncStorage limit', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '200'
    })
  })
})
