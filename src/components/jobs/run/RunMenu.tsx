import AugmentedRealityArIcon from '@hugeicons/core-free-icons/AugmentedRealityArIcon'
import CenterFocusIcon from '@hugeicons/core-free-icons/CenterFocusIcon'
import CubeIcon from '@hugeicons/core-free-icons/CubeIcon'
import Flag02Icon from '@hugeicons/core-free-icons/Flag02Icon'
import LeftToRightListNumberIcon from '@hugeicons/core-free-icons/LeftToRightListNumberIcon'
import Message01Icon from '@hugeicons/core-free-icons/Message01Icon'
import PauseIcon from '@hugeicons/core-free-icons/PauseIcon'
import PlayIcon from '@hugeicons/core-free-icons/PlayIcon'
import QrCodeIcon from '@hugeicons/core-free-icons/QrCodeIcon'
import UserMultipleIcon from '@hugeicons/core-free-icons/UserMultipleIcon'
import Wrench01Icon from '@hugeicons/core-free-icons/Wrench01Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ActionMenu } from '@/components/core/ActionMenu'
import type { MenuAction } from '@/components/core/ActionSheet'
import { createHandsFreeAction } from '@/components/handsFree/createHandsFreeAction'
import { showError } from '@/lib/feedback/toast'
import { hasBriefing } from '@/lib/jobs/run/runSteps'
import type { JobRun } from '@/lib/jobs/run/useJobRun'
import { useLayout } from '@/lib/layout/useLayout'
import { useJobThread } from '@/lib/messages/useThreads'
import { useOfflineReason } from '@/lib/sync/useOfflineReason'

export function RunMenu({ run, variant }: { run: JobRun; variant?: 'overlay' }): ReactNode {
  const { t } = useTranslation(['jobRun', 'jobs', 'messages'])
  const { isTablet } = useLayout()
  const offlineReason = useOfflineReason()
  const { work, view, arSession, openDialog } = run
  const unreadCount = useJobThread(work.job.id)?.unreadCount

  const actions: MenuAction[] = [
    {
      label: t(isTablet ? 'menu.map' : 'menu.list'),
      icon: isTablet ? CubeIcon : LeftToRightListNumberIcon,
      isHidden: view === 'list',
      onPress: () => run.setView('list')
    },
    {
      label: t('showInAr'),
      icon: AugmentedRealityArIcon,
      isHidden: view === 'ar' || run.isFallbackView,
      onPress: () => run.setView('ar')
    },
    createHandsFreeAction(),
    {
      label: t('menu.realign'),
      description: t('menu.realignDescription'),
      icon: CenterFocusIcon,
      isHidden: view === 'list' || !arSession.isAligned,
      onPress: arSession.realign
    },
    {
      label: t('jobs:prerequisites.title'),
      icon: Wrench01Icon,
      isHidden: !hasBriefing(work),
      onPress: () => openDialog('briefing')
    },
    {
      label: t('messages:title'),
      description: unreadCount ? t('messages:unread', { count: unreadCount }) : undefined,
      icon: Message01Icon,
      onPress: () => openDialog('messages')
    },
    {
      label: t('holders.title'),
      icon: UserMultipleIcon,
      isHidden: work.state.assigneeIds.length === 1,
      onPress: () => openDialog('holders')
    },
    {
      label: t('menu.pause'),
      description: t('menu.pauseDescription'),
      icon: PauseIcon,
      isHidden: work.state.status !== 'in_progress',
      onPress: () => run.pauseJob().catch(showError)
    },
    {
      label: t('menu.resume'),
      icon: PlayIcon,
      isHidden: work.state.status !== 'paused',
      onPress: () => run.resumeJob().catch(showError)
    },
    {
      label: t('tagMoved.action'),
      description: t('tagMoved.description'),
      disabledReason: offlineReason,
      icon: QrCodeIcon,
      isHidden: arSession.isUnavailable,
      onPress: () => openDialog('tagMoved')
    },
    {
      label: t('problem.title'),
      description: t('problem.description'),
      icon: Flag02Icon,
      isDestructive: true,
      onPress: () => openDialog('problem')
    }
  ]
  return (
    <ActionMenu
      title={t('menu.title')}
      actions={actions}
      variant={variant}
      badgeCount={unreadCount}
    />
  )
}
