import VrGlassesIcon from '@hugeicons/core-free-icons/VrGlassesIcon'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/core/Button'
import { IconButton } from '@/components/core/IconButton'
import { useHasRole } from '@/lib/auth/useCurrentUser'
import { HANDS_FREE_PATH } from '@/lib/handsFree/handsFreeMode'
import { useLayout } from '@/lib/layout/useLayout'
import { STEP_HOLDER_ROLES } from '@domain/team/roles'

/** Opens the head-mounted start screen. Absent for roles that neither run jobs nor author. */
export function HandsFreeButton(): ReactNode {
  const { t } = useTranslation('handsFree')
  const { isTablet, isWide } = useLayout()
  if (!useHasRole(...STEP_HOLDER_ROLES)) return null

  const onPress = (): void => router.push(HANDS_FREE_PATH)
  const props = { icon: VrGlassesIcon, label: t('title'), onPress }
  if (isWide) return <Button variant="secondary" {...props} />
  return <IconButton variant="outline" className={isTablet ? undefined : 'h-14 w-14'} {...props} />
}
