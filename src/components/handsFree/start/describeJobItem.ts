import type { HudListItem } from '@/lib/handsFree/hudContent'
import { i18n } from '@/lib/i18n/i18n'
import { formatDue } from '@/lib/jobs/formatDue'
import type { Paragraph } from '@/lib/voice/voiceScope'
import type { Job } from '@domain/jobs/types'

function describeStatus({ status, priority }: Job): Paragraph | null {
  if (status !== 'open' && status !== 'accepted') {
    return { text: i18n.t(`jobs:status.${status}`), color: 'info' }
  }
  if (priority !== 'urgent' && priority !== 'high') return null
  return {
    text: i18n.t(`jobs:priority.${priority}`),
    color: priority === 'urgent' ? 'danger' : 'caution'
  }
}

export function describeJobItem(job: Job, nowMs: number): Omit<HudListItem, 'selectItem'> {
  return {
    id: job.id,
    title: job.procedureTitle,
    detail: `${job.tagCode} · ${formatDue(job, nowMs)}`,
    status: describeStatus(job)
  }
}
