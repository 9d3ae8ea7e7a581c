import type { HandoffOffer } from '@domain/handoffs/types'
import type { Step } from '@domain/procedures/types'

import type { RejectionReason } from './errorCodes'

export const JOB_PRIORITIES = ['low', 'normal', 'high', 'urgent'] as const
export type JobPriority = (typeof JOB_PRIORITIES)[number]

/** Ascending order puts the most urgent job first. */
export const PRIORITY_RANKS: Record<JobPriority, number> = { urgent: 0, high: 1, normal: 2, low: 3 }

export type JobStatus = 'open' | 'accepted' | 'in_progress' | 'paused' | 'done' | 'cancelled'
export const ACTIVE_JOB_STATUSES: readonly JobStatus[] = ['accepted', 'in_progress', 'paused']
export const CLOSED_JOB_STATUSES: readonly JobStatus[] = ['done', 'cancelled']

export type StepStatus = 'pending' | 'done' | 'skipped'
export type EvidenceKind = 'photo' | 'video' | 'note'

export const MAX_EVIDENCE_PER_STEP = 20

/** The `dueSortAt` of a job without a due date, which sorts after every other job. */
export const NO_DUE_DATE_SORT_AT = Number.MAX_SAFE_INTEGER

export const ATTENTION_REASONS = [
  'problem_reported',
  'reading_out_of_limits',
  'work_not_applied',
  'work_out_of_order',
  'holder_deactivated',
  'call_missed'
] as const
export type AttentionReason = (typeof ATTENTION_REASONS)[number]

export interface AttentionItem {
  reason: AttentionReason
  raisedAt: number
  /** The user whom the item is about. */
  userId: string
  stepOrder: number | null
  /** The text of a problem, or a reading with its unit. */
  detail: string | null
}

export interface JobProgress {
  stepCount: number
  dangerStepCount: number
  /** Steps that are done or skipped. */
  finishedStepCount: number
  skippedStepCount: number
  doneDangerStepCount: number
  evidenceCount: number
}

/** The fields of a job that a manager enters. */
export interface JobDetails {
  priority: JobPriority
  /** Wall-clock time at the site, as `YYYY-MM-DDTHH:mm`. */
  dueSiteTime: string | null
  /** May be empty. */
  note: string
}

/** The fields of a job that derive from its details and the site's time zone. */
export interface JobSchedule {
  priorityRank: number
  dueAt: number | null
  dueSortAt: number
}

/** The fields of a job that derive from its state. */
export interface JobStateSummary extends JobProgress {
  /** Equals `JobState.revision`. */
  revision: number
  status: JobStatus
  assigneeIds: string[]
  /** The first pending step. */
  nextStep: Pick<StepState, 'order' | 'title' | 'holderId'> | null
  startedAt: number | null
  doneAt: number | null
  signedOffBy: string | null
  /** Time spent in progress; set when the job closes. */
  workingDurationSec: number | null
  cancelledBy: string | null
  cancelReason: string | null
  /** When the job became done or cancelled. */
  closedAt: number | null
}

/** The `jobs` document. Procedure, equipment and site fields are copied when it is created. */
export interface Job extends JobDetails, JobSchedule, JobStateSummary {
  id: string
  orgId: string
  procedureId: string
  procedureVersion: number
  procedureTitle: string
  equipmentId: string
  equipmentName: string
  tagCode: string
  coverMediaKey: string | null
  siteId: string
  siteName: string
  siteTimeZone: string
  searchPrefixes: string[]
  /** Median working time of the procedure's latest done jobs. */
  typicalDurationSec: number | null
  createdBy: string
  createdAt: number
  /** Display names by user id, for everyone whom the job or its log refers to. */
  participantNames: Record<string, string>
  helpCallCount: number
  problemCount: number
  notAppliedCount: number
  /** The latest undismissed item of each reason. */
  attentionItems: AttentionItem[]
  /** The latest `raisedAt` of `attentionItems`; null if there are none. */
  attentionAt: number | null
}

export interface StepState extends Pick<
  Step,
  'order' | 'title' | 'warning' | 'evidenceRequired' | 'reading'
> {
  stepId: string
  holderId: string | null
  status: StepStatus
  startedAt: number | null
  /** `doneAt` and `doneBy` are also set for a skipped step. */
  doneAt: number | null
  doneBy: string | null
  skipReason: string | null
  readingValue: number | null
  evidenceCounts: Record<EvidenceKind, number>
  /** Finished while an earlier danger step was pending after a reopening that was not yet seen. */
  isOutOfOrder: boolean
  lastReopening: StateChange | null
}

export interface JobKey {
  orgId: string
  jobId: string
}

/** Identifies who produced a revision. */
export interface StateChange {
  actorId: string
  revision: number
}

/** The `jobs/{jobId}/state/current` document: all that is read to decide an event. */
export interface JobState extends JobKey {
  createdAt: number
  /** Counts applied events; redundant and rejected events leave it unchanged. */
  revision: number
  status: JobStatus
  lastStatusChange: StateChange & { occurredAt: number }
  /** Time spent in progress up to `lastStatusChange`. */
  workedMs: number
  startedAt: number | null
  cancelReason: string | null
  assigneeIds: string[]
  /** Ordered by `order`. */
  steps: StepState[]
  /** Unanswered offers. One that has timed out stays here until the scheduled function runs. */
  offers: HandoffOffer[]
  /** By user id: the latest revision in which that user worked on or reopened a step. */
  stepChangeRevisions: Record<string, number>
  /** By user id: the revision of their latest pause or problem report. Empty unless paused. */
  pauseRevisions: Record<string, number>
  log: LogPosition
}

/** Advances with every log entry, whatever its outcome. */
export interface LogPosition {
  entryCount: number
  /** By user id: the lower bound for the `occurredAt` of that user's next event. */
  lastOccurredAt: Record<string, number>
  /** By user id: the latest submitted event that the state reflects. */
  lastWorkEventIds: Record<string, string>
}

/** The `jobs/{jobId}/stepRuns/{stepId}` document. */
export interface StepRun extends Omit<StepState, 'lastReopening'> {
  /** Equals `stepId`. */
  id: string
  orgId: string
  jobId: string
}

export interface Evidence {
  id: string
  orgId: string
  jobId: string
  /** The `evidenceAdded` event that recorded it. */
  eventId: string
  stepRunId: string
  kind: EvidenceKind
  fileKey: string | null
  text: string | null
  durationMs: number | null
  takenAt: number
  byUserId: string
  /** Set if the evidence is "Not applied". */
  rejectionReason: RejectionReason | null
}
