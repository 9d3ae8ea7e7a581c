import SquareLock02Icon from '@hugeicons/core-free-icons/SquareLock02Icon'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useHasRole } from '@/lib/auth/useCurrentUser'
import type { Role } from '@domain/team/types'

import { MessageScreen } from './MessageScreen'

interface RoleGuardProps {
  roles: readonly Role[]
  children: ReactNode
}

/** Wraps a route's screen, so that a link or a changed role cannot open it without `roles`. */
export function RoleGuard({ roles, children }: RoleGuardProps): ReactNode {
  const { t } = useTranslation()
  if (useHasRole(...roles)) return children

  return (
    <MessageScreen
      icon={SquareLock02Icon}
      tone="caution"
      title={t('noAccess.title')}
      message={t('noAccess.message')}
      action={{ label: t('goHome'), onPress: () => router.dismissTo('/') }}
    />
  )
}
