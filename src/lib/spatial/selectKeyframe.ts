import { getCoverKeyframe } from '@domain/spatial/mapFile'
import { findBestKeyframe, isInView } from '@domain/spatial/projection'
import type { Keyframe, Point3, SpatialMapFile } from '@domain/spatial/types'

/** Returns `closeUp` if it shows `position`, or else the map's best photo of it, or its cover. */
export function selectKeyframe(
  map: SpatialMapFile,
  position: Point3 | null,
  closeUp: Keyframe | null = null
): Keyframe {
  if (!position) return closeUp ?? getCoverKeyframe(map)
  if (closeUp && isInView(closeUp, position)) return closeUp
  return findBestKeyframe(map.keyframes, position) ?? getCoverKeyframe(map)
}
