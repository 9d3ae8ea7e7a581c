import MoreHorizontalIcon from '@hugeicons/core-free-icons/MoreHorizontalIcon'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ActionSheet, type MenuAction } from './ActionSheet'
import { IconButton } from './IconButton'

interface ActionMenuProps {
  title: string
  actions: MenuAction[]
  variant?: 'plain' | 'overlay'
  badgeCount?: number
}

/** The "more" button of a header, with its sheet. */
export function ActionMenu({ title, actions, variant, badgeCount }: ActionMenuProps): ReactNode {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  if (actions.every((action) => action.isHidden)) return null

  return (
    <>
      <IconButton
        icon={MoreHorizontalIcon}
        label={t('moreActions')}
        variant={variant}
        badgeCount={badgeCount}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActionSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  )
}
