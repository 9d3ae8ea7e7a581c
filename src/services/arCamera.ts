import type { ComponentType, Ref } from 'react'

import type {
  CameraView,
  HitTestResult,
  Marker,
  NormalizedPoint,
  Point3,
  Pose,
  SurfacePlane,
  TrackingState
} from '@domain/spatial/types'

/** A temporary photo without markers. `pose` is in world coordinates. */
export interface ArPhoto extends CameraView {
  uri: string
}

export interface ArCameraHandle {
  /** Always settles; a hit test that times out resolves to an empty list. */
  performHitTest(point: NormalizedPoint): Promise<HitTestResult[]>
  capturePhoto(): Promise<ArPhoto>
}

/**
 * Callbacks report world coordinates: +y is up, and the origin and heading differ on every mount.
 * They fire up to once per frame, so their values must stay out of React state.
 */
export interface ArCameraProps {
  ref: Ref<ArCameraHandle>
  /** Selects the only tag that the camera detects. */
  equipmentId: string
  /** World pose of the tag frame. Markers are hidden while it is null. */
  originPose: Pose | null
  markers: Marker[]
  /** Multiplies every marker's size on screen. */
  markerScale: number
  /** Draws the detected feature points. */
  isPointCloudVisible: boolean
  /** `width` and `height` are the size of the view in points. */
  onCameraView(view: CameraView): void
  /** World pose of the printed tag: x to its right, y to its top, z out of the paper. */
  onTagPose(pose: Pose): void
  onPlaneUpdate(plane: SurfacePlane): void
  onPlaneRemove(planeId: string): void
  /** The feature points of the current frame only. */
  onPoints(points: Point3[]): void
  onTrackingChange(state: TrackingState): void
}

export interface ArService {
  /** Fills its parent. Mount at most one at a time. */
  ArCamera: ComponentType<ArCameraProps>
  isSupported(): Promise<boolean>
}
