import { createEmptyDraft, createEmptyStep } from '@domain/procedures/draft'
import { IDENTITY_POSE } from '@domain/spatial/types'

/** Returns a step that can be published. */
export function createStepFixture({ order = 1, ...fields } = {}) {
  return {
    ...createEmptyStep(`step-${order}`),
    order,
    title: `Step ${order}`,
    anchor: { x: order / 100, y: 0, z: 0 },
    ...fields
  }
}

/** `steps` is a step count, or the fields to override in each step. */
export function createDraftFixture({ steps = 3, ...fields } = {}) {
  const stepFields = Array.isArray(steps) ? steps : Array.from({ length: steps })
  return {
    ...createEmptyDraft('Replace the seal'),
    steps: stepFields.map((step, index) => createStepFixture({ order: index + 1, ...step })),
    ...fields
  }
}

export function createKeyframeFixture(mediaKey = 'org/user/keyframe/close-up.jpg') {
  return { mediaKey, pose: IDENTITY_POSE, verticalFovDeg: 60, width: 1280, height: 960 }
}
