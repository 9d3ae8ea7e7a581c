import type { PushDevice, PushMessage } from '@domain/push/types'

export interface PushRegistry {
  /** Replaces any other user of the device. */
  register(userId: string, device: PushDevice): Promise<void>
  /** Does nothing if the device belongs to another user by now. */
  unregister(userId: string, token: string): Promise<void>
}

export interface PushSender extends PushRegistry {
  /** Sends `message` to every device of `userId`. */
  send(userId: string, message: PushMessage): Promise<void>
}
