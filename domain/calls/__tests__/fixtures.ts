import { CREATED_AT, createJobRecordFixture, OPERATOR_ID } from '@domain/jobs/__tests__/fixtures'

import { createHelpCall } from '../createHelpCall'
import { answerCall } from '../transitions'

export const STARTED_AT = CREATED_AT
export const CALLER = { id: OPERATOR_ID, displayName: 'Ana' }
export const EXPERT = { id: 'expert', displayName: 'Eva' }
export const VIEWER = { id: 'viewer', displayName: 'Mara' }

export function createRingingCall() {
  return createHelpCall(createJobRecordFixture(), {
    id: 'call-1',
    caller: CALLER,
    stepOrder: 1,
    onlineExpertIds: [EXPERT.id],
    startedAt: STARTED_AT
  })
}

export function createActiveCall() {
  return answerCall(createRingingCall(), EXPERT, STARTED_AT)
}

export function createStrokeFixture(fields = {}) {
  return {
    id: 'stroke-1',
    authorRole: 'expert',
    type: 'stroke',
    x: 0.25,
    y: 0.5,
    coordinates: [0.75, 0.5],
    frameId: null,
    ...fields
  }
}

export function createMarkerFixture() {
  return { id: 'marker-1', authorRole: 'expert', type: 'marker', x: 0.4, y: -0.2, z: 0.3 }
}
