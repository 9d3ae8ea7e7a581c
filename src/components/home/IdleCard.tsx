import Add01Icon from '@hugeicons/core-free-icons/Add01Icon'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Card } from '@/components/core/Card'
import { EmptyState } from '@/components/core/EmptyState'
import { useHasRole } from '@/lib/auth/useCurrentUser'
import { DESTINATIONS } from '@/lib/navigation/destinations'

const SUGGESTIONS = {
  findJob: DESTINATIONS.jobBoard,
  createJob: { icon: Add01Icon, path: '/jobs/new' },
  writeProcedure: DESTINATIONS.procedures,
  practise: DESTINATIONS.training
}

function useSuggestionName(): keyof typeof SUGGESTIONS {
  const isOperator = useHasRole('operator')
  const isManager = useHasRole('manager')
  const isExpert = useHasRole('expert')
  if (isOperator) return 'findJob'
  if (isManager) return 'createJob'
  return isExpert ? 'writeProcedure' : 'practise'
}

/** Suggests an action for the user's roles on a tablet, while no job or training is due. */
export function IdleCard(): ReactNode {
  const name = useSuggestionName()
  const { t } = useTranslation('home', { keyPrefix: 'suggestions' })
  const { icon, path } = SUGGESTIONS[name]
  return (
    <Card className="grow p-0">
      <EmptyState
        icon={icon}
        title={t(`${name}.title`)}
        message={t(`${name}.message`)}
        action={{ label: t(`${name}.action`), size: 'large', onPress: () => router.push(path) }}
      />
    </Card>
  )
}
