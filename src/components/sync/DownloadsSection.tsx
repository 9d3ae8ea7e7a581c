import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Card } from '@/components/core/Card'
import { LabeledGroup } from '@/components/core/LabeledGroup'
import { ListGroup } from '@/components/core/ListGroup'
import { LoadableView } from '@/components/core/LoadableView'
import { Text } from '@/components/core/Text'
import { Thumbnail } from '@/components/media/Thumbnail'
import { getJobTitle, type MyJob } from '@/lib/jobs/offline/jobWork'
import { useMyJobs } from '@/lib/jobs/offline/useMyJobs'

import { JobDownloadStatus } from './JobDownloadStatus'
import { SyncRow } from './SyncRow'

function DownloadList({ myJobs }: { myJobs: MyJob[] }): ReactNode {
  const { t } = useTranslation('sync')
  if (myJobs.length === 0) {
    return (
      <Card>
        <Text variant="secondary" color="foreground-muted">
          {t('downloads.empty')}
        </Text>
      </Card>
    )
  }
  return (
    <ListGroup>
      {myJobs.map(({ job }) => (
        <SyncRow
          key={job.id}
          title={getJobTitle(job)}
          leading={<Thumbnail mediaKey={job.coverMediaKey} className="h-12 w-12" />}
        >
          <JobDownloadStatus jobId={job.id} />
        </SyncRow>
      ))}
    </ListGroup>
  )
}

export function DownloadsSection(): ReactNode {
  const { t } = useTranslation('sync')
  const myJobs = useMyJobs()
  const hint = myJobs.data?.length ? t('downloads.hint') : undefined

  return (
    <LabeledGroup label={t('downloads.title')} hint={hint}>
      <LoadableView loadable={myJobs} skeletonLayout="rows" skeletonRowCount={1}>
        {(data) => <DownloadList myJobs={data} />}
      </LoadableView>
    </LabeledGroup>
  )
}
