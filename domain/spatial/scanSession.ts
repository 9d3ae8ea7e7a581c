import { createSeededRandom } from '@domain/common/random'

import type { Alignment } from './alignment'
import {
  calculateAzimuthDeg,
  calculateCoverage,
  findSectorIndex,
  MIN_SAVE_COVERAGE,
  type SectorLayout
} from './coverage'
import { createDepthRay, smoothDepthRays } from './depthRays'
import { isInHitRange, selectBestHit } from './hitTest'
import { MAP_FORMAT_VERSION, MAX_MAP_POINTS, packPoints } from './mapFile'
import { calculatePlaneHeight, selectMapPlanes } from './planes'
import { calculateDistance, invertPose, transformPoint, transformViewToTag } from './pose'
import { findCameraProblem, getWalkGuidance, type ScanGuidance } from './scanGuidance'
import { createHitTestPass } from './scanHitTests'
import { createSectors, isSectorCovered, type Sector } from './scanSectors'
import type {
  CameraView,
  HitTestResult,
  NormalizedPoint,
  Point3,
  ScanMode,
  SpatialMapFile,
  SurfacePlane,
  TrackingState
} from './types'
import { createVoxelFilter, type VoxelFilter } from './voxelFilter'

const MIN_DETAIL_RADIUS_M = 2

export interface ScanOptions {
  alignment: Pick<Alignment, 'originPose' | 'gravity'>
  scanMode: ScanMode
  /** The world position that the expert tapped on the equipment. */
  center: Point3
}

export interface ScanStatus {
  /** A percentage. */
  coverage: number
  coveredSectors: boolean[]
  /** The sector that the camera stands in. */
  currentSectorIndex: number | null
  pointCount: number
  planeCount: number
  keyframeCount: number
  canSave: boolean
  guidance: ScanGuidance
}

/**
 * All input is in world coordinates. Create the session when the camera mounts, so that it has the
 * planes and the tracking state that are reported before `startScan`.
 */
export interface ScanSession {
  setCameraView(view: CameraView): void
  setTrackingState(state: TrackingState): void
  updatePlane(plane: SurfacePlane): void
  removePlane(planeId: string): void
  /** Needs a camera view. A second call discards the points, coverage and keyframes. */
  startScan(options: ScanOptions): void
  /** Returns new view points to hit-test. Call it every `HIT_TEST_INTERVAL_MS`. */
  createHitTestPoints(): NormalizedPoint[]
  /** Takes the hits of each hit test of one pass. */
  addHitTestResults(results: HitTestResult[][]): void
  /** Takes feature points. */
  addPoints(points: Point3[]): void
  /** Returns the index of the sector to photograph now, on every call until it has a keyframe. */
  getPendingKeyframeSector(): number | null
  addKeyframe(sectorIndex: number, photo: CameraView, mediaKey: string): void
  getStatus(): ScanStatus
  buildMapFile(): SpatialMapFile
}

interface Scan extends ScanOptions, SectorLayout {
  voxelFilter: VoxelFilter
}

function createMapFile(scan: Scan, planes: SurfacePlane[], sectors: Sector[]): SpatialMapFile {
  const worldPose = invertPose(scan.alignment.originPose)
  const transformToTag = (point: Point3): Point3 => transformPoint(point, worldPose)
  const rays = smoothDepthRays(sectors.flatMap(({ depthRays }) => depthRays.getRays()))
  return {
    formatVersion: MAP_FORMAT_VERSION,
    scanMode: scan.scanMode,
    center: transformToTag(scan.center),
    gravity: scan.alignment.gravity,
    planes: selectMapPlanes(planes).map(({ id, vertices }) => ({
      id,
      vertices: vertices.map(transformToTag)
    })),
    points: packPoints(scan.voxelFilter.getPoints().map(transformToTag)),
    depthRays: packPoints(rays.flatMap(({ origin, end }) => [origin, end]).map(transformToTag)),
    keyframes: sectors.flatMap(({ keyframe }) => keyframe ?? [])
  }
}

