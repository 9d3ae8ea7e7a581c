import Search01Icon from '@hugeicons/core-free-icons/Search01Icon'
import WorkHistoryIcon from '@hugeicons/core-free-icons/WorkHistoryIcon'
import { type ReactNode, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { EmptyState } from '@/components/core/EmptyState'
import { PagedList } from '@/components/core/PagedList'
import { Text } from '@/components/core/Text'
import { findDayStarts } from '@/lib/jobs/history/describeListItem'
import { hasFilters } from '@/lib/jobs/history/historyFilters'
import { formatDayHeading } from '@/lib/jobs/history/periods'
import type { HistoryFilterState } from '@/lib/jobs/history/useHistoryFilters'
import type { Loadable } from '@/lib/query/loadable'
import type { PagedItems } from '@/lib/query/usePagedQuery'
import type { Job } from '@domain/jobs/types'

import { HistoryCard } from './HistoryCard'

interface HistoryListProps {
  list: Loadable<PagedItems<Job>>
  filterState: HistoryFilterState
  selectedJobId: string | undefined
  onOpenJob(jobId: string): void
}

function HistoryEmptyState({
  filters,
  changeFilters,
  clearFilters
}: HistoryFilterState): ReactNode {
  const { t } = useTranslation('jobHistory')
  const isFiltered = hasFilters(filters)
  const cause = isFiltered ? 'filtered' : filters.scope
  const otherScope = filters.scope === 'closed' ? 'active' : 'closed'
  return (
    <EmptyState
      icon={isFiltered ? Search01Icon : WorkHistoryIcon}
      title={t(`empty.${cause}.title`)}
      message={t(`empty.${cause}.message`)}
      action={{
        label: t(`empty.${cause}.action`),
        onPress: isFiltered ? clearFilters : () => changeFilters({ scope: otherScope })
      }}
    />
  )
}

export function HistoryList({
  list,
  filterState,
  selectedJobId,
  onOpenJob
}: HistoryListProps): ReactNode {
  const { timeZone, today } = filterState
  const jobs = list.data?.items
  const dayStarts = useMemo(() => findDayStarts(jobs ?? [], timeZone), [jobs, timeZone])

  return (
    <PagedList
      list={list}
      emptyState={<HistoryEmptyState {...filterState} />}
      renderItem={(job) => {
        const date = dayStarts.get(job.id)
        return (
          <View className="gap-1.5">
            {date !== undefined && (
              <Text
                role="heading"
                variant="captionStrong"
                color="foreground-muted"
                className="pt-1"
              >
                {formatDayHeading(date, today)}
              </Text>
            )}
            <HistoryCard
              job={job}
              isSelected={job.id === selectedJobId}
              onPress={() => onOpenJob(job.id)}
            />
          </View>
        )
      }}
    />
  )
}
