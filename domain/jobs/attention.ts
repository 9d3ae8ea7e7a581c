import type { JobLogEntry } from './events'
import { isNotAppliedWork } from './jobLog'
import { findStep, isReadingOutOfLimits } from './selectors'
import type { AttentionItem, AttentionReason, Job, JobState } from './types'

function setAttentionItems(job: Job, attentionItems: AttentionItem[]): Job {
  const times = attentionItems.map((item) => item.raisedAt)
  return { ...job, attentionItems, attentionAt: times.length > 0 ? Math.max(...times) : null }
}

export function dismissAttention(job: Job, reason: AttentionReason): Job {
  const otherItems = job.attentionItems.filter((item) => item.reason !== reason)
  return setAttentionItems(job, otherItems)
}

/** Replaces any earlier item with the same reason, which bounds the size of the job document. */
export function raiseAttention(job: Job, item: AttentionItem): Job {
  return setAttentionItems(job, [...dismissAttention(job, item.reason).attentionItems, item])
}

/** Returns the item that `entry` raises, if any. `state` is the state after the entry's batch. */
export function findAttentionItem(state: JobState, entry: JobLogEntry): AttentionItem | null {
  const { event } = entry
  const step = event && 'stepId' in event && event.stepId ? findStep(state, event.stepId) : null

  function createItem(reason: AttentionReason, detail: string | null = null): AttentionItem {
    const stepOrder = step?.order ?? null
    return { reason, raisedAt: entry.receivedAt, userId: entry.actorId, stepOrder, detail }
  }

  if (isNotAppliedWork(entry)) return createItem('work_not_applied')
  if (entry.status !== 'applied') return null
  switch (event?.type) {
    case 'problemReported':
      return createItem('problem_reported', event.text || null)
    case 'readingRecorded':
      if (!step?.reading || !isReadingOutOfLimits(step.reading, event.value)) return null
      return createItem('reading_out_of_limits', `${event.value} ${step.reading.unit}`)
    case 'stepCompleted':
    case 'stepSkipped':
      return step?.isOutOfOrder ? createItem('work_out_of_order') : null
    default:
      return null
  }
}
