import type { PushDevice } from '@domain/push/types'

import type { PermissionStatus } from './permissionService'

/** System notifications. They show only while the app is in the background or closed. */
export interface PushReceiver {
  /** `undetermined` means that the system prompt can still be shown. */
  getPermissionStatus(): Promise<PermissionStatus>
  requestPermission(): Promise<void>
  /** Lets the device show the pushes of `userId`. Rejects if the build has no push credentials. */
  enablePush(userId: string): Promise<PushDevice>
  /** Removes the shown pushes of `userId` and blocks further ones, also without a connection. */
  disablePush(userId: string): Promise<void>
  /** May repeat the current token. */
  subscribeToTokens(onToken: (device: PushDevice) => void): () => void
  /** Reports each tap once, starting with the one that launched the app. */
  subscribeToTaps(onTap: (payload: unknown) => void): () => void
}
