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

interface GorushResponse {
  logs?: { error: string }[] | null
}

/** Excludes `BadDeviceToken`, which APNs also returns for a gateway in the wrong environment. */
const UNREGISTERED_TOKEN_PATTERN =
  /Unregistered|ExpiredToken|Not-?Registered|Requested entity was not found/i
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

/** Returns the errors of APNs or FCM, which Gorush reports only if `core.sync` is on. */
async function postNotification(config: GorushConfig, notification: object): Promise<string[]> {
  const response = await fetch(`${config.gatewayUrl}/api/push`, {
    method: 'POST',
    headers: { Authorization: config.authorization, 'Content-Type': 'application/json' },
    body: JSON.stringify({ notifications: [notification] }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS)
  })
  if (!response.ok) throw new Error(`POST /api/push failed with status ${response.status}`)
  const { logs } = (await response.json()) as GorushResponse
  return logs?.map(({ error }) => error) ?? []
}

/** `getConfig` is called per message and returns null if no gateway is configured. */
export function createGorushPushSender(
  firestore: Firestore,
  getConfig: () => GorushConfig | null
): PushSender {
  const registry = createPushRegistry(firestore)
  return {
    ...registry,
    async send(userId, message) {
      const config = getConfig()
      if (!config) return
      const tokens = await queryPushTokens(firestore, userId).get()
      // One request per device, because Gorush masks the tokens in its response.
      await Promise.all(
        tokens.docs.map(async (snapshot) => {
          const device = snapshot.data()
          const errors = await postNotification(
            config,
            createNotification(device, message, config.iosBundleId)
          )
          if (errors.some((error) => UNREGISTERED_TOKEN_PATTERN.test(error))) {
            await registry.unregister(userId, device.token)
          }
        })
      )
    }
  }
}
