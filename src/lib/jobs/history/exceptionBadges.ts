import { i18n } from '@/lib/i18n/i18n'
import type { ReportBadge } from '@domain/jobs/export/types'
import type { JobRecord } from '@domain/jobs/jobDocument'
import { isReadingOutOfLimits } from '@domain/jobs/selectors'
import type { Job } from '@domain/jobs/types'

const EXCEPTION_TONES = {
  outOfLimits: 'caution',
  skipped: 'caution',
  problems: 'caution',
  notApplied: 'caution',
  calls: 'info',
  reopened: 'info'
} as const

/** Returns no badge if `count` is zero. */
function createBadges(name: keyof typeof EXCEPTION_TONES, count: number): ReportBadge[] {
  if (count === 0) return []
  return [
    { label: i18n.t(`jobHistory:exceptions.${name}`, { count }), tone: EXCEPTION_TONES[name] }
  ]
}

/** The exceptions that the job document counts, so that a list needs no further read. */
export function listJobBadges(job: Job): ReportBadge[] {
  return [
    ...createBadges('skipped', job.skippedStepCount),
    ...createBadges('problems', job.problemCount),
    ...createBadges('notApplied', job.notAppliedCount),
    ...createBadges('calls', job.helpCallCount)
  ]
}

export function listRecordBadges({ job, state: { steps } }: JobRecord): ReportBadge[] {
  const outOfLimitsSteps = steps.filter((step) =>
    isReadingOutOfLimits(step.reading, step.readingValue)
  )
  const reopenedSteps = steps.filter((step) => step.lastReopening !== null)
  return [
    ...createBadges('outOfLimits', outOfLimitsSteps.length),
    ...listJobBadges(job),
    ...createBadges('reopened', reopenedSteps.length)
  ]
}
