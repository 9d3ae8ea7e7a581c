import RepeatIcon from '@hugeicons/core-free-icons/RepeatIcon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/core/Button'
import { Figure } from '@/components/core/Figure'
import { ListGroup } from '@/components/core/ListGroup'
import { Screen } from '@/components/core/Screen'
import { TapGuard } from '@/components/core/TapGuard'
import { Text } from '@/components/core/Text'
import { useLayout } from '@/lib/layout/useLayout'
import { navigateBack } from '@/lib/navigation/navigateBack'
import type { ColorToken } from '@/lib/theme/tokens'
import { formatTimer } from '@/lib/time/formatTime'
import type { AttemptSession } from '@/lib/training/useAttempt'
import { getRunOutcome, type RunOutcome } from '@domain/training/assignment'
import type { TrainingAssignment } from '@domain/training/types'

import { MistakeList } from './MistakeList'
import { SaveErrorNotice } from './SaveErrorNotice'
import { ScoreRing } from './ScoreRing'

const OUTCOME_COLORS: Record<RunOutcome, ColorToken> = {
  passed: 'success',
  failed: 'caution',
  practice: 'primary',
  unfinished: 'foreground-muted'
}

interface ResultScreenProps {
  session: AttemptSession
  /** As it was when the run started. */
  assignment: TrainingAssignment | null
  onRestart(): void
}

export function ResultScreen({ session, assignment, onRestart }: ResultScreenProps): ReactNode {
  const { t } = useTranslation(['training', 'common'])
  const { isTablet } = useLayout()
  const { run, attempt } = session
  const outcome = getRunOutcome(run, assignment)
  const shouldRetry = outcome === 'failed'

  const footer = (
    <TapGuard>
      <View className={isTablet ? 'w-[420px] flex-row gap-2 self-end' : 'flex-row gap-2'}>
        <Button
          variant={shouldRetry ? 'primary' : 'secondary'}
          size="large"
          icon={RepeatIcon}
          label={t('result.tryAgain')}
          className="flex-1"
          onPress={onRestart}
        />
        <Button
          variant={shouldRetry ? 'secondary' : 'primary'}
          size="large"
          label={t('common:done')}
          className="flex-1"
          onPress={navigateBack}
        />
      </View>
    </TapGuard>
  )

  return (
    <Screen
      title={t('result.title')}
      subtitle={attempt.version.title}
      offlineMessage={t('offlineMessage')}
      footer={footer}
    >
      <SaveErrorNotice session={session} />
      <View className={isTablet ? 'flex-row items-start gap-5' : 'gap-4'}>
        <ListGroup className={isTablet ? 'flex-[2]' : undefined}>
          <View className="items-center gap-1 px-4 pb-5 pt-6">
            <ScoreRing score={run.score} color={OUTCOME_COLORS[outcome]} />
            <Text role="heading" variant="title" className="mt-3 text-center">
              {t(`result.${outcome}.title`)}
            </Text>
            <Text variant="secondary" color="foreground-muted" className="text-center">
              {t(`result.${outcome}.message`, {
                passScore: assignment?.passScore,
                order: run.completedStepCount + 1,
                stepCount: attempt.version.steps.length
              })}
            </Text>
          </View>
          <View className="flex-row flex-wrap gap-3 px-4 py-3">
            <Figure value={formatTimer(run.durationSec)} label={t('result.time')} />
            <Figure value={String(run.wrongTapCount)} label={t('result.wrongTaps')} />
            <Figure value={String(run.hintCount)} label={t('result.hints')} />
          </View>
        </ListGroup>
        <View className={isTablet ? 'flex-[3]' : undefined}>
          <MistakeList mistakes={attempt.mistakes} />
        </View>
      </View>
    </Screen>
  )
}
