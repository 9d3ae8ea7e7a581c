import { router } from 'expo-router'
import { create } from 'zustand'

import { useServices } from '@/services/services'
import { type Preferences, usePreferencesStore } from '@/state/preferencesStore'

export const HANDS_FREE_PATH = '/hands-free'

interface HandsFreeState {
  /** Set by "Hands-free" and "Exit". It lasts until a restart or a change of the preference. */
  override: { isOn: boolean; preference: Preferences['handsFreeMode'] } | null
  /** False after "stop listening". It carries over from one head-mounted screen to the next. */
  isListening: boolean
  focusedHudCount: number
}

export const useHandsFreeStore = create<HandsFreeState>()(() => ({
  override: null,
  isListening: true,
  focusedHudCount: 0
}))

export function setHandsFree(isOn: boolean): void {
  const preference = usePreferencesStore.getState().handsFreeMode
  useHandsFreeStore.setState({ override: { isOn, preference } })
  if (!isOn) useHandsFreeStore.setState({ isListening: true })
}

/** Whether the editor, Job run and its summary use the head-up display (HUD). */
export function useIsHandsFree(): boolean {
  const { headset } = useServices()
  const preference = usePreferencesStore(({ handsFreeMode }) => handsFreeMode)
  const override = useHandsFreeStore((state) => state.override)
  if (override?.preference === preference) return override.isOn
  return preference === 'auto' ? Boolean(headset) : preference === 'on'
}

export function useIsHudShown(): boolean {
  return useHandsFreeStore(({ focusedHudCount }) => focusedHudCount > 0)
}

export function returnToHandsFreeStart(): void {
  router.dismissTo(HANDS_FREE_PATH)
}
