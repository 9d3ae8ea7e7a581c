import type { Totals } from './totals'

/** The `dailyMetrics` document. Its maps hold only the counters that have ever changed. */
export interface DailyMetrics {
  id: string
  orgId: string
  /** Null in the document that covers every site. */
  siteId: string | null
  /** `YYYY-MM-DD` in the time zone of each site. */
  date: string
  /** By site id, then by user id. */
  totals: Record<string, Record<string, Partial<Totals>>>
  /** Display names by user id. */
  userNames: Record<string, string>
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
  /** By step id, which is the same in every version of the procedure. */
  steps: Record<string, { title: string; totals: Partial<Totals> }>
}

export interface SiteCounts {
  activeJobCount: number
  /** Jobs with at least one attention item. */
  flaggedJobCount: number
}

/** The `siteMetrics/{siteId}` document: the current workload of a site. */
export interface SiteMetrics extends SiteCounts {
  orgId: string
  siteId: string
  /** By job id, for unfinished jobs. A job becomes overdue without a write, so no counter can do. */
  dueTimes?: Record<string, number>
}
