import { useNavigation } from 'expo-router'
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation'
import { type ReactNode, useState } from 'react'

import { DiscardSheet } from '@/components/core/DiscardSheet'

/** Asks before the screen is removed, whether by a button, a gesture or the sidebar. */
export function DiscardGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }): ReactNode {
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action))
  if (!blockedAction) return null

  return (
    <DiscardSheet
      onDiscard={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  )
}
