import { euclideanModulo, radToDeg } from 'three/src/math/MathUtils.js'

import type { Point3, ScanMode } from './types'

export const SECTOR_COUNT = 20
export const VOXELS_PER_SECTOR = 30
/** A percentage. */
export const MIN_SAVE_COVERAGE = 60

/** Sector 0 is centred on the start when scanning all round, and is leftmost against a wall. */
const SECTOR_RANGES: Record<ScanMode, { startDeg: number; widthDeg: number }> = {
  all_round: { startDeg: -180 / SECTOR_COUNT, widthDeg: 360 / SECTOR_COUNT },
  against_wall: { startDeg: -90, widthDeg: 180 / SECTOR_COUNT }
}

/** Positions are in world coordinates, where y is up. */
export interface SectorLayout {
  scanMode: ScanMode
  center: Point3
  startPosition: Point3
}

/** Returns the equivalent angle in [-180, 180). */
export function normalizeAngleDeg(angleDeg: number): number {
  return euclideanModulo(angleDeg + 180, 360) - 180
}

/** Returns 0 at `startPosition`. It grows as someone who faces the centre walks to their right. */
export function calculateAzimuthDeg(layout: SectorLayout, position: Point3): number {
  const { center, startPosition } = layout
  const heading = Math.atan2(position.x - center.x, position.z - center.z)
  const startHeading = Math.atan2(startPosition.x - center.x, startPosition.z - center.z)
  return normalizeAngleDeg(radToDeg(heading - startHeading))
}

/** Returns null outside the half circle of a scan against a wall. */
export function findSectorIndex(scanMode: ScanMode, azimuthDeg: number): number | null {
  const { startDeg, widthDeg } = SECTOR_RANGES[scanMode]
  const sectorIndex = Math.floor(euclideanModulo(azimuthDeg - startDeg, 360) / widthDeg)
  return sectorIndex < SECTOR_COUNT ? sectorIndex : null
}

/** Returns the azimuth of the middle of a sector. */
export function getSectorAzimuthDeg(scanMode: ScanMode, sectorIndex: number): number {
  const { startDeg, widthDeg } = SECTOR_RANGES[scanMode]
  return normalizeAngleDeg(startDeg + (sectorIndex + 0.5) * widthDeg)
}

/** Returns a percentage. */
export function calculateCoverage(coveredSectors: boolean[]): number {
  return (100 * coveredSectors.filter(Boolean).length) / SECTOR_COUNT
}
