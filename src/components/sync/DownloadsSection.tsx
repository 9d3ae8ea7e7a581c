import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { LabeledGroup } from '@/components/core/LabeledGroup'
import { ListGroup } from '@/components/core/ListGroup'
import { LoadableView } from '@/components/core/LoadableView'
import { Thumbnail } from '@/components/media/Thumbnail'
import { getJobTitle, type MyJob } from '@/lib/jobs/offline/jobWork'
import { useMyJobs } from '@/lib/jobs/offline/useMyJobs'
import { DESTINATIONS } from '@/lib/navigation/destinations'

import { JobDownloadStatus } from './JobDownloadStatus'
import { NoDownloadsCard } from './NoDownloadsCard'
import { SyncRow } from './SyncRow'

function DownloadList({ myJobs }: { myJobs: MyJob[] }): ReactNode {
  const { t } = useTranslation('sync')
  if (myJobs.length === 0) {
    return <NoDownloadsCard icon={DESTINATIONS.myJobs.icon} message={t('downloads.empty')} />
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
    <LabeledGroup label={t('downloads.title')} hint={hint} className={hint ? undefined : 'grow'}>
      <LoadableView loadable={myJobs} skeletonLayout="rows" skeletonRowCount={1}>
        {(data) => <DownloadList myJobs={data} />}
      </LoadableView>
    </LabeledGroup>
  )
}
