import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/core/Button'
import { Card } from '@/components/core/Card'
import { Notice } from '@/components/core/Notice'
import { BadgeRow } from '@/components/jobs/history/BadgeRow'
import { JobHeading } from '@/components/jobs/JobHeading'
import { JobStatusBadge } from '@/components/jobs/JobStatusBadge'
import { JobSyncText } from '@/components/jobs/JobSyncText'
import { SummaryFigures } from '@/components/jobs/summary/SummaryFigures'
import { UploadNotice } from '@/components/media/UploadNotice'
import { describeOutcome } from '@/lib/jobs/history/describeJob'
import { listRecordBadges } from '@/lib/jobs/history/exceptionBadges'
import type { JobWork } from '@/lib/jobs/offline/jobWork'
import { isJobClosed } from '@domain/jobs/selectors'

export function OverviewSection({ work }: { work: JobWork }): ReactNode {
  const { t } = useTranslation('jobHistory')
  const { job, state } = work
  return (
    <>
      <Card className="gap-3 p-3.5">
        <JobHeading job={job} badge={<JobStatusBadge status={job.status} />} />
        <Notice {...describeOutcome(work)} />
        <BadgeRow badges={listRecordBadges(work)} />
        <JobSyncText work={work} />
        {!isJobClosed(job) && (
          <Button
            variant="secondary"
            label={t('record.openJob')}
            onPress={() => router.push(`/jobs/${job.id}`)}
          />
        )}
      </Card>
      <UploadNotice ownerId={job.id} />
      <SummaryFigures state={state} />
    </>
  )
}
