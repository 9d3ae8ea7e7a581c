import Search01Icon from '@hugeicons/core-free-icons/Search01Icon'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Avatar } from '@/components/core/Avatar'
import { Icon } from '@/components/core/Icon'
import { LabeledGroup } from '@/components/core/LabeledGroup'
import { ListGroup } from '@/components/core/ListGroup'
import { ListRow, type ListRowProps } from '@/components/core/ListRow'
import { OptionRow } from '@/components/core/OptionRow'
import { PickerSheet } from '@/components/core/PickerSheet'
import { Skeleton } from '@/components/core/Skeleton'
import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { canReceiveOffer, useSuggestedTeammates } from '@/lib/handoffs/useTeammates'
import type { User } from '@domain/team/types'

import { TeammateStatus } from './TeammateStatus'

interface TeammateFieldProps {
  assigneeIds: string[]
  teammate: User | null
  onChange(teammate: User): void
}

/** A few likely teammates, and a search of the whole organisation. */
export function TeammateField({ assigneeIds, teammate, onChange }: TeammateFieldProps): ReactNode {
  const { t } = useTranslation(['handoffs', 'common', 'team'])
  const { id: userId } = useCurrentUser()
  const { status, data: suggestions = [] } = useSuggestedTeammates(assigneeIds)
  const [isSearching, setIsSearching] = useState(false)
  const isSuggested = suggestions.some(({ id }) => id === teammate?.id)
  const members = teammate && !isSuggested ? [...suggestions, teammate] : suggestions

  function describeMember(member: User): ListRowProps {
    const row = {
      title: member.displayName,
      leading: <Avatar name={member.displayName} size={36} />
    }
    if (!canReceiveOffer(member, userId)) {
      const subtitle = member.id === userId ? t('common:you') : t('team:picker.missingRole')
      return { ...row, subtitle, disabled: true }
    }
    const isAssignee = assigneeIds.includes(member.id)
    return { ...row, subtitle: <TeammateStatus member={member} isAssignee={isAssignee} /> }
  }

  return (
    <LabeledGroup
      label={t('form.teammate')}
      hint={status === 'ready' && members.length === 0 ? t('form.noTeammates') : undefined}
    >
      {status === 'loading' ? (
        <Skeleton layout="rows" rowCount={2} />
      ) : (
        <ListGroup>
          {members.map((member) => (
            <OptionRow
              key={member.id}
              {...describeMember(member)}
              role="radio"
              isChecked={member.id === teammate?.id}
              className="py-2"
              onPress={() => onChange(member)}
            />
          ))}
          <ListRow
            title={t('form.findTeammate')}
            leading={
              <View className="w-9 items-center">
                <Icon icon={Search01Icon} size={20} color="foreground-muted" />
              </View>
            }
            className="min-h-12"
            onPress={() => setIsSearching(true)}
          />
        </ListGroup>
      )}
      {isSearching && (
        <PickerSheet<User>
          title={t('form.pickerTitle')}
          query={{
            collectionPath: 'users',
            filters: [['active', '==', true]],
            order: [['sortName', 'asc']]
          }}
          selectedId={teammate?.id}
          emptyMessage={t('form.noTeammates')}
          describeItem={describeMember}
          onSelect={onChange}
          onClose={() => setIsSearching(false)}
        />
      )}
    </LabeledGroup>
  )
}
