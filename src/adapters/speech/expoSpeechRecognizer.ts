import { ExpoSpeechRecognitionModule, type SetCategoryOptions } from 'expo-speech-recognition'

import type { SpeechEndReason, SpeechRecognizer } from '@/services/speechRecognizer'

import { selectSpeechLocale, type SpeechLocale } from './selectSpeechLocale'
import { startNativeSession } from './startNativeSession'

/** The library's own mode, `measurement`, lowers the volume of tones and of read-aloud. */
const IOS_AUDIO_CATEGORY: SetCategoryOptions = {
  category: 'playAndRecord',
  categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
  mode: 'default'
}

async function hasPermission(): Promise<boolean> {
  return (await ExpoSpeechRecognitionModule.getPermissionsAsync()).granted
}

export function createExpoSpeechRecognizer(): SpeechRecognizer {
  // Cached, because speech is lost while a restart waits for the list of models.
  const localesByLanguage = new Map<string, SpeechLocale>()

  return {
    async requestPermission() {
      if (!(await hasPermission())) await ExpoSpeechRecognitionModule.requestPermissionsAsync()
    },

    startSession({ language, phrases }, listener) {
      let isAborted = false
      let abortNativeSession: (() => void) | null = null

      function endSession(reason: SpeechEndReason): void {
        abortNativeSession = null
        if (!isAborted) listener.onEnd(reason)
      }

      /** iOS lists every locale as installed, so only a session shows that a model is missing. */
      function handleNativeEnd(reason: SpeechEndReason, locale: SpeechLocale): void {
        if (reason !== 'unavailable' || !locale.isOnDevice) return endSession(reason)
        localesByLanguage.set(language, { ...locale, isOnDevice: false })
        endSession('failed')
      }

      async function openSession(): Promise<void> {
        if (!(await hasPermission())) return endSession('denied')
        if (!ExpoSpeechRecognitionModule.isRecognitionAvailable()) return endSession('unavailable')
        const locale = localesByLanguage.get(language) ?? (await selectSpeechLocale(language))
        localesByLanguage.set(language, locale)
        if (isAborted) return

        abortNativeSession = startNativeSession(
          {
            lang: locale.languageTag,
            requiresOnDeviceRecognition: locale.isOnDevice,
            contextualStrings: phrases,
            addsPunctuation: true,
            iosCategory: IOS_AUDIO_CATEGORY
          },
          { ...listener, onEnd: (reason) => handleNativeEnd(reason, locale) }
        )
      }

      openSession().catch(() => endSession('failed'))
      return () => {
        isAborted = true
        abortNativeSession?.()
      }
    }
  }
}
