import { extractVideoFrame } from '@/adapters/extractVideoFrame'

const mockPlayer = {
  addListener: jest.fn(),
  generateThumbnailsAsync: jest.fn(async () => [{}]),
  release: jest.fn()
}
const mockImage = { saveAsync: async () => ({ uri: 'file:///cache/frame.jpg' }) }

jest.mock('expo-video', () => ({ createVideoPlayer: () => mockPlayer }))
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => ({ renderAsync: async () => mockImage }) },
  SaveFormat: { JPEG: 'jpeg' }
}))
jest.useFakeTimers()
beforeEach(() => jest.clearAllMocks())

function emitStatus(status: string) {
  const [, listener] = mockPlayer.addListener.mock.lastCall
  listener({ status })
}

it('saves the first frame only after the video has loaded', async () => {
  const result = extractVideoFrame('file:///clip.mov')
  emitStatus('loading')
  await jest.advanceTimersByTimeAsync(1000)
  expect(mockPlayer.generateThumbnailsAsync).not.toHaveBeenCalled()

  emitStatus('readyToPlay')

  expect(await result).toBe('file:///cache/frame.jpg')
})

it('rejects and releases the player when the video is unreadable', async () => {
  const result = extractVideoFrame('file:///clip.mov')

  emitStatus('error')

  await expect(result).rejects.toThrow('file:///clip.mov')
  expect(mockPlayer.release).toHaveBeenCalled()
})
