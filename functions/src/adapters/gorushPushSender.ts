import type { Firestore } from 'firebase-admin/firestore'

import { getAndroidChannelId } from '@domain/push/pushMessage'
import type { PushDevice, PushMessage, PushPlatform } from '@domain/push/types'
import { createPushRegistry } from '@functions/push/createPushRegistry'
import type { PushSender } from '@functions/push/pushSender'
import { queryPushTokens } from '@functions/push/references'

export interface GorushConfig {
  /** Address of the gateway, without a trailing slash. */
  gatewayUrl: string
  /** The value of the `Authorization` header. */
  authorization: string
  /** The APNs topic. */
  iosBundleId: string
}

const REQUEST_TIMEOUT_MS = 10_000
const PLATFORM_CODES: Record<PushPlatform, number> = { ios: 1, android: 2 }

/** FCM's `AndroidConfig`, which Gorush passes on. */
function createAndroidConfig({ data }: PushMessage): object {
  return { priority: 'high', notification: { channel_id: getAndroidChannelId(data.recipientId) } }
}

function createNotification(device: PushDevice, message: PushMessage, iosBundleId: string): object {
  return {
    tokens: [device.token],
    platform: PLATFORM_CODES[device.platform],
    title: message.title,
    message: message.body,
    data: message.data,
    priority: 'high',
    sound: 'default',
    // On Android, `topic` would address an FCM topic.
    ...(device.platform === 'ios'
      ? { topic: iosBundleId }
      : { android: createAndroidConfig(message) })
  }
}

/** `getConfig` is called per message and returns null if no gateway is configured. */
export function createGorushPushSender(
  firestore: Firestore,
  getConfig: () => GorushConfig | null
): PushSender {
  return {
    ...createPushRegistry(firestore),
    async send(userId, message) {
      const config = getConfig()
      if (!config) return
      const tokens = await queryPushTokens(firestore, userId).get()
      if (tokens.empty) return
      const notifications = tokens.docs.map((snapshot) =>
        createNotification(snapshot.data(), message, config.iosBundleId)
      )
      const response = await fetch(`${config.gatewayUrl}/api/push`, {
        method: 'POST',
        headers: { Authorization: config.authorization, 'Content-Type': 'application/json' },
        body: JSON.stringify({ notifications }),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS)
      })
      if (!response.ok) throw new Error(`POST /api/push failed with status ${response.status}`)
    }
  }
}
