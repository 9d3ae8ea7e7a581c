import { createSeededRandom } from '@domain/common/random'

import {
  calculateAzimuthDeg,
  calculateCoverage,
  findSectorIndex,
  MIN_SAVE_COVERAGE
} from './coverage'
import { createDepthRay } from './depthRays'
import { isInHitRange, selectBestHit } from './hitTest'
import { calculatePlaneHeight } from './planes'
import { transformViewToTag } from './pose'
import { createMapFile, createScan, type Scan, type ScanOptions } from './scan'
import { findCameraProblem, getWalkGuidance, type ScanGuidance } from './scanGuidance'
import { createHitTestPass } from './scanHitTests'
import { clearDepthRays, createSectors, isSectorCovered, type Sector } from './scanSectors'
import { createScanSnapshot, restoreScan, restoreSectors, type ScanSnapshot } from './scanSnapshot'
import type {
  CameraView,
  HitTestResult,
  NormalizedPoint,
  Point3,
  SpatialMapFile,
  SurfacePlane,
  TrackingState
} from './types'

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
  /** Replaces `startScan`. Later input must be in the world frame of `snapshot`. */
  resumeScan(snapshot: ScanSnapshot): void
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
  createSnapshot(): ScanSnapshot
  buildMapFile(): SpatialMapFile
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

  function updatePlane(plane: SurfacePlane): void {
    planes.set(plane.id, plane)
    const heightM = calculatePlaneHeight(plane)
    if (heightM !== null) horizontalPlaneHeightsM.set(plane.id, heightM)
  }

  function getFloorHeightM(): number {
    return Math.min(...horizontalPlaneHeightsM.values())
  }

  function addVoxels(points: Point3[]): void {
    if (!scan || !view || tracking !== 'normal') return
    scan.voxelFilter.setFloorHeight(getFloorHeightM())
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

    updatePlane,

    removePlane(planeId) {
      planes.delete(planeId)
      horizontalPlaneHeightsM.delete(planeId)
    },

    startScan(options) {
      if (!view) throw new Error('setCameraView must be called before startScan')
      scan = createScan({ ...options, startPosition: view.pose.position })
      sectors = createSectors()
    },

    resumeScan(snapshot) {
      snapshot.planes.forEach(updatePlane)
      scan = restoreScan(snapshot, getFloorHeightM())
      sectors = restoreSectors(snapshot)
    },

    createHitTestPoints() {
      if (!scan || !view || tracking !== 'normal') return []
      return createHitTestPass(view, scan.voxelFilter, random)
    },

    addHitTestResults(results) {
      if (!scan || !view || tracking !== 'normal') return
      const origin = view.pose.position
      const sector = getCurrentSector()
      addVoxels(results.flatMap((hits) => selectBestHit(hits, origin) ?? []))
      for (const ray of results.flatMap((hits) => createDepthRay(hits, origin) ?? [])) {
        if (scan.raySource !== 'depth') clearDepthRays(sectors)
        scan.raySource = 'depth'
        sector?.depthRays.addRay(ray)
      }
    },

    addPoints(points) {
      addVoxels(points)
      if (scan?.raySource !== 'feature_point' || !view || tracking !== 'normal') return
      const origin = view.pose.position
      const sector = getCurrentSector()
      for (const end of points) {
        if (isInHitRange(end, origin)) sector?.depthRays.addRay({ origin, end })
      }
    },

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

    createSnapshot() {
      if (!scan) throw new Error('startScan must be called before createSnapshot')
      return createScanSnapshot(scan, [...planes.values()], sectors)
    },

    buildMapFile() {
      if (!scan) throw new Error('startScan must be called before buildMapFile')
      return createMapFile(scan, [...planes.values()], sectors)
    }
  }
}
