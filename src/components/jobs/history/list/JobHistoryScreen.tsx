import Download04Icon from '@hugeicons/core-free-icons/Download04Icon'
import { hashKey } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { IconButton } from '@/components/core/IconButton'
import { Screen } from '@/components/core/Screen'
import { JobSplitView } from '@/components/jobs/detail/JobSplitView'
import { ExportSheet } from '@/components/jobs/history/ExportSheet'
import { JobRecordScreen } from '@/components/jobs/history/record/JobRecordScreen'
import { MAX_CSV_JOB_COUNT, useCsvExport } from '@/lib/jobs/history/export/useCsvExport'
import { describeHistory, hasFilters, type HistoryFilters } from '@/lib/jobs/history/historyFilters'
import { useHistoryCount } from '@/lib/jobs/history/useHistoryCount'
import { useHistoryFilters } from '@/lib/jobs/history/useHistoryFilters'
import { useDetailSelection } from '@/lib/navigation/useDetailSelection'
import { formatCount } from '@/lib/query/useCount'
import { usePagedQuery } from '@/lib/query/usePagedQuery'

import { HistoryList } from './HistoryList'
import { HistoryToolbar } from './HistoryToolbar'

export function JobHistoryScreen({
  initialFilters
}: {
  initialFilters: HistoryFilters
}): ReactNode {
  const { t } = useTranslation(['jobHistory', 'common'])
  const filterState = useHistoryFilters(initialFilters)
  const { filters, timeZone, isTimeZoneLoading, today } = filterState

  const query = describeHistory(filters, timeZone)
  const list = usePagedQuery(query, {
    isEnabled: !isTimeZoneLoading,
    isPersisted: !hasFilters(filters)
  })
  const count = useHistoryCount(query, list.data)
  const csvExport = useCsvExport(query, today)

  const filterKey = hashKey([query])
  const firstId = list.data?.items[0]?.id
  const { selectedId, openDetail } = useDetailSelection({
    basePath: '/history',
    firstId,
    filterKey
  })

  const exportButton = firstId !== undefined && (
    <IconButton icon={Download04Icon} label={t('csv.action')} onPress={csvExport.startExport} />
  )
  return (
    <JobSplitView jobId={selectedId} DetailScreen={JobRecordScreen}>
      <Screen
        isDestination
        isScrollable={false}
        title={t('common:destinations.jobHistory')}
        subtitle={
          count ? t('list.count', { count, formattedCount: formatCount(count) }) : undefined
        }
        offlineMessage={t('list.offline')}
        actions={exportButton}
        toolbar={<HistoryToolbar filterState={filterState} />}
      >
        <HistoryList
          key={filterKey}
          list={list}
          filterState={filterState}
          selectedJobId={selectedId}
          onOpenJob={openDetail}
        />
        <ExportSheet
          kind="csv"
          description={t('csv.description', { limit: MAX_CSV_JOB_COUNT })}
          control={csvExport}
        />
      </Screen>
    </JobSplitView>
  )
}
