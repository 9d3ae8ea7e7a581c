import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants'

import { formatSiteTime } from '@domain/common/siteTime'
import { acceptJobCallable } from '@domain/jobs/callables'

import { addJob, workOnJob } from './builders/jobs'
import type { SeedOrganisation } from './builders/organisation'
import { type ProcedureIds, SITES } from './seedPlant'

/** The last full hour at the site before `hourCount` hours from now. */
function getDueSiteTime(siteName: keyof typeof SITES, hourCount: number): string {
  const siteTime = formatSiteTime(
    Date.now() + hourCount * millisecondsInHour,
    SITES[siteName].timeZone
  )
  return siteTime.replace(/\d\d$/, '00')
}

/** Creates one job in progress, one accepted job and the open jobs on the board. */
export async function seedCurrentJobs(
  organisation: SeedOrganisation,
  procedureIds: ProcedureIds
): Promise<void> {
  const { operator, secondOperator } = organisation.members
  organisation.clock.offsetMs = -20 * millisecondsInMinute

  const jobId = await addJob(organisation, {
    procedureId: procedureIds.service,
    dueSiteTime: getDueSiteTime('riverside', 3)
  })
  await operator.callFunction(acceptJobCallable, { jobId })
  await workOnJob(organisation, {
    jobId,
    worker: operator,
    toOrder: 1,
    getStepDurationMs: () => 4 * millisecondsInMinute
  })
  organisation.clock.offsetMs = 0

  const acceptedJobId = await addJob(organisation, {
    procedureId: procedureIds.bayouService,
    dueSiteTime: getDueSiteTime('bayou', 26)
  })
  await secondOperator.callFunction(acceptJobCallable, { jobId: acceptedJobId })

  await addJob(organisation, {
    procedureId: procedureIds.seal,
    priority: 'urgent',
    dueSiteTime: getDueSiteTime('riverside', 0),
    note: 'Dripping since the night shift. The new seal is in stores, bin 14.'
  })
  await addJob(organisation, {
    procedureId: procedureIds.bayouIsolator,
    priority: 'high',
    dueSiteTime: getDueSiteTime('bayou', 4)
  })
  await addJob(organisation, {
    procedureId: procedureIds.service,
    dueSiteTime: getDueSiteTime('riverside', 48)
  })
  await addJob(organisation, {
    procedureId: procedureIds.walkRound,
    dueSiteTime: getDueSiteTime('riverside', 6)
  })
  await addJob(organisation, { procedureId: procedureIds.harbourWalkRound, priority: 'low' })
}
