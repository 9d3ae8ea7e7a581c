import { randomUUID } from 'expo-crypto'
import { File, Paths } from 'expo-file-system'

import { rejectAfterTimeout } from '@/lib/time/rejectAfterTimeout'
import { waitForDuration } from '@/lib/time/waitForDuration'
import type { ArPhoto } from '@/services/arCamera'

import { getCameraView, toPixelSize, type ArSession, type ArSessionState } from './arSession'

type ScreenshotResult = { success: true; url: string } | { success: false; errorCode: number }

/** Viro has no event for a drawn frame. The delay covers a React commit and several frames. */
const REDRAW_DELAY_MS = 150
const SCREENSHOT_TIMEOUT_MS = 5000

/** A screenshot includes the scene's content, which is hidden while `pendingPhotoCount` is above 0. */
export async function capturePhoto(session: ArSession): Promise<ArPhoto> {
  session.setState((state) => ({ pendingPhotoCount: state.pendingPhotoCount + 1 }))
  try {
    await waitForDuration(REDRAW_DELAY_MS)
    return await takeScreenshot(session.getState())
  } catch (cause) {
    // Wrapping keeps a timeout from being shown as a network failure.
    throw new Error('The AR view did not capture a photo', { cause })
  } finally {
    session.setState((state) => ({ pendingPhotoCount: state.pendingPhotoCount - 1 }))
  }
}

async function takeScreenshot(state: ArSessionState): Promise<ArPhoto> {
  const view = getCameraView(state)
  if (!view || !state.navigator) throw new Error('The AR view has no camera frame')

  const shouldSaveToCameraRoll = false
  const result = await rejectAfterTimeout<ScreenshotResult>(
    state.navigator.takeScreenshot(randomUUID(), shouldSaveToCameraRoll),
    SCREENSHOT_TIMEOUT_MS
  )
  if (!result.success) throw new Error(`takeScreenshot returned errorCode ${result.errorCode}`)

  // Android writes to a permanent directory, and the system purges only the cache.
  const file = new File(`file://${result.url}`)
  await file.move(Paths.cache)
  return { ...view, ...toPixelSize(view), uri: file.uri }
}
