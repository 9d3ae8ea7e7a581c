import type { ArCameraHandle, ArCameraProps, ArPhoto } from '@/services/arCamera'
import { useDevSettings } from '@dev/menu/devSettings'
import { transformTagToWorld } from '@domain/spatial/pose'
import type {
  HitTestResult,
  Marker,
  NormalizedPoint,
  Point3,
  TrackingState
} from '@domain/spatial/types'

import { createRoomModel } from './model/roomModel'
import { createSensors, type Sensors } from './sensors/sensors'
import { createTrackingMonitor } from './sensors/trackingMonitor'
import { createCameraController } from './view/cameraController'
import { createCanvasContext } from './view/canvas'
import { listenForGestures } from './view/gestures'
import { drawOverlay } from './view/overlay'
import { RoomCamera } from './view/RoomCamera'
import { createRoomRenderer, type RoomRenderer } from './view/roomRenderer'
import { TAG_VIEWPOINT } from './view/viewpoint'

const FRAME_INTERVAL_MS = 33
const FRAMES_PER_SURFACE_UPDATE = 3
const MAX_PIXEL_RATIO = 2
const PHOTO_QUALITY = 0.85

type RoomSessionProps = Omit<ArCameraProps, 'ref'>

/** One mount of the simulated camera: it draws into `view` and reports to the props' callbacks. */
export class RoomSession implements ArCameraHandle {
  readonly model = createRoomModel()
  readonly camera = new RoomCamera()
  readonly controller = createCameraController(this.camera, this.model, () => this.invalidateRoom())
  readonly view: HTMLElement
  /** False from a camera move until the app has received the new view's points and planes. */
  isViewReported = false

  private readonly sensors: Sensors
  private readonly renderer: RoomRenderer
  private readonly overlay = createCanvasContext(1, 1)
  private readonly getTrackingState = createTrackingMonitor()
  private readonly abortController = new AbortController()
  private props: RoomSessionProps
  private trackingState: TrackingState | null = null
  private featurePoints: Point3[] = []
  private frameIndex = 0
  private drawRequestId: number | null = null
  private isRoomStale = true

  constructor(view: HTMLElement, props: RoomSessionProps, noiseSeed: string) {
    this.view = view
    this.props = props
    this.sensors = createSensors(this.model, this.camera, noiseSeed)
    this.renderer = createRoomRenderer(this.model, props.equipmentId)
    for (const canvas of [this.renderer.canvas, this.overlay.canvas]) {
      canvas.style.cssText = 'position: absolute; width: 100%; height: 100%'
      view.append(canvas)
    }

    const { signal } = this.abortController
    const frameTimer = setInterval(() => this.processFrame(), FRAME_INTERVAL_MS)
    signal.addEventListener('abort', () => clearInterval(frameTimer))
    signal.addEventListener(
      'abort',
      useDevSettings.subscribe(() => this.invalidateRoom())
    )
    listenForGestures(view, this.controller, signal)
  }

  /** The simulated user steps back once aligned, and returns to the tag to align again. */
  setProps(props: RoomSessionProps): void {
    const wasAligned = this.props.originPose !== null
    this.props = props
    if (props.originPose && !wasAligned) this.controller.leaveTag()
    if (!props.originPose && wasAligned) this.controller.setViewpoint(TAG_VIEWPOINT)
    this.requestDraw()
  }

  /** Returns the markers at the room positions where the app's `originPose` puts them. */
  getDrawnMarkers(): Marker[] {
    const { originPose, markers } = this.props
    if (!originPose) return []
    return markers.map((marker) => {
      const worldPosition = transformTagToWorld(marker.position, originPose)
      return { ...marker, position: this.sensors.transformWorldToRoom(worldPosition) }
    })
  }

  async performHitTest(point: NormalizedPoint): Promise<HitTestResult[]> {
    return this.trackingState === 'normal' ? this.sensors.performHitTest(point) : []
  }

  async capturePhoto(): Promise<ArPhoto> {
    this.renderRoom()
    const { canvas } = this.renderer
    const view = { ...this.sensors.getCameraView(), width: canvas.width, height: canvas.height }
    const photo = await new Promise<Blob | null>((resolve) =>
      canvas.toBlob(resolve, 'image/jpeg', PHOTO_QUALITY)
    )
    if (!photo) throw new Error(`Cannot encode a photo of ${view.width}x${view.height} pixels`)
    return { ...view, uri: URL.createObjectURL(photo) }
  }

  dispose(): void {
    this.abortController.abort()
    if (this.drawRequestId !== null) cancelAnimationFrame(this.drawRequestId)
    this.renderer.dispose()
    this.view.replaceChildren()
  }

  private processFrame(): void {
    const { clientWidth: width, clientHeight: height } = this.view
    if (width === 0 || height === 0) return
    if (width !== this.camera.size.width || height !== this.camera.size.height) {
      this.camera.setSize({ width, height })
      this.invalidateRoom()
    }
    this.controller.advanceTransition()
    this.updateTrackingState()
    this.props.onCameraView(this.sensors.getCameraView())
    // In low light there are no points to wait for.
    if (this.trackingState === 'low_light') this.isViewReported = true
    if (this.trackingState !== 'normal') return

    const tagPose = useDevSettings.getState().isTagHidden ? null : this.sensors.detectTag()
    if (tagPose) this.props.onTagPose(tagPose)
    if (this.frameIndex++ % FRAMES_PER_SURFACE_UPDATE === 0) this.reportSurfaces()
  }

  private updateTrackingState(): void {
    const trackingState = useDevSettings.getState().isTrackingPoor
      ? 'low_light'
      : this.getTrackingState(this.camera.quaternion, performance.now())
    if (trackingState === this.trackingState) return
    this.trackingState = trackingState
    this.featurePoints = []
    this.requestDraw()
    this.props.onTrackingChange(trackingState)
  }

  private reportSurfaces(): void {
    const { points, planes } = this.sensors.detectSurfaces()
    this.featurePoints = points
    this.isViewReported = true
    this.props.onPoints(points)
    for (const plane of planes) this.props.onPlaneUpdate(plane)
    if (this.props.isPointCloudVisible) this.requestDraw()
  }

  private invalidateRoom(): void {
    this.isRoomStale = true
    this.isViewReported = false
    this.requestDraw()
  }

  private requestDraw(): void {
    this.drawRequestId ??= requestAnimationFrame(() => {
      this.drawRequestId = null
      if (this.isRoomStale) this.renderRoom()
      const worldPoints = this.props.isPointCloudVisible ? this.featurePoints : []
      drawOverlay(this.overlay, this.camera, {
        markers: this.getDrawnMarkers(),
        markerScale: this.props.markerScale,
        featurePoints: worldPoints.map(this.sensors.transformWorldToRoom)
      })
    })
  }

  private renderRoom(): void {
    const { isTagHidden, isTrackingPoor } = useDevSettings.getState()
    this.renderer.canvas.style.filter = isTrackingPoor ? 'brightness(0.3)' : ''
    this.renderer.setTagVisible(!isTagHidden)
    this.renderer.renderFrame(this.camera, Math.min(devicePixelRatio, MAX_PIXEL_RATIO))
    this.isRoomStale = false
  }
}
