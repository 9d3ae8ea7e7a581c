import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Badge } from '@/components/core/Badge'
import type { WarningLevel } from '@domain/procedures/types'

export function StepWarningBadge({ warning }: { warning: WarningLevel }): ReactNode {
  const { t } = useTranslation('jobs')
  if (warning === 'none') return null
  return <Badge label={t(`warning.${warning}`)} tone={warning} icon={Alert02Icon} />
}
