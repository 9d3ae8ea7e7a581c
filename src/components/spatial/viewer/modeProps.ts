import type { ViewerMarker } from '@/lib/spatial/layOutMarkers'
import type { Point3, Pose, Size, SpatialMapFile } from '@domain/spatial/types'

/** Positions and poses are in the tag frame. */
export interface ViewerHandlers {
  onMarkerPress?(markerId: string): void
  /** Receives null when the tap hits no mapped surface. */
  onSurfacePress?(position: Point3 | null): void
  /** Replaces `onSurfacePress` for a tap on the backdrop beside a photo. */
  onOutsidePress?(): void
  /** Receives the pose of the camera whose view is shown. */
  onViewChange?(pose: Pose): void
}

export interface ModeProps extends ViewerHandlers {
  map: SpatialMapFile
  markers: readonly ViewerMarker[]
  size: Size
  hasControls: boolean
}
