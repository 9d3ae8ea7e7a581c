import Archive02Icon from '@hugeicons/core-free-icons/Archive02Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/core/Notice'
import type { EditorSession } from '@/lib/procedures/editor/useEditorSession'

interface ArchivedNoticeProps {
  session: EditorSession
  className?: string
}

export function ArchivedNotice({ session, className }: ArchivedNoticeProps): ReactNode {
  const { t } = useTranslation(['editor', 'procedures'])
  return (
    <Notice
      tone="caution"
      icon={Archive02Icon}
      title={t('archived')}
      action={{ label: t('procedures:archive.restore'), onPress: () => session.setArchived(false) }}
      className={className}
    />
  )
}
