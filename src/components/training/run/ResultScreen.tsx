import RepeatIcon from '@hugeicons/core-free-icons/RepeatIcon'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { Button } from '@/components/core/Button'
import { Card } from '@/components/core/Card'
import { Screen } from '@/components/core/Screen'
import { TapGuard } from '@/components/core/TapGuard'
import { StepInstructions } from '@/components/jobs/run/StepInstructions'
import { StepViewer } from '@/components/training/StepViewer'
import { useLayout } from '@/lib/layout/useLayout'
import { navigateBack } from '@/lib/navigation/navigateBack'
import type { AttemptSession } from '@/lib/training/useAttempt'
import type { MappedTrainingContent } from '@/lib/training/useTrainingContent'
import { getRunOutcome } from '@domain/training/assignment'

import { MistakeList } from './MistakeList'
import { SaveErrorNotice } from './SaveErrorNotice'
import { ScoreCard } from './ScoreCard'

interface ResultScreenProps {
  session: AttemptSession
  /** As it was when the run started. */
  content: MappedTrainingContent
  onRestart(): void
}

/** A mistake opens its step: beside the result on a tablet, and in "View steps" on a phone. */
export function ResultScreen({ session, content, onRestart }: ResultScreenProps): ReactNode {
  const { t } = useTranslation(['training', 'common'])
  const { isTablet, isLandscape } = useLayout()
  const { run, attempt } = session
  const { procedureId, title, steps } = attempt.version
  const [selectedStepId, setSelectedStepId] = useState(attempt.mistakes[0]?.expectedStep.id)
  const selectedStep = steps.find(({ id }) => id === selectedStepId) ?? steps[0]
  const outcome = getRunOutcome(run, content.assignment)
  const shouldRetry = outcome === 'failed'

  function openStep(stepId: string): void {
    if (isTablet) setSelectedStepId(stepId)
    else router.push(`/training/${procedureId}/steps?stepId=${stepId}`)
  }

  const score = (
    <>
      <SaveErrorNotice session={session} />
      <ScoreCard
        run={run}
        outcome={outcome}
        passScore={content.assignment?.passScore}
        stepCount={steps.length}
      />
    </>
  )
  const mistakes = (
    <TapGuard>
      <MistakeList mistakes={attempt.mistakes} onStepPress={openStep} />
    </TapGuard>
  )
  const isSideBySide = isTablet && !isLandscape
  const summary = (
    <View className={isSideBySide ? 'flex-row gap-4' : 'gap-4'}>
      <View className={isSideBySide ? 'w-[44%] gap-4' : 'gap-4'}>{score}</View>
      <View className={isSideBySide ? 'flex-1' : undefined}>{mistakes}</View>
    </View>
  )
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
      subtitle={title}
      offlineMessage={t('offlineMessage')}
      isScrollable={!isTablet}
      footer={footer}
    >
      {isTablet && selectedStep ? (
        <View className={isLandscape ? 'flex-1 flex-row gap-4 px-4' : 'flex-1 gap-4 px-4'}>
          <View className={isLandscape ? 'w-[44%] max-w-[400px]' : 'max-h-[40%]'}>
            <ScrollView contentContainerClassName={isLandscape ? 'pb-4' : 'pb-0'}>
              {summary}
            </ScrollView>
          </View>
          <Card className="mb-4 flex-1 overflow-hidden p-0">
            <StepViewer content={content} step={selectedStep} onStepPress={setSelectedStepId} />
            <View className="h-40">
              <ScrollView key={selectedStep.id} contentContainerClassName="px-4 pb-4">
                <StepInstructions step={selectedStep} stepCount={steps.length} />
              </ScrollView>
            </View>
          </Card>
        </View>
      ) : (
        summary
      )}
    </Screen>
  )
}
