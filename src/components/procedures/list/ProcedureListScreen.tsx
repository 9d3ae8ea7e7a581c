import BookOpen01Icon from '@hugeicons/core-free-icons/BookOpen01Icon'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { DetailPlaceholder } from '@/components/core/DetailPlaceholder'
import { EmptyState } from '@/components/core/EmptyState'
import { NoMatchesState } from '@/components/core/NoMatchesState'
import { PagedList } from '@/components/core/PagedList'
import { Screen } from '@/components/core/Screen'
import { SplitView } from '@/components/core/SplitView'
import { ProcedureDetailScreen } from '@/components/procedures/detail/ProcedureDetailScreen'
import { useHasRole } from '@/lib/auth/useCurrentUser'
import { DESTINATIONS } from '@/lib/navigation/destinations'
import { useDetailSelection } from '@/lib/navigation/useDetailSelection'
import type { ProcedureFilters } from '@/lib/procedures/procedureFilters'
import { useProcedureList } from '@/lib/procedures/useProcedureList'
import { useDebouncedValue } from '@/lib/time/useDebouncedValue'

import { NewProcedureButton } from './NewProcedureButton'
import { ProcedureCard } from './ProcedureCard'
import { ProcedureToolbar } from './ProcedureToolbar'

export function ProcedureListScreen({
  initialEquipmentId
}: {
  initialEquipmentId?: string
}): ReactNode {
  const { t } = useTranslation(['procedures', 'common'])
  const isExpert = useHasRole('expert')
  const [typedFilters, setTypedFilters] = useState<ProcedureFilters>({
    status: 'active',
    equipmentId: initialEquipmentId,
    searchText: ''
  })
  const filters = { ...typedFilters, searchText: useDebouncedValue(typedFilters.searchText) }
  const list = useProcedureList(filters)
  const { selectedId, openDetail } = useDetailSelection({
    basePath: DESTINATIONS.procedures.path,
    firstId: list.data?.items[0]?.id,
    filterKey: JSON.stringify(filters)
  })

  const emptyState = (
    <EmptyState
      icon={BookOpen01Icon}
      title={t(`list.empty.${filters.status}.title`)}
      message={t(`list.empty.${filters.status}.message`)}
    />
  )
  const listScreen = (
    <Screen
      title={t('common:destinations.procedures')}
      isDestination
      isScrollable={false}
      toolbar={
        <ProcedureToolbar
          filters={typedFilters}
          onChange={(changes) => setTypedFilters({ ...typedFilters, ...changes })}
        />
      }
      footer={
        isExpert && (
          <NewProcedureButton
            equipmentId={filters.equipmentId}
            variant={selectedId ? 'secondary' : 'primary'}
          />
        )
      }
    >
      <PagedList
        list={list}
        emptyState={filters.searchText ? <NoMatchesState /> : emptyState}
        extraData={selectedId}
        renderItem={(entry) => (
          <ProcedureCard
            entry={entry}
            isSelected={entry.id === selectedId}
            onPress={() => openDetail(entry.id)}
          />
        )}
      />
    </Screen>
  )

  return (
    <SplitView
      list={listScreen}
      detail={
        selectedId ? (
          <ProcedureDetailScreen key={selectedId} procedureId={selectedId} />
        ) : (
          <DetailPlaceholder icon={DESTINATIONS.procedures.icon} message={t('list.noSelection')} />
        )
      }
    />
  )
}
