import { millisecondsInDay } from 'date-fns/constants'
import { Directory, File, Paths } from 'expo-file-system'

/** Long enough to recover a capture after Android has killed the app. */
const MAX_AGE_MS = millisecondsInDay

/** Written by expo-image-picker, expo-image-manipulator, expo-print and `expoDocumentExporter`. */
const DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator', 'Print', 'exports']

/** AR photos and interrupted writes. Other files in the cache's root belong to libraries. */
const ROOT_FILE_PATTERN = /^[\da-f-]{36}\.\w+$/

function listTemporaryEntries(): (Directory | File)[] {
  return Paths.cache.list().flatMap((entry) => {
    if (entry instanceof Directory) return DIRECTORY_NAMES.includes(entry.name) ? entry.list() : []
    return ROOT_FILE_PATTERN.test(entry.name) ? [entry] : []
  })
}

/** The system purges the cache only when the storage is nearly full. */
export async function deleteStaleTemporaryFiles(nowMs: number): Promise<void> {
  for (const entry of listTemporaryEntries()) {
    if (entry instanceof File && nowMs - (entry.lastModified ?? nowMs) > MAX_AGE_MS) entry.delete()
  }
}
