import {
  type Firestore,
  getCountFromServer,
  getDocFromServer,
  limit,
  query,
  startAfter
} from 'firebase/firestore'

import { getDocument } from '@/lib/query/documents'
import { getSnapshotData } from '@/lib/query/listeners'
import { createOrganisationQuery, type QueryDescription } from '@/lib/query/organisationQuery'
import { rejectAfterTimeout } from '@/lib/time/rejectAfterTimeout'
import { DomainError } from '@domain/common/errors'
import type { CsvCell } from '@domain/jobs/export/serializeCsv'
import type { Evidence, Job, JobState } from '@domain/jobs/types'

import { fetchSnapshots, READ_TIMEOUT_MS } from './fetchSnapshots'
import { createJobRow } from './historyColumns'
import type { ProgressCallback } from './useExport'

/** The most values that a Firestore `in` filter takes, so that one query reads a page's notes. */
const PAGE_SIZE = 30

interface HistorySource {
  firestore: Firestore
  orgId: string
  description: QueryDescription<Job>
  maxJobCount: number
}

async function fetchState(firestore: Firestore, jobId: string): Promise<JobState> {
  const reference = getDocument<JobState>(firestore, `jobs/${jobId}/state`, 'current')
  const state = (await rejectAfterTimeout(getDocFromServer(reference), READ_TIMEOUT_MS)).data()
  if (!state) throw new DomainError('common.not_found', `No ${reference.path}`)
  return state
}

async function fetchPageRows(
  { firestore, orgId }: HistorySource,
  jobs: Job[]
): Promise<CsvCell[][]> {
  const notesQuery = createOrganisationQuery<Evidence>(firestore, orgId, {
    collectionPath: 'evidence',
    filters: [
      ['jobId', 'in', jobs.map(({ id }) => id)],
      ['kind', '==', 'note'],
      ['rejectionReason', '==', null]
    ]
  })
  const pageNotes = (await fetchSnapshots(notesQuery)).map(getSnapshotData)
  pageNotes.sort((first, second) => first.takenAt - second.takenAt)

  return Promise.all(
    jobs.map(async (job) => {
      const notes = pageNotes.filter(({ jobId }) => jobId === job.id)
      return createJobRow({ job, notes, state: await fetchState(firestore, job.id) })
    })
  )
}

/** Returns one row for each job. It counts first, and reads no job if there are too many. */
export async function fetchHistoryRows(
  source: HistorySource,
  reportProgress: ProgressCallback
): Promise<CsvCell[][]> {
  const { firestore, orgId, description, maxJobCount } = source
  const jobsQuery = createOrganisationQuery(firestore, orgId, description)
  const countRequest = getCountFromServer(query(jobsQuery, limit(maxJobCount + 1)))
  const jobCount = (await rejectAfterTimeout(countRequest, READ_TIMEOUT_MS)).data().count
  if (jobCount > maxJobCount) {
    const message = `The job count exceeds maxJobCount (${maxJobCount})`
    throw new DomainError('jobs.export_too_large', message, { limit: maxJobCount })
  }

  const rows: CsvCell[][] = []
  const pageQuery = query(jobsQuery, limit(PAGE_SIZE))
  let page = await fetchSnapshots(pageQuery)
  while (page.length > 0) {
    rows.push(...(await fetchPageRows(source, page.map(getSnapshotData))))
    reportProgress({ completedCount: rows.length, totalCount: Math.max(jobCount, rows.length) })
    page = await fetchSnapshots(query(pageQuery, startAfter(page.at(-1))))
  }
  return rows
}
