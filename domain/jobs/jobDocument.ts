import { createSearchPrefixes } from '@domain/common/search'
import { parseSiteTime } from '@domain/common/siteTime'
import type { Equipment, Site } from '@domain/equipment/types'
import type { ProcedureVersion } from '@domain/procedures/types'
import type { User } from '@domain/team/types'

import { findAttentionItem, raiseAttention } from './attention'
import { createJobState } from './createJobState'
import { isNotAppliedWork, type JobDecision, listAppliedEvents } from './jobLog'
import { calculateProgress, isJobClosed, isStepPending } from './selectors'
import {
  type Job,
  type JobDetails,
  type JobSchedule,
  type JobState,
  type JobStateSummary,
  NO_DUE_DATE_SORT_AT,
  PRIORITY_RANKS
} from './types'

export interface JobRecord {
  job: Job
  state: JobState
}

type Participant = Pick<User, 'id' | 'displayName'>

interface JobLocation {
  equipment: Equipment
  site: Site
}

type LocationFields = Pick<
  Job,
  | 'equipmentName'
  | 'tagCode'
  | 'coverMediaKey'
  | 'siteId'
  | 'siteName'
  | 'siteTimeZone'
  | 'searchPrefixes'
>

interface NewJob extends JobLocation {
  id: string
  details: JobDetails
  version: ProcedureVersion
  creator: Participant
  createdAt: number
  /** The `workingDurationSec` of the procedure's latest done jobs. */
  recentDurationsSec: number[]
}

function createSchedule(details: JobDetails, siteTimeZone: string): JobSchedule {
  const dueAt =
    details.dueSiteTime === null ? null : parseSiteTime(details.dueSiteTime, siteTimeZone)
  return {
    priorityRank: PRIORITY_RANKS[details.priority],
    dueAt,
    dueSortAt: dueAt ?? NO_DUE_DATE_SORT_AT
  }
}

function createLocationFields(
  procedureTitle: string,
  { equipment, site }: JobLocation
): LocationFields {
  return {
    equipmentName: equipment.name,
    tagCode: equipment.tagCode,
    coverMediaKey: equipment.coverMediaKey,
    siteId: site.id,
    siteName: site.name,
    siteTimeZone: site.timeZone,
    searchPrefixes: createSearchPrefixes([
      procedureTitle,
      equipment.name,
      equipment.tagCode,
      site.name
    ])
  }
}

function summarizeState(state: JobState): JobStateSummary {
  const { status, lastStatusChange } = state
  const step = state.steps.find(isStepPending)
  return {
    ...calculateProgress(state),
    revision: state.revision,
    status,
    assigneeIds: state.assigneeIds,
    nextStep: step ? { order: step.order, title: step.title, holderId: step.holderId } : null,
    startedAt: state.startedAt,
    doneAt: status === 'done' ? lastStatusChange.occurredAt : null,
    signedOffBy: status === 'done' ? lastStatusChange.actorId : null,
    workingDurationSec: isJobClosed(state) ? Math.round(state.workedMs / 1000) : null,
    cancelledBy: status === 'cancelled' ? lastStatusChange.actorId : null,
    cancelReason: state.cancelReason,
    closedAt: isJobClosed(state) ? lastStatusChange.occurredAt : null
  }
}

/** Returns the lower median, which one job left running overnight does not distort. */
function calculateTypicalDurationSec(durationsSec: number[]): number | null {
  const sortedDurationsSec = [...durationsSec].sort((first, second) => first - second)
  return sortedDurationsSec[Math.floor((durationsSec.length - 1) / 2)] ?? null
}

export function createJobRecord(newJob: NewJob): JobRecord {
  const { id, details, version, equipment, site, creator, createdAt } = newJob
  const identity = { id, orgId: version.orgId, createdBy: creator.id, createdAt }
  const state = createJobState(identity, version.steps)
  const job: Job = {
    ...identity,
    ...details,
    ...createSchedule(details, site.timeZone),
    ...summarizeState(state),
    procedureId: version.procedureId,
    procedureVersion: version.version,
    procedureTitle: version.title,
    equipmentId: equipment.id,
    ...createLocationFields(version.title, { equipment, site }),
    typicalDurationSec: calculateTypicalDurationSec(newJob.recentDurationsSec),
    participantNames: { [creator.id]: creator.displayName },
    helpCallCount: 0,
    problemCount: 0,
    notAppliedCount: 0,
    attentionItems: [],
    attentionAt: null
  }
  return { job, state }
}

export function hasJobDetails(job: Job, { priority, dueSiteTime, note }: JobDetails): boolean {
  return job.priority === priority && job.dueSiteTime === dueSiteTime && job.note === note
}

export function setJobDetails(job: Job, details: JobDetails): Job {
  return { ...job, ...details, ...createSchedule(details, job.siteTimeZone) }
}

/** The due date keeps its wall-clock time if the site's time zone changes. */
export function setJobLocation(job: Job, location: JobLocation): Job {
  return {
    ...job,
    ...createLocationFields(job.procedureTitle, location),
    ...createSchedule(job, location.site.timeZone)
  }
}

/** Keeps a name that is already recorded, so that a later rename does not alter the record. */
export function addParticipant(job: Job, user: Participant): Job {
  if (user.id in job.participantNames) return job
  return { ...job, participantNames: { ...job.participantNames, [user.id]: user.displayName } }
}

export function getParticipantName(job: Job, userId: string | null): string | null {
  return userId === null ? null : (job.participantNames[userId] ?? null)
}

/** Returns `job` with every field that derives from the state or the log brought up to date. */
export function applyDecisionToJob(job: Job, { state, entries }: JobDecision): Job {
  const problems = listAppliedEvents(entries).filter(({ type }) => type === 'problemReported')
  const attentionItems = entries.flatMap((entry) => findAttentionItem(state, entry) ?? [])
  return {
    ...attentionItems.reduce(raiseAttention, job),
    ...summarizeState(state),
    problemCount: job.problemCount + problems.length,
    notAppliedCount: job.notAppliedCount + entries.filter(isNotAppliedWork).length
  }
}
