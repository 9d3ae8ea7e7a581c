import type { ViroAnchor, ViroARHitTestResult, ViroCameraTransform } from '@reactvision/react-viro'

import { composePoses, createLookAtPose, toVector3, transformPoint } from '@domain/spatial/pose'
import type {
  HitTestResult,
  Point3,
  Pose,
  SurfacePlane,
  TrackingState
} from '@domain/spatial/types'

import { fromViroTransform, fromViroVector } from './coordinates'

interface ViroPointCloud {
  points: [x: number, y: number, z: number, confidence: number][]
}

/** An image anchor has +y out of the paper and +z towards its bottom edge: -90° about x. */
const TAG_POSE_IN_ANCHOR: Pose = {
  position: { x: 0, y: 0, z: 0 },
  rotation: { x: -Math.SQRT1_2, y: 0, z: 0, w: Math.SQRT1_2 }
}

/** Omits infinite and estimated planes, whose hits can be in mid-air. */
const HIT_SOURCES: Partial<Record<ViroARHitTestResult['type'], HitTestResult['source']>> = {
  DepthPoint: 'depth',
  ExistingPlaneUsingExtent: 'plane',
  FeaturePoint: 'feature_point'
}

const TRACKING_STATES: Record<number, TrackingState> = { 2: 'initializing', 3: 'normal' }

/** Uses the native values, because Viro's enum lacks the one for low light. */
const TRACKING_REASONS: Record<number, TrackingState> = {
  2: 'excessive_motion',
  3: 'insufficient_features',
  4: 'low_light'
}

/** Ignores `rotation`, whose Euler angles lose precision at headings near ±90°. */
export function convertCameraTransform(transform: ViroCameraTransform): Pose {
  const position = fromViroVector(transform.position)
  const target = toVector3(position).add(fromViroVector(transform.forward))
  const down = toVector3(fromViroVector(transform.up)).negate()
  return createLookAtPose(position, target, down)
}

/** Returns null for the stale poses that Android reports. iOS omits `trackingMethod`. */
export function convertImageAnchor(anchor: ViroAnchor): Pose | null {
  const { trackingMethod = 'tracking' } = anchor
  if (trackingMethod !== 'tracking') return null
  return composePoses(fromViroTransform(anchor), TAG_POSE_IN_ANCHOR)
}

/** Ignores `center`, which is in world coordinates on iOS and zero on Android. */
export function convertPlaneAnchor(anchor: ViroAnchor): SurfacePlane | null {
  const { anchorId, type, vertices = [] } = anchor
  if (type !== 'plane' || vertices.length < 3) return null
  const pose = fromViroTransform(anchor)
  return {
    id: anchorId,
    vertices: vertices.map((vertex) => transformPoint(fromViroVector(vertex), pose))
  }
}

export function convertPointCloud({ points }: ViroPointCloud): Point3[] {
  return points.map(fromViroVector)
}

export function convertHitResults(results: ViroARHitTestResult[]): HitTestResult[] {
  return results.flatMap(({ type, transform }) => {
    const source = HIT_SOURCES[type]
    return source ? [{ source, position: fromViroVector(transform.position) }] : []
  })
}

/** A reason accompanies the limited state on iOS and the unavailable state on Android. */
export function convertTrackingState(state: number, reason: number): TrackingState {
  if (TRACKING_STATES[state] === 'normal') return 'normal'
  return TRACKING_REASONS[reason] ?? TRACKING_STATES[state] ?? 'unavailable'
}
