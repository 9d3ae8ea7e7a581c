import Search01Icon from '@hugeicons/core-free-icons/Search01Icon'
import { type ReactNode, use } from 'react'
import { useTranslation } from 'react-i18next'

import { PaneContext } from '@/lib/layout/paneContext'
import { navigateBack } from '@/lib/navigation/navigateBack'

import { EmptyState } from './EmptyState'

/** For a document that is missing. A detail pane has no action, because its list is beside it. */
export function NotFoundState(): ReactNode {
  const { t } = useTranslation()
  const isDetailPane = use(PaneContext) === 'detail'
  return (
    <EmptyState
      icon={Search01Icon}
      title={t('notFound.documentTitle')}
      message={t('common.not_found', { ns: 'errors' })}
      action={isDetailPane ? undefined : { label: t('goBack'), onPress: navigateBack }}
    />
  )
}
