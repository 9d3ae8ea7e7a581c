import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { describeOpenJobs } from '@/lib/jobs/board/boardQuery'
import { formatDue } from '@/lib/jobs/formatDue'
import { useAcceptJob } from '@/lib/jobs/useAcceptJob'
import { DESTINATIONS } from '@/lib/navigation/destinations'
import { mapLoadable } from '@/lib/query/loadable'
import { usePagedQuery } from '@/lib/query/usePagedQuery'
import { useOfflineReason } from '@/lib/sync/useOfflineReason'
import { useNowMs } from '@/lib/time/useNowMs'
import type { QuestionPrompt } from '@/lib/voice/voiceScope'
import type { Job } from '@domain/jobs/types'

import { describeJobItem } from './describeJobItem'
import { type SectionProps, SectionScreen } from './SectionScreen'

/** Accepting is confirmed by name, because the live list can move while a number is spoken. */
export function JobBoardSection(props: SectionProps): ReactNode {
  const { t } = useTranslation(['handsFree', 'common', 'jobs', 'jobRun'])
  const nowMs = useNowMs()
  const offlineReason = useOfflineReason()
  const { acceptJob, pendingJobId } = useAcceptJob()
  const [selectedJob, setSelectedJob] = useState<Job | null>(null)
  const closePrompt = (): void => setSelectedJob(null)
  const list = mapLoadable(
    usePagedQuery(describeOpenJobs({}, nowMs), { isCached: false }),
    (page) => ({
      loadNextPage: page.loadNextPage,
      items: page.items.map((job) => ({
        ...describeJobItem(job, nowMs),
        selectItem: () => setSelectedJob(job)
      }))
    })
  )

  function createAcceptPrompt(job: Job): QuestionPrompt {
    function confirmAccept(): void {
      acceptJob(job.id)
      closePrompt()
    }
    return {
      type: 'question',
      title: t('start.acceptTitle'),
      paragraphs: [
        { text: job.procedureTitle, variant: 'title' },
        { text: t('jobRun:equipment', { name: job.equipmentName, tagCode: job.tagCode }) },
        { text: `${t('jobs:stepCount', { count: job.stepCount })} · ${formatDue(job, nowMs)}` }
      ],
      commands: {
        confirm: {
          runCommand: confirmAccept,
          disabledReason: offlineReason
        }
      },
      cancelPrompt: closePrompt
    }
  }

  return (
    <SectionScreen
      {...props}
      heading={t('common:destinations.jobBoard')}
      list={pendingJobId ? { status: 'loading' } : list}
      emptyMessage={{
        icon: DESTINATIONS.jobBoard.icon,
        title: t('start.noOpenJobs'),
        advice: t('start.noOpenJobsAdvice')
      }}
      prompt={selectedJob && createAcceptPrompt(selectedJob)}
    />
  )
}
