import { act, renderHook, waitFor } from '@testing-library/react-native'

import { showToast } from '@/lib/feedback/toast'
import { InputDraftStore } from '@/lib/jobs/offline/InputDraftStore'
import { JobsEngineContext } from '@/lib/jobs/offline/useJobsEngine'
import { useComposer } from '@/lib/messages/useComposer'
import { useSentMessages } from '@/lib/messages/sentMessages'
import { UserStorage } from '@/lib/sync/UserStorage'
import { SyncEngineContext } from '@/lib/sync/useSyncEngine'
import { QueryProvider } from '@/providers/QueryProvider'
import { createFakeKeyValueStorage } from '@dev/fakes/fakeKeyValueStorage'
import { DomainError } from '@domain/common/errors'

jest.mock('@/lib/feedback/toast')

const TIMEOUT_ERROR = new DomainError('common.unreachable', 'Timeout')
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
  engine.callFunction.mockRejectedValueOnce(TIMEOUT_ERROR)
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

async function failWhileTyping(nextText) {
  engine.callFunction.mockRejectedValueOnce(TIMEOUT_ERROR)
  const composer = await typeMessage()
  await act(async () => {
    composer.current.sendDraft()
    composer.current.setText(nextText)
  })
  await waitFor(() => expect(composer.current.isBusy).toBe(false))
  return composer
}

it('reports a failure although the user typed during the request', async () => {
  const composer = await failWhileTyping(`${TEXT} Guard is off.`)

  expect(composer.current.sendError).toBe(TIMEOUT_ERROR)
})

it('restores a failed message that the user replaced during the request', async () => {
  const composer = await failWhileTyping('Guard is off.')

  expect(composer.current.draft.text).toBe(`${TEXT}\nGuard is off.`)
})

it('clears the failure when the draft changes afterwards', async () => {
  const composer = await failToSend()

  await act(async () => composer.current.setText('Guard is off.'))

  expect(composer.current.sendError).toBeNull()
})

it('shows a toast for a failure after the composer has unmounted', async () => {
  engine.callFunction.mockRejectedValueOnce(TIMEOUT_ERROR)
  const { result, unmount } = renderHook(() => useComposer({ id: 'job-1' }), { wrapper: Providers })
  await act(async () => result.current.setText(TEXT))

  act(() => result.current.sendDraft())
  unmount()

  await waitFor(() =>
    expect(showToast).toHaveBeenCalledWith(expect.objectContaining({ type: 'danger' }))
  )
})

it('lists a message once after a double tap on Send', async () => {
  engine.callFunction.mockResolvedValue({ id: 'message-1', jobId: 'job-1' })
  const { result } = renderHook(
    () => ({ ...useComposer({ id: 'job-1' }), sentMessages: useSentMessages('job-1') }),
    { wrapper: Providers }
  )
  await act(async () => result.current.setText(TEXT))

  await act(async () => {
    result.current.sendDraft()
    result.current.sendDraft()
  })

  await waitFor(() => expect(result.current.sentMessages).toHaveLength(1))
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
