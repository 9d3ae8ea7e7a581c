import { i18n } from '@/lib/i18n/i18n'
import { formatDue } from '@/lib/jobs/formatDue'
import type { AttentionReason, Job } from '@domain/jobs/types'

export const ATTENTION_KINDS = ['flagged', 'overdue'] as const
export type AttentionKind = (typeof ATTENTION_KINDS)[number]

export interface AttentionEntry {
  job: Job
  kind: AttentionKind
}

/** Flagged jobs come first, but each kind keeps half of `maxCount` if it can fill that. */
export function selectAttentionEntries(
  { flagged, overdue }: Record<AttentionKind, Job[]>,
  maxCount: number
): AttentionEntry[] {
  const flaggedCount = Math.max(Math.ceil(maxCount / 2), maxCount - overdue.length)
  return [
    ...flagged.slice(0, flaggedCount).map((job): AttentionEntry => ({ job, kind: 'flagged' })),
    ...overdue.map((job): AttentionEntry => ({ job, kind: 'overdue' }))
  ].slice(0, maxCount)
}

/** For example "Overdue by 2 h" or "Problem reported and 1 more". */
export function describeAttention(
  { job, kind }: AttentionEntry,
  nowMs: number
): { reason: AttentionReason | 'overdue'; title: string } {
  const reason = job.attentionItems.at(-1)?.reason
  if (kind === 'overdue' || !reason) return { reason: 'overdue', title: formatDue(job, nowMs) }

  const title = i18n.t(`jobs:attention.${reason}`)
  const count = job.attentionItems.length - 1
  if (count === 0) return { reason, title }
  return { reason, title: i18n.t('dashboard:attention.severalReasons', { reason: title, count }) }
}
