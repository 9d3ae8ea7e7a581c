import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants'

import { createSeededRandom } from '@domain/common/random'
import { formatSiteTime, parseSiteTime } from '@domain/common/siteTime'
import { acceptJobCallable } from '@domain/jobs/callables'
import type { PublishedStep } from '@domain/procedures/types'

import { addJob, workOnJob } from './builders/jobs'
import type { SeedOrganisation } from './builders/organisation'
import { type ProcedureIds, SITES } from './seedPlant'

export const HISTORY_DAY_COUNT = 60

/** Harbour station has exactly these four done jobs; the first has a skip, which gives 75%. */
const HARBOUR_JOB_DAYS_AGO = [22, 15, 8, 1]

interface DoneJob {
  procedureId: string
  timeZone: string
  daysAgo: number
  skippedOrder?: number
}

/** Runs past jobs through the real callables, with the server's clock set back. */
export async function seedHistory(
  organisation: SeedOrganisation,
  procedureIds: ProcedureIds
): Promise<void> {
  const getRandom = createSeededRandom('history')
  const { operator, secondOperator } = organisation.members
  const { riverside, bayou, harbour } = SITES
  const recurringJobs = [
    {
      procedureId: procedureIds.walkRound,
      site: riverside,
      dailyProbability: 0.6,
      skippableOrder: 4
    },
    {
      procedureId: procedureIds.service,
      site: riverside,
      dailyProbability: 0.45,
      skippableOrder: 6
    },
    { procedureId: procedureIds.seal, site: riverside, dailyProbability: 0.1 },
    {
      procedureId: procedureIds.bayouService,
      site: bayou,
      dailyProbability: 0.35,
      skippableOrder: 6
    },
    { procedureId: procedureIds.bayouIsolator, site: bayou, dailyProbability: 0.25 }
  ]

  function getStepDurationMs({ warning, evidenceRequired }: PublishedStep): number {
    const typicalMinutes = 2 + (warning === 'none' ? 0 : 3) + (evidenceRequired === 'none' ? 0 : 2)
    return Math.round(typicalMinutes * (0.6 + getRandom()) * millisecondsInMinute)
  }

  async function addDoneJob({
    procedureId,
    timeZone,
    daysAgo,
    skippedOrder
  }: DoneJob): Promise<void> {
    const siteTime = formatSiteTime(Date.now() - daysAgo * millisecondsInDay, timeZone)
    const shiftStartMs = parseSiteTime(siteTime.replace(/T.*/, 'T07:00'), timeZone)
    organisation.clock.offsetMs =
      Math.round(shiftStartMs + getRandom() * 8 * millisecondsInHour) - Date.now()

    const worker = getRandom() < 0.55 ? operator : secondOperator
    const jobId = await addJob(organisation, { procedureId })
    await worker.callFunction(acceptJobCallable, { jobId })
    await workOnJob(organisation, {
      jobId,
      worker,
      skippedOrder,
      isSignedOff: true,
      getStepDurationMs
    })
  }

  for (let daysAgo = HISTORY_DAY_COUNT; daysAgo >= 1; daysAgo--) {
    const skipProbability = 0.08 + 0.2 * (daysAgo / HISTORY_DAY_COUNT)
    for (const { procedureId, site, dailyProbability, skippableOrder } of recurringJobs) {
      if (getRandom() >= dailyProbability) continue
      const skippedOrder = getRandom() < skipProbability ? skippableOrder : undefined
      await addDoneJob({ procedureId, timeZone: site.timeZone, daysAgo, skippedOrder })
    }
  }
  for (const [index, daysAgo] of HARBOUR_JOB_DAYS_AGO.entries()) {
    await addDoneJob({
      procedureId: procedureIds.harbourWalkRound,
      timeZone: harbour.timeZone,
      daysAgo,
      skippedOrder: index === 0 ? 4 : undefined
    })
  }
}
