import { useQuery } from '@tanstack/react-query'

import { useIsForeground } from '@/lib/lifecycle/useIsForeground'
import type { PermissionStatus } from '@/services/permissionService'
import { useServices } from '@/services/services'

interface PushPermission {
  /** Undefined until it has been read. It is read again when the app returns to the foreground. */
  status: PermissionStatus | undefined
  /** Shows the system prompt, or opens the settings once the prompt is no longer allowed. */
  requestPermission(): Promise<void>
}

export function usePushPermission(): PushPermission {
  const { pushReceiver, permissions } = useServices()
  const { data: status, refetch } = useQuery({
    queryKey: ['pushPermission'],
    queryFn: () => pushReceiver.getPermissionStatus(),
    enabled: useIsForeground()
  })

  return {
    status,
    async requestPermission() {
      await (status === 'denied' ? permissions.openSettings() : pushReceiver.requestPermission())
      await refetch()
    }
  }
}
