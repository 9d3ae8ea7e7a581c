import type { Auth } from 'firebase-admin/auth'
import type { Firestore } from 'firebase-admin/firestore'
import type { GlobalOptions } from 'firebase-functions/v2/options'

import type { IceConfig } from '@functions/calls/iceServers'
import type { ObjectStore } from '@functions/media/objectStore'
import type { PushSender } from '@functions/push/pushSender'

import type { TaskScheduler } from './taskScheduler'

/** What an entry point passes to the functions. */
export interface ServerDependencies {
  auth: Auth
  firestore: Firestore
  objectStore: ObjectStore
  pushSender: PushSender
  taskScheduler: TaskScheduler
  /** Deployment options of the callables that set `isLatencySensitive`. */
  latencySensitiveOptions?: Pick<GlobalOptions, 'minInstances'>
  getIceConfig(): IceConfig
  getNowMs(): number
}
