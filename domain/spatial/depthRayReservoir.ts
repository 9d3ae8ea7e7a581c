import { createSeededRandom } from '@domain/common/random'

import type { DepthRay } from './depthRays'

export interface DepthRayReservoir {
  addRay(ray: DepthRay): void
  getRays(): readonly DepthRay[]
}

/** Keeps a uniform sample of at most `capacity` of the added rays, in constant time per ray. */
export function createDepthRayReservoir(capacity: number): DepthRayReservoir {
  const random = createSeededRandom('depth-rays')
  const rays: DepthRay[] = []
  let addedCount = 0
  return {
    addRay(ray) {
      addedCount++
      const index = rays.length < capacity ? rays.length : Math.floor(random() * addedCount)
      if (index < capacity) rays[index] = ray
    },
    getRays: () => rays
  }
}
