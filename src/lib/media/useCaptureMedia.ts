import { useTranslation } from 'react-i18next'

import { showToast } from '@/lib/feedback/toast'
import type { PermissionName } from '@/services/permissionService'
import { useServices } from '@/services/services'
import type { CapturedMedia } from '@domain/media/types'

export type CaptureSource = 'takePhoto' | 'recordVideo' | 'pickFromLibrary'

const REQUIRED_PERMISSIONS: Record<CaptureSource, PermissionName[]> = {
  takePhoto: ['camera'],
  recordVideo: ['camera', 'microphone'],
  pickFromLibrary: []
}

/** The returned function resolves to null if the user cancels or a permission is denied. */
export function useCaptureMedia(): (source: CaptureSource) => Promise<CapturedMedia | null> {
  const { t } = useTranslation(['media', 'common'])
  const { mediaCapture, permissions } = useServices()

  return async (source) => {
    for (const name of REQUIRED_PERMISSIONS[source]) {
      if ((await permissions.requestPermission(name)) === 'granted') continue
      showToast({
        type: 'warning',
        message: t(`denied.${name}`),
        action: { label: t('common:openSettings'), onPress: () => void permissions.openSettings() }
      })
      return null
    }
    return mediaCapture[source]()
  }
}
