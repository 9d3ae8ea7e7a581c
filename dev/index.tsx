import '@expo/metro-runtime'
import '@/polyfills'

import { registerRootComponent } from 'expo'
import { browserLocalPersistence } from 'firebase/auth'

import { createFirebaseBackend } from '@/adapters/firebaseBackend'
import { createHttpMediaStore } from '@/adapters/httpMediaStore'
import { Root } from '@/Root'
import type { Services } from '@/services/services'

import { DEV_BACKEND_CONFIG } from './environment'
import { fakeDocumentExporter } from './fakes/fakeDocumentExporter'
import { fakeFileStore } from './fakes/fakeFileStore'
import { fakeMediaCapture } from './fakes/fakeMediaCapture'
import { installFakeNetwork } from './fakes/fakeNetwork'
import { fakePermissionService } from './fakes/fakePermissionService'
import { fakePushReceiver } from './fakes/fakePushReceiver'
import { FakeTagScanner } from './fakes/FakeTagScanner'
import { uploadBrowserFile } from './fakes/uploadBrowserFile'
import { DevMenu } from './menu/DevMenu'
import { fakeArService } from './pumpRoom/fakeArService'

installFakeNetwork()

const backend = createFirebaseBackend(DEV_BACKEND_CONFIG, browserLocalPersistence)

const services: Services = {
  ...backend,
  ar: fakeArService,
  TagScanner: FakeTagScanner,
  documentExporter: fakeDocumentExporter,
  fileStore: fakeFileStore,
  mediaCapture: fakeMediaCapture,
  mediaStore: createHttpMediaStore(backend.callFunction, uploadBrowserFile),
  permissions: fakePermissionService,
  pushReceiver: fakePushReceiver
}

registerRootComponent(() => (
  <>
    <Root services={services} />
    <DevMenu services={services} />
  </>
))
