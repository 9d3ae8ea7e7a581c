import { formatSiteTime } from '@domain/common/siteTime'
import type { Job } from '@domain/jobs/types'

/**
 * Names a job by its tag code and the site time of its creation, such as `P101-20270108-090312`.
 * Unlike a running number, it needs no counter that every new job would contend for.
 */
export function getJobReference({
  tagCode,
  createdAt,
  siteTimeZone
}: Pick<Job, 'tagCode' | 'createdAt' | 'siteTimeZone'>): string {
  const assetNumber = tagCode.replace(/[^\p{L}\p{N}]/gu, '')
  const dateAndTime = formatSiteTime(createdAt, siteTimeZone).replace(/[-:]/g, '').replace('T', '-')
  const seconds = String(new Date(createdAt).getUTCSeconds()).padStart(2, '0')
  return `${assetNumber}-${dateAndTime}${seconds}`
}
