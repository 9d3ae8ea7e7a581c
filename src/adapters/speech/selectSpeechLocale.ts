import { getLocales } from 'expo-localization'
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition'

import { resolveLanguage } from '@domain/team/language'
import type { Language } from '@domain/team/types'

const DEFAULT_LANGUAGE_TAGS: Record<Language, string> = { en: 'en-GB', es: 'es-ES' }

export interface SpeechLocale {
  languageTag: string
  isOnDevice: boolean
}

async function listInstalledTags(): Promise<string[]> {
  if (!ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()) return []
  // Android rejects if its recognition service cannot list its models.
  const support = await ExpoSpeechRecognitionModule.getSupportedLocales({}).catch(() => null)
  return support?.installedLocales ?? []
}

/** Prefers an installed model of `language`, and among those the device's own region. */
export async function selectSpeechLocale(language: string): Promise<SpeechLocale> {
  const defaultTag = DEFAULT_LANGUAGE_TAGS[resolveLanguage(language)]
  const installedTags = (await listInstalledTags()).filter((tag) => tag.startsWith(`${language}-`))
  const preferredTags = [...getLocales().map(({ languageTag }) => languageTag), defaultTag]
  const installedTag = preferredTags.find((tag) => installedTags.includes(tag)) ?? installedTags[0]
  return { languageTag: installedTag ?? defaultTag, isOnDevice: installedTag !== undefined }
}
