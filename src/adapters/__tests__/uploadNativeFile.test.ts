import { File } from 'expo-file-system'
import { AppState } from 'react-native'

import { STALL_TIMEOUT_MS } from '@/adapters/runTransfer'
import { uploadNativeFile } from '@/adapters/uploadNativeFile'

const UPLOAD = {
  url: 'https://media.test/clip.mp4?signature=abc',
  headers: { 'Content-Type': 'video/mp4', 'If-None-Match': '*' },
  fileUri: 'file:///documents/clip.mp4'
}

jest.useFakeTimers()
const uploadSpy = jest.spyOn(File.prototype, 'upload')

function getUploadOptions() {
  return uploadSpy.mock.lastCall[1]
}

function changeAppState(state) {
  const [, listener] = AppState.addEventListener.mock.lastCall
  AppState.currentState = state
  listener(state)
}

beforeEach(() => {
  AppState.currentState = 'active'
  uploadSpy.mockReturnValue(new Promise(() => {}))
})
afterEach(() => jest.clearAllTimers())

it('sends a PUT with the signed headers', () => {
  void uploadNativeFile(UPLOAD)

  expect(uploadSpy).toHaveBeenLastCalledWith(
    UPLOAD.url,
    expect.objectContaining({ httpMethod: 'PUT', headers: UPLOAD.headers })
  )
})

it('resolves with an error status', async () => {
  uploadSpy.mockResolvedValue({ status: 412, body: '', headers: {} })

  expect(await uploadNativeFile(UPLOAD)).toEqual({ status: 412 })
})

it('reports a fraction only when the total is known', () => {
  const onProgress = jest.fn()
  void uploadNativeFile({ ...UPLOAD, onProgress })

  getUploadOptions().onProgress({ bytesSent: 10, totalBytes: -1 })
  getUploadOptions().onProgress({ bytesSent: 25, totalBytes: 100 })

  expect(onProgress.mock.calls).toEqual([[0.25]])
})

it('aborts and rejects a stalled transfer', async () => {
  const result = uploadNativeFile(UPLOAD)

  jest.advanceTimersByTime(STALL_TIMEOUT_MS)

  await expect(result).rejects.toMatchObject({ code: 'common.unreachable' })
  expect(getUploadOptions().signal.aborted).toBe(true)
})

it('does not abort a slow transfer that makes progress', () => {
  void uploadNativeFile(UPLOAD)

  for (const bytesSent of [1, 2, 3]) {
    jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1)
    getUploadOptions().onProgress({ bytesSent, totalBytes: 100 })
  }

  expect(getUploadOptions().signal.aborted).toBe(false)
})

it('does not count time in the background as a stall', () => {
  void uploadNativeFile(UPLOAD)

  changeAppState('background')
  jest.advanceTimersByTime(STALL_TIMEOUT_MS)

  expect(getUploadOptions().signal.aborted).toBe(false)
})

it('aborts a transfer that makes no progress after a return to the foreground', async () => {
  const result = uploadNativeFile(UPLOAD)
  changeAppState('background')

  changeAppState('active')
  jest.advanceTimersByTime(STALL_TIMEOUT_MS)

  await expect(result).rejects.toMatchObject({ code: 'common.unreachable' })
})
