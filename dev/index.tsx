import '@expo/metro-runtime'

import { registerRootComponent } from 'expo'
import { browserLocalPersistence } from 'firebase/auth'

import { createFirebaseBackend } from '@/adapters/firebaseBackend'
import { createHttpMediaStore } from '@/adapters/httpMediaStore'
import { Root } from '@/Root'
import type { Services } from '@/services/services'

import { createBrowserCallService } from './calls/browserCallService'
import { DEV_BACKEND_CONFIG } from './environment'
import { fakeDocumentExporter } from './fakes/fakeDocumentExporter'
import { fakeFileStore } from './fakes/fakeFileStore'
import { fakeMediaCapture } from './fakes/fakeMediaCapture'
import { fakeMotionSensor } from './fakes/fakeMotionSensor'
import { installFakeNetwork } from './fakes/fakeNetwork'
import { fakePermissionService } from './fakes/fakePermissionService'
import { fakePushReceiver } from './fakes/fakePushReceiver'
import { createFakeHeadset, fakeSpeechRecognizer } from './fakes/fakeSpeech'
import { FakeTagScanner } from './fakes/FakeTagScanner'
import { uploadBrowserFile } from './fakes/uploadBrowserFile'
import { DevMenu } from './menu/DevMenu'
import { fakeArService } from './pumpRoom/fakeArService'
import { installRouterHandle } from './routerHandle'

installFakeNetwork()
installRouterHandle()

const backend = createFirebaseBackend(DEV_BACKEND_CONFIG, browserLocalPersistence)

const services: Services = {
  ...backend,
  ar: fakeArService,
  TagScanner: FakeTagScanner,
  calls: createBrowserCallService(backend.firestore),
  documentExporter: fakeDocumentExporter,
  fileStore: fakeFileStore,
  headset: createFakeHeadset(),
  mediaCapture: fakeMediaCapture,
  mediaStore: createHttpMediaStore(backend.callFunction, uploadBrowserFile),
  motionSensor: fakeMotionSensor,
  permissions: fakePermissionService,
  pushReceiver: fakePushReceiver,
  speechRecognizer: fakeSpeechRecognizer
}

registerRootComponent(() => (
  <>
    <Root services={services} />
    <DevMenu services={services} />
  </>
))
