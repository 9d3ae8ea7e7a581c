import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds'

import { describeCallLog } from '@/lib/calls/describeCallLog'
import { i18n } from '@/lib/i18n/i18n'
import { describeEntry } from '@/lib/jobs/history/describeEntry'
import { describeOutcome, listJobFacts } from '@/lib/jobs/history/describeJob'
import {
  describeEvidence,
  describeReading,
  describeStepWork,
  listStepBadges
} from '@/lib/jobs/history/describeStep'
import { listRecordBadges } from '@/lib/jobs/history/exceptionBadges'
import type { JobWork } from '@/lib/jobs/offline/jobWork'
import { getRunStep, type RunStep } from '@/lib/jobs/run/runSteps'
import { formatDateTime, formatDuration } from '@/lib/time/formatTime'
import type { HelpCall } from '@domain/calls/types'
import { createEvidence } from '@domain/jobs/documents'
import type { JobLogEntry } from '@domain/jobs/events'
import { getJobReference } from '@domain/jobs/export/jobReference'
import { listLogSections } from '@domain/jobs/export/logSections'
import type {
  Report,
  ReportCallout,
  ReportFact,
  ReportSection,
  ReportStep,
  ReportTone
} from '@domain/jobs/export/types'
import { listAppliedEvents } from '@domain/jobs/jobLog'
import { calculateWorkingMs } from '@domain/jobs/selectors'
import type { Job, StepStatus } from '@domain/jobs/types'
import type { User } from '@domain/team/types'

interface ReportSource {
  work: JobWork
  /** Every entry up to `work.state`, oldest first. */
  log: JobLogEntry[]
  calls: HelpCall[]
  author: Pick<User, 'displayName' | 'orgName'>
  nowMs: number
}

const STATUS_TONES: Record<StepStatus, ReportTone> = {
  done: 'success',
  skipped: 'caution',
  pending: 'neutral'
}

const t = i18n.getFixedT(null, ['jobHistory', 'jobRun', 'calls'])

function listStepCallouts(job: Job, step: RunStep): ReportCallout[] {
  const reading = describeReading(step)
  const callouts = reading ? [reading] : []
  if (step.skipReason !== null) {
    callouts.push({
      title: t('jobRun:summary.skipReason'),
      message: step.skipReason,
      tone: 'caution'
    })
  }
  for (const evidence of step.evidence) {
    if (evidence.text === null) continue
    callouts.push({
      title: describeEvidence(job, evidence),
      message: evidence.text,
      tone: 'neutral'
    })
  }
  return callouts
}

function createReportStep(job: Job, step: RunStep): ReportStep {
  const statusBadge = { label: t(`step.status.${step.status}`), tone: STATUS_TONES[step.status] }
  return {
    order: step.order,
    title: step.title,
    instructions: step.body,
    result: describeStepWork(job, step),
    badges: [...listStepBadges(step), statusBadge],
    callouts: listStepCallouts(job, step),
    media: step.evidence.flatMap((evidence) =>
      evidence.fileKey === null
        ? []
        : { mediaKey: evidence.fileKey, caption: describeEvidence(job, evidence) }
    )
  }
}

/** Takes the evidence from the log, because the listener of `work.evidence` can lag the state. */
function createStepsSection({ work, log }: ReportSource): ReportSection {
  const { job, state } = work
  const evidence = listAppliedEvents(log).flatMap((event) =>
    event.type === 'evidenceAdded' ? { ...createEvidence(state, event), isPending: false } : []
  )
  const steps = state.steps.map(({ order }) => getRunStep({ ...work, evidence }, order))
  return {
    type: 'steps',
    title: t('sections.steps'),
    items: steps.map((step) => createReportStep(job, step))
  }
}

function createLogSections({ work, log }: ReportSource): ReportSection[] {
  return listLogSections(log).map(({ name, entries }) => ({
    type: 'entries',
    title: t(`sections.${name}`),
    items: entries.map((entry) => describeEntry(entry, work))
  }))
}

/** Omits attachments, which the earlier sections show. */
function createEventLogSection({ work, log }: ReportSource): ReportSection {
  const items = log.map((entry) => ({ ...describeEntry(entry, work), note: null, media: null }))
  return { type: 'entries', title: t('sections.log'), items }
}

function listTotals({ work: { job, state }, nowMs }: ReportSource): ReportFact[] {
  const { stepCount, finishedStepCount, skippedStepCount: skippedCount } = job
  const doneCount = finishedStepCount - skippedCount
  const workingSec = millisecondsToSeconds(calculateWorkingMs(state, nowMs))
  return [
    {
      label: t('facts.steps'),
      value: t('facts.stepsValue', { doneCount, stepCount, skippedCount })
    },
    { label: t('facts.workingTime'), value: formatDuration(workingSec) }
  ]
}

export function createJobReport(source: ReportSource): Report {
  const { work, author, nowMs } = source
  const { job } = work
  return {
    language: i18n.language,
    organisationName: author.orgName,
    documentName: t('report.name'),
    reference: getJobReference(job),
    title: job.procedureTitle,
    subtitle: `${job.equipmentName} ${job.tagCode} · ${job.siteName}`,
    outcome: describeOutcome(work),
    badges: listRecordBadges(work),
    facts: listJobFacts(work, listTotals(source)),
    sections: [
      createStepsSection(source),
      ...createLogSections(source),
      { type: 'entries', title: t('calls:log.title'), items: describeCallLog(source.calls, job) },
      createEventLogSection(source)
    ],
    closingNote: t('report.closingNote', {
      name: author.displayName,
      time: formatDateTime(nowMs, job.siteTimeZone),
      timeZone: job.siteTimeZone
    })
  }
}
