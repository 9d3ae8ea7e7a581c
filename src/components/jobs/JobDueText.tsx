import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon'
import type { ReactNode } from 'react'

import { IconText } from '@/components/core/IconText'
import { formatDue, isJobOverdue, type JobDue } from '@/lib/jobs/formatDue'
import { useNowMs } from '@/lib/time/useNowMs'

export function JobDueText({ job }: { job: JobDue }): ReactNode {
  const nowMs = useNowMs()
  const color = isJobOverdue(job, nowMs) ? 'danger' : 'foreground-muted'
  return <IconText icon={Clock01Icon} text={formatDue(job, nowMs)} color={color} />
}