export function createScanSession(): ScanSession {
  const random = createSeededRandom('hit-tests')
  const planes = new Map<string, SurfacePlane>()
  const horizontalPlaneHeightsM = new Map<string, number>()
  let view: CameraView | null = null
  let tracking: TrackingState = 'initializing'
  let scan: Scan | null = null
  let sectors = createSectors()

  function getCurrentSectorIndex(): number | null {
    if (!scan || !view) return null
    return findSectorIndex(scan.scanMode, calculateAzimuthDeg(scan, view.pose.position))
  }

  function getCurrentSector(): Sector | null {
    const sectorIndex = getCurrentSectorIndex()
    return sectors.find(({ index }) => index === sectorIndex) ?? null
  }

  /** Returns the sector that the current camera frame counts towards. */
  function getObservingSector(): Sector | null {
    if (!scan || !view || findCameraProblem(view, tracking, scan.center)) return null
    return getCurrentSector()
  }

  function addPoints(points: Point3[]): void {
    if (!scan || !view || tracking !== 'normal') return
    scan.voxelFilter.setFloorHeight(Math.min(...horizontalPlaneHeightsM.values()))
    const sector = getObservingSector()
    for (const point of points) {
      if (!isInHitRange(point, view.pose.position)) continue
      const voxelKey = scan.voxelFilter.addPoint(point)
      if (voxelKey !== null && sector && !isSectorCovered(sector)) sector.voxelKeys.add(voxelKey)
    }
  }

  function getGuidance(): ScanGuidance {
    if (!scan || !view) return { type: 'tap_center' }
    const pendingIndexes = sectors.filter(({ keyframe }) => !keyframe).map(({ index }) => index)
    const problem = findCameraProblem(view, tracking, scan.center)
    if (problem && pendingIndexes.length > 0) return { type: problem }
    const azimuthDeg = calculateAzimuthDeg(scan, view.pose.position)
    return getWalkGuidance(scan.scanMode, azimuthDeg, pendingIndexes)
  }

  return {
    setCameraView(nextView) {
      view = nextView
    },

    setTrackingState(state) {
      tracking = state
    },

    updatePlane(plane) {
      planes.set(plane.id, plane)
      const heightM = calculatePlaneHeight(plane)
      if (heightM !== null) horizontalPlaneHeightsM.set(plane.id, heightM)
    },

    removePlane(planeId) {
      planes.delete(planeId)
      horizontalPlaneHeightsM.delete(planeId)
    },

    startScan(options) {
      if (!view) throw new Error('setCameraView must be called before startScan')
      const { center } = options
      const startPosition = view.pose.position
      // The expert stands further back from larger equipment.
      const detailRadiusM = Math.max(MIN_DETAIL_RADIUS_M, calculateDistance(startPosition, center))
      const voxelFilter = createVoxelFilter({
        center,
        detailRadiusM,
        maxVoxelCount: MAX_MAP_POINTS
      })
      scan = { ...options, startPosition, voxelFilter }
      sectors = createSectors()
    },

    createHitTestPoints() {
      if (!scan || !view || tracking !== 'normal') return []
      return createHitTestPass(view, scan.voxelFilter, random)
    },

    addHitTestResults(results) {
      if (!view || tracking !== 'normal') return
      const origin = view.pose.position
      const sector = getCurrentSector()
      addPoints(results.flatMap((hits) => selectBestHit(hits, origin) ?? []))
      for (const ray of results.flatMap((hits) => createDepthRay(hits, origin) ?? [])) {
        sector?.depthRays.addRay(ray)
      }
    },

    addPoints,

    getPendingKeyframeSector() {
      const sector = getObservingSector()
      return sector && isSectorCovered(sector) && !sector.keyframe ? sector.index : null
    },

    addKeyframe(sectorIndex, photo, mediaKey) {
      if (!scan) throw new Error('startScan must be called before addKeyframe')
      const sector = sectors[sectorIndex]
      if (!sector) throw new RangeError(`sectorIndex (${sectorIndex}) is not a sector`)
      sector.keyframe = { ...transformViewToTag(photo, scan.alignment.originPose), mediaKey }
    },

    getStatus() {
      const coveredSectors = sectors.map(isSectorCovered)
      const coverage = calculateCoverage(coveredSectors)
      const keyframeCount = sectors.filter(({ keyframe }) => keyframe).length
      return {
        coverage,
        coveredSectors,
        currentSectorIndex: getCurrentSectorIndex(),
        pointCount: scan?.voxelFilter.getPointCount() ?? 0,
        planeCount: planes.size,
        keyframeCount,
        canSave: coverage >= MIN_SAVE_COVERAGE && keyframeCount > 0,
        guidance: getGuidance()
      }
    },

    buildMapFile() {
      if (!scan) throw new Error('startScan must be called before buildMapFile')
      return createMapFile(scan, [...planes.values()], sectors)
    }
  }
}
