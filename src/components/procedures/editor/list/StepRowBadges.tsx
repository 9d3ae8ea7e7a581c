import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon'
import Location01Icon from '@hugeicons/core-free-icons/Location01Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Badge } from '@/components/core/Badge'
import { StepWarningBadge } from '@/components/jobs/StepWarningBadge'
import { formatReadingLimits } from '@/lib/jobs/run/formatReading'
import type { ProcedureErrorCode } from '@domain/procedures/errorCodes'
import type { Step } from '@domain/procedures/types'

const ANCHOR_PROBLEM_CODES: ProcedureErrorCode[] = [
  'procedures.step_anchor_missing',
  'procedures.step_anchor_unconfirmed'
]

interface StepRowBadgesProps {
  step: Step
  problemCodes: ProcedureErrorCode[]
}

export function StepRowBadges({ step, problemCodes }: StepRowBadgesProps): ReactNode {
  const { t } = useTranslation('editor')
  const { anchor, isAnchorConfirmed, warning, evidenceRequired, reading } = step
  const isInvalid = problemCodes.length > 0
  const hasFieldProblem = problemCodes.some((code) => !ANCHOR_PROBLEM_CODES.includes(code))
  const hasRequirement = warning !== 'none' || evidenceRequired !== 'none' || reading !== null
  if (anchor && isAnchorConfirmed && !isInvalid && !hasRequirement) return null

  return (
    <View className="mt-1 flex-row flex-wrap gap-1.5">
      {!anchor && (
        <Badge
          icon={Location01Icon}
          tone={isInvalid ? 'danger' : 'info'}
          label={t('list.notPlaced')}
        />
      )}
      {!isAnchorConfirmed && (
        <Badge
          icon={Location01Icon}
          tone={isInvalid ? 'danger' : 'info'}
          label={t('list.unconfirmed')}
        />
      )}
      {hasFieldProblem && <Badge icon={Alert02Icon} tone="danger" label={t('list.invalid')} />}
      <StepWarningBadge warning={warning} />
      {evidenceRequired !== 'none' && <Badge label={t(`evidence.${evidenceRequired}`)} />}
      {reading && <Badge label={formatReadingLimits(reading) ?? t('reading.label')} />}
    </View>
  )
}
