import Search01Icon from '@hugeicons/core-free-icons/Search01Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from './EmptyState'

export function NoMatchesState(): ReactNode {
  const { t } = useTranslation()
  return (
    <EmptyState icon={Search01Icon} title={t('noMatches.title')} message={t('noMatches.message')} />
  )
}
