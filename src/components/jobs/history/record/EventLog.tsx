import WorkHistoryIcon from '@hugeicons/core-free-icons/WorkHistoryIcon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { EmptyState } from '@/components/core/EmptyState'
import { PagedList } from '@/components/core/PagedList'
import { Text } from '@/components/core/Text'
import { describeEntry } from '@/lib/jobs/history/describeEntry'
import { describeJobLog } from '@/lib/jobs/history/logQuery'
import type { JobWork } from '@/lib/jobs/offline/jobWork'
import { useHasColumns } from '@/lib/layout/useHasColumns'
import { usePagedQuery } from '@/lib/query/usePagedQuery'
import { getTimeZoneCity } from '@/lib/time/siteDate'
import type { ReportEntry } from '@domain/jobs/export/types'
import type { JobRecord } from '@domain/jobs/jobDocument'

import { DetailsSection } from './DetailsSection'
import { EntryRow } from './EntryRow'
import { OverviewSection } from './OverviewSection'

/** The negative offset extends the line across the list's separator. */
function TimelineRow({ entry, isLast }: { entry: ReportEntry; isLast: boolean }): ReactNode {
  return (
    <View className="max-w-2xl flex-row gap-3 pl-1">
      <View>
        <View className="mt-1.5 h-2.5 w-2.5 rounded-full border-2 border-primary" />
        {!isLast && <View className="absolute -bottom-3.5 left-1 top-5 w-0.5 bg-border" />}
      </View>
      <EntryRow entry={entry} className="flex-1 mb-1 p-0" />
    </View>
  )
}

function Timeline({ record }: { record: JobRecord }): ReactNode {
  const { t } = useTranslation('jobHistory', { keyPrefix: 'log' })
  const list = usePagedQuery(describeJobLog(record.job.id))
  const lastEntry = list.data?.items.at(-1)

  return (
    <PagedList
      list={list}
      header={
        <Text variant="caption" color="foreground-muted">
          {t('timeZone', { city: getTimeZoneCity(record.job.siteTimeZone) })}
        </Text>
      }
      emptyState={
        <EmptyState icon={WorkHistoryIcon} title={t('empty.title')} message={t('empty.message')} />
      }
      renderItem={(entry) => (
        <TimelineRow entry={describeEntry(entry, record)} isLast={entry === lastEntry} />
      )}
    />
  )
}

/** The job's overview stays beside the timeline when the record fills a tablet's screen. */
export function EventLog({ work }: { work: JobWork }): ReactNode {
  const hasColumns = useHasColumns()
  if (!hasColumns) return <Timeline record={work} />

  return (
    <View className="flex-1 flex-row">
      <View className="w-1/2">
        <ScrollView tabIndex={0} contentContainerClassName="gap-4 pb-4 pl-4 pr-2">
          <OverviewSection work={work} />
          <DetailsSection work={work} />
        </ScrollView>
      </View>
      <View className="w-1/2">
        <Timeline record={work} />
      </View>
    </View>
  )
}
