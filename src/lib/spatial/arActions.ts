import type { MediaImporter } from '@/lib/media/MediaImporter'
import type { CapturedMedia } from '@domain/media/types'
import { transformViewToTag } from '@domain/spatial/pose'
import { VIEW_CENTER } from '@domain/spatial/projection'
import type { CameraView, Keyframe, NormalizedPoint, Point3 } from '@domain/spatial/types'

import type { ArController } from './ArController'

/** Positions and views are in the tag frame. Each function keeps its identity between renders. */
export interface ArActions {
  realign(): void
  /** `point` defaults to the reticle. Resolves to null without an alignment or a surface. */
  findSurfacePoint(point?: NormalizedPoint): Promise<Point3 | null>
  /** Returns a temporary photo without markers. */
  capturePhoto(): Promise<CapturedMedia>
  /** Requires an alignment. Stores the photo on the device; the caller enqueues its upload. */
  captureKeyframe(): Promise<Keyframe>
  /** Returns null without an alignment. */
  getCameraView(): CameraView | null
  /** Calls `listener` on every aligned frame, until the returned function is called. */
  subscribeToCameraView(listener: (view: CameraView) => void): () => void
}

export function createArActions(controller: ArController, mediaImporter: MediaImporter): ArActions {
  return {
    realign: () => controller.resetAlignment(),
    findSurfacePoint: (point = VIEW_CENTER) => controller.findSurfacePoint(point),
    getCameraView: () => controller.getTagView(),

    async capturePhoto() {
      return { kind: 'photo', uri: (await controller.capturePhoto()).uri }
    },

    async captureKeyframe() {
      const alignment = controller.getAlignment()
      if (!alignment) throw new Error('captureKeyframe requires a locked alignment')
      const { uri, ...view } = await controller.capturePhoto()
      const mediaKey = await mediaImporter.importCapture({ kind: 'photo', uri }, 'keyframe')
      return { ...transformViewToTag(view, alignment.originPose), mediaKey }
    },

    subscribeToCameraView(listener) {
      return controller.addListener({
        onCameraView() {
          const view = controller.getTagView()
          if (view) listener(view)
        }
      })
    }
  }
}
