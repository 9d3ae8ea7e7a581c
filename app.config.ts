import type { ExpoConfig } from 'expo/config'

import { version } from './package.json'

const APPLICATION_ID = 'app.stepmark.mobile'
const BRAND_COLOR = '#17335c'

const PERMISSION_TEXTS = {
  NSCameraUsageDescription:
    'Stepmark uses the camera to find equipment tags, pin steps to the machine and take photos and videos of your work.',
  NSLocalNetworkUsageDescription:
    'Stepmark connects a call directly when the expert is on the same network.',
  NSMicrophoneUsageDescription:
    'Stepmark uses the microphone for voice commands, videos and calls with an expert.',
  NSMotionUsageDescription: 'Stepmark uses motion to follow where you look in hands-free mode.',
  NSPhotoLibraryAddUsageDescription:
    'Stepmark saves a photo or video to your library only when you ask it to.',
  NSPhotoLibraryUsageDescription: 'Stepmark lets you attach photos and videos from your library.',
  NSSpeechRecognitionUsageDescription:
    'Stepmark turns your speech into commands and notes, so your hands stay free.'
}

const SPANISH_PERMISSION_TEXTS: typeof PERMISSION_TEXTS = {
  NSCameraUsageDescription:
    'Stepmark usa la cámara para encontrar etiquetas de equipos, colocar pasos en la máquina y tomar fotos y vídeos de tu trabajo.',
  NSLocalNetworkUsageDescription:
    'Stepmark conecta una llamada directamente cuando el experto está en la misma red.',
  NSMicrophoneUsageDescription:
    'Stepmark usa el micrófono para comandos de voz, vídeos y llamadas con un experto.',
  NSMotionUsageDescription:
    'Stepmark usa el movimiento para saber adónde miras en el modo manos libres.',
  NSPhotoLibraryAddUsageDescription:
    'Stepmark guarda una foto o un vídeo en tu galería solo cuando se lo pides.',
  NSPhotoLibraryUsageDescription: 'Stepmark te permite adjuntar fotos y vídeos de tu galería.',
  NSSpeechRecognitionUsageDescription:
    'Stepmark convierte tu voz en comandos y notas para que tengas las manos libres.'
}

const COLLECTED_DATA_TYPES = [
  'Name',
  'EmailAddress',
  'UserID',
  'DeviceID',
  'PhotosorVideos',
  'AudioData',
  'EmailsOrTextMessages',
  'OtherUserContent',
  'ProductInteraction'
]

/** Apple's reason codes for the required-reason APIs that React Native and Expo modules call. */
const ACCESSED_API_REASONS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1'],
  DiskSpace: ['E174.1'],
  SystemBootTime: ['35F9.1']
}

const config: ExpoConfig = {
  name: 'Stepmark',
  slug: 'stepmark',
  scheme: 'stepmark',
  version,
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  updates: { enabled: false },
  locales: { en: { ios: PERMISSION_TEXTS }, es: { ios: SPANISH_PERMISSION_TEXTS } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    deploymentTarget: '17.6',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...PERMISSION_TEXTS },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality']
      })),
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasons
        })
      )
    }
  },
  android: {
    package: APPLICATION_ID,
    // Optional: without it, Android gets no push token and shows in-app banners only.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // A restored backup would send another device's outbox again.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: BRAND_COLOR
    },
    permissions: [
      'android.permission.CAMERA',
      // Without it, expo-sensors samples head motion only five times a second on Android 12+.
      'android.permission.HIGH_SAMPLING_RATE_SENSORS',
      'android.permission.RECORD_AUDIO'
    ],
    // WRITE_EXTERNAL_STORAGE stays: expo-image-picker needs it for the camera before Android 10.
    blockedPermissions: [
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.NFC',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.oculus.permission.EYE_TRACKING'
    ]
  },
  web: { favicon: './assets/images/favicon.png' },
  plugins: [
    'expo-router',
    // iOS 27 terminates an app that is built with Xcode 27 and lacks the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-localization',
    'expo-camera',
    'expo-image-picker',
    [
      'expo-notifications',
      {
        icon: './assets/images/monochrome-icon.png',
        color: BRAND_COLOR,
        defaultChannel: 'signed-out'
      }
    ],
    'expo-speech-recognition',
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 180, backgroundColor: BRAND_COLOR }
    ],
    [require.resolve('./plugins/withAsyncStorageSize'), { sizeMb: 200 }],
    require.resolve('./plugins/withCalls'),
    // Viro overwrites the manifest's <queries>. Mods run in reverse order, so it must stay last.
    ['@reactvision/react-viro', { provider: 'none', android: { xRMode: ['AR'] } }]
  ]
}

export default config
