import type { LoadedPages } from '@/lib/query/listenToPages'
import type { Job } from '@domain/jobs/types'

import { compareJobs } from './boardQuery'

export interface BoardRow {
  id: string
  job: Job
  /** False once the job has left the board. The row then only reserves its space. */
  isOpen: boolean
}

function createRow(job: Job): BoardRow {
  return { id: job.id, job, isOpen: true }
}

/** A job that a new one pushes off the last loaded page is missing, but may still be open. */
function isBeyondLoadedPages(job: Job, { items, hasNextPage }: LoadedPages<Job>): boolean {
  const lastJob = items.at(-1)
  return hasNextPage && lastJob !== undefined && compareJobs(job, lastJob) > 0
}

/**
 * Updates `rows` from `pages` without changing the index of any row. A new job is appended if it
 * sorts after every listed job, and is otherwise omitted until the caller starts from no rows.
 */
export function mergeRows(rows: BoardRow[], pages: LoadedPages<Job>): BoardRow[] {
  const jobsById = new Map(pages.items.map((job) => [job.id, job]))
  const updatedRows = rows.map((row) => {
    const job = jobsById.get(row.id)
    if (job) return createRow(job)
    return isBeyondLoadedPages(row.job, pages) ? row : { ...row, isOpen: false }
  })

  const rowIds = new Set(rows.map((row) => row.id))
  const lastListedIndex = pages.items.map((job) => rowIds.has(job.id)).lastIndexOf(true)
  return [...updatedRows, ...pages.items.slice(lastListedIndex + 1).map(createRow)]
}

export function countOmittedJobs(rows: BoardRow[], jobs: Job[]): number {
  const rowIds = new Set(rows.map((row) => row.id))
  return jobs.filter((job) => !rowIds.has(job.id)).length
}

export function areRowsOutdated(rows: BoardRow[], jobs: Job[]): boolean {
  return rows.some((row) => !row.isOpen) || jobs.some((job, index) => rows[index]?.id !== job.id)
}
