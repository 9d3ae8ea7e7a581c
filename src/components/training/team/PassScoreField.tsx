import MinusSignIcon from '@hugeicons/core-free-icons/MinusSignIcon'
import PlusSignIcon from '@hugeicons/core-free-icons/PlusSignIcon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Card } from '@/components/core/Card'
import { Figure } from '@/components/core/Figure'
import { IconButton } from '@/components/core/IconButton'
import { LabeledGroup } from '@/components/core/LabeledGroup'
import { MIN_PASS_SCORE } from '@domain/training/callables'
import { MAX_SCORE, PENALTY_POINTS } from '@domain/training/score'

/** Every possible score is a multiple of the smallest penalty. */
const SCORE_STEP = PENALTY_POINTS.hint

interface PassScoreFieldProps {
  passScore: number
  onChange(passScore: number): void
}

export function PassScoreField({ passScore, onChange }: PassScoreFieldProps): ReactNode {
  const { t } = useTranslation('training')
  const wrongTapCount = Math.floor((MAX_SCORE - passScore) / PENALTY_POINTS.wrong_tap)
  return (
    <LabeledGroup label={t('passScore')}>
      <Card className="flex-row items-center rounded-control p-2">
        <IconButton
          variant="outline"
          icon={MinusSignIcon}
          label={t('assign.lowerScore')}
          disabled={passScore - SCORE_STEP < MIN_PASS_SCORE}
          onPress={() => onChange(passScore - SCORE_STEP)}
        />
        <Figure value={String(passScore)} label={t('assign.allowance', { count: wrongTapCount })} />
        <IconButton
          variant="outline"
          icon={PlusSignIcon}
          label={t('assign.raiseScore')}
          disabled={passScore + SCORE_STEP > MAX_SCORE}
          onPress={() => onChange(passScore + SCORE_STEP)}
        />
      </Card>
    </LabeledGroup>
  )
}
