import { initializeApp } from 'firebase-admin/app'
import { getAuth } from 'firebase-admin/auth'

import { LOOPBACK_HOST, MEDIA_BUCKET, PORTS, PROJECT_ID } from '@dev/environment'
import { createS3ObjectStore } from '@functions/adapters/s3ObjectStore'
import type { IceConfig } from '@functions/calls/iceServers'
import type { ServerDependencies } from '@functions/common/dependencies'

import { EmulatorFirestore } from './EmulatorFirestore'
import { createFakePushSender } from './fakePushSender'
import { createFakeTaskScheduler } from './fakeTaskScheduler'

/** Points the Admin SDK at the emulators and keeps it from probing the cloud metadata address. */
function configureEmulatorEnvironment(): void {
  process.env.METADATA_SERVER_DETECTION = 'none'
  delete process.env.K_SERVICE
  process.env.GCLOUD_PROJECT = PROJECT_ID
  process.env.FIRESTORE_EMULATOR_HOST ??= `${LOOPBACK_HOST}:${PORTS.firestore}`
  process.env.FIREBASE_AUTH_EMULATOR_HOST ??= `${LOOPBACK_HOST}:${PORTS.auth}`
  process.env.CLOUD_TASKS_EMULATOR_HOST ??= `${LOOPBACK_HOST}:${PORTS.tasks}`
}

/** Without these variables, calls connect directly on the local network. */
function readIceEnvironment(): IceConfig {
  const urlList = process.env.TURN_URLS
  const secret = process.env.TURN_SECRET
  return { stunUrls: [], turn: urlList && secret ? { urls: urlList.split(','), secret } : null }
}

configureEmulatorEnvironment()

const app = initializeApp({
  projectId: PROJECT_ID,
  serviceAccountId: `emulator@${PROJECT_ID}.iam.gserviceaccount.com`
})
const firestore = new EmulatorFirestore({ projectId: PROJECT_ID })

export function createDevDependencies(): ServerDependencies {
  return {
    auth: getAuth(app),
    firestore,
    objectStore: createS3ObjectStore(() => ({
      bucketUrl: `http://${process.env.DEV_HOST ?? LOOPBACK_HOST}:${PORTS.media}/${MEDIA_BUCKET}`,
      region: 'us-east-1',
      accessKeyId: 'dev',
      secretAccessKey: 'dev'
    })),
    pushSender: createFakePushSender(firestore),
    taskScheduler: createFakeTaskScheduler(),
    getIceConfig: readIceEnvironment,
    getNowMs: Date.now
  }
}
