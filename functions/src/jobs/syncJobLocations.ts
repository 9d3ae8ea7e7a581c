import { isDeepStrictEqual } from 'node:util'

import { splitIntoBatches } from '@domain/common/batches'
import type { Equipment, Site } from '@domain/equipment/types'
import { setJobLocation } from '@domain/jobs/jobDocument'
import { isJobClosed } from '@domain/jobs/selectors'
import { ACTIVE_JOB_STATUSES } from '@domain/jobs/types'
import type { ServerDependencies } from '@functions/common/dependencies'
import { requireDocument } from '@functions/common/documents'
import { getEquipmentCollection, getSitesCollection } from '@functions/equipment/references'

import { changeExistingJob, type JobUpdate } from './commitJobChange'
import type { JobTransaction } from './jobTransaction'
import { getJobsCollection } from './references'

const MAX_CONCURRENT_TRANSACTION_COUNT = 20

/** Reads the current equipment and site, because triggers can run out of order. */
async function applyCurrentLocation(
  current: JobUpdate,
  { firestore, transaction }: JobTransaction
): Promise<JobUpdate> {
  if (isJobClosed(current.job)) return current
  const { orgId, equipmentId, startedAt } = current.job
  const equipmentReference = getEquipmentCollection(firestore).doc(equipmentId)
  const equipment = requireDocument(await transaction.get(equipmentReference), orgId)
  // A started job stays with the site in whose metrics its steps are counted.
  const siteId = startedAt === null ? equipment.siteId : current.job.siteId
  const site = requireDocument(
    await transaction.get(getSitesCollection(firestore).doc(siteId)),
    orgId
  )
  const job = setJobLocation(current.job, { equipment, site })
  return isDeepStrictEqual(job, current.job) ? current : { ...current, job }
}

/** Copies an edited equipment item or site to its unfinished jobs. It is safe to repeat. */
export async function syncJobLocations(
  dependencies: ServerDependencies,
  idField: 'equipmentId' | 'siteId',
  { id, orgId }: Pick<Equipment | Site, 'id' | 'orgId'>
): Promise<void> {
  const jobs = await getJobsCollection(dependencies.firestore)
    .where('orgId', '==', orgId)
    .where(idField, '==', id)
    .where('status', 'in', ['open', ...ACTIVE_JOB_STATUSES])
    .select()
    .get()
  for (const batch of splitIntoBatches(jobs.docs, MAX_CONCURRENT_TRANSACTION_COUNT)) {
    await Promise.all(
      batch.map(({ id: jobId }) =>
        changeExistingJob(dependencies, { orgId, jobId }, applyCurrentLocation)
      )
    )
  }
}
