import Joi from 'joi'

import { calculateCoverage, SECTOR_COUNT, VOXELS_PER_SECTOR } from './coverage'
import { mapFileSchema, packPoints, roundToMillimeter, unpackPoints } from './mapFile'
import { selectMapPlanes } from './planes'
import { createScan, type Scan } from './scan'
import { createSector, type Sector } from './scanSectors'
import { keyframeSchema, point3Schema, poseSchema, unitVectorSchema } from './schemas'
import type { Keyframe, SurfacePlane } from './types'

interface SectorSnapshot {
  voxelKeys: number[]
  /** Packed as in a map file. */
  depthRays: number[]
  keyframe: Keyframe | null
}

/** An unfinished scan as JSON, in the world frame of the AR session that started it. */
export interface ScanSnapshot extends Omit<Scan, 'voxelFilter'> {
  planes: SurfacePlane[]
  /** One x, y, z triple per voxel. */
  points: number[]
  /** One per voxel. */
  observationCounts: number[]
  sectors: SectorSnapshot[]
}

interface SnapshotSummary {
  /** A percentage. */
  coverage: number
  coveredSectors: boolean[]
  keyframes: { sectorIndex: number; mediaKey: string }[]
}

const sectorSchema = Joi.object<SectorSnapshot>({
  voxelKeys: Joi.array().items(Joi.number().optional()),
  depthRays: mapFileSchema.extract('depthRays'),
  keyframe: keyframeSchema.allow(null)
})

export const scanSnapshotSchema = Joi.object<ScanSnapshot>({
  alignment: Joi.object({ originPose: poseSchema, gravity: unitVectorSchema }),
  scanMode: mapFileSchema.extract('scanMode'),
  center: point3Schema,
  startPosition: point3Schema,
  raySource: mapFileSchema.extract('raySource').required(),
  planes: mapFileSchema.extract('planes'),
  points: mapFileSchema.extract('points'),
  observationCounts: Joi.array().custom((counts: unknown[], helpers) =>
    counts.every(Number.isInteger) ? counts : helpers.error('any.invalid')
  ),
  sectors: Joi.array().items(sectorSchema).length(SECTOR_COUNT)
})

export function createScanSnapshot(
  { voxelFilter, ...setup }: Scan,
  planes: SurfacePlane[],
  sectors: Sector[]
): ScanSnapshot {
  const voxels = voxelFilter.getVoxels()
  return {
    ...setup,
    // A later AR session may reuse an id for another plane.
    planes: selectMapPlanes(planes).map(({ vertices }, index) => ({
      id: `stored-${index}`,
      vertices
    })),
    points: packPoints(voxels).map(roundToMillimeter),
    observationCounts: voxels.map(({ observationCount }) => observationCount),
    sectors: sectors.map(({ voxelKeys, depthRays, keyframe }) => {
      const rayPoints = depthRays.getRays().flatMap(({ origin, end }) => [origin, end])
      return {
        voxelKeys: [...voxelKeys],
        depthRays: packPoints(rayPoints).map(roundToMillimeter),
        keyframe
      }
    })
  }
}

export function summarizeSnapshot({ sectors }: ScanSnapshot): SnapshotSummary {
  const coveredSectors = sectors.map(({ voxelKeys }) => voxelKeys.length >= VOXELS_PER_SECTOR)
  const keyframes = sectors.flatMap(({ keyframe }, sectorIndex) =>
    keyframe ? { sectorIndex, mediaKey: keyframe.mediaKey } : []
  )
  return { coverage: calculateCoverage(coveredSectors), coveredSectors, keyframes }
}

export function restoreScan(snapshot: ScanSnapshot, floorHeightM: number): Scan {
  const scan = { ...createScan(snapshot), raySource: snapshot.raySource }
  scan.voxelFilter.setFloorHeight(floorHeightM)
  for (const [index, point] of unpackPoints(snapshot.points).entries()) {
    scan.voxelFilter.addPoint(point, snapshot.observationCounts[index])
  }
  return scan
}

export function restoreSectors({ sectors }: ScanSnapshot): Sector[] {
  return sectors.map(({ voxelKeys, depthRays, keyframe }, sectorIndex) => {
    const sector = { ...createSector(sectorIndex), voxelKeys: new Set(voxelKeys), keyframe }
    const rayPoints = unpackPoints(depthRays)
    for (let index = 0; index < rayPoints.length; index += 2) {
      const [origin, end] = rayPoints.slice(index, index + 2)
      if (origin && end) sector.depthRays.addRay({ origin, end })
    }
    return sector
  })
}
