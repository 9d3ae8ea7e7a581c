import AsyncStorage from '@react-native-async-storage/async-storage'

import { getMediaDirectory } from '@/lib/media/mediaPaths'
import type { FileStore } from '@/services/fileStore'

import { UserStorage } from './UserStorage'

/**
 * Deletes every record and file of `userId` from this device. It takes no `SyncEngine`, because
 * none exists once the server has deleted the `users` document.
 */
export async function deleteUserData(fileStore: FileStore, userId: string): Promise<void> {
  const files = await fileStore.listFiles(getMediaDirectory(userId))
  await Promise.all(files.map(({ path }) => fileStore.deleteFile(path)))
  // Last, so that `listStoredUserIds` still returns `userId` after an interrupted deletion.
  await new UserStorage(AsyncStorage, userId).removeAllRecords()
}
