import type { WorkEvent } from '@domain/jobs/events'

export interface StepDefinition {
  id: string
  isDanger: boolean
  requiresNote: boolean
}

interface Change {
  actorId: string
  revision: number
}

interface ModelStep extends StepDefinition {
  holderId: string
  status: 'pending' | 'done' | 'skipped'
  doneBy: string | null
  noteCount: number
  reopening: Change | null
}

type StepEvent = Extract<WorkEvent, { stepId: string }>

function isUnseen(change: Change | null, event: WorkEvent): boolean {
  return change !== null && change.actorId !== event.actorId && change.revision > event.seenRevision
}

/**
 * The expected outcome of each event on a network without faults: `applied`, `redundant` or a
 * rejection reason. It shares no code with `domain/jobs`, so that a defect there shows as a mismatch.
 */
export class ReferenceModel {
  readonly steps: ModelStep[]
  readonly outcomes = new Map<string, string>()
  private readonly stepChanges: Change[] = []
  private readonly assigneeIds: Set<string>
  private closedReason: 'job_done' | 'job_cancelled' | null = null
  private signerId: string | null = null
  private revision = 1

  constructor(steps: StepDefinition[], holderId: string) {
    const initialFields = {
      status: 'pending',
      doneBy: null,
      noteCount: 0,
      reopening: null
    } as const
    this.steps = steps.map((step) => ({ ...step, ...initialFields, holderId }))
    this.assigneeIds = new Set([holderId])
  }

  /** Only the first delivery of an event has an effect. */
  receiveEvent(event: WorkEvent): void {
    if (this.outcomes.has(event.id)) return
    const outcome = this.decideEvent(event)
    this.outcomes.set(event.id, outcome)
    if (outcome !== 'applied') return
    this.revision++
    this.stepChanges.push({ actorId: event.actorId, revision: this.revision })
  }

  reassignStep(stepId: string, assigneeId: string): void {
    const step = this.getStep(stepId)
    const previousId = step.holderId
    if (this.closedReason || step.status !== 'pending' || previousId === assigneeId) return
    step.holderId = assigneeId
    this.assigneeIds.add(assigneeId)
    if (this.steps.every(({ holderId }) => holderId !== previousId)) {
      this.assigneeIds.delete(previousId)
    }
    this.revision++
  }

  cancelJob(): void {
    this.closedReason ??= 'job_cancelled'
  }

  private getStep(stepId: string): ModelStep {
    const step = this.steps.find(({ id }) => id === stepId)
    if (!step) throw new RangeError(`stepId (${stepId}) is not in the model`)
    return step
  }

  private decideEvent(event: WorkEvent): string {
    switch (event.type) {
      case 'evidenceAdded':
        return this.addNote(event)
      case 'stepCompleted':
        return this.finishStep(event, 'done')
      case 'stepSkipped':
        return this.finishStep(event, 'skipped')
      case 'stepReopened':
        return this.reopenStep(event)
      case 'jobSignedOff':
        return this.signOffJob(event)
      default:
        throw new RangeError(`event.type (${event.type}) is not in the model`)
    }
  }

  private getAccessRejection({ stepId, actorId }: StepEvent): string | null {
    return this.closedReason ?? (this.getStep(stepId).holderId === actorId ? null : 'not_holder')
  }

  private addNote(event: StepEvent): string {
    const rejection = this.getAccessRejection(event)
    if (rejection) return rejection
    this.getStep(event.stepId).noteCount++
    return 'applied'
  }

  private finishStep(event: StepEvent, status: 'done' | 'skipped'): string {
    const step = this.getStep(event.stepId)
    if (step.status === status && step.doneBy === event.actorId) return 'redundant'
    const rejection = this.getAccessRejection(event)
    if (rejection) return rejection
    if (step.status !== 'pending') return 'step_not_pending'
    const isBlocked = this.steps
      .slice(0, this.steps.indexOf(step))
      .filter((earlierStep) => earlierStep.isDanger && earlierStep.status === 'pending')
      .some(({ reopening }) => !isUnseen(reopening, event))
    if (isBlocked) return 'danger_step_pending'
    if (status === 'done' && step.requiresNote && step.noteCount === 0) return 'evidence_required'
    step.status = status
    step.doneBy = event.actorId
    return 'applied'
  }

  private reopenStep(event: StepEvent): string {
    const step = this.getStep(event.stepId)
    const rejection = this.getAccessRejection(event)
    if (rejection) return rejection
    if (step.status === 'pending') return 'redundant'
    step.status = 'pending'
    step.doneBy = null
    step.reopening = { actorId: event.actorId, revision: this.revision + 1 }
    return 'applied'
  }

  private signOffJob(event: WorkEvent): string {
    if (this.signerId === event.actorId) return 'redundant'
    if (this.closedReason) return this.closedReason
    if (!this.assigneeIds.has(event.actorId)) return 'not_assignee'
    if (this.stepChanges.some((change) => isUnseen(change, event))) return 'steps_changed'
    if (this.steps.some(({ status }) => status === 'pending')) return 'steps_pending'
    this.closedReason = 'job_done'
    this.signerId = event.actorId
    return 'applied'
  }
}
