import { create } from 'zustand'
import { persist } from 'zustand/middleware'

/** To preset settings, store `{ "state": <Partial<DevSettings>> }` under this localStorage key. */
export const DEV_SETTINGS_KEY = 'stepmark-dev-settings'

export interface DevFlags {
  isOffline: boolean
  isCameraDenied: boolean
  isMicrophoneDenied: boolean
  isRecognizerMissing: boolean
  isDiskFull: boolean
  isKilledDuringPhoto: boolean
  isTagHidden: boolean
  isArUnsupported: boolean
  isTrackingPoor: boolean
  isMenuHidden: boolean
}

export interface DevSettings extends DevFlags {
  requestDelayMs: number
  headsetModel: 'realwear' | 'vuzix' | null
  /** Makes the pump room's world origins and sensor noise repeatable. */
  noiseSeed: string | null
}

const DEFAULT_SETTINGS: DevSettings = {
  isOffline: false,
  isCameraDenied: false,
  isMicrophoneDenied: false,
  isRecognizerMissing: false,
  isDiskFull: false,
  isKilledDuringPhoto: false,
  isTagHidden: false,
  isArUnsupported: false,
  isTrackingPoor: false,
  isMenuHidden: false,
  requestDelayMs: 0,
  headsetModel: null,
  noiseSeed: null
}

export const useDevSettings = create<DevSettings>()(
  persist(() => DEFAULT_SETTINGS, { name: DEV_SETTINGS_KEY })
)
