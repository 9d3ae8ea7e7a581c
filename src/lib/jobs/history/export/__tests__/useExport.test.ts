import { act, renderHook } from '@testing-library/react-native'

import { useExport } from '@/lib/jobs/history/export/useExport'

/** Starts an export whose document stays pending until the test settles `creation`. */
function startPendingExport() {
  const creation = {}
  const shareDocument = jest.fn()
  const createDocument = (reportProgress) =>
    new Promise((resolve, reject) => Object.assign(creation, { resolve, reject, reportProgress }))
  const hook = renderHook(() => useExport({ createDocument, shareDocument }))
  act(() => void hook.result.current.startExport())
  return { ...hook, creation, shareDocument }
}

it('exposes the reported progress', () => {
  const { result, creation } = startPendingExport()
  const progress = { completedCount: 1, totalCount: 4 }

  act(() => creation.reportProgress(progress))

  expect(result.current.state).toEqual({ status: 'running', progress })
})

it('shares the document and becomes idle', async () => {
  const { result, creation, shareDocument } = startPendingExport()

  await act(async () => creation.resolve('a,b'))

  expect(shareDocument).toHaveBeenCalledWith('a,b')
  expect(result.current.state).toEqual({ status: 'idle' })
})

it('exposes a failure', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(jest.fn())
  const { result, creation } = startPendingExport()
  const error = new Error('Download failed')

  await act(async () => creation.reject(error))

  expect(result.current.state).toEqual({ status: 'failed', error })
})

it('shares nothing after a cancellation', async () => {
  const { result, creation, shareDocument } = startPendingExport()

  act(() => result.current.cancelExport())
  await act(async () => creation.resolve('a,b'))

  expect(shareDocument).not.toHaveBeenCalled()
})

it('ends the work at its next progress report after an unmount', () => {
  const { creation, unmount } = startPendingExport()

  unmount()

  expect(() => creation.reportProgress({ completedCount: 1, totalCount: 4 })).toThrow('cancelled')
})
