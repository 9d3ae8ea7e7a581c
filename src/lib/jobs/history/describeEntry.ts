import { millisecondsInMinute } from 'date-fns/constants'

import { i18n } from '@/lib/i18n/i18n'
import { describeLogEntry } from '@/lib/messages/describeLogEntry'
import { formatDateTime } from '@/lib/time/formatTime'
import { createEvidence } from '@domain/jobs/documents'
import type { JobLogEntry } from '@domain/jobs/events'
import type { ReportBadge, ReportEntry } from '@domain/jobs/export/types'
import type { JobRecord } from '@domain/jobs/jobDocument'
import { isNotAppliedWork } from '@domain/jobs/jobLog'
import type { Job } from '@domain/jobs/types'

import { describeEvidence } from './describeStep'

/** An entry that reached the server later than this also shows when it did. */
const LATE_SYNC_THRESHOLD_MS = 15 * millisecondsInMinute

const t = i18n.getFixedT(null, ['jobHistory', 'errors', 'media'])

function getOutcomeBadge(entry: JobLogEntry): ReportBadge | null {
  if (entry.status === 'applied') return null
  return isNotAppliedWork(entry)
    ? { label: t('log.notApplied'), tone: 'caution' }
    : { label: t('log.noEffect'), tone: 'neutral' }
}

function getAttachments(entry: JobLogEntry, job: Job): Pick<ReportEntry, 'note' | 'media'> {
  const { event } = entry
  if (event?.type === 'problemReported' && event.photoKey !== null) {
    return { note: null, media: { mediaKey: event.photoKey, caption: t('media:photo') } }
  }
  if (event?.type !== 'evidenceAdded') return { note: null, media: null }

  const evidence = createEvidence(entry, event)
  if (evidence.fileKey === null) return { note: evidence.text, media: null }
  return {
    note: null,
    media: { mediaKey: evidence.fileKey, caption: describeEvidence(job, evidence) }
  }
}

/** A log entry with its time, outcome and attachments, as the record and the report show it. */
export function describeEntry(entry: JobLogEntry, record: JobRecord): ReportEntry {
  const { siteTimeZone } = record.job
  const { event, receivedAt, rejectionReason } = entry
  const occurredAt = event?.occurredAt ?? receivedAt

  const details: string[] = []
  if (rejectionReason)
    details.push(t('log.reason', { reason: t(`errors:jobs.${rejectionReason}`) }))
  if (receivedAt - occurredAt > LATE_SYNC_THRESHOLD_MS) {
    details.push(t('log.synced', { time: formatDateTime(receivedAt, siteTimeZone) }))
  }
  return {
    time: formatDateTime(occurredAt, siteTimeZone),
    text: describeLogEntry(entry, record),
    badge: getOutcomeBadge(entry),
    details,
    ...getAttachments(entry, record.job)
  }
}
