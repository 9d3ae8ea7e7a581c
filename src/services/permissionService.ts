export type PermissionName = 'camera' | 'microphone'
export type PermissionStatus = 'granted' | 'denied' | 'undetermined'

export interface PermissionService {
  getStatus(name: PermissionName): Promise<PermissionStatus>
  /** Shows the system prompt if the system still allows it. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>
  openSettings(): Promise<void>
}
