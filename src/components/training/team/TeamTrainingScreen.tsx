import UserAdd01Icon from '@hugeicons/core-free-icons/UserAdd01Icon'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/core/Button'
import { PagedList } from '@/components/core/PagedList'
import { Screen } from '@/components/core/Screen'
import { SearchField } from '@/components/core/SearchField'
import { NoProceduresState } from '@/components/training/NoProceduresState'
import { type Layout, useLayout } from '@/lib/layout/useLayout'
import { combineLoadables, mapLoadable } from '@/lib/query/loadable'
import { usePagedQuery } from '@/lib/query/usePagedQuery'
import { useDebouncedValue } from '@/lib/time/useDebouncedValue'
import type { AssignmentDefaults } from '@/lib/training/useAssignmentForm'
import { useProcedureColumns } from '@/lib/training/useProcedureColumns'
import type { User } from '@domain/team/types'

import { AssignTrainingSheet } from './AssignTrainingSheet'
import { MatrixHeader } from './MatrixHeader'
import { MatrixRow } from './MatrixRow'
import { type MatrixPosition, MemberTrainingSheet } from './MemberTrainingSheet'

function getMaxColumnCount({ isTablet, isWide, isTextLarge }: Layout): number {
  if (isTextLarge) return isWide ? 4 : 2
  if (isWide) return 6
  return isTablet ? 4 : 3
}

/** The people-by-procedures matrix. Rows load by scrolling, and columns by paging. */
export function TeamTrainingScreen(): ReactNode {
  const { t } = useTranslation('training')
  const layout = useLayout()
  const [memberText, setMemberText] = useState('')
  const [procedureText, setProcedureText] = useState('')
  const [selectedPosition, setSelectedPosition] = useState<MatrixPosition | null>(null)
  const [formDefaults, setFormDefaults] = useState<AssignmentDefaults | null>(null)
  const memberSearchText = useDebouncedValue(memberText)
  const procedureSearchText = useDebouncedValue(procedureText)

  const pageSize = getMaxColumnCount(layout)
  const columns = useProcedureColumns(procedureSearchText, pageSize)
  const entries = columns.data?.entries ?? []
  const columnCount = layout.isTablet ? pageSize : entries.length
  const members = usePagedQuery<User>(
    { collectionPath: 'users', filters: [['active', '==', true]], order: [['sortName', 'asc']] },
    { searchText: memberSearchText }
  )
  const rows = mapLoadable(combineLoadables(columns, members), ([, page]) =>
    entries.length > 0 ? page : { ...page, items: [] }
  )

  const hasNoProcedures = columns.data?.entries.length === 0 && procedureSearchText === ''
  const assignButton = !hasNoProcedures && (
    <Button
      size={layout.isTablet ? 'regular' : 'large'}
      icon={UserAdd01Icon}
      label={t('assign.title')}
      onPress={() => setFormDefaults({})}
    />
  )
  const toolbar = (
    <>
      <View className="flex-row gap-2">
        <SearchField
          label={t('team.searchPeople')}
          value={memberText}
          className="w-28 grow"
          onChangeText={setMemberText}
        />
        <SearchField
          label={t('team.searchProcedures')}
          value={procedureText}
          className="w-40 grow"
          onChangeText={setProcedureText}
        />
      </View>
      {columns.data && <MatrixHeader columns={columns.data} columnCount={columnCount} />}
    </>
  )

  return (
    <Screen
      isScrollable={false}
      title={t('team.title')}
      offlineMessage={t('team.offlineMessage')}
      toolbar={!hasNoProcedures && toolbar}
      actions={layout.isTablet && assignButton}
      footer={!layout.isTablet && assignButton}
    >
      <PagedList
        list={rows}
        extraData={entries}
        emptyState={
          <NoProceduresState isSearching={memberSearchText + procedureSearchText !== ''} />
        }
        renderItem={(member) => (
          <MatrixRow
            member={member}
            entries={entries}
            columnCount={columnCount}
            onCellPress={(procedureId) => setSelectedPosition({ member, procedureId })}
          />
        )}
      />
      {selectedPosition && (
        <MemberTrainingSheet
          {...selectedPosition}
          onAssign={setFormDefaults}
          onClose={() => setSelectedPosition(null)}
        />
      )}
      {formDefaults && (
        <AssignTrainingSheet defaults={formDefaults} onClose={() => setFormDefaults(null)} />
      )}
    </Screen>
  )
}
