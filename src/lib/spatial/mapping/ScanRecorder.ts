import type { MediaImporter } from '@/lib/media/MediaImporter'
import { type ArController, selectAlignment } from '@/lib/spatial/ArController'
import { isDeepEqual } from '@domain/common/isDeepEqual'
import { refitOriginPose } from '@domain/spatial/alignment'
import { composePoses, invertPose, transformPoint } from '@domain/spatial/pose'
import type { ScanOptions } from '@domain/spatial/scan'
import { HIT_TEST_INTERVAL_MS } from '@domain/spatial/scanHitTests'
import { createScanSession, type ScanStatus } from '@domain/spatial/scanSession'
import { type ScanSnapshot, summarizeSnapshot } from '@domain/spatial/scanSnapshot'
import type {
  CameraView,
  HitTestResult,
  Point3,
  Pose,
  SpatialMapFile,
  SurfacePlane
} from '@domain/spatial/types'

export const KEYFRAME_RETRY_DELAY_MS = 2000

export interface ScanProgress extends Pick<
  ScanStatus,
  'coverage' | 'coveredSectors' | 'currentSectorIndex' | 'canSave' | 'guidance'
> {
  /** In the order in which they were taken. */
  keyframes: { sectorIndex: number; mediaKey: string }[]
  /** Why the latest keyframe could not be stored, or null. */
  keyframeError: unknown
}

interface ScanRecorderDependencies {
  controller: ArController
  mediaImporter: Pick<MediaImporter, 'importCapture'>
}

/** Feeds one scan from the camera: feature points, planes, hit tests and a photo per sector. */
export class ScanRecorder {
  private readonly controller: ArController
  private readonly mediaImporter: ScanRecorderDependencies['mediaImporter']
  private readonly scanAlignment: ScanOptions['alignment']
  private readonly scan = createScanSession()
  private readonly runningCaptures = new Map<number, Promise<void>>()
  private keyframes: ScanProgress['keyframes'] = []
  private keyframeFailure: { error: unknown; retryAtMs: number } | null = null
  private isHitTestRunning = false
  private isTakingPhoto = false

  /** A new scan requires an aligned `controller`; a snapshot continues once it is aligned. */
  constructor(
    { controller, mediaImporter }: ScanRecorderDependencies,
    source: ScanOptions | ScanSnapshot
  ) {
    this.controller = controller
    this.mediaImporter = mediaImporter
    this.scanAlignment = source.alignment

    const view = controller.getWorldView()
    if (view) this.setCameraView(view)
    this.addKnownPlanes()
    this.scan.setTrackingState(controller.store.getState().trackingState)
    if ('sectors' in source) this.resumeScan(source)
    else this.scan.startScan(source)
  }

  /** Records until the returned function is called. `onProgress` receives only changed values. */
  startRecording(onProgress: (progress: ScanProgress) => void): () => void {
    let reportedProgress = this.getProgress()
    onProgress(reportedProgress)

    const removeListener = this.controller.addListener({
      onCameraView: (view) => this.setCameraView(view),
      onPoints: (points) => this.addPoints(points),
      onPlaneUpdate: (plane) => this.updatePlane(plane),
      onPlaneRemove: (planeId) => this.scan.removePlane(planeId),
      onTrackingChange: (state) => this.scan.setTrackingState(state)
    })
    const unsubscribe = this.controller.store.subscribe((state, previousState) => {
      if (selectAlignment(state) !== selectAlignment(previousState)) this.addKnownPlanes()
    })
    const timer = setInterval(() => {
      void this.runHitTests()
      const progress = this.getProgress()
      if (isDeepEqual(progress, reportedProgress)) return
      reportedProgress = progress
      onProgress(progress)
    }, HIT_TEST_INTERVAL_MS)

    return () => {
      removeListener()
      unsubscribe()
      clearInterval(timer)
    }
  }

  /** Waits for the photos that are still being stored. */
  async buildMap(): Promise<{ map: SpatialMapFile; coverage: number }> {
    await Promise.all(this.runningCaptures.values())
    return { map: this.scan.buildMapFile(), coverage: this.scan.getStatus().coverage }
  }

  createSnapshot(): ScanSnapshot {
    return this.scan.createSnapshot()
  }

