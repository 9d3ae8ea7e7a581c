import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon'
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
import { useJobSelection } from '@/lib/jobs/useJobSelection'
import { usePagedQuery } from '@/lib/query/usePagedQuery'
import { useDebouncedValue } from '@/lib/time/useDebouncedValue'

import { BoardEmptyState } from './BoardEmptyState'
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
  const stableRows = useStableRows(hashKey([query, searchText]), list.data)
  const selection = useJobSelection(stableRows.rows)

  const isSearchOpen = typedText !== null
  const actions = (
    <>
      <IconButton
        icon={isSearchOpen ? Cancel01Icon : Search01Icon}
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
  const emptyState = (
    <BoardEmptyState
      isFiltered={searchText !== '' || segment !== 'all' || Object.values(filters).some(Boolean)}
      onClearFilters={() => {
        setTypedText(null)
        setFilters({})
      }}
    />
  )

  return (
    <JobSplitView jobId={selection.selectedJobId}>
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
          selection={selection}
          emptyState={emptyState}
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
