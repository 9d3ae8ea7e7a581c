import { DomainError } from '@domain/common/errors'
import type { SubmitJobEventsResponse } from '@domain/jobs/callables'
import { decideWorkBatch } from '@domain/jobs/decideWorkBatch'
import type { ActionEventPayload, JobLogEntry, WorkEvent } from '@domain/jobs/events'
import { decideAction, type JobDecision } from '@domain/jobs/jobLog'
import { findStep } from '@domain/jobs/selectors'
import type { JobState } from '@domain/jobs/types'

import { ReferenceModel } from './ReferenceModel'
import { ORG_ID, STEPS, USER_IDS } from './scenario'

/** Runs the real event handler on an in-memory job, and gives the model the same inputs. */
export class SimulatedServer {
  readonly model = new ReferenceModel(STEPS, USER_IDS[0])
  readonly log: JobLogEntry[] = []
  readonly nonHolderCompletionIds: string[] = []
  state: JobState
  private readonly listeners: ((state: JobState) => void)[] = []

  constructor(state: JobState) {
    this.state = state
  }

  addStateListener(listener: (state: JobState) => void): void {
    this.listeners.push(listener)
  }

  submitEvents(userId: string, events: WorkEvent[]): SubmitJobEventsResponse {
    for (const event of events) this.model.receiveEvent(event)
    const decision = decideWorkBatch({
      state: this.state,
      inputs: events,
      loggedEntries: this.log,
      caller: { id: userId, orgId: ORG_ID, roles: ['operator'] },
      receivedAt: Date.now()
    })
    for (const { id, status, event } of decision.entries) {
      if (status !== 'applied' || event?.type !== 'stepCompleted') continue
      const isHolder = findStep(this.state, event.stepId)?.holderId === userId
      if (!isHolder) this.nonHolderCompletionIds.push(id)
    }
    this.commitDecision(decision)
    return decision.response
  }

  reassignStep(stepId: string, assigneeId: string): void {
    this.model.reassignStep(stepId, assigneeId)
    this.commitAction({ type: 'stepsReassigned', stepIds: [stepId], assigneeId })
  }

  cancelJob(): void {
    this.model.cancelJob()
    this.commitAction({ type: 'jobCancelled', reason: 'No longer needed' })
  }

  /** A rejected action changes nothing. */
  private commitAction(payload: ActionEventPayload): void {
    const metadata = { id: `action-${this.log.length}`, actorId: 'manager', occurredAt: Date.now() }
    try {
      this.commitDecision(decideAction(this.state, { ...payload, ...metadata }))
    } catch (error) {
      if (!(error instanceof DomainError)) throw error
    }
  }

  private commitDecision({ state, entries }: JobDecision): void {
    this.state = state
    this.log.push(...entries)
    if (entries.length > 0) for (const listener of this.listeners) listener(state)
  }
}
