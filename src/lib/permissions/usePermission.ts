import { useEffect, useState } from 'react'
import { AppState } from 'react-native'

import type { PermissionName, PermissionStatus } from '@/services/permissionService'
import { useServices } from '@/services/services'

/** Requests `name` on mount, and reads it again whenever the user returns from the settings. */
export function usePermission(name: PermissionName): PermissionStatus {
  const { permissions } = useServices()
  const [status, setStatus] = useState<PermissionStatus>('undetermined')

  useEffect(() => {
    void permissions.requestPermission(name).then(setStatus)
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void permissions.getStatus(name).then(setStatus)
    })
    return () => subscription.remove()
  }, [name, permissions])

  return status
}
