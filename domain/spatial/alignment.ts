import { fitOriginPose } from './levelFrame'
import { composePoses, invertPose, rotateVector, transformPoint, WORLD_GRAVITY } from './pose'
import { calculateMeanPose, selectInlierPoses } from './poseConsensus'
import type { Point3, Pose } from './types'

export const ALIGNMENT_POSE_COUNT = 20
export const ALIGNMENT_TIMEOUT_MS = 3000

const POSE_WINDOW_SIZE = 30
/** Share of the poses that must agree for a lock on timeout, unless only few have arrived. */
const MIN_INLIER_RATIO = 0.5

const TAG_AXES: Point3[] = [
  { x: 1, y: 0, z: 0 },
  { x: 0, y: 1, z: 0 },
  { x: 0, y: 0, z: 1 }
]

/** The fields of `Equipment` that define its tag frame. */
export interface TagFrame {
  gravity: Point3 | null
  tagPose: Pose
}

export interface Alignment {
  /** World pose of the tag frame. */
  originPose: Pose
  /** The equipment's gravity, or the measured one if it has no map yet. */
  gravity: Point3
  /** Mean world pose of the printed tag. */
  tagWorldPose: Pose
}

/** `progress` runs from 0 to 1. */
export type AlignmentState =
  | { status: 'searching' | 'collecting'; progress: number }
  | { status: 'locked'; progress: 1; alignment: Alignment }

export interface AlignmentSession {
  /** Has no effect after the lock. To re-align, create another session. */
  addTagPose(tagWorldPose: Pose, nowMs: number): void
  /** Poll this on a timer: it applies the timeout, which counts from the first pose. */
  getState(nowMs: number): AlignmentState
}

function fitAlignment(tagWorldPose: Pose, tagFrame: TagFrame): Alignment {
  const { tagPose } = tagFrame
  const gravity =
    tagFrame.gravity ??
    rotateVector(WORLD_GRAVITY, composePoses(tagPose, invertPose(tagWorldPose)).rotation)
  const pivot = { tag: tagPose.position, world: tagWorldPose.position }
  const axes = TAG_AXES.map((axis) => ({
    tag: rotateVector(axis, tagPose.rotation),
    world: rotateVector(axis, tagWorldPose.rotation)
  }))
  return { originPose: fitOriginPose(gravity, pivot, axes), gravity, tagWorldPose }
}

/** Returns the lock's `originPose`, tilted about the printed tag so that `gravity` points down. */
export function refitOriginPose({ originPose, tagWorldPose }: Alignment, gravity: Point3): Pose {
  const tagPosition = transformPoint(tagWorldPose.position, invertPose(originPose))
  const axes = TAG_AXES.map((axis) => ({
    tag: axis,
    world: rotateVector(axis, originPose.rotation)
  }))
  return fitOriginPose(gravity, { tag: tagPosition, world: tagWorldPose.position }, axes)
}

export function createAlignmentSession(tagFrame: TagFrame): AlignmentSession {
  let poses: Pose[] = []
  let inliers: Pose[] = []
  let deadlineMs = Infinity
  let state: AlignmentState = { status: 'searching', progress: 0 }

  function lockAlignment(): void {
    const alignment = fitAlignment(calculateMeanPose(inliers), tagFrame)
    state = { status: 'locked', progress: 1, alignment }
  }

  function canLockOnTimeout(): boolean {
    if (poses.length < ALIGNMENT_POSE_COUNT) return inliers.length > 0
    return inliers.length >= poses.length * MIN_INLIER_RATIO
  }

  return {
    addTagPose(tagWorldPose, nowMs) {
      if (state.status === 'locked') return
      if (state.status === 'searching') deadlineMs = nowMs + ALIGNMENT_TIMEOUT_MS
      poses = [...poses, tagWorldPose].slice(-POSE_WINDOW_SIZE)
      inliers = selectInlierPoses(poses)
      if (inliers.length >= ALIGNMENT_POSE_COUNT) lockAlignment()
      else state = { status: 'collecting', progress: inliers.length / ALIGNMENT_POSE_COUNT }
    },

    getState(nowMs) {
      if (state.status === 'collecting' && nowMs >= deadlineMs && canLockOnTimeout())
        lockAlignment()
      return state
    }
  }
}
