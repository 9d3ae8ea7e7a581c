import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { createVideoPlayer, type VideoPlayer } from 'expo-video'

import { rejectAfterTimeout } from '@/lib/time/rejectAfterTimeout'

const LOAD_TIMEOUT_MS = 10_000
const FRAME_SIZE_LIMIT_PX = { maxWidth: 1280, maxHeight: 1280 }

export async function extractVideoFrame(videoUri: string): Promise<string> {
  const player = createVideoPlayer(videoUri)
  try {
    await rejectAfterTimeout(waitUntilReady(player), LOAD_TIMEOUT_MS)
    const [frame] = await player.generateThumbnailsAsync([0], FRAME_SIZE_LIMIT_PX)
    if (!frame) throw new Error('generateThumbnailsAsync returned no frame')
    const image = await ImageManipulator.manipulate(frame).renderAsync()
    return (await image.saveAsync({ format: SaveFormat.JPEG })).uri
  } catch (cause) {
    throw new Error(`Cannot extract a frame from videoUri (${videoUri})`, { cause })
  } finally {
    player.release()
  }
}

/** iOS loads the source in the background and has no thumbnails until then. */
function waitUntilReady(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') resolve()
      if (status === 'error') reject(new Error(error?.message))
    })
  })
}
