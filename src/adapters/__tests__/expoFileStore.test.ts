import { File, Paths } from 'expo-file-system'

import { expoFileStore } from '@/adapters/expoFileStore'

const DOWNLOAD_URL = 'https://media.test/map.json'

afterEach(() => jest.restoreAllMocks())

/** Android streams a response into its destination, so a lost connection leaves a partial file. */
function interruptDownloads() {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file) => {
    file.write('partial')
    throw new Error('Connection reset')
  })
}

it('replaces the text of a file in a nested directory', async () => {
  await expoFileStore.writeText('text/a/b.json', 'first')

  await expoFileStore.writeText('text/a/b.json', 'second')

  expect(await expoFileStore.readText('text/a/b.json')).toBe('second')
})

it('copies a temporary file into the document directory', async () => {
  const source = new File(Paths.cache, 'photo.jpg')
  source.write('12345')

  expect(await expoFileStore.copyFile(source.uri, 'copies/photo.jpg')).toEqual({
    uri: new File(Paths.document, 'copies/photo.jpg').uri,
    sizeBytes: 5
  })
})

it('finds a downloaded file', async () => {
  const storedFile = await expoFileStore.downloadFile(DOWNLOAD_URL, 'maps/complete.json')

  expect(await expoFileStore.getFile('maps/complete.json')).toEqual(storedFile)
})

it('leaves no file after an interrupted download', async () => {
  interruptDownloads()
  const cacheEntryCount = Paths.cache.list().length

  await expect(expoFileStore.downloadFile(DOWNLOAD_URL, 'maps/new.json')).rejects.toThrow('reset')

  expect(await expoFileStore.getFile('maps/new.json')).toBeNull()
  expect(Paths.cache.list()).toHaveLength(cacheEntryCount)
})

it('keeps the previous content after an interrupted download', async () => {
  await expoFileStore.writeText('maps/old.json', 'previous')
  interruptDownloads()

  await expect(expoFileStore.downloadFile(DOWNLOAD_URL, 'maps/old.json')).rejects.toThrow('reset')

  expect(await expoFileStore.readText('maps/old.json')).toBe('previous')
})

it('deletes a file idempotently', async () => {
  await expoFileStore.writeText('deleted.json', '{}')

  await expoFileStore.deleteFile('deleted.json')
  await expoFileStore.deleteFile('deleted.json')

  expect(await expoFileStore.getFile('deleted.json')).toBeNull()
})

it('lists files at any depth with relative paths', async () => {
  await expoFileStore.writeText('list/a.txt', '1')
  await expoFileStore.writeText('list/nested/b.txt', '22')

  expect(await expoFileStore.listFiles('list/')).toEqual([
    { path: 'list/a.txt', sizeBytes: 1 },
    { path: 'list/nested/b.txt', sizeBytes: 2 }
  ])
})

it('lists no files for a missing directory', async () => {
  expect(await expoFileStore.listFiles('missing')).toEqual([])
})
