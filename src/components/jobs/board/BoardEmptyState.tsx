import Search01Icon from '@hugeicons/core-free-icons/Search01Icon'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/core/EmptyState'
import { useHasRole } from '@/lib/auth/useCurrentUser'
import { DESTINATIONS } from '@/lib/navigation/destinations'

interface BoardEmptyStateProps {
  isFiltered: boolean
  onClearFilters(): void
}

export function BoardEmptyState({ isFiltered, onClearFilters }: BoardEmptyStateProps): ReactNode {
  const { t } = useTranslation('jobBoard')
  const isManager = useHasRole('manager')

  if (isFiltered) {
    return (
      <EmptyState
        icon={Search01Icon}
        title={t('board.noMatches.title')}
        message={t('board.noMatches.message')}
        action={{
          label: t('board.noMatches.action'),
          variant: 'secondary',
          onPress: onClearFilters
        }}
      />
    )
  }

  const myJobsAction = {
    label: t('board.empty.openMyJobs'),
    onPress: () => router.navigate('/my-jobs')
  }
  return (
    <EmptyState
      icon={DESTINATIONS.jobBoard.icon}
      title={t('board.empty.title')}
      message={t(isManager ? 'board.empty.managerMessage' : 'board.empty.operatorMessage')}
      action={isManager ? undefined : myJobsAction}
    />
  )
}
