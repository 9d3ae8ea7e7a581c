import { listClosedOffers } from '@domain/handoffs/handoffDocument'
import type { JobEvent } from '@domain/jobs/events'
import type { JobChange } from '@domain/jobs/jobChange'
import { getParticipantName } from '@domain/jobs/jobDocument'
import { isNotAppliedWork, listAppliedEvents } from '@domain/jobs/jobLog'
import type { Job } from '@domain/jobs/types'
import type { Role } from '@domain/team/types'

import type { PushKind, PushNotification, PushTarget } from './types'

interface Delivery {
  kind: PushKind
  screen: PushTarget['screen']
  userIds?: string[]
  role?: Role
}

export function formatJobLabel(job: Pick<Job, 'procedureTitle' | 'tagCode'>): string {
  return `${job.procedureTitle} · ${job.tagCode}`
}

function listReplacedHolderIds({ before, after }: JobChange): string[] {
  const holderIds = (before?.state.steps ?? []).flatMap(({ holderId }, index) =>
    holderId !== null && holderId !== after.state.steps[index]?.holderId ? [holderId] : []
  )
  return [...new Set(holderIds)]
}

function listEventDeliveries(event: JobEvent, change: JobChange): Delivery[] {
  switch (event.type) {
    case 'handoffOffered':
      return [{ kind: 'handoff_offered', screen: 'inbox', userIds: [event.offer.toId] }]
    case 'handoffAccepted':
      return [{ kind: 'handoff_accepted', screen: 'job', userIds: [event.offer.fromId] }]
    case 'handoffDeclined':
      return [{ kind: 'handoff_declined', screen: 'job', userIds: [event.offer.fromId] }]
    case 'handoffExpired':
      return [{ kind: 'handoff_expired', screen: 'job', userIds: [event.offer.fromId] }]
    case 'handoffWithdrawn':
      return [
        {
          kind: 'handoff_withdrawn',
          screen: 'inbox',
          userIds: [event.offer.fromId, event.offer.toId]
        }
      ]
    case 'jobAssigned':
      return [{ kind: 'job_assigned', screen: 'job', userIds: [event.assigneeId] }]
    case 'stepsReassigned':
      return [
        { kind: 'steps_assigned', screen: 'job', userIds: [event.assigneeId] },
        { kind: 'steps_removed', screen: 'job', userIds: listReplacedHolderIds(change) }
      ]
    case 'jobCancelled':
      return [{ kind: 'job_cancelled', screen: 'job', userIds: change.after.job.assigneeIds }]
    case 'problemReported':
      return [{ kind: 'problem_reported', screen: 'job_history', role: 'manager' }]
    default:
      return []
  }
}

function listEndedOfferDeliveries(change: JobChange): Delivery[] {
  return listClosedOffers(change)
    .filter(({ outcome }) => outcome === 'job_changed')
    .map(({ offer }) => ({ kind: 'handoff_ended', screen: 'inbox', userIds: [offer.toId] }))
}

/** A job that is created with an assignee gets only its `job_assigned` notification. */
function listUrgencyDeliveries({ before, after: { job } }: JobChange): Delivery[] {
  if (job.priority !== 'urgent' || before?.job.priority === 'urgent') return []
  if (job.status === 'open') return [{ kind: 'job_urgent', screen: 'job', role: 'operator' }]
  return before ? [{ kind: 'job_urgent', screen: 'job', userIds: job.assigneeIds }] : []
}

/** One notification covers all the rejected events of a batch. */
function listNotAppliedDeliveries({ entries }: JobChange): Delivery[] {
  const entry = entries.find(isNotAppliedWork)
  if (!entry) return []
  return [
    { kind: 'work_not_applied', screen: 'job_history', userIds: [entry.actorId], role: 'manager' }
  ]
}

/** The user who caused `change` is notified only of their own work that was not applied. */
export function listJobNotifications(change: JobChange): PushNotification[] {
  const { job } = change.after
  const actorId = change.entries[0]?.actorId ?? job.createdBy
  const deliveries = [
    ...listAppliedEvents(change.entries).flatMap((event) => listEventDeliveries(event, change)),
    ...listEndedOfferDeliveries(change),
    ...listUrgencyDeliveries(change),
    ...listNotAppliedDeliveries(change)
  ]
  return deliveries.map(({ kind, screen, userIds = [], role = null }) => ({
    kind,
    params: { actorName: getParticipantName(job, actorId) ?? '', jobLabel: formatJobLabel(job) },
    target: { screen, jobId: job.id },
    audience: { userIds, role, excludedUserId: kind === 'work_not_applied' ? null : actorId }
  }))
}
