import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon'
import TaskDaily01Icon from '@hugeicons/core-free-icons/TaskDaily01Icon'
import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds'

import { i18n } from '@/lib/i18n/i18n'
import type { JobWork } from '@/lib/jobs/offline/jobWork'
import { formatReading } from '@/lib/jobs/run/formatReading'
import { formatDuration } from '@/lib/time/formatTime'
import type { Paragraph } from '@/lib/voice/voiceScope'
import { calculateWorkingMs, isReadingOutOfLimits } from '@domain/jobs/selectors'
import type { StepState } from '@domain/jobs/types'

import type { HudTextContent } from './hudContent'

/** What a signer must know about a step that did not go as written. */
function describeException(step: StepState): Paragraph[] {
  const t = i18n.getFixedT(null, 'handsFree')
  const { order, status, skipReason, reading, readingValue } = step
  if (status === 'skipped') {
    return [{ text: t('summary.skippedStep', { order, reason: skipReason }), color: 'caution' }]
  }
  if (!reading || readingValue === null || !isReadingOutOfLimits(reading, readingValue)) return []
  const readingText = formatReading(readingValue, reading.unit)
  return [{ text: t('summary.outOfLimits', { order, reading: readingText }), color: 'danger' }]
}

function describeClosure({ state, isSignOffPending }: JobWork): Paragraph[] {
  const t = i18n.getFixedT(null, 'jobRun')
  if (state.status === 'cancelled')
    return [{ text: t('inactive.cancelled.title'), variant: 'strong', color: 'danger' }]
  if (state.status !== 'done') return []
  if (!isSignOffPending)
    return [{ text: t('summary.signedOff'), variant: 'strong', color: 'success' }]
  return [
    { text: t('summary.waitingToSync'), variant: 'strong', color: 'info' },
    { text: t('summary.waitingToSyncMessage') }
  ]
}

export function createSummaryPage(work: JobWork, nowMs: number): HudTextContent {
  const { job, state } = work
  const figures = {
    doneCount: state.steps.filter(({ status }) => status === 'done').length,
    stepCount: state.steps.length,
    duration: formatDuration(millisecondsToSeconds(calculateWorkingMs(state, nowMs)))
  }
  return {
    type: 'page',
    key: `summary/${state.status}`,
    heading: i18n.t('jobRun:summary.title'),
    icon: state.status === 'done' ? CheckmarkCircle02Icon : TaskDaily01Icon,
    tone: state.status === 'done' ? 'success' : undefined,
    paragraphs: [
      ...describeClosure(work),
      { text: job.procedureTitle, variant: 'title' },
      { text: i18n.t('handsFree:summary.figures', figures) },
      ...state.steps.flatMap(describeException)
    ]
  }
}
