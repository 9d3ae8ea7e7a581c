import { useNavigation } from 'expo-router'
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation'
import { useState } from 'react'

interface BlockedNavigation {
  resumeNavigation(): void
  cancelNavigation(): void
}

/** Prevents the screen's removal while `shouldBlock` is set. Null until a removal is attempted. */
export function useBlockedNavigation(shouldBlock: boolean): BlockedNavigation | null {
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)
  usePreventRemove(shouldBlock, ({ data }) => setBlockedAction(data.action))
  if (!blockedAction) return null

  return {
    resumeNavigation: () => navigation.dispatch(blockedAction),
    cancelNavigation: () => setBlockedAction(null)
  }
}
