import { SECTOR_COUNT, VOXELS_PER_SECTOR } from './coverage'
import { createDepthRayReservoir, type DepthRayReservoir } from './depthRayReservoir'
import { MAX_MAP_DEPTH_RAYS } from './mapFile'
import type { Keyframe } from './types'

export interface Sector {
  index: number
  voxelKeys: Set<number>
  /** Kept per sector, so that standing still does not displace the other viewpoints. */
  depthRays: DepthRayReservoir
  keyframe: Keyframe | null
}

export function createSector(index: number): Sector {
  return {
    index,
    voxelKeys: new Set(),
    depthRays: createDepthRayReservoir(MAX_MAP_DEPTH_RAYS / SECTOR_COUNT),
    keyframe: null
  }
}

export function createSectors(): Sector[] {
  return Array.from({ length: SECTOR_COUNT }, (_, index) => createSector(index))
}

export function clearDepthRays(sectors: Sector[]): void {
  for (const sector of sectors) sector.depthRays = createSector(sector.index).depthRays
}

export function isSectorCovered(sector: Sector): boolean {
  return sector.voxelKeys.size >= VOXELS_PER_SECTOR
}
