import AsyncStorage from '@react-native-async-storage/async-storage'

import { rejectAfterTimeout } from '@/lib/time/rejectAfterTimeout'
import type { Services } from '@/services/services'
import { selectIsOnline, useConnectionStore } from '@/state/connectionStore'

import { PushRegistration } from './PushRegistration'

const REMOVAL_TIMEOUT_MS = 4000

/** Call before sign-out. It never rejects: the device blocks the user's pushes in any case. */
export async function removePushToken({ pushReceiver, callFunction }: Services): Promise<void> {
  if (!selectIsOnline(useConnectionStore.getState())) return
  const registration = new PushRegistration({ storage: AsyncStorage, pushReceiver, callFunction })
  await rejectAfterTimeout(registration.unregisterDevice(), REMOVAL_TIMEOUT_MS).catch(console.warn)
}
