import { act, renderHook, waitFor } from '@testing-library/react-native'

import { useComposer } from '@/lib/messages/useComposer'
import { createFakeDevice, PHOTO } from '@/lib/sync/__tests__/support/fakeDevice'
import { UserStorage } from '@/lib/sync/UserStorage'
import { SyncEngineContext } from '@/lib/sync/useSyncEngine'
import { QueryProvider } from '@/providers/QueryProvider'
import { createFakeKeyValueStorage } from '@dev/fakes/fakeKeyValueStorage'
import { DomainError } from '@domain/common/errors'

const TEXT = 'Valve closed.'

let engine

beforeEach(() => {
  engine = {
    storage: new UserStorage(createFakeKeyValueStorage(), 'ana'),
    callFunction: jest.fn().mockResolvedValue({})
  }
})

function Providers({ children }) {
  return (
    <QueryProvider>
      <SyncEngineContext value={engine}>{children}</SyncEngineContext>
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

it('restores an unsent draft', async () => {
  await typeMessage()

  const composer = renderComposer()

  await waitFor(() => expect(composer.current.draft.text).toBe(TEXT))
})

it('keeps the photo of an unsent draft when the cache is evicted', async () => {
  jest.useFakeTimers()
  const device = createFakeDevice()
  engine = await device.launchApp()
  const composer = renderComposer()
  await act(async () => composer.current.attachPhoto(async () => PHOTO))
  await waitFor(() => expect(composer.current.canSend).toBe(true))

  await engine.mediaCache.evictFiles(0)

  expect(device.files.size).toBe(2)
})
