import { useIsFocused, useNavigation } from 'expo-router'
import { useLayoutEffect } from 'react'

import { useScreenWakeLock } from '@/lib/lifecycle/screenWakeLock'

import { useHandsFreeStore } from './handsFreeMode'

function changeFocusedHudCount(change: number): void {
  useHandsFreeStore.setState(({ focusedHudCount }) => ({
    focusedHudCount: focusedHudCount + change
  }))
}

/** Keeps the calling screen awake, in landscape and in the whole window. */
export function useHudWindow(): void {
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  useScreenWakeLock()

  useLayoutEffect(() => {
    navigation.setOptions({ orientation: 'landscape' })
    return () => navigation.setOptions({ orientation: 'default' })
  }, [navigation])

  useLayoutEffect(() => {
    if (!isFocused) return
    changeFocusedHudCount(1)
    return () => changeFocusedHudCount(-1)
  }, [isFocused])
}
