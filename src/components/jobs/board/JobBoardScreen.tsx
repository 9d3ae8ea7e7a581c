import FilterHorizontalIcon from '@hugeicons/core-free-icons/FilterHorizontalIcon'
import Search01Icon from '@hugeicons/core-free-icons/Search01Icon'
import { hashKey } from '@tanstack/react-query'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { IconButton } from '@/components/core/IconButton'
import { Screen } from '@/components/core/Screen'
import { SearchField } from '@/components/core/SearchField'
import { JobSplitView } from '@/components/jobs/detail/JobSplitView'
import { useHasRole } from '@/lib/auth/useCurrentUser'
import { useBoardFilters } from '@/lib/jobs/board/useBoardFilters'
import { useSegmentCounts } from '@/lib/jobs/board/useSegmentCounts'
import { useStableRows } from '@/lib/jobs/board/useStableRows'
import { useDetailSelection } from '@/lib/navigation/useDetailSelection'
import { usePagedQuery } from '@/lib/query/usePagedQuery'
import { useDebouncedValue } from '@/lib/time/useDebouncedValue'

import { BoardFilterSheet } from './BoardFilterSheet'
import { BoardFooter } from './BoardFooter'
import { BoardList } from './BoardList'
import { BoardToolbar } from './BoardToolbar'

export function JobBoardScreen(): ReactNode {
  const { t } = useTranslation(['jobBoard', 'common'])
  const isManager = useHasRole('manager')
  /** Null while the search field is closed. */
  const [typedText, setTypedText] = useState<string | null>(null)
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false)
  const searchText = useDebouncedValue(typedText?.trim() ?? '')
  const filterState = useBoardFilters()
  const { segment, filters, setFilters, describeSegment } = filterState

  const query = describeSegment(segment)
  const list = usePagedQuery(query, { searchText, isCached: false })
  const counts = useSegmentCounts(filterState, list.data?.items)
  const filterKey = hashKey([query, searchText])
  const stableRows = useStableRows(filterKey, list.data)
  const firstId = stableRows.rows[0]?.id
  const { selectedId, openDetail } = useDetailSelection({ basePath: '/jobs', firstId, filterKey })

  const isFiltered = searchText !== '' || segment !== 'all' || Object.values(filters).some(Boolean)
  const isSearchOpen = typedText !== null
  const actions = (
    <>
      <IconButton
        icon={Search01Icon}
        variant={isSearchOpen ? 'outline' : 'plain'}
        label={isSearchOpen ? t('board.closeSearch') : t('common:search')}
        onPress={() => setTypedText(isSearchOpen ? null : '')}
      />
      <IconButton
        icon={FilterHorizontalIcon}
        label={t('filters.title')}
        onPress={() => setIsFilterSheetOpen(true)}
      />
    </>
  )
  const toolbar = (
    <>
      {isSearchOpen && (
        <SearchField
          autoFocus
          label={t('board.searchLabel')}
          value={typedText}
          onChangeText={setTypedText}
        />
      )}
      <BoardToolbar filterState={filterState} counts={searchText === '' ? counts : {}} />
    </>
  )

  function clearFilters(): void {
    setTypedText(null)
    setFilters({})
  }

  return (
    <JobSplitView jobId={selectedId}>
      <Screen
        isDestination
        isScrollable={false}
        title={t('common:destinations.jobBoard')}
        offlineMessage={t('board.offline')}
        actions={actions}
        toolbar={toolbar}
        footer={(isManager || stableRows.isOutdated) && <BoardFooter stableRows={stableRows} />}
      >
        <BoardList
          list={list}
          stableRows={stableRows}
          selectedJobId={selectedId}
          isFiltered={isFiltered}
          onClearFilters={clearFilters}
          onOpenJob={openDetail}
        />
        {isFilterSheetOpen && (
          <BoardFilterSheet
            initialFilters={filters}
            onApply={setFilters}
            onClose={() => setIsFilterSheetOpen(false)}
          />
        )}
      </Screen>
    </JobSplitView>
  )
}
