import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants'
import { randomUUID } from 'expo-crypto'
import { File, Paths } from 'expo-file-system'

import { deleteStaleTemporaryFiles } from '@/adapters/deleteStaleTemporaryFiles'

function createCacheFile(path) {
  const file = new File(Paths.cache, path)
  file.create({ intermediates: true })
  return file
}

it.each(['ImagePicker/clip.mp4', 'ImageManipulator/photo.jpg', `${randomUUID()}.partial`])(
  'deletes a temporary file after two days (%#)',
  async (path) => {
    const file = createCacheFile(path)

    await deleteStaleTemporaryFiles(file.lastModified + 2 * millisecondsInDay)

    expect(file.exists).toBe(false)
  }
)

it('keeps a recent capture', async () => {
  const file = createCacheFile('ImagePicker/pending.jpg')

  await deleteStaleTemporaryFiles(file.lastModified + millisecondsInHour)

  expect(file.exists).toBe(true)
})

it.each(['ExponentAsset-font.ttf', 'tags/pump-v1.png'])('keeps the cached %s', async (path) => {
  const file = createCacheFile(path)

  await deleteStaleTemporaryFiles(file.lastModified + 2 * millisecondsInDay)

  expect(file.exists).toBe(true)
})
