import { randomUUID } from 'node:crypto'

import { createFakePushSender } from '@dev/functions/fakePushSender'
import { offerHandoffCallable } from '@domain/handoffs/callables'
import { createJobCallable, submitJobEventsCallable } from '@domain/jobs/callables'
import { createDraftFixture } from '@domain/procedures/__tests__/support/fixtures'
import { deliverPush } from '@functions/push/deliverPush'

import { createMember, server } from './members'

/** Stores `version` as the latest published version. `steps` is as for `createDraftFixture`. */
export async function storePublishedVersion({ orgId, procedureId, equipmentId }, version, steps) {
  const { firestore } = server
  const path = `procedures/${procedureId}`
  const fields = { orgId, equipmentId, version }
  await firestore
    .batch()
    .set(firestore.doc(path), { ...fields, id: procedureId, status: 'published' })
    .set(firestore.doc(`${path}/versions/${version}`), {
      ...createDraftFixture({ steps }),
      ...fields,
      procedureId
    })
    .commit()
}

/** Creates an organisation with a manager, two operators and a published procedure. */
export async function setUpProcedure({ steps = undefined } = {}) {
  const [orgId, siteId, equipmentId, procedureId] = Array.from({ length: 4 }, () => randomUUID())
  const site = { id: siteId, orgId, name: 'North plant', timeZone: 'America/Los_Angeles' }
  const equipment = {
    id: equipmentId,
    orgId,
    siteId,
    name: 'Feed pump',
    tagCode: 'P-101',
    coverMediaKey: null
  }
  const [manager, operator, teammate] = await Promise.all([
    createMember({ orgId, roles: ['manager'], displayName: 'Mara' }),
    createMember({ orgId, roles: ['operator'], displayName: 'Ana' }),
    createMember({ orgId, roles: ['operator'], displayName: 'Ben' }),
    server.firestore.doc(`sites/${siteId}`).set(site),
    server.firestore.doc(`equipment/${equipmentId}`).set(equipment),
    storePublishedVersion({ orgId, procedureId, equipmentId }, 1, steps)
  ])
  return { orgId, siteId, equipmentId, procedureId, manager, operator, teammate }
}

export function createJobRequest({ procedureId }, fields = {}) {
  return {
    jobId: randomUUID(),
    procedureId,
    assigneeId: null,
    priority: 'normal',
    dueSiteTime: null,
    note: '',
    ...fields
  }
}

/** Returns `setup` with the `jobId` of a new job. */
export async function addJob(setup, fields = {}) {
  const request = createJobRequest(setup, fields)
  await setup.manager.callFunction(createJobCallable, request)
  return { ...setup, jobId: request.jobId }
}

export async function setUpOpenJob({ steps = undefined, ...fields } = {}) {
  return addJob(await setUpProcedure({ steps }), fields)
}

/** `operator` holds every step. */
export async function setUpAssignedJob({ steps = undefined, ...fields } = {}) {
  const setup = await setUpProcedure({ steps })
  return addJob(setup, { assigneeId: setup.operator.id, ...fields })
}

export function createOfferRequest({ jobId, teammate }, fields = {}) {
  return {
    handoffId: randomUUID(),
    jobId,
    toId: teammate.id,
    fromOrder: 2,
    toOrder: 3,
    note: '',
    ...fields
  }
}

/** `operator` has offered steps 2 to 3 to `teammate`. */
export async function setUpOffer({ steps = undefined, ...fields } = {}) {
  const setup = await setUpAssignedJob({ steps })
  const offerRequest = createOfferRequest(setup, fields)
  await setup.operator.callFunction(offerHandoffCallable, offerRequest)
  return { ...setup, offerRequest, handoffId: offerRequest.handoffId }
}

export function submitEvents(member, jobId, events) {
  return member.callFunction(submitJobEventsCallable, { jobId, events })
}

export async function readQuery(query) {
  return (await query.get()).docs.map((snapshot) => snapshot.data())
}

export function readJobLog(jobId) {
  return readQuery(server.firestore.collection(`jobs/${jobId}/events`).orderBy('sequenceNumber'))
}

export function readEvidence(jobId) {
  return readQuery(server.firestore.collection('evidence').where('jobId', '==', jobId))
}

/** Delivers the organisation's queued pushes of `kind` to a fake, and returns the recipients. */
export async function listPushRecipientIds(orgId, kind) {
  const pushSender = createFakePushSender(server.firestore)
  const requests = await readQuery(
    server.firestore
      .collection('pushRequests')
      .where('orgId', '==', orgId)
      .where('kind', '==', kind)
  )
  await Promise.all(requests.map((request) => deliverPush({ ...server, pushSender }, request)))
  return pushSender.sentMessages.map(({ userId }) => userId).sort()
}

/** Resolves to `'ok'` or to the error code of `response`. */
export function getResultCode(response) {
  return response.then(
    () => 'ok',
    (error) => error.code
  )
}
