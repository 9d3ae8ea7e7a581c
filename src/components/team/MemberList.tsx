import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { NoMatchesState } from '@/components/core/NoMatchesState'
import { PagedList } from '@/components/core/PagedList'
import { SearchField } from '@/components/core/SearchField'
import type { QueryDescription } from '@/lib/query/organisationQuery'
import { usePagedQuery } from '@/lib/query/usePagedQuery'
import { useDebouncedValue } from '@/lib/time/useDebouncedValue'
import type { User } from '@domain/team/types'

import { MemberRow } from './MemberRow'

const MEMBERS_QUERY: QueryDescription<User> = {
  collectionPath: 'users',
  order: [
    ['isAwaitingRole', 'desc'],
    ['active', 'desc'],
    ['sortName', 'asc']
  ]
}

interface MemberListProps {
  selectedId: string | undefined
  onSelect(member: User): void
}

export function MemberList({ selectedId, onSelect }: MemberListProps): ReactNode {
  const { t } = useTranslation('team')
  const [typedText, setTypedText] = useState('')
  const searchText = useDebouncedValue(typedText)
  const members = usePagedQuery(MEMBERS_QUERY, { searchText })

  return (
    <>
      <SearchField
        label={t('search')}
        value={typedText}
        className="mx-4 mb-3"
        onChangeText={setTypedText}
      />
      <PagedList
        list={members}
        extraData={selectedId}
        emptyState={<NoMatchesState />}
        renderItem={(member) => (
          <MemberRow
            member={member}
            isSelected={member.id === selectedId}
            onPress={() => onSelect(member)}
          />
        )}
      />
    </>
  )
}
