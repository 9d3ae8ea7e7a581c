import { randomUUID } from 'node:crypto'

import {
  createJobCallable,
  type CreateJobRequest,
  submitJobEventsCallable
} from '@domain/jobs/callables'
import type { WorkEventPayload } from '@domain/jobs/events'
import { parseMediaKey } from '@domain/media/mediaKey'
import type { PublishedStep } from '@domain/procedures/types'
import { requireDocument } from '@functions/common/documents'
import { getJobsCollection } from '@functions/jobs/references'
import { getProcedureVersionReference } from '@functions/procedures/references'

import { uploadImage } from './media'
import type { SeedAccount, SeedOrganisation } from './organisation'

export async function addJob(
  organisation: SeedOrganisation,
  job: Pick<CreateJobRequest, 'procedureId'> & Partial<CreateJobRequest>
): Promise<string> {
  const jobId = randomUUID()
  await organisation.members.manager.callFunction(createJobCallable, {
    jobId,
    priority: 'normal',
    dueSiteTime: null,
    note: '',
    assigneeId: null,
    ...job
  })
  return jobId
}

interface WorkOptions {
  jobId: string
  /** Must hold the steps. */
  worker: SeedAccount
  /** The last step to finish; defaults to the job's last step. */
  toOrder?: number
  skippedOrder?: number
  isSignedOff?: boolean
  /** Reported on the step that follows `toOrder`. */
  problemText?: string
  /** How far each step advances the organisation's clock. */
  getStepDurationMs?(step: PublishedStep): number
}

async function listCompletionPayloads(
  organisation: SeedOrganisation,
  uploader: SeedAccount,
  { id: stepId, evidenceRequired, keyframe, reading }: PublishedStep
): Promise<WorkEventPayload[]> {
  const payloads: WorkEventPayload[] = []
  if (evidenceRequired === 'photo' && keyframe) {
    const fileName = `${parseMediaKey(keyframe.mediaKey).fileId}.jpg`
    const fileKey = await uploadImage(organisation, { uploader, purpose: 'evidence', fileName })
    payloads.push({ type: 'evidenceAdded', stepId, evidence: { kind: 'photo', fileKey } })
  }
  if (evidenceRequired === 'note') {
    const text = 'Checked. No wear or leaks found.'
    payloads.push({ type: 'evidenceAdded', stepId, evidence: { kind: 'note', text } })
  }
  if (reading) {
    const value = ((reading.min ?? 0) + (reading.max ?? reading.min ?? 0)) / 2
    payloads.push({ type: 'readingRecorded', stepId, value })
  }
  return [...payloads, { type: 'stepCompleted', stepId }]
}

/** Works through a job from its first pending step, as an operator's device would. */
export async function workOnJob(
  organisation: SeedOrganisation,
  options: WorkOptions
): Promise<void> {
  const { jobId, worker, toOrder, skippedOrder, isSignedOff, problemText, getStepDurationMs } =
    options
  const { firestore, getNowMs } = organisation.server
  const job = requireDocument(await getJobsCollection(firestore).doc(jobId).get(), organisation.id)
  const version = getProcedureVersionReference(firestore, job.procedureId, job.procedureVersion)
  const { steps } = requireDocument(await version.get(), organisation.id)

  const events: object[] = []
  function recordEvent(payload: WorkEventPayload): void {
    const metadata = { id: randomUUID(), actorId: worker.id, seenRevision: job.revision }
    events.push({ ...payload, ...metadata, occurredAt: getNowMs() })
  }

  for (const step of steps.slice(job.finishedStepCount, toOrder)) {
    recordEvent({ type: 'stepStarted', stepId: step.id })
    organisation.clock.offsetMs += getStepDurationMs?.(step) ?? 0
    if (step.order === skippedOrder) {
      recordEvent({ type: 'stepSkipped', stepId: step.id, reason: 'The part is on order.' })
    } else {
      const payloads = await listCompletionPayloads(organisation, worker, step)
      payloads.forEach(recordEvent)
    }
  }
  if (problemText) {
    const stepId = steps[toOrder ?? steps.length]?.id ?? null
    recordEvent({ type: 'problemReported', stepId, text: problemText, photoKey: null })
  }
  if (isSignedOff) recordEvent({ type: 'jobSignedOff' })

  const { outcomes } = await worker.callFunction(submitJobEventsCallable, { jobId, events })
  const rejection = outcomes.find(({ status }) => status === 'rejected')
  if (rejection) throw new Error(`Job ${jobId} rejected an event: ${rejection.rejectionReason}`)
}

/** Adds a job that is assigned to `operator`, who has finished its steps up to `toOrder`. */
export async function addStartedJob(
  organisation: SeedOrganisation,
  { procedureId, toOrder = 1 }: { procedureId: string; toOrder?: number }
): Promise<string> {
  const { operator } = organisation.members
  const jobId = await addJob(organisation, { procedureId, assigneeId: operator.id })
  await workOnJob(organisation, { jobId, worker: operator, toOrder })
  return jobId
}
