import type { Alignment } from './alignment'
import type { SectorLayout } from './coverage'
import { smoothDepthRays } from './depthRays'
import { MAP_FORMAT_VERSION, MAX_MAP_POINTS, packPoints } from './mapFile'
import { selectMapPlanes } from './planes'
import { calculateDistance, invertPose, transformPoint } from './pose'
import type { Sector } from './scanSectors'
import type { Point3, RaySource, ScanMode, SpatialMapFile, SurfacePlane } from './types'
import { createVoxelFilter, type VoxelFilter } from './voxelFilter'

const MIN_DETAIL_RADIUS_M = 2

export interface ScanOptions {
  alignment: Pick<Alignment, 'originPose' | 'gravity'>
  scanMode: ScanMode
  /** The world position that the expert tapped on the equipment. */
  center: Point3
}

/** What is fixed when a scan starts. */
type ScanSetup = ScanOptions & SectorLayout

export interface Scan extends ScanSetup {
  voxelFilter: VoxelFilter
  /** Becomes `depth` at the first depth hit. */
  raySource: RaySource
}

export function createScan({ alignment, scanMode, center, startPosition }: ScanSetup): Scan {
  // The expert stands further back from larger equipment.
  const detailRadiusM = Math.max(MIN_DETAIL_RADIUS_M, calculateDistance(startPosition, center))
  return {
    alignment: { originPose: alignment.originPose, gravity: alignment.gravity },
    scanMode,
    center,
    startPosition,
    raySource: 'feature_point',
    voxelFilter: createVoxelFilter({ center, detailRadiusM, maxVoxelCount: MAX_MAP_POINTS })
  }
}

export function createMapFile(
  scan: Scan,
  planes: SurfacePlane[],
  sectors: Sector[]
): SpatialMapFile {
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
    raySource: scan.raySource,
    keyframes: sectors.flatMap(({ keyframe }) => keyframe ?? [])
  }
}
