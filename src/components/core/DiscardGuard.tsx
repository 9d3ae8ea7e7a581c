import { type ReactNode } from 'react'

import { useBlockedNavigation } from '@/lib/navigation/useBlockedNavigation'

import { DiscardSheet } from './DiscardSheet'

/** Asks before the screen is removed, whether by a button, a gesture or the sidebar. */
export function DiscardGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }): ReactNode {
  const blockedNavigation = useBlockedNavigation(hasUnsavedChanges)
  if (!blockedNavigation) return null

  return (
    <DiscardSheet
      onDiscard={blockedNavigation.resumeNavigation}
      onClose={blockedNavigation.cancelNavigation}
    />
  )
}
