import { createRoomModel } from '@dev/pumpRoom/model/roomModel'
import { createCanvasContext } from '@dev/pumpRoom/view/canvas'
import { RoomCamera } from '@dev/pumpRoom/view/RoomCamera'
import { createRoomRenderer } from '@dev/pumpRoom/view/roomRenderer'
import type { Viewpoint } from '@dev/pumpRoom/view/viewpoint'
import type { Size } from '@domain/spatial/types'

const JPEG_QUALITY = 0.74
const THUMBNAIL_LONG_SIDE_PX = 320
const VIDEO_BITS_PER_SECOND = 400_000

declare global {
  interface Window {
    /** Results are data URLs. */
    assetRenderer: { renderPhoto: typeof renderPhoto; recordClip: typeof recordClip }
  }
}

const camera = new RoomCamera()
const renderer = createRoomRenderer(createRoomModel(), 'seed-equipment')

function renderView(viewpoint: Viewpoint, size: Size): HTMLCanvasElement {
  camera.setSize(size)
  camera.setViewpoint(viewpoint)
  renderer.renderFrame(camera, 1)
  return copyCanvas(renderer.canvas, 1)
}

function copyCanvas(source: HTMLCanvasElement, scale: number): HTMLCanvasElement {
  const context = createCanvasContext(source.width * scale, source.height * scale)
  context.imageSmoothingQuality = 'high'
  context.drawImage(source, 0, 0, context.canvas.width, context.canvas.height)
  return context.canvas
}

function renderPhoto({ viewpoint, size }: { viewpoint: Viewpoint; size: Size }): {
  photo: string
  thumbnail: string
} {
  const photo = renderView(viewpoint, size)
  const thumbnail = copyCanvas(photo, THUMBNAIL_LONG_SIDE_PX / Math.max(size.width, size.height))
  return {
    photo: photo.toDataURL('image/jpeg', JPEG_QUALITY),
    thumbnail: thumbnail.toDataURL('image/jpeg', JPEG_QUALITY)
  }
}

async function recordClip({
  viewpoints,
  size,
  durationMs
}: {
  viewpoints: Viewpoint[]
  size: Size
  durationMs: number
}): Promise<string> {
  // The recorder runs in real time, so every frame is rendered before it starts.
  const frames = viewpoints.map((viewpoint) => renderView(viewpoint, size))
  const context = createCanvasContext(size.width, size.height)
  const recorder = new MediaRecorder(context.canvas.captureStream(), {
    mimeType: 'video/mp4',
    videoBitsPerSecond: VIDEO_BITS_PER_SECOND
  })
  recorder.start()
  for (const frame of frames) {
    context.drawImage(frame, 0, 0)
    await new Promise((resolve) => setTimeout(resolve, durationMs / frames.length))
  }
  return new Promise((resolve) => {
    const reader = new FileReader()
    reader.onload = () => resolve(String(reader.result))
    recorder.ondataavailable = ({ data }) => reader.readAsDataURL(data)
    recorder.stop()
  })
}

window.assetRenderer = { renderPhoto, recordClip }
