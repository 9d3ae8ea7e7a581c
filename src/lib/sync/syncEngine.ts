import AsyncStorage from '@react-native-async-storage/async-storage'
import type { QueryClient } from '@tanstack/react-query'
import { AppState } from 'react-native'

import { FormDraftStore } from '@/lib/forms/FormDraftStore'
import { MediaCache } from '@/lib/media/MediaCache'
import { MediaImporter } from '@/lib/media/MediaImporter'
import { UploadQueue } from '@/lib/media/UploadQueue'
import { QueryPersister } from '@/lib/query/QueryPersister'
import type { CallFunction } from '@/services/backend'
import type { Services } from '@/services/services'
import { selectIsOnline, useConnectionStore } from '@/state/connectionStore'
import { createSyncStore, type SyncStore } from '@/state/syncStore'
import { DomainError } from '@domain/common/errors'
import type { User } from '@domain/team/types'

import { ConnectionMonitor } from './ConnectionMonitor'
import { Outbox } from './Outbox'
import { createHeartbeatTransport } from './presence'
import { UserStorage } from './UserStorage'

/** The queues and caches of one signed-in user. */
export interface SyncEngine {
  store: SyncStore
  storage: UserStorage
  connection: ConnectionMonitor
  outbox: Outbox
  uploadQueue: UploadQueue
  mediaCache: MediaCache
  mediaImporter: MediaImporter
  queryPersister: QueryPersister
  formDrafts: FormDraftStore
  /** For queued work: refuses to send under any other user's token. */
  callFunction: CallFunction
}

export async function loadSyncEngine(
  services: Services,
  queryClient: QueryClient,
  user: Pick<User, 'id' | 'orgId'>
): Promise<SyncEngine> {
  const { auth, firestore, fileStore, mediaStore, mediaCapture } = services
  const store = createSyncStore()
  const storage = new UserStorage(AsyncStorage, user.id)
  const connection = new ConnectionMonitor(createHeartbeatTransport(firestore, user))
  const mediaDependencies = { userId: user.id, storage, store, connection, fileStore, mediaStore }
  const outbox = new Outbox({ storage, store, connection })
  const uploadQueue = new UploadQueue(mediaDependencies)
  const formDrafts = new FormDraftStore(storage)
  await Promise.all([outbox.loadEntries(), uploadQueue.loadUploads(), formDrafts.loadDrafts()])

  return {
    store,
    storage,
    connection,
    outbox,
    uploadQueue,
    mediaCache: new MediaCache(mediaDependencies),
    mediaImporter: new MediaImporter({ user, fileStore, mediaCapture }),
    queryPersister: new QueryPersister(storage, queryClient),
    formDrafts,
    async callFunction(definition, request) {
      await auth.authStateReady()
      if (auth.currentUser?.uid !== user.id) {
        throw new DomainError('common.unauthenticated', `User ${user.id} is not signed in`)
      }
      return services.callFunction(definition, request)
    }
  }
}

/** Starts the heartbeat and the queues, and returns the function that stops them. */
export function startSyncEngine({ connection, outbox, uploadQueue }: SyncEngine): () => void {
  function resumeQueues(): void {
    outbox.flushAll()
    uploadQueue.startUploading()
  }

  const unsubscribeConnection = useConnectionStore.subscribe((state, previousState) => {
    if (state.hasNetwork && !previousState.hasNetwork) void connection.resetConnection()
    if (selectIsOnline(state) && !selectIsOnline(previousState)) resumeQueues()
  })
  // Timers are suspended in the background, where a heartbeat would time out falsely.
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') connection.stopMonitoring()
    if (appState !== 'active') return
    connection.startMonitoring()
    resumeQueues()
  })
  connection.startMonitoring()
  resumeQueues()

  return () => {
    unsubscribeConnection()
    appStateSubscription.remove()
    connection.stopMonitoring()
    outbox.stopSending()
    uploadQueue.stopUploading()
    useConnectionStore.setState({ isServerResponding: true })
  }
}

/** Unsent work stays on the device until the user is reactivated. */
export async function deleteDownloads({ storage, mediaCache }: SyncEngine): Promise<void> {
  await storage.removeDownloads()
  await mediaCache.evictFiles(0)
}
