import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon'
import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ActionSheet, type MenuAction } from '@/components/core/ActionSheet'
import { showError } from '@/lib/feedback/toast'
import { useBlockedNavigation } from '@/lib/navigation/useBlockedNavigation'
import type { Mapping } from '@/lib/spatial/mapping/useMapping'

/** Asks whether to keep an unsaved scan before the screen is removed. */
export function LeaveScanGuard({ mapping }: { mapping: Mapping }): ReactNode {
  const { t } = useTranslation('spatial', { keyPrefix: 'mapping' })
  const coverage = mapping.progress?.coverage ?? 0
  const blockedNavigation = useBlockedNavigation(coverage > 0 && !mapping.isSaved)
  if (!blockedNavigation) return null

  const { resumeNavigation, cancelNavigation } = blockedNavigation
  const actions: MenuAction[] = [
    {
      label: t('leave.keep'),
      description: t('leave.keepDescription'),
      icon: Clock01Icon,
      onPress: () => void mapping.storeScan().then(resumeNavigation, showError)
    },
    {
      label: t('leave.discard'),
      description: t('discardMessage', { coverage }),
      icon: Delete02Icon,
      isDestructive: true,
      onPress() {
        mapping.discardScan()
        resumeNavigation()
      }
    }
  ]
  return <ActionSheet title={t('leave.title')} actions={actions} onClose={cancelNavigation} />
}
