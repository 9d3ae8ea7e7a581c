import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

import { i18n } from '@/lib/i18n/i18n'
import type { PushReceiver } from '@/services/pushReceiver'
import { getAndroidChannelId } from '@domain/push/pushMessage'
import type { PushDevice } from '@domain/push/types'

/** The `defaultChannel` in app.config.ts. FCM posts a push there if its own channel is missing. */
const BLOCKED_CHANNEL_ID = 'signed-out'

const HIDDEN_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: false,
  shouldShowList: false,
  shouldPlaySound: false,
  shouldSetBadge: false
}

function convertToken({ type, data }: Notifications.DevicePushToken): PushDevice {
  return { token: data, platform: type === 'ios' ? 'ios' : 'android' }
}

/** On iOS, `content.data` holds only the `body` key that Expo's push service sends. */
function getPayload({ trigger, content }: Notifications.NotificationRequest): unknown {
  return trigger && 'payload' in trigger ? trigger.payload : content.data
}

async function createChannels(userId: string): Promise<void> {
  await Notifications.setNotificationChannelAsync(BLOCKED_CHANNEL_ID, {
    name: i18n.t('messages:notifications.blockedChannel'),
    importance: Notifications.AndroidImportance.NONE
  })
  await Notifications.setNotificationChannelAsync(getAndroidChannelId(userId), {
    name: i18n.t('messages:notifications.channel'),
    importance: Notifications.AndroidImportance.HIGH
  })
}

/** Uses the device's own APNs or FCM token. */
export function createExpoPushReceiver(): PushReceiver {
  // The open app shows its own banner.
  Notifications.setNotificationHandler({ handleNotification: async () => HIDDEN_BEHAVIOR })

  return {
    async getPermissionStatus() {
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync()
      if (granted) return 'granted'
      return canAskAgain ? 'undetermined' : 'denied'
    },
    async requestPermission() {
      await Notifications.requestPermissionsAsync()
    },
    async enablePush(userId) {
      if (Platform.OS === 'android') await createChannels(userId)
      return convertToken(await Notifications.getDevicePushTokenAsync())
    },
    async disablePush(userId) {
      if (Platform.OS === 'android')
        await Notifications.deleteNotificationChannelAsync(getAndroidChannelId(userId))
      await Notifications.dismissAllNotificationsAsync()
      // Last, because on Android it needs a connection.
      await Notifications.unregisterForNotificationsAsync()
    },
    subscribeToTokens(onToken) {
      const subscription = Notifications.addPushTokenListener((token) =>
        onToken(convertToken(token))
      )
      return () => subscription.remove()
    },
    subscribeToTaps(onTap) {
      function reportTap({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse()
        onTap(getPayload(notification.request))
      }

      const launchResponse = Notifications.getLastNotificationResponse()
      if (launchResponse) reportTap(launchResponse)
      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap)
      return () => subscription.remove()
    }
  }
}
