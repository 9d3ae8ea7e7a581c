import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Avatar } from '@/components/core/Avatar'
import { Badge } from '@/components/core/Badge'
import { Card, SELECTED_CARD_CLASSES } from '@/components/core/Card'
import { Text } from '@/components/core/Text'
import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { formatRoles } from '@/lib/team/formatRoles'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import type { User } from '@domain/team/types'

function MemberBadge({ member }: { member: User }): ReactNode {
  const { t } = useTranslation(['team', 'common'])
  const currentUser = useCurrentUser()
  if (!member.active) return <Badge label={t('member.deactivated')} />
  if (member.isAwaitingRole) return <Badge tone="caution" label={t('member.awaitingRole')} />
  return member.id === currentUser.id && <Badge tone="info" label={t('common:you')} />
}

interface MemberRowProps {
  member: User
  isSelected: boolean
  onPress(): void
}

export function MemberRow({ member, isSelected, onPress }: MemberRowProps): ReactNode {
  return (
    <Card
      accessibilityState={{ selected: isSelected }}
      className={mergeClasses(
        'flex-row items-center gap-3 p-3.5',
        isSelected && SELECTED_CARD_CLASSES
      )}
      onPress={onPress}
    >
      <Avatar name={member.displayName} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <View className="min-w-32 flex-1">
          <Text
            variant="heading"
            color={member.active ? 'foreground' : 'foreground-muted'}
            numberOfLines={2}
          >
            {member.displayName}
          </Text>
          <Text variant="caption" color="foreground-muted">
            {formatRoles(member.roles)}
          </Text>
        </View>
        <MemberBadge member={member} />
      </View>
    </Card>
  )
}
