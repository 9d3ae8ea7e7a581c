import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { StepNumber } from '@/components/core/StepNumber'
import { Text } from '@/components/core/Text'
import { StepWarningBadge } from '@/components/jobs/StepWarningBadge'
import type { PublishedStep } from '@domain/procedures/types'
import { type Attempt, findHintedLocation, getExpectedStep } from '@domain/training/attempt'
import { PENALTY_POINTS } from '@domain/training/score'

const MAX_LISTED_STEP_COUNT = 8

type Feedback = 'default' | 'use3d' | 'hint' | 'wrong' | 'already_done'

interface AttemptPanelProps {
  attempt: Attempt
  hasLocationOnlyIn3d: boolean
}

function getFeedback({ attempt, hasLocationOnlyIn3d }: AttemptPanelProps): Feedback {
  const outcome = attempt.lastTap?.outcome
  if (outcome && outcome !== 'correct') return outcome
  if (findHintedLocation(attempt)) return 'hint'
  return hasLocationOnlyIn3d ? 'use3d' : 'default'
}

function CompletedStep({ step, isLatest }: { step: PublishedStep; isLatest: boolean }): ReactNode {
  return (
    <View className="flex-row gap-2.5">
      <StepNumber order={step.order} variant="done" />
      <View className="flex-1">
        <View className="min-h-8 flex-row flex-wrap items-center gap-x-2">
          <Text
            variant="label"
            color={isLatest ? 'success' : 'foreground-muted'}
            className="shrink py-1"
          >
            {step.title}
          </Text>
          {isLatest && <StepWarningBadge warning={step.warning} />}
        </View>
        {isLatest && step.body !== '' && (
          <Text variant="caption" color="foreground-muted">
            {step.body}
          </Text>
        )}
      </View>
    </View>
  )
}

/** The question, the response to the last tap, and the completed steps, latest first. */
export function AttemptPanel(props: AttemptPanelProps): ReactNode {
  const { t } = useTranslation(['training', 'jobRun'])
  const { attempt } = props
  const { completedStepCount, version } = attempt
  const feedback = getFeedback(props)
  const prompt = t(completedStepCount === 0 ? 'run.firstPrompt' : 'run.nextPrompt')
  const completedSteps = version.steps.slice(0, completedStepCount).reverse()

  return (
    <>
      <View aria-live="polite" className="gap-0.5 pt-3">
        <Text variant="captionStrong" color="foreground-muted">
          {t('jobRun:stepPosition', {
            order: completedStepCount + 1,
            stepCount: version.steps.length
          })}
        </Text>
        <Text role="heading" variant="title">
          {findHintedLocation(attempt) ? getExpectedStep(attempt)?.title : prompt}
        </Text>
        <Text variant="secondary" color={feedback === 'wrong' ? 'danger' : 'foreground-muted'}>
          {t(`run.feedback.${feedback}`, { points: PENALTY_POINTS.wrong_tap })}
        </Text>
      </View>
      {completedSteps.slice(0, MAX_LISTED_STEP_COUNT).map((step, index) => (
        <CompletedStep key={step.id} step={step} isLatest={index === 0} />
      ))}
    </>
  )
}
