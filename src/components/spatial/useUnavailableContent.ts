import CameraOff01Icon from '@hugeicons/core-free-icons/CameraOff01Icon'
import QrCodeIcon from '@hugeicons/core-free-icons/QrCodeIcon'
import SmartPhone01Icon from '@hugeicons/core-free-icons/SmartPhone01Icon'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import type { ButtonProps } from '@/components/core/Button'
import type { IconSource } from '@/components/core/Icon'
import { useHasRole } from '@/lib/auth/useCurrentUser'
import {
  type ArSession,
  type ArUnavailableReason,
  getUnavailableReason
} from '@/lib/spatial/useArSession'
import { useServices } from '@/services/services'

export const UNAVAILABLE_ICONS: Record<ArUnavailableReason, IconSource> = {
  camera_denied: CameraOff01Icon,
  unsupported: SmartPhone01Icon,
  tag_moved: QrCodeIcon
}

interface UnavailableContent {
  icon: IconSource
  title: string
  message: string
  action?: ButtonProps
}

/** Says why AR cannot run and what this user can do about it. Returns null while AR can run. */
export function useUnavailableContent({ status, equipment }: ArSession): UnavailableContent | null {
  const { t } = useTranslation(['spatial', 'common'])
  const { permissions } = useServices()
  const isExpert = useHasRole('expert')
  const reason = getUnavailableReason(status)
  if (!reason) return null

  const content = {
    icon: UNAVAILABLE_ICONS[reason],
    title: t(`unavailable.${reason}.title`),
    message: t(`unavailable.${reason}.message`)
  }
  if (reason === 'camera_denied') {
    const onPress = (): void => void permissions.openSettings()
    return { ...content, action: { label: t('common:openSettings'), onPress } }
  }
  if (reason === 'tag_moved' && isExpert) {
    const onPress = (): void => router.push(`/equipment/${equipment.id}/realign`)
    return { ...content, action: { label: t('realign.title'), onPress } }
  }
  return content
}
