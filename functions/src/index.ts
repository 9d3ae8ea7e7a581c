import { initializeApp } from 'firebase-admin/app'
import { getAuth } from 'firebase-admin/auth'
import { getFirestore } from 'firebase-admin/firestore'
import { getFunctions } from 'firebase-admin/functions'
import { setGlobalOptions } from 'firebase-functions/v2/options'

import { createCloudTaskScheduler } from './adapters/cloudTaskScheduler'
import { createGorushPushSender } from './adapters/gorushPushSender'
import { createS3ObjectStore } from './adapters/s3ObjectStore'
import { createFunctions } from './createFunctions'
import {
  GLOBAL_OPTIONS,
  LATENCY_SENSITIVE_OPTIONS,
  readGorushConfig,
  readIceConfig,
  readRegion,
  readS3Config
} from './settings'

setGlobalOptions(GLOBAL_OPTIONS)

const app = initializeApp()
const firestore = getFirestore(app)

module.exports = createFunctions({
  auth: getAuth(app),
  firestore,
  objectStore: createS3ObjectStore(readS3Config),
  pushSender: createGorushPushSender(firestore, readGorushConfig),
  taskScheduler: createCloudTaskScheduler(getFunctions(app), readRegion),
  latencySensitiveOptions: LATENCY_SENSITIVE_OPTIONS,
  getIceConfig: readIceConfig,
  getNowMs: Date.now
})
