import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { LoadableView } from '@/components/core/LoadableView'
import { Screen } from '@/components/core/Screen'
import { SegmentedControl } from '@/components/core/SegmentedControl'
import { MessagesButton } from '@/components/messages/MessagesButton'
import { formatStartDate } from '@/lib/jobs/history/recordTime'
import { useJobWork } from '@/lib/jobs/offline/useJobWork'

import { EventLog } from './EventLog'
import { RecordSections } from './RecordSections'
import { ShareReportButton } from './ShareReportButton'

const VIEWS = ['record', 'log'] as const
type RecordView = (typeof VIEWS)[number]

export function JobRecordScreen({ jobId }: { jobId: string }): ReactNode {
  const { t } = useTranslation('jobHistory', { keyPrefix: 'record' })
  const [view, setView] = useState<RecordView>('record')
  const loadable = useJobWork(jobId)

  if (loadable.status !== 'ready') {
    return (
      <Screen title={t('title')}>
        <LoadableView loadable={loadable} skeletonLayout="detail" />
      </Screen>
    )
  }

  const work = loadable.data
  const toolbar = (
    <SegmentedControl<RecordView>
      label={t('viewLabel')}
      options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
      value={view}
      onChange={setView}
    />
  )
  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle', { tagCode: work.job.tagCode, date: formatStartDate(work.job) })}
      offlineMessage={t('offline')}
      actions={<MessagesButton jobId={jobId} />}
      toolbar={toolbar}
      footer={<ShareReportButton work={work} />}
      isScrollable={view === 'record'}
    >
      {view === 'record' ? <RecordSections work={work} /> : <EventLog record={work} />}
    </Screen>
  )
}
