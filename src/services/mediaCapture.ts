import type { CapturedMedia } from '@domain/media/types'

/** The capture methods resolve to null when the user cancels. */
export interface MediaCapture {
  takePhoto(): Promise<CapturedMedia | null>
  recordVideo(): Promise<CapturedMedia | null>
  pickFromLibrary(): Promise<CapturedMedia | null>
  /** The result of a capture during which Android killed the app, if there is one. */
  getPendingCapture(): Promise<CapturedMedia | null>
  /** Returns the URI of a temporary image of the first frame. */
  extractVideoFrame(videoUri: string): Promise<string>
}
