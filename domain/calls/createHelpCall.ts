import { DomainError } from '@domain/common/errors'
import type { JobRecord } from '@domain/jobs/jobDocument'
import { getAssigneeRejection } from '@domain/jobs/permissions'
import type { User } from '@domain/team/types'

import { RING_TIMEOUT_MS } from './limits'
import type { HelpCall } from './types'

interface NewCall extends Pick<HelpCall, 'id' | 'stepOrder' | 'onlineExpertIds' | 'startedAt'> {
  caller: Pick<User, 'id' | 'displayName'>
}

/** Throws unless `caller` is an assignee of the active job. */
export function createHelpCall(
  { job, state }: JobRecord,
  { caller, ...fields }: NewCall
): HelpCall {
  const rejection = getAssigneeRejection(state, caller.id)
  if (rejection) {
    throw new DomainError(`jobs.${rejection}`, `User ${caller.id} cannot call from job ${job.id}`)
  }
  const step = state.steps[fields.stepOrder - 1]
  if (!step) {
    throw new DomainError(
      'jobs.unknown_step',
      `Job ${job.id} has no stepOrder (${fields.stepOrder})`
    )
  }

  return {
    ...fields,
    orgId: job.orgId,
    jobId: job.id,
    siteId: job.siteId,
    siteName: job.siteName,
    procedureTitle: job.procedureTitle,
    equipmentName: job.equipmentName,
    tagCode: job.tagCode,
    coverMediaKey: job.coverMediaKey,
    roomName: fields.id,
    revision: 1,
    status: 'ringing',
    endCause: null,
    stepTitle: step.title,
    callerId: caller.id,
    callerName: caller.displayName,
    expertId: null,
    expertName: null,
    viewerIds: [],
    viewerNames: {},
    participantIds: [caller.id],
    declinedExpertIds: [],
    answeredAt: null,
    endedAt: null,
    expiresAt: fields.startedAt + RING_TIMEOUT_MS,
    viewerExpiresAt: {},
    rejoinCounts: { caller: 0, expert: 0 },
    annotations: [],
    removedMarkerIds: []
  }
}
