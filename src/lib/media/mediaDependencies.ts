import type { Connection } from '@/lib/sync/connection'
import type { UserStorage } from '@/lib/sync/UserStorage'
import type { FileStore } from '@/services/fileStore'
import type { MediaStore } from '@/services/mediaStore'
import type { SyncStore } from '@/state/syncStore'

export interface MediaDependencies {
  userId: string
  storage: UserStorage
  store: SyncStore
  connection: Connection
  fileStore: FileStore
  mediaStore: MediaStore
}
