import { randomUUID } from 'expo-crypto'
import { File, Paths } from 'expo-file-system'

export type FileWriter = (temporaryFile: File) => Promise<unknown> | void

/** Moves a temporary file to `destination` once `write` has filled it, so no file is ever partial. */
export async function writeFileAtomically(destination: File, write: FileWriter): Promise<void> {
  const temporaryFile = new File(Paths.cache, `${randomUUID()}.partial`)
  try {
    await write(temporaryFile)
    destination.parentDirectory.create({ intermediates: true, idempotent: true })
    // An overwrite deletes and then renames. The synchronous call keeps readers out of that gap.
    temporaryFile.moveSync(destination, { overwrite: true })
  } catch (error) {
    if (temporaryFile.exists) temporaryFile.delete()
    throw error
  }
}
