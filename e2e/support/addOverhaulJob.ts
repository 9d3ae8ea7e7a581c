import { randomUUID } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import { millisecondsInMinute } from 'date-fns/constants'

import { getSeedAssetPath } from '@dev/seed/assets/seedAssets'
import { addOffer } from '@dev/seed/builders/handoffs'
import { addJob, workOnJob } from '@dev/seed/builders/jobs'
import { uploadBytes, uploadImage } from '@dev/seed/builders/media'
import { addPublishedProcedure } from '@dev/seed/builders/procedures'
import { BOLT_CHECK, ISOLATOR_TEST, WALK_ROUND } from '@dev/seed/procedures/inspections'
import { PUMP_SERVICE } from '@dev/seed/procedures/pumpService'
import { SEAL_REPLACEMENT } from '@dev/seed/procedures/sealReplacement'
import { acceptHandoffCallable } from '@domain/handoffs/callables'
import { submitJobEventsCallable } from '@domain/jobs/callables'
import { createMediaKey, getThumbnailKey } from '@domain/media/mediaKey'

export const OVERHAUL = {
  title: 'Annual pump overhaul',
  steps: [WALK_ROUND, BOLT_CHECK, PUMP_SERVICE, SEAL_REPLACEMENT, ISOLATOR_TEST].flatMap(
    ({ steps }) => steps
  )
}

function createEvidenceKey(organisation, uploader, contentType) {
  const owner = { orgId: organisation.id, uploaderId: uploader.id }
  return createMediaKey({ ...owner, purpose: 'evidence', fileId: randomUUID(), contentType })
}

async function uploadVideo(organisation, uploader) {
  const fileKey = createEvidenceKey(organisation, uploader, 'video/mp4')
  const thumbnail = await readFile(getSeedAssetPath('part-motor-thumbnail.jpg'))
  await uploadBytes(uploader, getThumbnailKey(fileKey), thumbnail)
  await uploadBytes(uploader, fileKey, await readFile('dev/public/sample-clip.mp4'))
  return { kind: 'video', fileKey, durationMs: 4000 }
}

/** Adds a done job of 25 steps whose record has every section, and returns its id. */
export async function addOverhaulJob(organisation, equipmentId) {
  const { manager, operator, secondOperator } = organisation.members
  const { firestore, getNowMs } = organisation.server
  const procedureId = await addPublishedProcedure(organisation, { equipmentId, template: OVERHAUL })
  const note = 'Permit 2291 is at the control room. The standby pump runs until 16:00.'
  const jobId = await addJob(organisation, { procedureId, assigneeId: operator.id, note })

  async function submitEvent(actor, order, payload) {
    const { steps, revision } = (await firestore.doc(`jobs/${jobId}/state/current`).get()).data()
    const metadata = { id: randomUUID(), occurredAt: getNowMs(), seenRevision: revision }
    const stepFields = order === null ? {} : { stepId: steps[order - 1].stepId }
    const event = { ...payload, ...metadata, ...stepFields, actorId: actor.id }
    await actor.callFunction(submitJobEventsCallable, { jobId, events: [event] })
    organisation.clock.offsetMs += millisecondsInMinute
  }

  function addEvidence(actor, order, evidence) {
    return submitEvent(actor, order, { type: 'evidenceAdded', evidence })
  }

  function finishSteps(worker, options) {
    const getStepDurationMs = ({ order }) => (2 + (order % 4)) * millisecondsInMinute
    return workOnJob(organisation, { jobId, worker, getStepDurationMs, ...options })
  }

  function uploadPhoto(fileName) {
    return uploadImage(organisation, { uploader: operator, purpose: 'evidence', fileName })
  }

  await finishSteps(operator, { toOrder: 2 })
  const reason = 'Measure at the drive end, please.'
  await submitEvent(manager, 2, { type: 'stepReopened', reason, isByManager: true })
  await submitEvent(operator, 2, { type: 'readingRecorded', value: 91 })
  await submitEvent(operator, 2, { type: 'stepCompleted' })
  const photoKey = await uploadPhoto('part-suctionFlange.jpg')
  const text = 'The flange gasket is weeping.'
  await submitEvent(operator, 3, { type: 'problemReported', text, photoKey })
  await submitEvent(operator, null, { type: 'jobResumed' })
  const pendingFileKey = createEvidenceKey(organisation, operator, 'image/jpeg')
  await addEvidence(operator, 3, { kind: 'photo', fileKey: pendingFileKey })
  await finishSteps(operator, { toOrder: 5, skippedOrder: 4 })
  await addEvidence(operator, 6, await uploadVideo(organisation, operator))
  await finishSteps(operator, { toOrder: 12 })

  const offer = { toId: secondOperator.id, fromOrder: 13, toOrder: 25, note: 'End of my shift.' }
  const handoffId = await addOffer(operator, { jobId, ...offer })
  await secondOperator.callFunction(acceptHandoffCallable, { handoffId })
  await addEvidence(operator, 13, {
    kind: 'photo',
    fileKey: await uploadPhoto('part-isolator.jpg')
  })
  await addEvidence(operator, 13, { kind: 'note', text: 'My padlock is number 14.' })
  await finishSteps(secondOperator, { isSignedOff: true })
  return jobId
}
