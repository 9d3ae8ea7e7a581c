import type { RandomSource } from '@domain/common/random'

import { isInView, projectPoint } from './projection'
import type { CameraView, NormalizedPoint } from './types'
import type { VoxelFilter } from './voxelFilter'

/** The shortest time between two passes. A pass also waits for the previous one to settle. */
export const HIT_TEST_INTERVAL_MS = 100

const HIT_TESTS_PER_PASS = 16
const GRID_SIZE = 2
const TARGET_JITTER_M = 0.08

/** Returns one random point in each cell of a coarse grid. */
function createGridPoints(random: RandomSource): NormalizedPoint[] {
  return Array.from({ length: GRID_SIZE ** 2 }, (_, index) => ({
    x: ((index % GRID_SIZE) + random()) / GRID_SIZE,
    y: (Math.floor(index / GRID_SIZE) + random()) / GRID_SIZE
  }))
}

function createTargetedPoint(
  view: CameraView,
  voxelFilter: VoxelFilter,
  random: RandomSource
): NormalizedPoint | null {
  const sample = voxelFilter.sampleDetailPoint(random)
  if (!sample) return null
  const addJitter = (valueM: number): number => valueM + (2 * random() - 1) * TARGET_JITTER_M
  const target = { x: addJitter(sample.x), y: addJitter(sample.y), z: addJitter(sample.z) }
  return isInView(view, target) ? projectPoint(view, target) : null
}

/**
 * Returns the view points of one pass. A coarse grid finds new surfaces. The rest aim near known
 * points of the equipment, because most of the view shows floor and walls.
 */
export function createHitTestPass(
  view: CameraView,
  voxelFilter: VoxelFilter,
  random: RandomSource
): NormalizedPoint[] {
  const gridPoints = createGridPoints(random)
  const targetedPoints = Array.from(
    { length: HIT_TESTS_PER_PASS - gridPoints.length },
    () => createTargetedPoint(view, voxelFilter, random) ?? { x: random(), y: random() }
  )
  return [...gridPoints, ...targetedPoints]
}
