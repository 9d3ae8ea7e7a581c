import ArrowTurnBackwardIcon from '@hugeicons/core-free-icons/ArrowTurnBackwardIcon'
import CancelCircleIcon from '@hugeicons/core-free-icons/CancelCircleIcon'
import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon'
import UserAdd01Icon from '@hugeicons/core-free-icons/UserAdd01Icon'
import UserSwitchIcon from '@hugeicons/core-free-icons/UserSwitchIcon'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ActionMenu } from '@/components/core/ActionMenu'
import type { MenuAction } from '@/components/core/ActionSheet'
import { useHasRole } from '@/lib/auth/useCurrentUser'
import { useOfflineReason } from '@/lib/sync/useOfflineReason'
import type { JobRecord } from '@domain/jobs/jobDocument'
import { isJobClosed, isStepPending } from '@domain/jobs/selectors'

import { AssignJobSheet } from './AssignJobSheet'
import { CancelJobSheet } from './CancelJobSheet'
import { ReassignStepsSheet } from './ReassignStepsSheet'
import { ReopenStepSheet } from './ReopenStepSheet'

type SheetName = 'assign' | 'reassign' | 'reopen' | 'cancel'

/** A header menu for a job from `useJobWork`. It is absent for a closed job or another role. */
export function JobManagerMenu({ job, state }: JobRecord): ReactNode {
  const { t } = useTranslation('jobBoard')
  const isManager = useHasRole('manager')
  const offlineReason = useOfflineReason()
  const [sheetName, setSheetName] = useState<SheetName | null>(null)
  if (!isManager) return null

  const isOpen = state.status === 'open'
  const actions: MenuAction[] = [
    {
      label: t('manage.edit'),
      description: t('manage.editDescription'),
      icon: PencilEdit02Icon,
      disabledReason: offlineReason,
      onPress: () => router.push(`/jobs/${job.id}/edit`)
    },
    {
      label: t('detail.assignJob'),
      icon: UserAdd01Icon,
      isHidden: !isOpen,
      disabledReason: offlineReason,
      onPress: () => setSheetName('assign')
    },
    {
      label: t('manage.reassign'),
      description: t('manage.reassignDescription'),
      icon: UserSwitchIcon,
      isHidden: isOpen,
      disabledReason: state.steps.some(isStepPending) ? offlineReason : t('manage.noPendingStep'),
      onPress: () => setSheetName('reassign')
    },
    {
      label: t('manage.reopen'),
      description: t('manage.reopenDescription'),
      icon: ArrowTurnBackwardIcon,
      isHidden: isOpen,
      disabledReason: state.steps.every(isStepPending) ? t('manage.noFinishedStep') : offlineReason,
      onPress: () => setSheetName('reopen')
    },
    {
      label: t('manage.cancel'),
      icon: CancelCircleIcon,
      isDestructive: true,
      disabledReason: offlineReason,
      onPress: () => setSheetName('cancel')
    }
  ]

  function closeSheet(): void {
    setSheetName(null)
  }

  return (
    <>
      {/* An open sheet outlives the menu, so that its typed reason is not lost. */}
      {!isJobClosed(state) && <ActionMenu title={t('manage.title')} actions={actions} />}
      {sheetName === 'assign' && <AssignJobSheet job={job} onClose={closeSheet} />}
      {sheetName === 'reassign' && (
        <ReassignStepsSheet job={job} state={state} onClose={closeSheet} />
      )}
      {sheetName === 'reopen' && <ReopenStepSheet job={job} state={state} onClose={closeSheet} />}
      {sheetName === 'cancel' && <CancelJobSheet state={state} onClose={closeSheet} />}
    </>
  )
}
