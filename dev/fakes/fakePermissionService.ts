import type {
  PermissionName,
  PermissionService,
  PermissionStatus
} from '@/services/permissionService'
import { useDevSettings } from '@dev/menu/devSettings'

async function getStatus(name: PermissionName): Promise<PermissionStatus> {
  const { isCameraDenied, isMicrophoneDenied } = useDevSettings.getState()
  const isDenied = { camera: isCameraDenied, microphone: isMicrophoneDenied }[name]
  return isDenied ? 'denied' : 'granted'
}

export const fakePermissionService: PermissionService = {
  getStatus,
  requestPermission: getStatus,
  /** Acts as a user who grants both permissions in the system settings and returns to the app. */
  async openSettings() {
    useDevSettings.setState({ isCameraDenied: false, isMicrophoneDenied: false })
    document.dispatchEvent(new Event('visibilitychange'))
  }
}
