import type { Site } from '@domain/equipment/types'

import type { Totals } from './totals'

/** The counters of one day in one time zone. Counters that are 0 may be absent. */
export interface DayTotals {
  /** `YYYY-MM-DD` in `timeZone`. */
  date: string
  timeZone: string
  totals: Partial<Totals>
}

/** Each of these documents exists once for a site, and once with a null `siteId` for all sites. */
export interface DatedMetrics {
  id: string
  orgId: string
  siteId: string | null
  days: DayTotals[]
}

/** The `dailyMetrics` document: one item of `days` for each time zone. */
export interface DailyMetrics extends DatedMetrics {
  date: string
}

/** The `personMetrics` document: the days of one person in one month. */
export interface PersonMetrics extends DatedMetrics {
  userId: string
  userName: string
  /** `YYYY-MM`. */
  month: string
  /** `month` and each date of `days`, to query the people who were active in a period. */
  periodKeys: string[]
  /** The sum over `days`, to query the most active people. */
  finishedStepCount: number
}

export interface StepTotals {
  /** The same in every version of the procedure. */
  stepId: string
  title: string
  totals: Partial<Totals>
}

/** The `stepMetrics` document: lifetime totals of one procedure at one site. */
export interface StepMetrics {
  id: string
  orgId: string
  siteId: string
  procedureId: string
  procedureTitle: string
  tagCode: string
  updatedAt: number
  steps: StepTotals[]
}

export interface SiteWorkload extends Pick<Site, 'id' | 'orgId'> {
  activeJobCount: number
}

/** The `siteMetrics/{siteId}` document. It repeats the site, so that a row costs one read. */
export type SiteMetrics = Site & SiteWorkload

/** What one transaction adds to each aggregate. An increment has the form of the stored document. */
export interface MetricsIncrements {
  dailyMetrics: DailyMetrics[]
  personMetrics: PersonMetrics[]
  stepMetrics: StepMetrics[]
  siteMetrics: SiteWorkload[]
}
