import { type ReactNode } from 'react'

import { useBlockedNavigation } from '@/lib/navigation/useBlockedNavigation'

import { DiscardSheet } from './DiscardSheet'

interface DiscardGuardProps {
  hasUnsavedChanges: boolean
  onDiscard?(): void
}

/** Asks before the screen is removed, whether by a button, a gesture or the sidebar. */
export function DiscardGuard({ hasUnsavedChanges, onDiscard }: DiscardGuardProps): ReactNode {
  const blockedNavigation = useBlockedNavigation(hasUnsavedChanges)
  if (!blockedNavigation) return null

  return (
    <DiscardSheet
      onDiscard={() => {
        onDiscard?.()
        blockedNavigation.resumeNavigation()
      }}
      onClose={blockedNavigation.cancelNavigation}
    />
  )
}
