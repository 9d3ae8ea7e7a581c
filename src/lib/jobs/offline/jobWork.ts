import { applyPendingEvents, omitLoggedEvents } from '@domain/jobs/applyPendingEvents'
import { createEvidence } from '@domain/jobs/documents'
import type { WorkEvent, WorkEventPayload } from '@domain/jobs/events'
import { applyDecisionToJob, type JobRecord } from '@domain/jobs/jobDocument'
import type { Evidence, Job, JobState } from '@domain/jobs/types'

import type { JobDocuments } from './jobsStore'

export interface JobEvidence extends Evidence {
  /** True until the server has acknowledged it. Its file uploads separately. */
  isPending: boolean
}

/** `job` and `state` have the user's pending events applied. */
interface LocalJobRecord extends JobRecord {
  pendingEventCount: number
  /** The job is done on this device, but the server has not acknowledged the sign-off. */
  isSignOffPending: boolean
}

export interface MyJob extends Omit<LocalJobRecord, 'state'> {
  /** Null until it has been downloaded. */
  state: JobState | null
}

export interface JobWork extends LocalJobRecord, Pick<JobDocuments, 'version' | 'equipment'> {
  /** Everyone's applied evidence and the user's pending evidence, oldest first. */
  evidence: JobEvidence[]
  rejectedEvidence: Evidence[]
}

/** Names a job's queued items. */
export function getJobTitle({ tagCode, procedureTitle }: Job): string {
  return `${tagCode} · ${procedureTitle}`
}

export function getEventMediaKey(event: WorkEventPayload): string | null {
  if (event.type === 'problemReported') return event.photoKey
  if (event.type !== 'evidenceAdded' || event.evidence.kind === 'note') return null
  return event.evidence.fileKey
}

export function createLocalJobRecord(record: JobRecord, queuedEvents: WorkEvent[]): LocalJobRecord {
  const state = applyPendingEvents(record.state, queuedEvents)
  return {
    job: applyDecisionToJob(record.job, { state, entries: [] }),
    state,
    pendingEventCount: omitLoggedEvents(record.state, queuedEvents).length,
    isSignOffPending: state.status === 'done' && record.state.status !== 'done'
  }
}

function listEvidence({ state, evidence }: JobDocuments, queuedEvents: WorkEvent[]): JobEvidence[] {
  const storedIds = new Set(evidence.map(({ id }) => id))
  const appliedEvidence = evidence.filter(({ rejectionReason }) => rejectionReason === null)
  const pendingEvidence = queuedEvents
    .flatMap((event) => (event.type === 'evidenceAdded' ? createEvidence(state, event) : []))
    .filter(({ id }) => !storedIds.has(id))
  return [
    ...appliedEvidence
      .sort((first, second) => first.takenAt - second.takenAt)
      .map((item) => ({ ...item, isPending: false })),
    ...pendingEvidence.map((item) => ({ ...item, isPending: true }))
  ]
}

export function createJobWork(documents: JobDocuments, queuedEvents: WorkEvent[]): JobWork {
  return {
    ...createLocalJobRecord(documents, queuedEvents),
    version: documents.version,
    equipment: documents.equipment,
    evidence: listEvidence(documents, queuedEvents),
    rejectedEvidence: documents.evidence.filter(({ rejectionReason }) => rejectionReason !== null)
  }
}
