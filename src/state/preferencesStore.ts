import AsyncStorage from '@react-native-async-storage/async-storage'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

import type { Language } from '@domain/team/types'

/** Settings of this device, shared by everyone who signs in on it. */
export interface Preferences {
  theme: 'system' | 'light' | 'dark'
  /** Speaks each step when it becomes the current one. */
  isAutoReadAloudOn: boolean
  /** Opens the editor and Job run in the head-mounted layout. `auto` does so on known headsets. */
  handsFreeMode: 'auto' | 'on' | 'off'
  /** Holding the reticle still places the anchor in the head-mounted layout. */
  isDwellOn: boolean
  /** By user id: a language chosen on this device that the server has not acknowledged yet. */
  pendingLanguages: Partial<Record<string, Language | null>>
}

const DEFAULT_PREFERENCES: Preferences = {
  theme: 'system',
  isAutoReadAloudOn: false,
  handsFreeMode: 'auto',
  isDwellOn: false,
  pendingLanguages: {}
}

export const usePreferencesStore = create<Preferences>()(
  persist(() => DEFAULT_PREFERENCES, {
    name: 'stepmark/preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage)
  })
)
