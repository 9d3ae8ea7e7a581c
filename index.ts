import '@expo/metro-runtime'

import AsyncStorage from '@react-native-async-storage/async-storage'
import { registerRootComponent } from 'expo'
import { manufacturer } from 'expo-device'
import { getReactNativePersistence } from 'firebase/auth'
import { createElement } from 'react'

import { readBackendConfig } from '@/adapters/appConfig'
import { configureAudioSession } from '@/adapters/configureAudioSession'
import { deleteStaleTemporaryFiles } from '@/adapters/deleteStaleTemporaryFiles'
import { detectHeadset } from '@/adapters/detectHeadset'
import { expoDocumentExporter } from '@/adapters/expoDocumentExporter'
import { expoFileStore } from '@/adapters/expoFileStore'
import { expoMediaCapture } from '@/adapters/expoMediaCapture'
import { expoMotionSensor } from '@/adapters/expoMotionSensor'
import { expoPermissionService } from '@/adapters/expoPermissionService'
import { createExpoPushReceiver } from '@/adapters/expoPushReceiver'
import { ExpoTagScanner } from '@/adapters/ExpoTagScanner'
import { createFirebaseBackend } from '@/adapters/firebaseBackend'
import { createHttpMediaStore } from '@/adapters/httpMediaStore'
import { createExpoSpeechRecognizer } from '@/adapters/speech/expoSpeechRecognizer'
import { uploadNativeFile } from '@/adapters/uploadNativeFile'
import { viroArService } from '@/adapters/viro/viroArService'
import { createNativeCallService } from '@/adapters/webrtc/nativeCallService'
import { Root } from '@/Root'
import type { Services } from '@/services/services'

const backend = createFirebaseBackend(readBackendConfig(), getReactNativePersistence(AsyncStorage))

const services: Services = {
  ...backend,
  ar: viroArService,
  TagScanner: ExpoTagScanner,
  calls: createNativeCallService(backend.firestore),
  documentExporter: expoDocumentExporter,
  fileStore: expoFileStore,
  headset: detectHeadset(manufacturer),
  mediaCapture: expoMediaCapture,
  mediaStore: createHttpMediaStore(backend.callFunction, uploadNativeFile),
  motionSensor: expoMotionSensor,
  permissions: expoPermissionService,
  pushReceiver: createExpoPushReceiver(),
  speechRecognizer: createExpoSpeechRecognizer()
}

configureAudioSession().catch(console.warn)
deleteStaleTemporaryFiles(Date.now()).catch(console.warn)

registerRootComponent(() => createElement(Root, { services }))
