import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'

import { speakText, stopSpeaking } from '@/lib/voice/speechOutput'
import { usePreferencesStore } from '@/state/preferencesStore'
import { isStepPending } from '@domain/jobs/selectors'

import type { RunStep } from './runSteps'

/**
 * Returns the function that speaks `step`, and calls it for each pending step if auto read-aloud
 * is on. Speech stops when the step is left.
 */
export function useReadAloud(step: RunStep, isStepShown: boolean): () => void {
  const { t, i18n } = useTranslation('jobRun')
  const isAutoReadAloudOn = usePreferencesStore((preferences) => preferences.isAutoReadAloudOn)

  function readAloud(): void {
    const { order, title, body, warning } = step
    void speakText(t(`speech.${warning}`, { order, title, body }), i18n.language)
  }

  const handleStepShown = useEffectEvent(() => {
    if (isAutoReadAloudOn && isStepPending(step)) readAloud()
  })

  useEffect(() => {
    if (!isStepShown) return
    handleStepShown()
    return stopSpeaking
  }, [step.id, isStepShown])

  return readAloud
}
