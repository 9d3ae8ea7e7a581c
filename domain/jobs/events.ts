import type { HandoffOffer } from '@domain/handoffs/types'

import type { RejectionReason } from './errorCodes'
import type { JobDetails, JobState } from './types'

/** The `actorId` of events that no user causes, such as the expiry of an offer. */
export const SYSTEM_ACTOR_ID = 'system'

export type EvidenceContent =
  | { kind: 'note'; text: string }
  | { kind: 'photo'; fileKey: string }
  | { kind: 'video'; fileKey: string; durationMs: number }

/** Work that a phone records, online or offline, and sends through `submitJobEvents`. */
export type WorkEventPayload =
  | { type: 'stepStarted'; stepId: string }
  | { type: 'evidenceAdded'; stepId: string; evidence: EvidenceContent }
  | { type: 'readingRecorded'; stepId: string; value: number }
  | { type: 'stepCompleted'; stepId: string }
  | { type: 'stepSkipped'; stepId: string; reason: string }
  /** The server sets `isByManager` from the caller's roles. */
  | { type: 'stepReopened'; stepId: string; reason: string; isByManager: boolean }
  | { type: 'jobPaused' }
  | { type: 'jobResumed' }
  | { type: 'problemReported'; stepId: string | null; text: string; photoKey: string | null }
  | { type: 'jobSignedOff' }

/** Online-only actions, which the server records on behalf of a callable or a schedule. */
export type ActionEventPayload =
  | { type: 'jobAccepted' }
  | { type: 'jobAssigned'; assigneeId: string }
  | { type: 'jobEdited'; details: JobDetails }
  | { type: 'stepsReassigned'; stepIds: string[]; assigneeId: string }
  | { type: 'jobCancelled'; reason: string }
  | { type: 'handoffOffered'; offer: HandoffOffer; note: string }
  | { type: 'handoffAccepted'; offer: HandoffOffer }
  | { type: 'handoffDeclined'; offer: HandoffOffer }
  | { type: 'handoffWithdrawn'; offer: HandoffOffer }
  | { type: 'handoffExpired'; offer: HandoffOffer }

export interface EventMetadata {
  id: string
  actorId: string
  /** Device time, corrected by the last known server offset. */
  occurredAt: number
}

export interface WorkEventMetadata extends EventMetadata {
  /** The `revision` of the last server state that the device had when it recorded the event. */
  seenRevision: number
}

export type WorkEvent = WorkEventPayload & WorkEventMetadata
export type ActionEvent = ActionEventPayload & EventMetadata
export type JobEvent = WorkEvent | ActionEvent
export type JobEventOf<Type extends JobEvent['type']> = Extract<JobEvent, { type: Type }>

/** A redundant event yields the same `state` object that it was applied to. */
export type JobEventResult = { state: JobState } | { rejectionReason: RejectionReason }

export type EventOutcome =
  | { status: 'applied' | 'redundant'; rejectionReason: null }
  | { status: 'rejected'; rejectionReason: RejectionReason }

/** The `jobs/{jobId}/events/{eventId}` document. */
export type JobLogEntry = EventOutcome & {
  id: string
  orgId: string
  jobId: string
  /** Starts at 1. The log is ordered by this field and never by time. */
  sequenceNumber: number
  actorId: string
  receivedAt: number
  /** Has the clamped `occurredAt`. Null if the submitted event was malformed. */
  event: JobEvent | null
  /** The submitted JSON of a malformed event, truncated. */
  malformedJson: string | null
}
