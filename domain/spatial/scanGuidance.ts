import { findSectorIndex, getSectorAzimuthDeg, normalizeAngleDeg } from './coverage'
import { isInView } from './projection'
import type { CameraView, Point3, ScanMode, TrackingState } from './types'

/** Nearer than this to the vertical through the centre, a hand movement would cross every sector. */
const MIN_HORIZONTAL_DISTANCE_M = 0.3

/** A side of the equipment, as seen from where the scan started. */
type EquipmentSide = 'front' | 'right' | 'back' | 'left'

/** A reason why the current camera frame does not count towards coverage. */
export type CameraProblem =
  'slow_down' | 'low_light' | 'tracking_lost' | 'step_back' | 'aim_at_center'

export interface ScanGuidance {
  type: CameraProblem | 'tap_center' | 'scan_here' | 'walk_left' | 'walk_right' | 'complete'
}

export function findCameraProblem(
  view: CameraView,
  tracking: TrackingState,
  center: Point3
): CameraProblem | null {
  if (tracking === 'excessive_motion') return 'slow_down'
  if (tracking === 'low_light') return 'low_light'
  if (tracking !== 'normal') return 'tracking_lost'
  const { x, z } = view.pose.position
  if (Math.hypot(x - center.x, z - center.z) < MIN_HORIZONTAL_DISTANCE_M) return 'step_back'
  return isInView(view, center) ? null : 'aim_at_center'
}

function getEquipmentSide(azimuthDeg: number): EquipmentSide {
  if (Math.abs(azimuthDeg) <= 45) return 'front'
  if (Math.abs(azimuthDeg) >= 135) return 'back'
  return azimuthDeg > 0 ? 'right' : 'left'
}

/** Returns the side of the middle one of the uncovered sectors, or null if all are covered. */
export function findMissingSide(
  scanMode: ScanMode,
  coveredSectors: boolean[]
): EquipmentSide | null {
  const missingIndexes = coveredSectors.flatMap((isCovered, index) => (isCovered ? [] : index))
  const middleIndex = missingIndexes[Math.floor(missingIndexes.length / 2)]
  if (middleIndex === undefined) return null
  return getEquipmentSide(getSectorAzimuthDeg(scanMode, middleIndex))
}

/** Directs a camera at `azimuthDeg` to the nearest of `pendingSectorIndexes`. */
export function getWalkGuidance(
  scanMode: ScanMode,
  azimuthDeg: number,
  pendingSectorIndexes: number[]
): ScanGuidance {
  const currentIndex = findSectorIndex(scanMode, azimuthDeg)
  if (pendingSectorIndexes.some((index) => index === currentIndex)) return { type: 'scan_here' }

  // Measuring from the sector's middle keeps the direction steady while the hand sways.
  const fromDeg = currentIndex === null ? azimuthDeg : getSectorAzimuthDeg(scanMode, currentIndex)
  const [nearestTurnDeg] = pendingSectorIndexes
    .map((sectorIndex) => {
      const turnDeg = getSectorAzimuthDeg(scanMode, sectorIndex) - fromDeg
      // The shorter way round may lead through the wall.
      return scanMode === 'all_round' ? normalizeAngleDeg(turnDeg) : turnDeg
    })
    .sort((first, second) => Math.abs(first) - Math.abs(second))
  if (nearestTurnDeg === undefined) return { type: 'complete' }
  return { type: nearestTurnDeg > 0 ? 'walk_right' : 'walk_left' }
}
