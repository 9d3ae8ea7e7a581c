import type { Firestore, Unsubscribe } from 'firebase/firestore'

import { getDocument } from '@/lib/query/documents'
import { listenToQuery, listenToRequiredDocument, type Observer } from '@/lib/query/listeners'
import { createOrganisationQuery } from '@/lib/query/organisationQuery'
import { DomainError } from '@domain/common/errors'
import { idSchema } from '@domain/common/schemas'
import { ACTIVE_JOB_STATUSES, type Evidence, type Job } from '@domain/jobs/types'
import type { User } from '@domain/team/types'

import type { CachedJob, JobDocuments } from './jobsStore'

export function listenToActiveJobs(
  firestore: Firestore,
  { id, orgId }: Pick<User, 'id' | 'orgId'>,
  observer: Observer<Job[]>
): Unsubscribe {
  const query = createOrganisationQuery<Job>(firestore, orgId, {
    collectionPath: 'jobs',
    filters: [
      ['assigneeIds', 'array-contains', id],
      ['status', 'in', ACTIVE_JOB_STATUSES]
    ]
  })
  return listenToQuery(query, observer)
}

function listenToJobDocument<Name extends keyof JobDocuments>(
  firestore: Firestore,
  [name, collectionPath, id]: [name: Name, collectionPath: string, id: string],
  { onData, onError }: Observer<CachedJob>
): Unsubscribe {
  return listenToRequiredDocument(getDocument<JobDocuments[Name]>(firestore, collectionPath, id), {
    onData: (document) => onData({ [name]: document }),
    onError
  })
}

function listenToDependentDocuments(
  firestore: Firestore,
  job: Job,
  observer: Observer<CachedJob>
): Unsubscribe[] {
  const versionsPath = `procedures/${job.procedureId}/versions`
  const evidenceQuery = createOrganisationQuery<Evidence>(firestore, job.orgId, {
    collectionPath: 'evidence',
    filters: [['jobId', '==', job.id]]
  })
  return [
    listenToJobDocument(firestore, ['state', `jobs/${job.id}/state`, 'current'], observer),
    listenToJobDocument(firestore, ['version', versionsPath, `${job.procedureVersion}`], observer),
    listenToJobDocument(firestore, ['equipment', 'equipment', job.equipmentId], observer),
    listenToQuery(evidenceQuery, {
      onData: (evidence) => observer.onData({ evidence }),
      onError: observer.onError
    })
  ]
}

/** Reports each document of a job as it arrives. Firestore shares identical listeners. */
export function listenToJob(
  firestore: Firestore,
  jobId: string,
  observer: Observer<CachedJob>
): Unsubscribe {
  if (idSchema.required().validate(jobId).error) {
    observer.onError(new DomainError('common.not_found', `jobId (${jobId}) is not an id`))
    return () => undefined
  }
  let dependentSubscriptions: Unsubscribe[] | undefined
  const unsubscribeJob = listenToJobDocument(firestore, ['job', 'jobs', jobId], {
    onData({ job }) {
      observer.onData({ job })
      if (job) dependentSubscriptions ??= listenToDependentDocuments(firestore, job, observer)
    },
    onError: observer.onError
  })
  return () => {
    unsubscribeJob()
    for (const unsubscribe of dependentSubscriptions ?? []) unsubscribe()
  }
}
