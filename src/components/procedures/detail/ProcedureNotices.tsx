import Archive02Icon from '@hugeicons/core-free-icons/Archive02Icon'
import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/core/Notice'

import type { VersionHistoryProps } from './VersionHistory'

export function ProcedureNotices({
  summary: { status, version },
  selection,
  onSelect
}: VersionHistoryProps): ReactNode {
  const { t } = useTranslation('procedures')

  return (
    <>
      {status === 'archived' && (
        <Notice
          tone="caution"
          icon={Archive02Icon}
          title={t('archive.noticeTitle')}
          message={t('archive.noticeMessage')}
        />
      )}
      {version > 0 && selection !== version && (
        <Notice
          icon={Clock01Icon}
          title={
            selection === 'draft'
              ? t('versions.viewingDraft')
              : t('versions.viewingVersion', { version: selection })
          }
          action={{
            label: t('versions.showLatest'),
            onPress: () => onSelect(version)
          }}
        />
      )}
    </>
  )
}
