import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds'

import { i18n } from '@/lib/i18n/i18n'
import { formatStepTime } from '@/lib/jobs/history/recordTime'
import { formatDuration } from '@/lib/time/formatTime'
import { sortCallsByStart } from '@domain/calls/selectors'
import type { HelpCall } from '@domain/calls/types'
import type { ReportBadge, ReportEntry } from '@domain/jobs/export/types'
import type { Job } from '@domain/jobs/types'

const t = i18n.getFixedT(null, 'calls')

function getBadge({ status, endCause }: HelpCall): ReportBadge | null {
  if (endCause === 'hung_up') return null
  if (endCause === null) return { label: t('log.badge.open'), tone: 'info' }
  return { label: t(`log.badge.${endCause}`), tone: status === 'missed' ? 'caution' : 'neutral' }
}

function describeActivity({ answeredAt, endedAt, annotations }: HelpCall): string {
  const hasDuration = answeredAt !== null && endedAt !== null
  const parts = hasDuration ? [formatDuration(millisecondsToSeconds(endedAt - answeredAt))] : []
  for (const type of ['stroke', 'marker'] as const) {
    const count = annotations.filter((annotation) => annotation.type === type).length
    if (count > 0) parts.push(t(`log.${type}Count`, { count }))
  }
  return parts.join(' · ')
}

function describeCall(call: HelpCall, job: Job): ReportEntry {
  const { callerName, expertName } = call
  const viewerNames = Object.values(call.viewerNames)
  const details = [
    t('step', { order: call.stepOrder, title: call.stepTitle }),
    describeActivity(call),
    viewerNames.length > 0 ? t('log.viewers', { names: viewerNames.join(', ') }) : ''
  ]
  return {
    time: formatStepTime(job, call.startedAt),
    text: t(expertName === null ? 'log.unanswered' : 'log.answered', { callerName, expertName }),
    badge: getBadge(call),
    details: details.filter((line) => line !== ''),
    note: null,
    media: null
  }
}

/** The call log of a job's record and report, oldest first. */
export function describeCallLog(calls: HelpCall[], job: Job): ReportEntry[] {
  return sortCallsByStart(calls).map((call) => describeCall(call, job))
}
