import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/core/Button'
import { Text } from '@/components/core/Text'
import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { showToast } from '@/lib/feedback/toast'
import { useLayout } from '@/lib/layout/useLayout'
import { useCallable } from '@/lib/query/useCallable'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import { setUserRolesCallable } from '@domain/team/callables'
import { STEP_HOLDER_ROLES } from '@domain/team/roles'

/** Lets an admin take the roles that the checklist's other steps need. */
export function OwnRolesOffer(): ReactNode {
  const { t } = useTranslation('home', { keyPrefix: 'setup' })
  const { isTablet, isWide } = useLayout()
  const { id: userId, roles } = useCurrentUser()
  const { mutate, isPending } = useCallable(setUserRolesCallable, {
    onSuccess: () => showToast({ message: t('rolesAdded') })
  })
  const missingRoles = STEP_HOLDER_ROLES.filter((role) => !roles.includes(role))
  if (missingRoles.length === 0) return null

  return (
    <View
      className={mergeClasses(
        'gap-3 border-t border-border p-4',
        isTablet && !isWide && 'flex-row items-center justify-between'
      )}
    >
      <Text variant="secondary" color="foreground-muted" className="shrink">
        {t('rolesMessage')}
      </Text>
      <Button
        variant="secondary"
        label={t('addRoles')}
        isLoading={isPending}
        onPress={() => mutate({ userId, roles: [...roles, ...missingRoles] })}
      />
    </View>
  )
}
