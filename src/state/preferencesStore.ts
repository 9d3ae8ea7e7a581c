import AsyncStorage from '@react-native-async-storage/async-storage'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

/** Settings of this device, shared by everyone who signs in on it. */
export interface Preferences {
  theme: 'system' | 'light' | 'dark'
  /** Speaks each step when it becomes the current one. */
  isAutoReadAloudOn: boolean
  /** Opens the editor and Job run in the head-mounted layout. `auto` does so on known headsets. */
  handsFreeMode: 'auto' | 'on' | 'off'
  /** Holding the reticle still places the anchor in the head-mounted layout. */
  isDwellOn: boolean
}

const DEFAULT_PREFERENCES: Preferences = {
  theme: 'system',
  isAutoReadAloudOn: false,
  handsFreeMode: 'auto',
  isDwellOn: false
}

export const usePreferencesStore = create<Preferences>()(
  persist(() => DEFAULT_PREFERENCES, {
    name: 'stepmark/preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage)
  })
)
