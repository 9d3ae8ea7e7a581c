import { PHOTO } from '@/lib/sync/__tests__/support/fakeDevice'
import { deleteDownloads } from '@/lib/sync/syncEngine'
import { MAX_STORED_TEXT_LENGTH } from '@/lib/sync/UserStorage'
import { NOTE_MAX_LENGTH } from '@domain/common/schemas'
import { JOB_ID } from '@domain/jobs/__tests__/fixtures'
import { parseMediaKey } from '@domain/media/mediaKey'

import { createJobDevice } from './support/jobDevice'

const MESSAGE_KEY = { jobId: JOB_ID, kind: 'message', stepId: null }
const PROBLEM_KEY = { jobId: JOB_ID, kind: 'problem', stepId: 'step-1' }

let context
let app

beforeEach(async () => {
  context = createJobDevice()
  app = await context.launchApp()
})

it('restores text that is past the limit', async () => {
  const text = 'a'.repeat(NOTE_MAX_LENGTH + 1)
  await app.inputDrafts.updateDraft(MESSAGE_KEY, { text })

  const { inputDrafts } = await context.launchApp()

  expect(inputDrafts.getDraft(MESSAGE_KEY).text).toBe(text)
})

it('stores only the first MAX_STORED_TEXT_LENGTH characters of a paste', async () => {
  await app.inputDrafts.updateDraft(MESSAGE_KEY, { text: 'a'.repeat(MAX_STORED_TEXT_LENGTH + 1) })

  const { inputDrafts } = await context.launchApp()

  expect(inputDrafts.getDraft(MESSAGE_KEY).text.length).toBe(MAX_STORED_TEXT_LENGTH)
})

it('does not show a draft to another user of the device', async () => {
  await app.inputDrafts.updateDraft(MESSAGE_KEY, { text: 'Valve closed.' })

  const { inputDrafts } = await context.launchApp('another-user')

  expect(inputDrafts.listDrafts(JOB_ID)).toEqual([])
})

it('keeps a photo and its thumbnail when the downloads are deleted', async () => {
  await app.inputDrafts.attachPhoto(MESSAGE_KEY, PHOTO)

  await deleteDownloads(app.syncEngine)

  expect(context.device.files.size).toBe(2)
})

it('lets the photo of a removed draft be evicted', async () => {
  await app.inputDrafts.attachPhoto(MESSAGE_KEY, PHOTO)
  await app.inputDrafts.removeDraft(MESSAGE_KEY)

  await app.syncEngine.mediaCache.evictFiles(0)

  expect(context.device.files.size).toBe(0)
})

describe('moveToMessage', () => {
  async function moveProblem() {
    await app.inputDrafts.updateDraft(PROBLEM_KEY, { text: 'It leaks.' })
    await app.inputDrafts.attachPhoto(PROBLEM_KEY, PHOTO)
    await app.inputDrafts.moveToMessage(app.inputDrafts.getDraft(PROBLEM_KEY))
  }

  it('appends the text to the unsent message', async () => {
    await app.inputDrafts.updateDraft(MESSAGE_KEY, { text: 'Valve closed.' })

    await moveProblem()

    expect(app.inputDrafts.listDrafts(JOB_ID)).toMatchObject([{ text: 'Valve closed.\nIt leaks.' }])
  })

  it('gives the photo the purpose of a message', async () => {
    await moveProblem()

    expect(parseMediaKey(app.inputDrafts.getDraft(MESSAGE_KEY).mediaKey).purpose).toBe('message')
  })

  it('leaves the photo in its draft if the message has one', async () => {
    await app.inputDrafts.attachPhoto(MESSAGE_KEY, PHOTO)

    await moveProblem()

    expect(app.inputDrafts.getDraft(PROBLEM_KEY)).toMatchObject({
      text: '',
      mediaKey: expect.any(String)
    })
  })
})
