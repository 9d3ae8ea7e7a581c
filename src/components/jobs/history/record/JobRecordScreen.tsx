import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { LoadableView } from '@/components/core/LoadableView'
import { Screen } from '@/components/core/Screen'
import { SegmentedControl } from '@/components/core/SegmentedControl'
import { MessagesButton } from '@/components/messages/MessagesButton'
import { formatStartDate } from '@/lib/jobs/history/recordTime'
import { useJobWork } from '@/lib/jobs/offline/useJobWork'
import { useHasColumns } from '@/lib/layout/useHasColumns'
import { mergeClasses } from '@/lib/theme/mergeClasses'

import { EventLog } from './EventLog'
import { RecordSections } from './RecordSections'
import { ShareReportButton } from './ShareReportButton'

const VIEWS = ['record', 'log'] as const
type RecordView = (typeof VIEWS)[number]

export function JobRecordScreen({ jobId }: { jobId: string }): ReactNode {
  const { t } = useTranslation('jobHistory', { keyPrefix: 'record' })
  const [view, setView] = useState<RecordView>('record')
  const hasColumns = useHasColumns()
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
      toolbar={<View className={mergeClasses(hasColumns && 'w-1/2 pr-2')}>{toolbar}</View>}
      footer={
        <View className={mergeClasses('gap-2', hasColumns && 'ml-auto w-1/2 pl-2')}>
          <ShareReportButton work={work} />
        </View>
      }
      isScrollable={view === 'record'}
    >
      {view === 'record' ? <RecordSections work={work} /> : <EventLog work={work} />}
    </Screen>
  )
}
