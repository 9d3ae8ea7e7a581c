import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/core/EmptyState'
import { NoMatchesState } from '@/components/core/NoMatchesState'
import { DESTINATIONS } from '@/lib/navigation/destinations'

export function NoProceduresState({ isSearching }: { isSearching: boolean }): ReactNode {
  const { t } = useTranslation('training', { keyPrefix: 'list.noProcedures' })
  if (isSearching) return <NoMatchesState />
  return <EmptyState icon={DESTINATIONS.training.icon} title={t('title')} message={t('message')} />
}
