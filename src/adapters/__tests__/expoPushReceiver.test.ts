import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

import { createExpoPushReceiver } from '@/adapters/expoPushReceiver'

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  deleteNotificationChannelAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: async () => ({ type: 'android', data: 'fcm-token' }),
  getLastNotificationResponse: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn()
}))

const DATA = { screen: 'inbox', jobId: 'job-1' }

beforeEach(() => jest.clearAllMocks())

it.each([
  ['iOS', { trigger: { type: 'push', payload: DATA }, content: { data: null } }],
  ['Android', { trigger: { type: 'push', channelId: null }, content: { data: DATA } }]
])('reports the tap that launched the app on %s', (_platform, request) => {
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } })
  const onTap = jest.fn()

  createExpoPushReceiver().subscribeToTaps(onTap)

  expect(onTap.mock.calls).toEqual([[DATA]])
})

it('hides a system notification while the app is open', async () => {
  createExpoPushReceiver()

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: false,
    shouldShowList: false
  })
})

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android')
  })

  it('creates a channel for the user and a blocked default channel', async () => {
    await createExpoPushReceiver().enablePush('ana')

    expect(Notifications.setNotificationChannelAsync.mock.calls).toMatchObject([
      ['signed-out', { importance: Notifications.AndroidImportance.NONE }],
      ['user-ana', { importance: Notifications.AndroidImportance.HIGH }]
    ])
  })

  it("deletes the user's channel even if FCM is unreachable", async () => {
    Notifications.unregisterForNotificationsAsync.mockRejectedValueOnce(
      new Error('SERVICE_NOT_AVAILABLE')
    )

    await expect(createExpoPushReceiver().disablePush('ana')).rejects.toThrow(
      'SERVICE_NOT_AVAILABLE'
    )

    expect(Notifications.deleteNotificationChannelAsync).toHaveBeenCalledWith('user-ana')
  })
})
