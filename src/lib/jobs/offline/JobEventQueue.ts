import type { Outbox, OutboxChannel } from '@/lib/sync/Outbox'
import { SerialQueue } from '@/lib/sync/SerialQueue'
import { DomainError } from '@domain/common/errors'
import { applyJobEvent } from '@domain/jobs/applyJobEvent'
import { applyPendingEvents, omitLoggedEvents } from '@domain/jobs/applyPendingEvents'
import { MAX_EVENTS_PER_REQUEST, type SubmitJobEventsResponse } from '@domain/jobs/callables'
import { createEvidence } from '@domain/jobs/documents'
import type { WorkEvent, WorkEventPayload } from '@domain/jobs/events'
import { isNotAppliedWork } from '@domain/jobs/jobLog'
import { findStep } from '@domain/jobs/selectors'
import type { Evidence, JobState } from '@domain/jobs/types'

import { isInterruptedWork } from './interruptedWork'
import type { JobCache } from './JobCache'
import type { NotAppliedWork } from './jobsStore'
import { getEventMediaKey, getJobTitle } from './jobWork'
import type { NotAppliedLog } from './NotAppliedLog'
import type { ServerClock } from './ServerClock'

/** The stream id is the job id. */
export const JOB_EVENT_CHANNEL: OutboxChannel<WorkEvent> = {
  kind: 'jobEvent',
  maxBatchSize: MAX_EVENTS_PER_REQUEST
}

export interface JobEventQueueDependencies {
  userId: string
  outbox: Outbox
  cache: JobCache
  clock: ServerClock
  notAppliedLog: NotAppliedLog
  submitEvents(jobId: string, events: WorkEvent[]): Promise<SubmitJobEventsResponse>
  createId(): string
}

function listLoggedEvidence(
  events: WorkEvent[],
  { state, outcomes }: SubmitJobEventsResponse
): Evidence[] {
  return events.flatMap((event, index) =>
    event.type === 'evidenceAdded'
      ? createEvidence(state, event, outcomes[index]?.rejectionReason)
      : []
  )
}

/** Records the user's work on jobs in the outbox, and sends it from there. */
export class JobEventQueue {
  private readonly dependencies: JobEventQueueDependencies
  private readonly recordings = new SerialQueue()

  constructor(dependencies: JobEventQueueDependencies) {
    this.dependencies = dependencies
  }

  /** Events are sent until the returned function is called. */
  startSending(): () => void {
    return this.dependencies.outbox.registerSender(JOB_EVENT_CHANNEL, (events, jobId) =>
      this.sendEvents(jobId, events)
    )
  }

  /**
   * Resolves once the event is stored on the device, or rejects with `jobs.<reason>`. Each call is
   * validated against the result of the previous one, and a redundant event is not stored.
   */
  recordEvent(jobId: string, payload: WorkEventPayload): Promise<void> {
    return this.recordings.runTask(() => this.enqueueEvent(jobId, payload))
  }

  /** Resolves once the server has every event that was recorded for `jobId` before this call. */
  async flushJob(jobId: string): Promise<void> {
    await this.recordings.waitForTasks()
    await this.dependencies.outbox.flushStream(jobId)
  }

  private async enqueueEvent(jobId: string, payload: WorkEventPayload): Promise<void> {
    const { cache, outbox, userId, createId } = this.dependencies
    const { job, state: serverState } = cache.getJob(jobId)
    if (!job || !serverState) {
      throw new DomainError('common.not_found', `jobId (${jobId}) is not cached`)
    }
    const queuedEvents = outbox.getPayloads(JOB_EVENT_CHANNEL, jobId)
    const state = applyPendingEvents(serverState, queuedEvents)
    const event = {
      ...payload,
      id: createId(),
      actorId: userId,
      occurredAt: this.getOccurredAt(serverState, queuedEvents),
      seenRevision: serverState.revision
    }
    const entry = { id: event.id, streamId: jobId, title: getJobTitle(job), payload: event }

    const result = applyJobEvent(state, event)
    if ('rejectionReason' in result) {
      const { rejectionReason } = result
      // The job can change while a sheet or the camera is open. The log keeps the input.
      if (getEventMediaKey(event) !== null || isInterruptedWork(event, rejectionReason)) {
        await outbox.enqueueEntry(JOB_EVENT_CHANNEL, entry)
      }
      throw new DomainError(`jobs.${rejectionReason}`, `${event.type} rejected: ${rejectionReason}`)
    }
    if (result.state !== state) await outbox.enqueueEntry(JOB_EVENT_CHANNEL, entry)
  }

  /** Never precedes the user's previous event, even if the device's clock was set back. */
  private getOccurredAt(serverState: JobState, queuedEvents: WorkEvent[]): number {
    const { clock, userId } = this.dependencies
    const previousEvent = omitLoggedEvents(serverState, queuedEvents).at(-1)
    const previousOccurredAt = previousEvent?.occurredAt ?? serverState.log.lastOccurredAt[userId]
    return Math.max(clock.getNowMs(), previousOccurredAt ?? serverState.createdAt)
  }

  /** The outbox drops `events` when this resolves, so their results are on the device by then. */
  private async sendEvents(jobId: string, events: WorkEvent[]): Promise<void> {
    const { cache, clock, notAppliedLog, submitEvents } = this.dependencies
    const sentAt = Date.now()
    const response = await submitEvents(jobId, events)
    const evidence = listLoggedEvidence(events, response)
    await Promise.all([
      cache.storeDocuments(jobId, { state: response.state, evidence }),
      clock.recordSample(sentAt, response.serverTimeMs)
    ])
    await notAppliedLog.addItems(this.listNotAppliedWork(events, response))
  }

  private listNotAppliedWork(
    events: WorkEvent[],
    { state, outcomes }: SubmitJobEventsResponse
  ): NotAppliedWork[] {
    const { jobId } = state
    const jobTitle = this.dependencies.outbox.getStreamTitle(jobId)
    return events.flatMap((event, index) => {
      const outcome = outcomes[index]
      if (outcome?.status !== 'rejected' || !isNotAppliedWork({ ...outcome, event })) return []
      const step = 'stepId' in event && event.stepId ? findStep(state, event.stepId) : null
      const { rejectionReason } = outcome
      return { jobId, jobTitle, stepOrder: step?.order ?? null, event, rejectionReason }
    })
  }
}
