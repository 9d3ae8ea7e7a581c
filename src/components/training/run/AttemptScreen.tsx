import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon'
import { usePreventRemove } from 'expo-router/react-navigation'
import { type ReactNode, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Badge } from '@/components/core/Badge'
import { ConfirmSheet } from '@/components/core/ConfirmSheet'
import { Screen } from '@/components/core/Screen'
import { TapGuard } from '@/components/core/TapGuard'
import { ViewerLayout } from '@/components/training/ViewerLayout'
import { formatTimer } from '@/lib/time/formatTime'
import { useNowMs } from '@/lib/time/useNowMs'
import type { AttemptSession } from '@/lib/training/useAttempt'
import type { MappedTrainingContent } from '@/lib/training/useTrainingContent'
import { type Attempt, calculateDurationSec, findHintedLocation } from '@domain/training/attempt'
import { addMissingKeyframes, isInAnyKeyframe } from '@domain/training/locations'

import { AttemptPanel } from './AttemptPanel'
import { AttemptViewer } from './AttemptViewer'
import { HintButton } from './HintButton'
import { SaveErrorNotice } from './SaveErrorNotice'

const TIMER_INTERVAL_MS = 500

function TimerBadge({ attempt }: { attempt: Attempt }): ReactNode {
  const durationSec = calculateDurationSec(attempt, useNowMs(TIMER_INTERVAL_MS))
  return <Badge icon={Clock01Icon} label={formatTimer(durationSec)} />
}

/** Replaces every way of leaving the screen with a question. */
function EndRunGuard({ onEnd }: { onEnd(): void }): ReactNode {
  const { t } = useTranslation('training', { keyPrefix: 'run.end' })
  const [isConfirming, setIsConfirming] = useState(false)
  usePreventRemove(true, () => setIsConfirming(true))
  if (!isConfirming) return null

  return (
    <ConfirmSheet
      title={t('title')}
      message={t('message')}
      confirm={{ variant: 'danger', label: t('confirm'), onPress: onEnd }}
      cancelLabel={t('cancel')}
      onClose={() => setIsConfirming(false)}
    />
  )
}

interface AttemptScreenProps {
  session: AttemptSession
  content: MappedTrainingContent
}

export function AttemptScreen({ session, content }: AttemptScreenProps): ReactNode {
  const { t } = useTranslation('training')
  const { attempt, run } = session
  const { locations, version } = attempt
  const map = useMemo(() => addMissingKeyframes(content.map, locations), [content.map, locations])
  const hasLocationOnlyIn3d = locations.some(
    (location) => !isInAnyKeyframe(map.keyframes, location)
  )
  const isBelowPassScore = run.score < (content.assignment?.passScore ?? 0)

  const badges = (
    <View className="max-w-44 flex-row flex-wrap justify-end gap-1.5 pr-2">
      <TimerBadge attempt={attempt} />
      <Badge
        tone={isBelowPassScore ? 'caution' : 'info'}
        label={t('score', { score: run.score })}
      />
    </View>
  )
  return (
    <Screen
      title={t('title')}
      subtitle={version.title}
      actions={badges}
      offlineMessage={t('offlineMessage')}
      isScrollable={false}
    >
      <ViewerLayout
        viewer={<AttemptViewer attempt={attempt} map={map} onLocationPress={session.tapLocation} />}
        stepIndex={attempt.completedStepCount}
        stepCount={version.steps.length}
        footer={
          <View className="flex-1">
            <TapGuard>
              <HintButton
                isHintShown={findHintedLocation(attempt) !== null}
                onPress={session.showHint}
              />
            </TapGuard>
          </View>
        }
      >
        <SaveErrorNotice session={session} />
        <AttemptPanel attempt={attempt} hasLocationOnlyIn3d={hasLocationOnlyIn3d} />
      </ViewerLayout>
      <EndRunGuard onEnd={session.endRun} />
    </Screen>
  )
}
