import { act, renderHook, waitFor } from '@testing-library/react-native'

import { InputDraftStore } from '@/lib/jobs/offline/InputDraftStore'
import { JobsEngineContext } from '@/lib/jobs/offline/useJobsEngine'
import { useComposer } from '@/lib/messages/useComposer'
import { UserStorage } from '@/lib/sync/UserStorage'
import { SyncEngineContext } from '@/lib/sync/useSyncEngine'
import { QueryProvider } from '@/providers/QueryProvider'
import { createFakeKeyValueStorage } from '@dev/fakes/fakeKeyValueStorage'
import { DomainError } from '@domain/common/errors'

const TEXT = 'Valve closed.'

let engine
let jobsEngine

beforeEach(() => {
  engine = {
    storage: new UserStorage(createFakeKeyValueStorage(), 'ana'),
    callFunction: jest.fn().mockResolvedValue({})
  }
  jobsEngine = { inputDrafts: new InputDraftStore(engine) }
})

function Providers({ children }) {
  return (
    <QueryProvider>
      <SyncEngineContext value={engine}>
        <JobsEngineContext value={jobsEngine}>{children}</JobsEngineContext>
      </SyncEngineContext>
    </QueryProvider>
  )
}

function renderComposer() {
  return renderHook(() => useComposer({ id: 'job-1' }), { wrapper: Providers }).result
}

async function typeMessage() {
  const composer = renderComposer()
  await act(async () => composer.current.setText(TEXT))
  return composer
}

async function failToSend() {
  engine.callFunction.mockRejectedValueOnce(new DomainError('common.unreachable', 'Timeout'))
  const composer = await typeMessage()
  await act(async () => composer.current.sendDraft())
  await waitFor(() => expect(composer.current.sendError).not.toBeNull())
  return composer
}

it('keeps the text when sending fails', async () => {
  const composer = await failToSend()

  expect(composer.current.draft.text).toBe(TEXT)
})

it('resends unchanged text under the same messageId', async () => {
  const composer = await failToSend()

  await act(async () => composer.current.sendDraft())

  await waitFor(() => expect(composer.current.draft.text).toBe(''))
  const [[, firstRequest], [, secondRequest]] = engine.callFunction.mock.calls
  expect(secondRequest.messageId).toBe(firstRequest.messageId)
})

it('keeps the text that is typed while a message is being sent', async () => {
  const composer = await typeMessage()

  await act(async () => {
    composer.current.sendDraft()
    composer.current.setText(`${TEXT} Guard is off.`)
  })

  await waitFor(() => expect(composer.current.draft.text).toBe('Guard is off.'))
})

it('shares one draft between two composers of a job', async () => {
  const otherComposer = renderComposer()

  await typeMessage()

  expect(otherComposer.current.draft.text).toBe(TEXT)
})

it('sends an interrupted question to the experts', async () => {
  const questionKey = { jobId: 'job-1', kind: 'question', stepId: null }
  await jobsEngine.inputDrafts.updateDraft(questionKey, { text: TEXT })
  const composer = renderComposer()

  await act(async () => composer.current.sendDraft())

  await waitFor(() => expect(composer.current.draft.text).toBe(''))
  expect(engine.callFunction.mock.calls).toMatchObject([[{}, { text: TEXT, isForExperts: true }]])
})
