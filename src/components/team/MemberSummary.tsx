import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Avatar } from '@/components/core/Avatar'
import { Card } from '@/components/core/Card'
import { Notice } from '@/components/core/Notice'
import { Text } from '@/components/core/Text'
import { formatDate } from '@/lib/time/formatTime'
import type { User } from '@domain/team/types'

export function MemberSummary({ member }: { member: User }): ReactNode {
  const { t } = useTranslation('team', { keyPrefix: 'member' })
  return (
    <>
      <Card className="flex-row items-center gap-3 py-3">
        <Avatar name={member.displayName} size={48} />
        <View className="flex-1">
          <Text selectable variant="label">
            {member.email}
          </Text>
          <Text variant="caption" color="foreground-muted">
            {t('joined', { date: formatDate(member.createdAt) })}
          </Text>
        </View>
      </Card>
      {member.isAwaitingRole && (
        <Notice tone="caution" title={t('awaitingRole')} message={t('awaitingRoleMessage')} />
      )}
      {!member.active && <Notice title={t('deactivated')} message={t('deactivatedMessage')} />}
    </>
  )
}
