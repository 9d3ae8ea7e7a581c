import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync
} from 'expo-image-picker'

import { expoMediaCapture } from '@/adapters/expoMediaCapture'

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn()
}))

const URI = 'file:///cache/capture'

function createResult(asset: object) {
  return { canceled: false, assets: [{ uri: URI, ...asset }] }
}

it('returns a photo', async () => {
  jest.mocked(launchCameraAsync).mockResolvedValue(createResult({ type: 'image', duration: null }))

  expect(await expoMediaCapture.takePhoto()).toEqual({ kind: 'photo', uri: URI })
})

it('returns null when the user cancels', async () => {
  jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: true, assets: null })

  expect(await expoMediaCapture.takePhoto()).toBeNull()
})

it.each([
  ['iOS', 'video/quicktime', 4233.333],
  ['Android', 'video/mp4', 4233]
])(
  'returns an %s video with its duration in milliseconds',
  async (_platform, mimeType, duration) => {
    jest
      .mocked(launchCameraAsync)
      .mockResolvedValue(createResult({ type: 'video', mimeType, duration }))

    expect(await expoMediaCapture.recordVideo()).toEqual({
      kind: 'video',
      uri: URI,
      contentType: mimeType,
      durationMs: 4233
    })
  }
)

it('requests videos alone, because Android otherwise opens the photo camera', async () => {
  jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: true, assets: null })

  await expoMediaCapture.recordVideo()

  expect(launchCameraAsync).toHaveBeenLastCalledWith({
    mediaTypes: ['videos'],
    videoMaxDuration: 60
  })
})

it('rejects a library video in a format that iOS cannot play', async () => {
  const result = createResult({ type: 'video', mimeType: 'video/webm', duration: 1000 })
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(result)

  await expect(expoMediaCapture.pickFromLibrary()).rejects.toMatchObject({
    code: 'media.video_unsupported'
  })
})

describe('getPendingCapture', () => {
  it('returns null on iOS', async () => {
    jest.mocked(getPendingResultAsync).mockResolvedValue(null)

    expect(await expoMediaCapture.getPendingCapture()).toBeNull()
  })

  it('returns the photo that Android kept', async () => {
    jest.mocked(getPendingResultAsync).mockResolvedValue(createResult({ type: 'image' }))

    expect(await expoMediaCapture.getPendingCapture()).toEqual({ kind: 'photo', uri: URI })
  })

  it('rejects with the code of an Android error result', async () => {
    jest.mocked(getPendingResultAsync).mockResolvedValue({ code: 'ERR_READ', message: 'Failed' })

    await expect(expoMediaCapture.getPendingCapture()).rejects.toThrow('ERR_READ')
  })
})