  private resumeScan(snapshot: ScanSnapshot): void {
    this.scan.resumeScan(snapshot)
    this.keyframes = summarizeSnapshot(snapshot).keyframes
  }

  /** The camera reports a plane again only if it changes, so those from before the lock are read. */
  private addKnownPlanes(): void {
    for (const plane of this.controller.getWorldPlanes()) this.updatePlane(plane)
  }

  /**
   * A remounted camera has another world origin. This pose maps it into the world in which the
   * scan began, so that an interrupted scan continues. It is null until the camera is aligned.
   */
  private getWorldToScanPose(): Pose | null {
    const alignment = this.controller.getAlignment()
    if (!alignment) return null
    // Before the first map, every lock measures its own `gravity`, with the tag's tilt error.
    const { originPose, gravity } = this.scanAlignment
    return composePoses(originPose, invertPose(refitOriginPose(alignment, gravity)))
  }

  private setCameraView(view: CameraView): void {
    const pose = this.getWorldToScanPose()
    if (pose) this.scan.setCameraView({ ...view, pose: composePoses(pose, view.pose) })
  }

  private updatePlane({ id, vertices }: SurfacePlane): void {
    const pose = this.getWorldToScanPose()
    if (!pose) return
    this.scan.updatePlane({ id, vertices: vertices.map((vertex) => transformPoint(vertex, pose)) })
  }

  private addPoints(points: Point3[]): void {
    const pose = this.getWorldToScanPose()
    if (!pose) return
    this.scan.addPoints(points.map((point) => transformPoint(point, pose)))
    this.startPendingCapture(pose)
  }

  private addHitTestResults(results: HitTestResult[][]): void {
    const pose = this.getWorldToScanPose()
    if (!pose) return
    const transformHit = ({ source, position }: HitTestResult): HitTestResult => ({
      source,
      position: transformPoint(position, pose)
    })
    this.scan.addHitTestResults(results.map((hits) => hits.map(transformHit)))
    this.startPendingCapture(pose)
  }

  private async runHitTests(): Promise<void> {
    if (this.isHitTestRunning || !this.controller.getAlignment()) return
    this.isHitTestRunning = true
    const results = await Promise.all(
      this.scan.createHitTestPoints().map((point) => this.controller.performHitTest(point))
    )
    this.isHitTestRunning = false
    this.addHitTestResults(results)
  }

  private startPendingCapture(worldToScanPose: Pose): void {
    const sectorIndex = this.scan.getPendingKeyframeSector()
    if (sectorIndex === null || this.isTakingPhoto || this.runningCaptures.has(sectorIndex)) return
    if (this.keyframeFailure && Date.now() < this.keyframeFailure.retryAtMs) return

    const capture = this.captureKeyframe(sectorIndex, worldToScanPose)
      .catch((error: unknown) => {
        this.keyframeFailure = { error, retryAtMs: Date.now() + KEYFRAME_RETRY_DELAY_MS }
      })
      .finally(() => this.runningCaptures.delete(sectorIndex))
    this.runningCaptures.set(sectorIndex, capture)
  }

  /** The camera takes one photo at a time; storing it overlaps with the next sector. */
  private async captureKeyframe(sectorIndex: number, worldToScanPose: Pose): Promise<void> {
    this.isTakingPhoto = true
    const { uri, ...view } = await this.controller.capturePhoto().finally(() => {
      this.isTakingPhoto = false
    })
    const mediaKey = await this.mediaImporter.importCapture({ kind: 'photo', uri }, 'keyframe')
    const pose = composePoses(worldToScanPose, view.pose)
    this.scan.addKeyframe(sectorIndex, { ...view, pose }, mediaKey)
    this.keyframes = [...this.keyframes, { sectorIndex, mediaKey }]
    this.keyframeFailure = null
  }

  private getProgress(): ScanProgress {
    const { coverage, coveredSectors, currentSectorIndex, canSave, guidance } =
      this.scan.getStatus()
    return {
      coverage,
      coveredSectors,
      currentSectorIndex,
      canSave,
      guidance,
      keyframes: this.keyframes,
      keyframeError: this.keyframeFailure?.error ?? null
    }
  }
}
