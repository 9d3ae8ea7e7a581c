import { createStore } from 'zustand'

import type { ArCameraHandle, ArCameraProps, ArPhoto } from '@/services/arCamera'
import {
  type Alignment,
  type AlignmentSession,
  type AlignmentState,
  createAlignmentSession,
  type TagFrame
} from '@domain/spatial/alignment'
import { resolveAnchor, selectBestHit } from '@domain/spatial/hitTest'
import { transformViewToTag } from '@domain/spatial/pose'
import type { MapSurfaces } from '@domain/spatial/rayCast'
import type {
  CameraView,
  HitTestResult,
  NormalizedPoint,
  Point3,
  Pose,
  SurfacePlane,
  TrackingState
} from '@domain/spatial/types'

const ALIGNMENT_POLL_INTERVAL_MS = 250
const SEARCHING_STATE: AlignmentState = { status: 'searching', progress: 0 }

type CameraListener = Partial<
  Pick<
    ArCameraProps,
    'onCameraView' | 'onPlaneUpdate' | 'onPlaneRemove' | 'onPoints' | 'onTrackingChange'
  >
>

interface ArState {
  alignmentState: AlignmentState
  trackingState: TrackingState
}

export function selectAlignment({ alignmentState }: ArState): Alignment | null {
  return alignmentState.status === 'locked' ? alignmentState.alignment : null
}

/** Receives every camera frame outside React. Only `store` holds values that a screen renders. */
export class ArController {
  readonly store = createStore<ArState>()(() => ({
    alignmentState: SEARCHING_STATE,
    trackingState: 'initializing'
  }))

  private readonly listeners = new Set<CameraListener>()
  private readonly planes = new Map<string, SurfacePlane>()
  private camera: ArCameraHandle | null = null
  private worldView: CameraView | null = null
  private map: MapSurfaces | null = null
  private tagFrame: TagFrame
  private alignmentSession: AlignmentSession | null = null
  private alignmentTimer: ReturnType<typeof setInterval> | undefined

  /** The props that connect an `ArCamera` to this controller. */
  readonly cameraProps: Required<CameraListener> & Pick<ArCameraProps, 'ref' | 'onTagPose'> = {
    ref: (camera) => this.setCamera(camera),
    onTagPose: (pose) => this.addTagPose(pose),
    onCameraView: (view) => {
      this.worldView = view
      for (const listener of this.listeners) listener.onCameraView?.(view)
    },
    onPlaneUpdate: (plane) => {
      this.planes.set(plane.id, plane)
      for (const listener of this.listeners) listener.onPlaneUpdate?.(plane)
    },
    onPlaneRemove: (planeId) => {
      this.planes.delete(planeId)
      for (const listener of this.listeners) listener.onPlaneRemove?.(planeId)
    },
    onPoints: (points) => {
      for (const listener of this.listeners) listener.onPoints?.(points)
    },
    onTrackingChange: (trackingState) => {
      this.store.setState({ trackingState })
      for (const listener of this.listeners) listener.onTrackingChange?.(trackingState)
    }
  }

  constructor(tagFrame: TagFrame) {
    this.tagFrame = tagFrame
  }

  /** Applies from the next alignment. */
  setTagFrame(tagFrame: TagFrame): void {
    this.tagFrame = tagFrame
  }

  setMap(map: MapSurfaces | null): void {
    this.map = map
  }

  /** `listener` receives world coordinates until the returned function is called. */
  addListener(listener: CameraListener): () => void {
    this.listeners.add(listener)
    return () => void this.listeners.delete(listener)
  }

  resetAlignment(): void {
    clearInterval(this.alignmentTimer)
    this.alignmentSession = null
    this.store.setState({ alignmentState: SEARCHING_STATE })
  }

  getAlignment(): Alignment | null {
    return selectAlignment(this.store.getState())
  }

  getWorldPlanes(): SurfacePlane[] {
    return [...this.planes.values()]
  }

  getWorldView(): CameraView | null {
    return this.worldView
  }

  getTagView(): CameraView | null {
    const alignment = this.getAlignment()
    return alignment && this.worldView && transformViewToTag(this.worldView, alignment.originPose)
  }

  /** Returns every live hit at `point`, in world coordinates. */
  async performHitTest(point: NormalizedPoint): Promise<HitTestResult[]> {
    return this.camera ? this.camera.performHitTest(point) : []
  }

  /** Returns the world position of the best live hit at `point`. */
  async findWorldPoint(point: NormalizedPoint): Promise<Point3 | null> {
    const { camera, worldView } = this
    if (!camera || !worldView) return null
    return selectBestHit(await camera.performHitTest(point), worldView.pose.position)
  }

  /** Returns the tag-frame position at `point`: the best live hit, or else the saved map's. */
  async findSurfacePoint(point: NormalizedPoint): Promise<Point3 | null> {
    const { camera, worldView: view, map } = this
    const alignment = this.getAlignment()
    if (!camera || !view || !alignment) return null
    const hits = await camera.performHitTest(point)
    return resolveAnchor({ hits, point, view, originPose: alignment.originPose, map })
  }

  async capturePhoto(): Promise<ArPhoto> {
    if (!this.camera) throw new Error('capturePhoto requires a mounted ArView')
    return this.camera.capturePhoto()
  }

  /** The next camera has another world origin, so nothing measured by this one stays valid. */
  private setCamera(camera: ArCameraHandle | null): void {
    this.camera = camera
    if (camera) return
    this.worldView = null
    this.planes.clear()
    this.resetAlignment()
    this.cameraProps.onTrackingChange('initializing')
  }

  private addTagPose(pose: Pose): void {
    const session = (this.alignmentSession ??= this.startAlignment())
    session.addTagPose(pose, Date.now())
    this.publishAlignmentState(session)
  }

  private startAlignment(): AlignmentSession {
    const session = createAlignmentSession(this.tagFrame)
    this.alignmentTimer = setInterval(
      () => this.publishAlignmentState(session),
      ALIGNMENT_POLL_INTERVAL_MS
    )
    return session
  }

  private publishAlignmentState(session: AlignmentSession): void {
    const alignmentState = session.getState(Date.now())
    if (alignmentState.status === 'locked') clearInterval(this.alignmentTimer)
    this.store.setState({ alignmentState })
  }
}
