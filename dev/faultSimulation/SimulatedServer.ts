import { ReferenceModel } from '@dev/faultSimulation/model/ReferenceModel'
import { DomainError } from '@domain/common/errors'
import type { SubmitJobEventsResponse } from '@domain/jobs/callables'
import { decideWorkBatch } from '@domain/jobs/decideWorkBatch'
import type { ActionEvent, ActionEventPayload, JobLogEntry, WorkEvent } from '@domain/jobs/events'
import { decideAction, type JobDecision } from '@domain/jobs/jobLog'
import { findStep } from '@domain/jobs/selectors'
import type { JobState } from '@domain/jobs/types'

import { ORG_ID, STEPS, USER_IDS } from './scenario'

/** Runs the real event handler on an in-memory job, and gives the model the same inputs. */
export class SimulatedServer {
  readonly model = new ReferenceModel(STEPS, USER_IDS[0])
  readonly log: JobLogEntry[] = []
  readonly nonHolderCompletionIds: string[] = []
  readonly mismatchedActionIds: string[] = []
  state: JobState
  private clockOffsetMs = 0
  private actionCount = 0
  private readonly listeners: ((state: JobState) => void)[] = []

  constructor(state: JobState) {
    this.state = state
  }

  getNowMs(): number {
    return Date.now() + this.clockOffsetMs
  }

  advanceClock(durationMs: number): void {
    this.clockOffsetMs += durationMs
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
      receivedAt: this.getNowMs()
    })
    for (const { id, status, event } of decision.entries) {
      if (status !== 'applied' || event?.type !== 'stepCompleted') continue
      const isHolder = findStep(this.state, event.stepId)?.holderId === userId
      if (!isHolder) this.nonHolderCompletionIds.push(id)
    }
    this.commitDecision(decision)
    return decision.response
  }

  /** Runs an online action. A rejected one changes nothing. */
  performAction(actorId: string, payload: ActionEventPayload): void {
    const id = `action-${++this.actionCount}`
    const event = { ...payload, id, actorId, occurredAt: this.getNowMs() }
    this.model.receiveEvent(event)
    if (this.commitAction(event) !== this.model.outcomes.get(id)) this.mismatchedActionIds.push(id)
  }

  /** Returns `applied`, `redundant` or the rejection reason. */
  private commitAction(event: ActionEvent): string {
    try {
      const decision = decideAction(this.state, event)
      this.commitDecision(decision)
      return decision.entries.length > 0 ? 'applied' : 'redundant'
    } catch (error) {
      if (!(error instanceof DomainError)) throw error
      return error.code.replace('jobs.', '')
    }
  }

  private commitDecision({ state, entries }: JobDecision): void {
    this.state = state
    this.log.push(...entries)
    if (entries.length > 0) for (const listener of this.listeners) listener(state)
  }
}
