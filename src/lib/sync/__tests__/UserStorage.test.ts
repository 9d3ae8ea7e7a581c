import Joi from 'joi'

import { UserStorage } from '@/lib/sync/UserStorage'
import { createFakeKeyValueStorage } from '@dev/fakes/fakeKeyValueStorage'

const NOTE_FORMAT = { name: 'notes', version: 1, schema: Joi.string() }
const DOWNLOAD_FORMAT = { ...NOTE_FORMAT, name: 'downloads/notes' }
const NOTE_KEY = 'stepmark/user/notes/a'

let items
let keyValueStorage
let storage

beforeEach(() => {
  items = new Map()
  keyValueStorage = createFakeKeyValueStorage(items)
  storage = new UserStorage(keyValueStorage, 'user')
})

afterEach(() => jest.restoreAllMocks())

it('hides the records of a user whose id has the same prefix', async () => {
  await new UserStorage(keyValueStorage, 'user-2')
    .openStore(NOTE_FORMAT)
    .writeRecord('a', 'private')

  expect(await storage.openStore(NOTE_FORMAT).readAll()).toEqual([])
})

it('removes downloads and keeps other records', async () => {
  await storage.openStore(NOTE_FORMAT).writeRecord('a', 'unsent')
  await storage.openStore(DOWNLOAD_FORMAT).writeRecord('a', 'downloaded')

  await storage.removeDownloads()

  expect([...items.keys()]).toEqual([NOTE_KEY])
})

it.each([
  ['truncated JSON', '{"formatVersion":1,"val'],
  ['an unknown version', '{"formatVersion":2,"value":"text"}'],
  ['a value of the wrong type', '{"formatVersion":1,"value":7}'],
  ['no value', '{"formatVersion":1}']
])('sets a record with %s aside and reads the others', async (_description, text) => {
  const notes = storage.openStore(NOTE_FORMAT)
  items.set(NOTE_KEY, text)
  await notes.writeRecord('b', 'readable')

  expect(await notes.readAll()).toEqual(['readable'])
  expect(await storage.readUnreadableRecords()).toMatchObject([{ text }])
})

it('leaves an unreadable record under its key when the storage is full', async () => {
  items.set(NOTE_KEY, '{')
  jest.spyOn(keyValueStorage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'))
  jest.spyOn(console, 'warn').mockImplementation()

  expect(await storage.openStore(NOTE_FORMAT).readAll()).toEqual([])
  expect(items.get(NOTE_KEY)).toBe('{')
})

it('deletes an unreadable download', async () => {
  items.set('stepmark/user/downloads/notes/a', '{')

  await storage.openStore(DOWNLOAD_FORMAT).readAll()

  expect(items.size).toBe(0)
})
