import type { PublishedStep } from '@domain/procedures/types'
import type { Keyframe, Marker, Point3 } from '@domain/spatial/types'

/** Letters, so that a reference point is not mistaken for a step. */
const REFERENCE_LABELS = 'AB'

/** A stored position that the expert can find on the real equipment. */
export interface ReferencePoint {
  /** The id of the step whose anchor this is, or null for a tap on a photo. */
  stepId: string | null
  position: Point3
  /** The photo that shows `position`. */
  keyframe: Keyframe
}

export type ReferencePair = [first: ReferencePoint, second: ReferencePoint]

function getReferenceLabel(index: number): string {
  return REFERENCE_LABELS.charAt(index)
}

export function createReferenceMarker({ position }: ReferencePoint, index: number): Marker {
  const label = getReferenceLabel(index)
  return { id: label, label, position, variant: 'current' }
}

/** Returns the markers of `points`, and of the `steps` that are not among them. */
export function createRealignMarkers(points: ReferencePoint[], steps: PublishedStep[]): Marker[] {
  const stepMarkers = steps
    .filter(({ id }) => points.every(({ stepId }) => stepId !== id))
    .map(({ id, order, anchor }): Marker => ({
      id,
      label: String(order),
      position: anchor,
      variant: 'pending'
    }))
  return [...stepMarkers, ...points.map(createReferenceMarker)]
}
