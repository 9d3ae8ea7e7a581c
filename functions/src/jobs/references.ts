import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore'

import type { JobLogEntry } from '@domain/jobs/events'
import type { Evidence, Job, JobState, StepRun } from '@domain/jobs/types'
import { getCollection } from '@functions/common/documents'

export function getJobsCollection(firestore: Firestore): CollectionReference<Job> {
  return getCollection(firestore, 'jobs')
}

export function getJobStateReference(
  firestore: Firestore,
  jobId: string
): DocumentReference<JobState> {
  return getCollection<JobState>(firestore, `jobs/${jobId}/state`).doc('current')
}

export function getStepRunsCollection(
  firestore: Firestore,
  jobId: string
): CollectionReference<StepRun> {
  return getCollection(firestore, `jobs/${jobId}/stepRuns`)
}

export function getJobLogCollection(
  firestore: Firestore,
  jobId: string
): CollectionReference<JobLogEntry> {
  return getCollection(firestore, `jobs/${jobId}/events`)
}

export function getEvidenceCollection(firestore: Firestore): CollectionReference<Evidence> {
  return getCollection(firestore, 'evidence')
}
