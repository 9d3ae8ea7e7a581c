/** A position or direction in metres. */
export interface Point3 {
  x: number
  y: number
  z: number
}

/** A unit quaternion. */
export interface Rotation {
  x: number
  y: number
  z: number
  w: number
}

/** A rigid transform from a local frame to its parent frame. */
export interface Pose {
  position: Point3
  rotation: Rotation
}

export const IDENTITY_POSE: Pose = {
  position: { x: 0, y: 0, z: 0 },
  rotation: { x: 0, y: 0, z: 0, w: 1 }
}

/** A position in a view or an image: (0, 0) is the top left and (1, 1) the bottom right. */
export interface NormalizedPoint {
  x: number
  y: number
}

/** A detected flat surface, as a convex polygon. */
export interface SurfacePlane {
  id: string
  vertices: Point3[]
}

/** A pinhole camera that looks along its local -z axis, with +y up. */
export interface CameraView {
  pose: Pose
  verticalFovDeg: number
  width: number
  height: number
}

/** A photo of the equipment, with its camera pose in the tag frame. */
export interface Keyframe extends CameraView {
  mediaKey: string
}

export type ScanMode = 'all_round' | 'against_wall'

/** The `spatialMaps` document. `fileKey` is the media key of the `SpatialMapFile`. */
export interface SpatialMap {
  id: string
  orgId: string
  equipmentId: string
  fileKey: string
  coverage: number
  createdBy: string
  createdAt: number
}

/** What measured the end of a ray: a depth hit, or a feature point on a phone without depth. */
export type RaySource = 'depth' | 'feature_point'

/** The content of a map file. All geometry is in the tag frame. */
export interface SpatialMapFile {
  formatVersion: 1
  scanMode: ScanMode
  center: Point3
  /** Unit vector that points down. */
  gravity: Point3
  planes: SurfacePlane[]
  /** Consecutive x, y, z triples. */
  points: number[]
  /** Consecutive pairs of triples: a camera position, then the surface point that it measured. */
  depthRays: number[]
  /** Defaults to `depth`. */
  raySource?: RaySource
  /** Ordered by azimuth around `center`. */
  keyframes: Keyframe[]
}

export type MarkerVariant = 'pending' | 'current' | 'done' | 'skipped' | 'danger' | 'annotation'

export interface Marker {
  id: string
  /** In the tag frame. */
  position: Point3
  label: string
  variant: MarkerVariant
}

export type TrackingState =
  | 'initializing'
  | 'normal'
  | 'excessive_motion'
  | 'insufficient_features'
  | 'low_light'
  | 'unavailable'

/** One intersection of a hit test, in world coordinates. */
export interface HitTestResult {
  source: 'depth' | 'plane' | 'feature_point'
  position: Point3
}

export interface Size {
  width: number
  height: number
}

export interface Ray {
  origin: Point3
  /** Unit vector. */
  direction: Point3
}
