import type { RandomSource } from '@domain/common/random'

import { calculateDistance, toPoint3 } from './pose'
import type { Point3 } from './types'

const MAX_SCAN_RADIUS_M = 12
const DETAIL_VOXEL_SIZE_M = 0.025
const BACKGROUND_VOXEL_SIZE_M = 0.1
const FLOOR_TOLERANCE_M = 0.03
/** Exceeds the depth noise of distant floor points, so that hit tests do not target them. */
const TARGET_FLOOR_CLEARANCE_M = 0.1
const TARGET_CELL_SIZE_VOXELS = 4
const BLOCK_SIZE_VOXELS = 8
/** Cells per axis. It spans twice `MAX_SCAN_RADIUS_M` and keeps each key a small integer. */
const GRID_SIZE = 1024
/** A full filter admits a voxel only if its block holds less than this share of the densest one. */
const ADMISSION_DENSITY_RATIO = 0.33

/** By this count the mean has converged to about 2 mm, so later observations skip the update. */
const MAX_AVERAGED_OBSERVATIONS = 16
/** A voxel is noise if an adjacent one was observed more than this many times as often. */
const NOISE_OBSERVATION_RATIO = 2

const AXIS_STEPS = [-1, 0, 1]

/** The offsets from a grid cell to itself and its 26 neighbours. */
export const CELL_OFFSETS: readonly Point3[] = AXIS_STEPS.flatMap((x) =>
  AXIS_STEPS.flatMap((y) => AXIS_STEPS.map((z) => ({ x, y, z })))
)
const NEIGHBOR_KEY_OFFSETS = CELL_OFFSETS.map(({ x, y, z }) => (x * GRID_SIZE + y) * GRID_SIZE + z)

interface VoxelFilterOptions {
  center: Point3
  /** Voxels are coarser beyond this distance from `center`, to leave capacity for the equipment. */
  detailRadiusM: number
  maxVoxelCount: number
}

export interface VoxelFilter {
  /** Returns the key of the point's voxel, or null if it is beyond `MAX_SCAN_RADIUS_M`. */
  addPoint(point: Point3, observationCount?: number): number | null
  /** Voxels on the floor are also coarser, because a plane describes it. Infinity is no floor. */
  setFloorHeight(heightM: number): void
  /** Returns a random fine voxel off the floor. Sparse and dense regions are equally likely. */
  sampleDetailPoint(random: RandomSource): Point3 | null
  getPointCount(): number
  /** Returns the mean position of each voxel, without the scatter around well-observed points. */
  getPoints(): Point3[]
  /** Includes the voxels that `getPoints` omits. */
  getVoxels(): readonly Readonly<Voxel>[]
}

interface Voxel extends Point3 {
  key: number
  observationCount: number
}

function addObservations(voxel: Voxel, point: Point3, observationCount: number): void {
  voxel.observationCount += observationCount
  if (voxel.observationCount > MAX_AVERAGED_OBSERVATIONS) return
  const weight = observationCount / voxel.observationCount
  voxel.x += (point.x - voxel.x) * weight
  voxel.y += (point.y - voxel.y) * weight
  voxel.z += (point.z - voxel.z) * weight
}

/**
 * Keeps one point per voxel. When it is full, a voxel in a sparse block replaces the least observed
 * one of the densest block. Blocks are indexed by size, so each point takes constant time.
 */
export function createVoxelFilter(options: VoxelFilterOptions): VoxelFilter {
  const { center, detailRadiusM, maxVoxelCount } = options
  const voxels = new Map<number, Voxel>()
  const blocks = new Map<number, Voxel[]>()
  const targetCellKeys = new Set<number>()
  const targets: Point3[] = []
  const blocksBySize: Set<Voxel[]>[] = []
  let maxBlockSize = 0
  let floorHeightM = Infinity

  function getCellKey(point: Point3, isDetail: boolean, sizeInVoxels: number): number {
    const sizeM = sizeInVoxels * (isDetail ? DETAIL_VOXEL_SIZE_M : BACKGROUND_VOXEL_SIZE_M)
    const xIndex = Math.floor((point.x - center.x) / sizeM) + GRID_SIZE / 2
    const yIndex = Math.floor((point.y - center.y) / sizeM) + GRID_SIZE / 2
    const zIndex = Math.floor((point.z - center.z) / sizeM) + GRID_SIZE / 2
    const key = (xIndex * GRID_SIZE + yIndex) * GRID_SIZE + zIndex
    return isDetail ? key : -key
  }

  function reindexBlock(block: Voxel[], previousSize: number): void {
    blocksBySize[previousSize]?.delete(block)
    blocksBySize[block.length] = (blocksBySize[block.length] ?? new Set<Voxel[]>()).add(block)
    if (block.length > maxBlockSize || !blocksBySize[maxBlockSize]?.size) {
      maxBlockSize = block.length
    }
  }

  function evictVoxel(): void {
    const [block] = blocksBySize[maxBlockSize] ?? []
    if (!block) throw new Error(`No block has maxBlockSize (${maxBlockSize}) voxels`)
    const evictedVoxel = block.reduce((leastObserved, voxel) =>
      voxel.observationCount < leastObserved.observationCount ? voxel : leastObserved
    )
    voxels.delete(evictedVoxel.key)
    block.splice(block.indexOf(evictedVoxel), 1)
    reindexBlock(block, block.length + 1)
  }

  function addTarget(point: Point3): void {
    if (Math.abs(point.y - floorHeightM) < TARGET_FLOOR_CLEARANCE_M) return
    const cellKey = getCellKey(point, true, TARGET_CELL_SIZE_VOXELS)
    if (targetCellKeys.has(cellKey)) return
    targetCellKeys.add(cellKey)
    targets.push(point)
  }

  function insertVoxel(voxel: Voxel, isDetail: boolean): void {
    const blockKey = getCellKey(voxel, isDetail, BLOCK_SIZE_VOXELS)
    const block = blocks.get(blockKey) ?? []
    if (voxels.size >= maxVoxelCount) {
      if (block.length >= maxBlockSize * ADMISSION_DENSITY_RATIO) return
      evictVoxel()
    }
    voxels.set(voxel.key, voxel)
    blocks.set(blockKey, block)
    if (isDetail) addTarget(voxel)
    block.push(voxel)
    reindexBlock(block, block.length - 1)
  }

  function isNoise({ key, observationCount }: Voxel): boolean {
    const maxNeighborCount = observationCount * NOISE_OBSERVATION_RATIO
    return NEIGHBOR_KEY_OFFSETS.some(
      (offset) => (voxels.get(key + offset)?.observationCount ?? 0) > maxNeighborCount
    )
  }

  return {
    addPoint(point, observationCount = 1) {
      const distanceM = calculateDistance(point, center)
      if (distanceM > MAX_SCAN_RADIUS_M) return null
      const isOnFloor = Math.abs(point.y - floorHeightM) < FLOOR_TOLERANCE_M
      const isDetail = distanceM <= detailRadiusM && !isOnFloor
      const key = getCellKey(point, isDetail, 1)
      const voxel = voxels.get(key)
      if (voxel) addObservations(voxel, point, observationCount)
      else insertVoxel({ x: point.x, y: point.y, z: point.z, key, observationCount }, isDetail)
      return key
    },
    setFloorHeight(heightM) {
      floorHeightM = heightM
    },
    sampleDetailPoint: (random) => targets[Math.floor(random() * targets.length)] ?? null,
    getPointCount: () => voxels.size,
    getPoints: () => [...voxels.values()].filter((voxel) => !isNoise(voxel)).map(toPoint3),
    getVoxels: () => [...voxels.values()]
  }
}
