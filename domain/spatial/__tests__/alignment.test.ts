import fc from 'fast-check'

import {
  ALIGNMENT_POSE_COUNT,
  ALIGNMENT_TIMEOUT_MS,
  createAlignmentSession
} from '@domain/spatial/alignment'
import {
  composePoses,
  toQuaternion,
  transformPoint,
  transformTagToWorld
} from '@domain/spatial/pose'
import { IDENTITY_POSE } from '@domain/spatial/types'

import { expectPointNear, poseArbitrary, worldChangeArbitrary } from './support/arbitraries'
import { createPoint, createPose, ORIGIN } from './support/fixtures'

const ANCHOR = createPoint(1, 2, 3)
const WALL_GRAVITY = createPoint(0, -1, 0)
const FLAT_GRAVITY = createPoint(0, 0, -1)

function repeatPose(pose, count = ALIGNMENT_POSE_COUNT) {
  return Array(count).fill(pose)
}

function observePoses(poses, { gravity = null, tagPose = IDENTITY_POSE } = {}) {
  const session = createAlignmentSession({ gravity, tagPose })
  for (const pose of poses) session.addTagPose(pose, 0)
  return session
}

function getAnchorPosition(session, nowMs = 0) {
  return transformTagToWorld(ANCHOR, session.getState(nowMs).alignment.originPose)
}

describe('locking', () => {
  it('keeps searching while no pose arrives', () => {
    expect(observePoses([]).getState(60_000)).toEqual({ status: 'searching', progress: 0 })
  })

  it('reports progress while it collects poses', () => {
    expect(observePoses(repeatPose(IDENTITY_POSE, 5)).getState(0)).toEqual({
      status: 'collecting',
      progress: 0.25
    })
  })

  it('locks at the timeout when few poses arrive', () => {
    const session = observePoses([IDENTITY_POSE])

    expect(session.getState(ALIGNMENT_TIMEOUT_MS - 1).status).toBe('collecting')
    expect(session.getState(ALIGNMENT_TIMEOUT_MS).status).toBe('locked')
  })

  it('uses the later of two poses that disagree', () => {
    const session = observePoses([createPose(createPoint(0.1, 0, 0)), IDENTITY_POSE])

    expectPointNear(getAnchorPosition(session, ALIGNMENT_TIMEOUT_MS), ANCHOR)
  })

  it('does not lock on many poses that disagree', () => {
    const poses = Array.from({ length: 40 }, (_, index) =>
      createPose(createPoint(index / 10, 0, 0))
    )

    expect(observePoses(poses).getState(ALIGNMENT_TIMEOUT_MS).status).toBe('collecting')
  })

  it('ignores detections after the lock', () => {
    const laterPoses = repeatPose(createPose(ORIGIN, { yawDeg: 2 }), 100)

    expectPointNear(
      getAnchorPosition(observePoses([...repeatPose(IDENTITY_POSE), ...laterPoses])),
      ANCHOR
    )
  })
})

describe('fitting', () => {
  it.each([
    ['position', createPose(createPoint(0.05, 0, 0))],
    ['rotation', createPose(ORIGIN, { yawDeg: 10 })]
  ])('rejects a %s outlier', (_name, outlier) => {
    expectPointNear(
      getAnchorPosition(observePoses([outlier, ...repeatPose(IDENTITY_POSE)])),
      ANCHOR
    )
  })

  it('averages the inliers', () => {
    const poses = [-1, 1].flatMap((yawDeg) => repeatPose(createPose(ORIGIN, { yawDeg }), 10))

    expectPointNear(getAnchorPosition(observePoses(poses)), ANCHOR)
  })

  it('treats a negated quaternion as the same rotation', () => {
    const pose = createPose(ORIGIN, { yawDeg: 70 })
    const [x, y, z, w] = toQuaternion(pose.rotation)
      .toArray()
      .map((value) => -value)
    const poses = [
      ...repeatPose(pose, 10),
      ...repeatPose({ ...pose, rotation: { x, y, z, w } }, 10)
    ]

    expectPointNear(getAnchorPosition(observePoses(poses)), transformPoint(ANCHOR, pose))
  })

  it.each([
    ['on a wall', 0, WALL_GRAVITY],
    ['lying flat', -90, FLAT_GRAVITY]
  ])('derives gravity for a tag %s', (_name, pitchDeg, expectedGravity) => {
    const session = observePoses(repeatPose(createPose(ORIGIN, { pitchDeg, yawDeg: 40 })))

    expectPointNear(session.getState(0).alignment.gravity, expectedGravity)
  })

  it('discards a tilt error when gravity is stored', () => {
    const poses = repeatPose(createPose(ORIGIN, { pitchDeg: 3 }))

    expectPointNear(getAnchorPosition(observePoses(poses, { gravity: WALL_GRAVITY })), ANCHOR)
  })

  it('recovers the tag frame for any mounting, tagPose and world origin', () => {
    fc.assert(
      fc.property(
        poseArbitrary,
        poseArbitrary,
        worldChangeArbitrary,
        (mounting, tagPose, worldChange) => {
          const { gravity } = observePoses(repeatPose(mounting)).getState(0).alignment
          const expectedOrigin = composePoses(worldChange, mounting)

          const session = observePoses(repeatPose(composePoses(expectedOrigin, tagPose)), {
            gravity,
            tagPose
          })

          expectPointNear(getAnchorPosition(session), transformPoint(ANCHOR, expectedOrigin))
        }
      )
    )
  })
})
