import { secondsInMinute } from 'date-fns/constants'

import { i18n } from '@/lib/i18n/i18n'
import type jobHistory from '@/lib/i18n/locales/en/jobHistory.json'
import { formatAssigneeNames } from '@/lib/jobs/history/describeJob'
import { describeReading } from '@/lib/jobs/history/describeStep'
import { formatSiteTime } from '@domain/common/siteTime'
import { getJobReference } from '@domain/jobs/export/jobReference'
import type { CsvCell } from '@domain/jobs/export/serializeCsv'
import { getParticipantName, type JobRecord } from '@domain/jobs/jobDocument'
import type { Evidence, Job, JobState, StepState } from '@domain/jobs/types'

interface RowSource extends JobRecord {
  /** The job's applied notes, oldest first. */
  notes: Evidence[]
}

type Column = [name: keyof typeof jobHistory.csv.columns, getCell: (source: RowSource) => CsvCell]

const t = i18n.getFixedT(null, ['jobHistory', 'jobs'])

/** Site time as `YYYY-MM-DD HH:mm`, which spreadsheets read as a date in every locale. */
function formatTime(job: Job, timeMs: number | null): string | null {
  return timeMs === null ? null : formatSiteTime(timeMs, job.siteTimeZone).replace('T', ' ')
}

function getWorkingMinutes({ workingDurationSec }: Job): number | null {
  return workingDurationSec === null ? null : Math.round(workingDurationSec / secondsInMinute)
}

/** One line for each text of each step, prefixed with the step's order. */
function joinStepLines(
  { steps }: JobState,
  listTexts: (step: StepState) => (string | null)[]
): string {
  const lines = steps.flatMap((step) =>
    listTexts(step)
      .filter((text) => text !== null)
      .map((text) => t('csv.stepLine', { order: step.order, text }))
  )
  return lines.join('\n')
}

function formatStepReading(step: StepState): string | null {
  const reading = describeReading(step)
  return reading && [reading.title, reading.message].filter(Boolean).join(' · ')
}

function formatStepNotes({ state, notes }: RowSource): string {
  return joinStepLines(state, ({ stepId }) =>
    notes.filter(({ stepRunId }) => stepRunId === stepId).map(({ text }) => text)
  )
}

const COLUMNS: Column[] = [
  ['reference', ({ job }) => getJobReference(job)],
  ['status', ({ job }) => t(`jobs:status.${job.status}`)],
  ['procedure', ({ job }) => job.procedureTitle],
  ['version', ({ job }) => job.procedureVersion],
  ['site', ({ job }) => job.siteName],
  ['equipment', ({ job }) => job.equipmentName],
  ['tagCode', ({ job }) => job.tagCode],
  ['priority', ({ job }) => t(`jobs:priority.${job.priority}`)],
  ['timeZone', ({ job }) => job.siteTimeZone],
  ['createdAt', ({ job }) => formatTime(job, job.createdAt)],
  ['dueAt', ({ job }) => formatTime(job, job.dueAt)],
  ['startedAt', ({ job }) => formatTime(job, job.startedAt)],
  ['closedAt', ({ job }) => formatTime(job, job.closedAt)],
  ['workingMinutes', ({ job }) => getWorkingMinutes(job)],
  ['createdBy', ({ job }) => getParticipantName(job, job.createdBy)],
  ['people', ({ job }) => formatAssigneeNames(job)],
  ['signedOffBy', ({ job }) => getParticipantName(job, job.signedOffBy)],
  ['cancelledBy', ({ job }) => getParticipantName(job, job.cancelledBy)],
  ['stepCount', ({ job }) => job.stepCount],
  ['doneCount', ({ job }) => job.finishedStepCount - job.skippedStepCount],
  ['skippedCount', ({ job }) => job.skippedStepCount],
  ['evidenceCount', ({ job }) => job.evidenceCount],
  ['problemCount', ({ job }) => job.problemCount],
  ['helpCallCount', ({ job }) => job.helpCallCount],
  ['notAppliedCount', ({ job }) => job.notAppliedCount],
  ['readings', ({ state }) => joinStepLines(state, (step) => [formatStepReading(step)])],
  ['skipReasons', ({ state }) => joinStepLines(state, (step) => [step.skipReason])],
  ['stepNotes', formatStepNotes],
  ['note', ({ job }) => job.note],
  ['cancelReason', ({ job }) => job.cancelReason]
]

export function createHeaderRow(): CsvCell[] {
  return COLUMNS.map(([name]) => t(`csv.columns.${name}`))
}

export function createJobRow(source: RowSource): CsvCell[] {
  return COLUMNS.map(([, getCell]) => getCell(source))
}
