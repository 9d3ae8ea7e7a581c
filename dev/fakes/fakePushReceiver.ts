import { create } from 'zustand'
import { persist } from 'zustand/middleware'

import type { PermissionStatus } from '@/services/permissionService'
import type { PushReceiver } from '@/services/pushReceiver'

/** To preset the state, store `{ "state": <Partial<FakePushState>> }` under this localStorage key. */
export const FAKE_PUSH_KEY = 'stepmark-dev-push'

interface FakePushState {
  permissionStatus: PermissionStatus
  token: string
  /** The payload of a tapped notification, until the app has received it. */
  tappedPayload: unknown
}

export const useFakePushState = create<FakePushState>()(
  persist((): FakePushState => ({ permissionStatus: 'granted', token: '', tappedPayload: null }), {
    name: FAKE_PUSH_KEY
  })
)

export function rotateFakePushToken(): void {
  useFakePushState.setState({ token: crypto.randomUUID() })
}

export const fakePushReceiver: PushReceiver = {
  getPermissionStatus: async () => useFakePushState.getState().permissionStatus,
  async requestPermission() {
    useFakePushState.setState({ permissionStatus: 'granted' })
  },
  async enablePush() {
    if (!useFakePushState.getState().token) rotateFakePushToken()
    return { token: useFakePushState.getState().token, platform: 'android' }
  },
  async disablePush() {
    useFakePushState.setState({ token: '', tappedPayload: null })
  },
  subscribeToTokens: (onToken) =>
    useFakePushState.subscribe(({ token }) => {
      if (token) onToken({ token, platform: 'android' })
    }),
  subscribeToTaps(onTap) {
    function reportTap({ tappedPayload }: FakePushState): void {
      if (!tappedPayload) return
      useFakePushState.setState({ tappedPayload: null })
      onTap(tappedPayload)
    }

    reportTap(useFakePushState.getState())
    return useFakePushState.subscribe(reportTap)
  }
}
