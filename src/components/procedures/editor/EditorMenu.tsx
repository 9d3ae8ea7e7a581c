import Archive02Icon from '@hugeicons/core-free-icons/Archive02Icon'
import CheckListIcon from '@hugeicons/core-free-icons/CheckListIcon'
import ClipboardPasteIcon from '@hugeicons/core-free-icons/ClipboardPasteIcon'
import FloppyDiskIcon from '@hugeicons/core-free-icons/FloppyDiskIcon'
import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon'
import QrCodeIcon from '@hugeicons/core-free-icons/QrCodeIcon'
import ViewIcon from '@hugeicons/core-free-icons/ViewIcon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ActionMenu } from '@/components/core/ActionMenu'
import type { MenuAction } from '@/components/core/ActionSheet'
import { createHandsFreeAction } from '@/components/handsFree/createHandsFreeAction'
import { useLayout } from '@/lib/layout/useLayout'
import { selectHasSteps, useEditorState } from '@/lib/procedures/editor/editorStore'
import { useOfflineReason } from '@/lib/sync/useOfflineReason'

import type { EditorPaneProps } from './editorProps'

export function EditorMenu({ session, navigation: { openSheet } }: EditorPaneProps): ReactNode {
  const { t } = useTranslation(['editor', 'procedures', 'jobs', 'errors'])
  const { isWide } = useLayout()
  const offlineReason = useOfflineReason()
  const title = useEditorState(session.store, ({ draft }) => draft.title)
  const hasSteps = useEditorState(session.store, selectHasSteps)

  const actions: MenuAction[] = [
    { label: t('saveDraft'), icon: FloppyDiskIcon, isHidden: isWide, onPress: session.saveDraft },
    { ...createHandsFreeAction(), isHidden: isWide },
    {
      label: t('preview.action'),
      icon: ViewIcon,
      disabledReason: hasSteps ? undefined : t('errors:procedures.no_steps'),
      onPress: () => openSheet('preview')
    },
    {
      label: t('jobs:prerequisites.title'),
      icon: CheckListIcon,
      onPress: () => openSheet('prerequisites')
    },
    { label: t('paste.title'), icon: ClipboardPasteIcon, onPress: () => openSheet('paste') },
    { label: t('rename.action'), icon: PencilEdit02Icon, onPress: () => openSheet('rename') },
    {
      label: t('scene.realign'),
      icon: QrCodeIcon,
      isHidden: !session.arSession.isAligned,
      onPress: session.arSession.realign
    },
    {
      label: t('procedures:archive.action'),
      description: t('procedures:archive.description'),
      icon: Archive02Icon,
      isDestructive: true,
      isHidden: session.procedure?.status === 'archived',
      disabledReason: offlineReason,
      onPress: () => session.setArchived(true)
    }
  ]
  return <ActionMenu title={title} actions={actions} />
}
