import type { PublishedStep } from '@domain/procedures/types'
import { calculateDistance } from '@domain/spatial/pose'
import { isInView } from '@domain/spatial/projection'
import type { Keyframe, Point3, SpatialMapFile } from '@domain/spatial/types'

/** Two anchors that an author places on the same part are rarely identical. */
const SAME_LOCATION_RADIUS_M = 0.03

/** The steps that share one marker. */
export interface StepLocation {
  /** Starts at 1 and follows the position along the x axis, so that it reveals no step order. */
  id: string
  position: Point3
  steps: PublishedStep[]
}

export function groupStepsByLocation(steps: PublishedStep[]): StepLocation[] {
  const locations: Omit<StepLocation, 'id'>[] = []
  for (const step of steps) {
    const location = locations.find(
      ({ position }) => calculateDistance(position, step.anchor) <= SAME_LOCATION_RADIUS_M
    )
    if (location) location.steps.push(step)
    else locations.push({ position: step.anchor, steps: [step] })
  }
  return locations
    .sort((first, second) => first.position.x - second.position.x)
    .map((location, index) => ({ ...location, id: String(index + 1) }))
}

export function isInAnyKeyframe(keyframes: Keyframe[], { position }: StepLocation): boolean {
  return keyframes.some((keyframe) => isInView(keyframe, position))
}

/** Appends a step's close-up for each location that no keyframe of `map` shows. */
export function addMissingKeyframes(
  map: SpatialMapFile,
  locations: StepLocation[]
): SpatialMapFile {
  const keyframes = [...map.keyframes]
  for (const location of locations) {
    if (isInAnyKeyframe(keyframes, location)) continue
    const closeUp = location.steps
      .flatMap(({ keyframe }) => keyframe ?? [])
      .find((keyframe) => isInView(keyframe, location.position))
    if (closeUp) keyframes.push(closeUp)
  }
  return { ...map, keyframes }
}
