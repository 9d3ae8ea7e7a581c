import { i18n } from '@/lib/i18n/i18n'
import { getParticipantName, type JobRecord } from '@domain/jobs/jobDocument'

const t = i18n.getFixedT(null, 'messages', 'events')

/** Who paused the job, with the problem if they reported one, so that nobody resumes it unaware. */
export function describePause({ job, state }: JobRecord): string {
  const { actorId, occurredAt } = state.lastStatusChange
  const problem = job.attentionItems.find(
    ({ reason, raisedAt }) => reason === 'problem_reported' && raisedAt >= occurredAt
  )
  const name = getParticipantName(job, problem?.userId ?? actorId) ?? t('unknownUser')
  if (!problem) return t('jobPaused', { name })
  if (problem.detail === null) return t('problemPhotographed', { name })
  return t('problemReported', { name, text: problem.detail })
}
