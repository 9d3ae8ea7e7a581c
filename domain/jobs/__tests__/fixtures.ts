import { randomUUID } from 'node:crypto'

import { HANDOFF_TIMEOUT_MS } from '@domain/handoffs/offers'
import { applyJobEvent } from '@domain/jobs/applyJobEvent'
import { decideWorkBatch } from '@domain/jobs/decideWorkBatch'
import { applyDecisionToJob, createJobRecord } from '@domain/jobs/jobDocument'
import { createDraftFixture } from '@domain/procedures/__tests__/support/fixtures'

export const ORG_ID = 'org-1'
export const JOB_ID = 'job-1'
export const MANAGER_ID = 'manager'
export const OPERATOR_ID = 'operator-a'
export const TEAMMATE_ID = 'operator-b'
export const CREATED_AT = Date.UTC(2027, 0, 4, 8)
export const MINUTE_MS = 60_000
export const RECEIVED_AT = CREATED_AT + 60 * MINUTE_MS

const DEFAULT_PAYLOADS = {
  jobAssigned: { actorId: MANAGER_ID, assigneeId: OPERATOR_ID },
  jobEdited: { actorId: MANAGER_ID, details: { priority: 'high', dueSiteTime: null, note: '' } },
  jobCancelled: { actorId: MANAGER_ID, reason: 'No longer needed' },
  stepsReassigned: { actorId: MANAGER_ID, assigneeId: TEAMMATE_ID },
  evidenceAdded: { evidence: { kind: 'note', text: 'Seal is dry' } },
  stepSkipped: { reason: 'Not fitted' },
  stepReopened: { reason: 'Check again', isByManager: false },
  problemReported: { stepId: null, text: 'Valve is stuck', photoKey: null }
}

/** By default the actor is `OPERATOR_ID`, or `MANAGER_ID` where needed, and has seen every change. */
export function createEvent(type, fields = {}) {
  return {
    id: randomUUID(),
    type,
    actorId: OPERATOR_ID,
    occurredAt: CREATED_AT,
    seenRevision: Number.MAX_SAFE_INTEGER,
    ...DEFAULT_PAYLOADS[type],
    ...fields
  }
}

export function createStepEvent(type, order, fields = {}) {
  return createEvent(type, { stepId: `step-${order}`, ...fields })
}

export function createManagerReopenEvent(order) {
  return createStepEvent('stepReopened', order, { actorId: MANAGER_ID, isByManager: true })
}

export function createPhotoEvidence({ orgId = ORG_ID, id = OPERATOR_ID } = {}) {
  return { kind: 'photo', fileKey: `${orgId}/${id}/evidence/${randomUUID()}.jpg` }
}

/** By default `OPERATOR_ID` offers steps 2 to 3 to `TEAMMATE_ID`. */
export function createOffer(fields = {}) {
  return {
    id: randomUUID(),
    fromId: OPERATOR_ID,
    toId: TEAMMATE_ID,
    fromOrder: 2,
    toOrder: 3,
    expiresAt: CREATED_AT + HANDOFF_TIMEOUT_MS,
    ...fields
  }
}

export function createOfferEvent(offer, fields = {}) {
  return createEvent('handoffOffered', { actorId: offer.fromId, offer, note: '', ...fields })
}

/** Returns the events of an offer and its acceptance. */
export function createHandoffEvents(offerFields = {}) {
  const offer = createOffer(offerFields)
  return [createOfferEvent(offer), createEvent('handoffAccepted', { actorId: offer.toId, offer })]
}

/** Throws if an event is rejected. */
export function applyEvents(initialState, events) {
  return events.reduce((state, event) => {
    const result = applyJobEvent(state, event)
    if ('state' in result) return result.state
    throw new Error(`${event.type} was rejected: ${result.rejectionReason}`)
  }, initialState)
}

/** `steps` holds the fields that differ from the default for each step. */
export function createOpenJobRecord({ steps = undefined, ...fields } = {}) {
  return createJobRecord({
    id: JOB_ID,
    details: { priority: 'normal', dueSiteTime: null, note: '' },
    version: {
      orgId: ORG_ID,
      procedureId: 'procedure-1',
      version: 1,
      ...createDraftFixture({ steps })
    },
    equipment: { id: 'equipment-1', name: 'Feed pump', tagCode: 'P-101', coverMediaKey: null },
    site: { id: 'site-1', name: 'North plant', timeZone: 'America/Los_Angeles' },
    creator: { id: MANAGER_ID, displayName: 'Mara' },
    createdAt: CREATED_AT,
    recentDurationsSec: [],
    ...fields
  })
}

/** Returns `{ job, state }` after `OPERATOR_ID` accepted the job and `events` were applied. */
export function createJobRecordFixture({ steps = undefined, events = [] } = {}) {
  const record = createOpenJobRecord({ steps })
  const state = applyEvents(record.state, [createEvent('jobAccepted'), ...events])
  const participantNames = { [MANAGER_ID]: 'Mara', [OPERATOR_ID]: 'Ana', [TEAMMATE_ID]: 'Ben' }
  const job = applyDecisionToJob({ ...record.job, participantNames }, { state, entries: [] })
  return { job, state }
}

export function createStateFixture(options = {}) {
  return createJobRecordFixture(options).state
}

/** Returns null if `event` is applied or redundant. */
export function getRejection(state, event) {
  return applyJobEvent(state, event).rejectionReason ?? null
}

export function decideBatch(state, inputs, { callerId = OPERATOR_ID, loggedEntries = [] } = {}) {
  const roles = [callerId === MANAGER_ID ? 'manager' : 'operator']
  const caller = { id: callerId, orgId: ORG_ID, roles }
  return decideWorkBatch({ state, inputs, loggedEntries, caller, receivedAt: RECEIVED_AT })
}
