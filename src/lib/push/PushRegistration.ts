import Joi from 'joi'

import { SerialQueue } from '@/lib/sync/SerialQueue'
import {
  DEVICE_OWNER_ID,
  type KeyValueStorage,
  type RecordFormat,
  type RecordStore,
  UserStorage
} from '@/lib/sync/UserStorage'
import { rejectAfterTimeout } from '@/lib/time/rejectAfterTimeout'
import type { CallFunction } from '@/services/backend'
import type { PushReceiver } from '@/services/pushReceiver'
import { registerPushTokenCallable, unregisterPushTokenCallable } from '@domain/push/callables'
import { PUSH_PLATFORMS, type PushDevice } from '@domain/push/types'

/** iOS never answers a token request while APNs is unreachable. */
const TOKEN_TIMEOUT_MS = 20_000
const DEVICE_RECORD_ID = 'current'

/** @storedFormat */
export const DEVICE_FORMAT: RecordFormat<PushDevice> = {
  name: 'pushDevice',
  version: 1,
  schema: Joi.object({ token: Joi.string(), platform: Joi.valid(...PUSH_PLATFORMS) })
}

interface PushRegistrationDependencies {
  storage: KeyValueStorage
  pushReceiver: PushReceiver
  callFunction: CallFunction
}

/** Keeps the server's record of this device's token current. All users share the stored token. */
export class PushRegistration {
  private readonly dependencies: PushRegistrationDependencies
  private readonly devices: RecordStore<PushDevice>
  private readonly queue = new SerialQueue()
  private isDisabled = false

  constructor(dependencies: PushRegistrationDependencies) {
    this.dependencies = dependencies
    this.devices = new UserStorage(dependencies.storage, DEVICE_OWNER_ID).openStore(DEVICE_FORMAT)
  }

  /**
   * After an offline sign-out the server still has the stored token under the previous user, so
   * this transfers it to `userId` before it lets the device show pushes again.
   */
  registerDevice(userId: string): Promise<void> {
    const { callFunction, pushReceiver } = this.dependencies
    return this.queue.runTask(async () => {
      const storedDevice = await this.devices.readRecord(DEVICE_RECORD_ID)
      if (storedDevice) await callFunction(registerPushTokenCallable, storedDevice)
      if (this.isDisabled) return
      await this.replaceToken(
        await rejectAfterTimeout(pushReceiver.enablePush(userId), TOKEN_TIMEOUT_MS)
      )
    })
  }

  refreshToken(device: PushDevice): Promise<void> {
    return this.queue.runTask(() => this.replaceToken(device))
  }

  unregisterDevice(): Promise<void> {
    return this.queue.runTask(async () => {
      const storedDevice = await this.devices.readRecord(DEVICE_RECORD_ID)
      if (storedDevice) await this.unregisterToken(storedDevice)
    })
  }

  /** Also keeps a running registration from enabling the pushes of `userId` again. */
  disableDevice(userId: string): Promise<void> {
    this.isDisabled = true
    return this.dependencies.pushReceiver.disablePush(userId)
  }

  private async unregisterToken({ token }: PushDevice): Promise<void> {
    await this.dependencies.callFunction(unregisterPushTokenCallable, { token })
  }

  /** Stores `device` before it registers it, so that the server never has an unrecorded token. */
  private async replaceToken(device: PushDevice): Promise<void> {
    const storedDevice = await this.devices.readRecord(DEVICE_RECORD_ID)
    if (storedDevice?.token === device.token) return
    if (storedDevice) await this.unregisterToken(storedDevice)
    await this.devices.writeRecord(DEVICE_RECORD_ID, device)
    await this.dependencies.callFunction(registerPushTokenCallable, device)
  }
}
