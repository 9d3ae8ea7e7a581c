import { COLORS } from '@/lib/theme/tokens'
import { CAMERA_VIDEO_SIZE, type VideoCapture } from '@/services/callService'
import { fetchBlob } from '@dev/fakes/fetchBlob'
import { SAMPLE_FILE_NAMES } from '@dev/fakes/sampleMedia'
import { createCanvasContext } from '@dev/pumpRoom/view/canvas'
import type { VideoSource } from '@domain/calls/channelMessages'
import { calculateCoverFit } from '@domain/spatial/projection'
import type { Size } from '@domain/spatial/types'

// A low rate and size keep several calls affordable for a software encoder.
export const FRAME_INTERVAL_MS = 100
const CAMERA_SCALE = 0.5

type DrawFrame = (context: CanvasRenderingContext2D) => void

/** Assigning the size also clears the canvas and resets its state. */
function resizeCanvas({ canvas }: CanvasRenderingContext2D, size: Size): void {
  Object.assign(canvas, size)
}

/** Copies the pump room and the call's strokes from the window. A phone also captures the controls. */
function drawScreen(context: CanvasRenderingContext2D): void {
  resizeCanvas(context, { width: innerWidth, height: innerHeight })
  context.fillStyle = COLORS.dark.background
  context.fillRect(0, 0, innerWidth, innerHeight)
  for (const canvas of document.querySelectorAll<HTMLCanvasElement>(
    '[data-testid="pump-room"] canvas'
  )) {
    const { left, top, width, height } = canvas.getBoundingClientRect()
    context.drawImage(canvas, left, top, width, height)
  }

  Object.assign(context, { lineCap: 'round', lineJoin: 'round' })
  for (const path of document.querySelectorAll('[data-testid="screen-strokes"] path')) {
    const { stroke, strokeWidth } = getComputedStyle(path)
    Object.assign(context, { strokeStyle: stroke, lineWidth: parseFloat(strokeWidth) })
    context.stroke(new Path2D(path.getAttribute('d') ?? ''))
  }
}

/** Shows the sample photo with the slight sway of a hand-held camera. */
async function createCameraRenderer(): Promise<DrawFrame> {
  const photo = await createImageBitmap(await fetchBlob(`/${SAMPLE_FILE_NAMES.cameraPhoto}`))
  const longSide = CAMERA_VIDEO_SIZE.width * CAMERA_SCALE
  const shortSide = CAMERA_VIDEO_SIZE.height * CAMERA_SCALE

  return (context) => {
    const size =
      innerWidth > innerHeight
        ? { width: longSide, height: shortSide }
        : { width: shortSide, height: longSide }
    const focus = { x: 0.5 + 0.005 * Math.sin(performance.now() / 900), y: 0.5 }
    const { left, top, width, height } = calculateCoverFit(photo, size, { focus, zoom: 1.02 })
    resizeCanvas(context, size)
    context.drawImage(photo, left, top, width, height)
  }
}

export async function captureFakeVideo(
  source: VideoSource
): Promise<VideoCapture & { track: MediaStreamTrack }> {
  const drawFrame = source === 'screen' ? drawScreen : await createCameraRenderer()
  const context = createCanvasContext(1, 1)
  drawFrame(context)
  const [track] = context.canvas.captureStream().getVideoTracks()
  if (!track) throw new Error('The canvas stream has no video track')
  const timer = setInterval(() => drawFrame(context), FRAME_INTERVAL_MS)

  return {
    track,
    captureFrame: async () => context.canvas.toDataURL('image/jpeg'),
    stopCapture() {
      clearInterval(timer)
      track.stop()
    }
  }
}
