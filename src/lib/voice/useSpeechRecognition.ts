import { useIsFocused } from 'expo-router'
import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { showError } from '@/lib/feedback/toast'
import { useIsForeground } from '@/lib/lifecycle/useIsForeground'
import { useServices } from '@/services/services'
import { resolveLanguage } from '@domain/team/language'
import { listContextualStrings } from '@domain/voice/phrases'

import { listenContinuously, type RecognitionStatus } from './listenContinuously'
import { useIsSpeaking } from './speechOutput'
import { useSystemVoice } from './useSystemVoice'
import { useIsVoiceSuspended } from './voiceSuspension'

/** `system` means that the headset's own engine listens instead of the app. */
export type VoiceStatus = RecognitionStatus | 'off' | 'paused' | 'system'

interface RecognitionOptions {
  isOn: boolean
  isPaused: boolean
  onSessionStart(): void
  onTranscript(text: string, isFinal: boolean): void
}

/** Listens while the screen is in front and nothing else needs the microphone or the speaker. */
export function useSpeechRecognition({
  isOn,
  isPaused,
  onSessionStart,
  onTranscript
}: RecognitionOptions): VoiceStatus {
  const { speechRecognizer } = useServices()
  const language = resolveLanguage(useTranslation().i18n.language)
  const systemVoice = useSystemVoice()
  const isFocused = useIsFocused()
  const isForeground = useIsForeground()
  const isSpeaking = useIsSpeaking()
  const isSuspended = useIsVoiceSuspended()
  const [status, setStatus] = useState<RecognitionStatus>('starting')
  const [isPermissionSettled, setIsPermissionSettled] = useState(false)
  const handleTranscript = useEffectEvent(onTranscript)
  const handleStatus = useEffectEvent((nextStatus: RecognitionStatus) => {
    setStatus(nextStatus)
    if (nextStatus === 'listening') onSessionStart()
  })

  const isEnabled = isOn && !systemVoice
  const isInterrupted = isPaused || isSpeaking || isSuspended || !isFocused || !isForeground
  const shouldListen = isEnabled && isPermissionSettled && !isInterrupted

  // Separate from listening, because Android's prompt sends the app to the background.
  useEffect(() => {
    if (!isEnabled) return
    speechRecognizer.requestPermission().then(() => setIsPermissionSettled(true), showError)
    return () => setIsPermissionSettled(false)
  }, [isEnabled, speechRecognizer])

  useEffect(() => {
    if (!shouldListen) return
    return listenContinuously(
      speechRecognizer,
      { language, phrases: listContextualStrings(language) },
      {
        onStatus: (nextStatus) => handleStatus(nextStatus),
        onTranscript: (text, isFinal) => handleTranscript(text, isFinal)
      }
    )
  }, [shouldListen, language, speechRecognizer])

  if (systemVoice) return isSpeaking ? 'paused' : 'system'
  if (!isOn) return 'off'
  return isInterrupted ? 'paused' : status
}
