import Add01Icon from '@hugeicons/core-free-icons/Add01Icon'
import ArrowUp02Icon from '@hugeicons/core-free-icons/ArrowUp02Icon'
import RefreshIcon from '@hugeicons/core-free-icons/RefreshIcon'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/core/Button'
import { useHasRole } from '@/lib/auth/useCurrentUser'
import type { StableRows } from '@/lib/jobs/board/useStableRows'

export function BoardFooter({ stableRows }: { stableRows: StableRows }): ReactNode {
  const { t } = useTranslation('jobBoard')
  const isManager = useHasRole('manager')
  const isOperator = useHasRole('operator')
  const { isOutdated, newJobCount: count, refreshRows } = stableRows
  return (
    <>
      {isOutdated && (
        <Button
          variant="plain"
          icon={count > 0 ? ArrowUp02Icon : RefreshIcon}
          label={count > 0 ? t('board.showNewJobs', { count }) : t('board.refresh')}
          className="bg-info-container"
          onPress={refreshRows}
        />
      )}
      {isManager && (
        <Button
          size={isOperator ? 'regular' : 'large'}
          variant={isOperator ? 'secondary' : 'primary'}
          icon={Add01Icon}
          label={t('newJob')}
          onPress={() => router.push('/jobs/new')}
        />
      )}
    </>
  )
}
