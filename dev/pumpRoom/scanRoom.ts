import { type Alignment, createAlignmentSession, type TagFrame } from '@domain/spatial/alignment'
import { SECTOR_COUNT } from '@domain/spatial/coverage'
import { selectBestHit } from '@domain/spatial/hitTest'
import { VIEW_CENTER } from '@domain/spatial/projection'
import { HIT_TEST_INTERVAL_MS } from '@domain/spatial/scanHitTests'
import { createScanSession } from '@domain/spatial/scanSession'
import {
  IDENTITY_POSE,
  type NormalizedPoint,
  type Point3,
  type Size,
  type SpatialMapFile
} from '@domain/spatial/types'

import type { RoomModel } from './model/roomModel'
import { createSensors, type Sensors } from './sensors/sensors'
import { RoomCamera } from './view/RoomCamera'
import {
  getOverviewViewpoint,
  getPartViewpoint,
  TAG_VIEWPOINT,
  type Viewpoint
} from './view/viewpoint'

const FRAME_INTERVAL_MS = 100
const MAX_ALIGNMENT_FRAME_COUNT = 100
/** One walk around the skid takes 40 s. */
const FRAMES_PER_SECTOR = 20

/** A simulated phone without a screen, aligned to the tag by the app's own alignment. */
export interface AlignedDevice {
  camera: RoomCamera
  sensors: Sensors
  alignment: Alignment
}

export interface RoomScan {
  /** Each keyframe's `mediaKey` is a key of `viewpoints`. */
  map: SpatialMapFile
  viewpoints: Map<string, Viewpoint>
}

export function createAlignedDevice(
  model: RoomModel,
  { seed, size, gravity }: { seed: string; size: Size; gravity: TagFrame['gravity'] }
): AlignedDevice {
  const camera = new RoomCamera()
  camera.setSize(size)
  camera.setViewpoint(TAG_VIEWPOINT)
  const sensors = createSensors(model, camera, seed)
  const session = createAlignmentSession({ gravity, tagPose: IDENTITY_POSE })

  for (let frameIndex = 0; frameIndex < MAX_ALIGNMENT_FRAME_COUNT; frameIndex++) {
    const nowMs = frameIndex * FRAME_INTERVAL_MS
    const tagPose = sensors.detectTag()
    if (tagPose) session.addTagPose(tagPose, nowMs)
    const state = session.getState(nowMs)
    if (state.status === 'locked') return { camera, sensors, alignment: state.alignment }
  }
  throw new Error(`Alignment did not lock within ${MAX_ALIGNMENT_FRAME_COUNT} frames`)
}

/** Returns the world position that the app would take from a hit test at `point`. */
export function measureSurface(sensors: Sensors, point: NormalizedPoint): Point3 | null {
  return selectBestHit(sensors.performHitTest(point), sensors.getCameraView().pose.position)
}

/** Walks once around the skid and feeds the sensors' output to the app's own scan session. */
export function scanRoom(
  { camera, sensors, alignment }: AlignedDevice,
  { hasDepth = true } = {}
): RoomScan {
  camera.setViewpoint(getPartViewpoint('couplingGuard'))
  const center = measureSurface(sensors, VIEW_CENTER)
  if (!center) throw new Error('The hit test for the scan center found no surface')

  const overview = getOverviewViewpoint(camera.size)
  const viewpoints = new Map<string, Viewpoint>()
  const session = createScanSession()
  camera.setViewpoint(overview)
  session.setTrackingState('normal')
  session.setCameraView(sensors.getCameraView())
  session.startScan({ alignment, scanMode: 'all_round', center })

  for (let frameIndex = 0; frameIndex < SECTOR_COUNT * FRAMES_PER_SECTOR; frameIndex++) {
    const walkedDeg = (360 * frameIndex) / (SECTOR_COUNT * FRAMES_PER_SECTOR)
    const viewpoint = { ...overview, azimuthDeg: overview.azimuthDeg + walkedDeg }
    camera.setViewpoint(viewpoint)
    session.setCameraView(sensors.getCameraView())

    const { points, planes } = sensors.detectSurfaces()
    session.addPoints(points)
    for (const plane of planes) session.updatePlane(plane)

    if ((frameIndex * FRAME_INTERVAL_MS) % HIT_TEST_INTERVAL_MS === 0) {
      const results = session.createHitTestPoints().map((point) => sensors.performHitTest(point))
      session.addHitTestResults(
        results.map((hits) => hits.filter(({ source }) => hasDepth || source !== 'depth'))
      )
    }

    const sectorIndex = session.getPendingKeyframeSector()
    if (sectorIndex !== null) {
      const fileName = `keyframe-${String(sectorIndex).padStart(2, '0')}.jpg`
      session.addKeyframe(sectorIndex, sensors.getCameraView(), fileName)
      viewpoints.set(fileName, viewpoint)
    }
  }
  return { map: session.buildMapFile(), viewpoints }
}
