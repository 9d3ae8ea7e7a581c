import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Figure } from '@/components/core/Figure'
import { ListGroup } from '@/components/core/ListGroup'
import { Text } from '@/components/core/Text'
import type { ColorToken } from '@/lib/theme/tokens'
import { formatTimer } from '@/lib/time/formatTime'
import type { RunOutcome } from '@domain/training/assignment'
import type { TrainingRun } from '@domain/training/types'

import { ScoreRing } from './ScoreRing'

const OUTCOME_COLORS: Record<RunOutcome, ColorToken> = {
  passed: 'success',
  failed: 'caution',
  practice: 'primary',
  unfinished: 'foreground-muted'
}

interface ScoreCardProps {
  run: TrainingRun
  outcome: RunOutcome
  passScore: number | undefined
  stepCount: number
}

export function ScoreCard({ run, outcome, passScore, stepCount }: ScoreCardProps): ReactNode {
  const { t } = useTranslation('training')
  return (
    <ListGroup>
      <View className="items-center gap-1 px-4 pb-5 pt-6">
        <ScoreRing score={run.score} color={OUTCOME_COLORS[outcome]} />
        <Text role="heading" variant="title" className="mt-3 text-center">
          {t(`result.${outcome}.title`)}
        </Text>
        <Text variant="secondary" color="foreground-muted" className="text-center">
          {t(`result.${outcome}.message`, {
            passScore,
            order: run.completedStepCount + 1,
            stepCount
          })}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-3 px-4 py-3">
        <Figure value={formatTimer(run.durationSec)} label={t('result.time')} />
        <Figure value={String(run.wrongTapCount)} label={t('result.wrongTaps')} />
        <Figure value={String(run.hintCount)} label={t('result.hints')} />
      </View>
    </ListGroup>
  )
}
