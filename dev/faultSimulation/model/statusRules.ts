import type { WorkEvent } from '@domain/jobs/events'

import { createChange, getClosedRejection, isUnseen, type ModelJob, type Outcome } from './modelJob'

type StatusEvent = Exclude<WorkEvent, { stepId: string }>

function hasUnseenPause(job: ModelJob, event: StatusEvent): boolean {
  return job.pauses.some((pause) => isUnseen(pause, event))
}

function addPause(job: ModelJob, event: StatusEvent): Outcome {
  job.status = 'paused'
  job.pauses.push(createChange(job, event))
  return 'applied'
}

function resumeJob(job: ModelJob, event: StatusEvent): Outcome {
  if (job.status === 'accepted') return 'job_not_started'
  if (job.status !== 'paused' || hasUnseenPause(job, event)) return 'redundant'
  job.status = 'in_progress'
  job.pauses = []
  return 'applied'
}

function signOffJob(job: ModelJob, event: StatusEvent): Outcome {
  if (job.stepChanges.some((change) => isUnseen(change, event))) return 'steps_changed'
  if (job.steps.some(({ status }) => status === 'pending')) return 'steps_pending'
  if (job.status === 'paused' && !hasUnseenPause(job, event)) return 'job_paused'
  job.status = 'done'
  job.signerId = event.actorId
  return 'applied'
}

export function applyStatusEvent(job: ModelJob, event: StatusEvent): Outcome {
  if (event.type === 'jobSignedOff' && job.signerId === event.actorId) return 'redundant'
  const rejection = getClosedRejection(job)
  if (rejection) return rejection
  if (!job.assigneeIds.has(event.actorId)) return 'not_assignee'

  switch (event.type) {
    case 'jobPaused':
      if (job.status === 'accepted') return 'job_not_started'
      return job.status === 'paused' ? 'redundant' : addPause(job, event)
    case 'problemReported':
      return job.status === 'accepted' ? 'applied' : addPause(job, event)
    case 'jobResumed':
      return resumeJob(job, event)
    case 'jobSignedOff':
      return signOffJob(job, event)
  }
}
