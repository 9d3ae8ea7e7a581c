import { getRangeParams } from '@/lib/handoffs/getRangeParams'
import { i18n } from '@/lib/i18n/i18n'
import { formatReading } from '@/lib/jobs/run/formatReading'
import type { JobEvent, JobLogEntry } from '@domain/jobs/events'
import { getParticipantName, type JobRecord } from '@domain/jobs/jobDocument'
import { findStep } from '@domain/jobs/selectors'
import type { Job } from '@domain/jobs/types'

type StepEvent = Extract<JobEvent, { stepId: string }>
type HandoffEvent = Extract<JobEvent, { offer: object }>

const t = i18n.getFixedT(null, 'messages', 'events')

function getName(job: Job, userId: string): string {
  return getParticipantName(job, userId) ?? t('unknownUser')
}

function describeStepEvent(event: StepEvent, { job, state }: JobRecord): string {
  const name = getName(job, event.actorId)
  const step = findStep(state, event.stepId)
  if (!step) return t('unreadable', { name })

  const params = { name, order: step.order }
  switch (event.type) {
    case 'stepStarted':
    case 'stepCompleted':
      return t(event.type, params)
    case 'stepSkipped':
    case 'stepReopened':
      return t(event.type, { ...params, reason: event.reason })
    case 'evidenceAdded':
      return t(`evidenceAdded.${event.evidence.kind}`, params)
    case 'readingRecorded':
      return t(event.type, {
        ...params,
        reading: formatReading(event.value, step.reading?.unit ?? '').trim()
      })
  }
}

function describeHandoffEvent(event: HandoffEvent, job: Job): string {
  const { offer } = event
  const params = {
    ...getRangeParams(offer),
    sender: getName(job, offer.fromId),
    receiver: getName(job, offer.toId)
  }
  if (event.type === 'handoffOffered' && event.note !== '') {
    return t('handoffOfferedWithNote', { ...params, note: event.note })
  }
  return t(event.type, params)
}

/** One sentence for what the entry's actor did, without its time or outcome. */
export function describeLogEntry(
  { event, actorId }: Pick<JobLogEntry, 'event' | 'actorId'>,
  record: JobRecord
): string {
  const { job } = record
  const name = getName(job, actorId)
  if (!event) return t('unreadable', { name })
  if ('offer' in event) return describeHandoffEvent(event, job)

  switch (event.type) {
    case 'jobAccepted':
    case 'jobEdited':
    case 'jobPaused':
    case 'jobResumed':
    case 'jobSignedOff':
      return t(event.type, { name })
    case 'jobAssigned':
      return t(event.type, { name, assignee: getName(job, event.assigneeId) })
    case 'stepsReassigned':
      return t(event.type, {
        name,
        assignee: getName(job, event.assigneeId),
        count: event.stepIds.length
      })
    case 'jobCancelled':
      return t(event.type, { name, reason: event.reason })
    case 'problemReported':
      return t(event.text === '' ? 'problemPhotographed' : event.type, { name, text: event.text })
    default:
      return describeStepEvent(event, record)
  }
}
