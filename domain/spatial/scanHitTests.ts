import type { RandomSource } from '@domain/common/random'

import { isInView, projectPoint } from './projection'
import type { CameraView, NormalizedPoint } from './types'
import type { VoxelFilter } from './voxelFilter'

/** The shortest time between two passes. A pass also waits for the previous one to settle. */
export const HIT_TEST_INTERVAL_MS = 100

const HIT_TESTS_PER_PASS = 16
const TARGET_JITTER_M = 0.06
/** How many known points are tried, to find one that is in view. */
const MAX_TARGET_ATTEMPTS = 4

function createTargetedPoint(
  view: CameraView,
  voxelFilter: VoxelFilter,
  random: RandomSource
): NormalizedPoint | null {
  const addJitter = (valueM: number): number => valueM + (2 * random() - 1) * TARGET_JITTER_M
  for (let attempt = 0; attempt < MAX_TARGET_ATTEMPTS; attempt++) {
    const sample = voxelFilter.sampleDetailPoint(random)
    if (!sample) return null
    const target = { x: addJitter(sample.x), y: addJitter(sample.y), z: addJitter(sample.z) }
    if (isInView(view, target)) return projectPoint(view, target)
  }
  return null
}

/**
 * Returns the view points of one pass. One random point finds new surfaces. The rest aim near known
 * points of the equipment, because most of the view shows floor and walls.
 */
export function createHitTestPass(
  view: CameraView,
  voxelFilter: VoxelFilter,
  random: RandomSource
): NormalizedPoint[] {
  const createRandomPoint = (): NormalizedPoint => ({ x: random(), y: random() })
  const targetedPoints = Array.from(
    { length: HIT_TESTS_PER_PASS - 1 },
    () => createTargetedPoint(view, voxelFilter, random) ?? createRandomPoint()
  )
  return [createRandomPoint(), ...targetedPoints]
}
