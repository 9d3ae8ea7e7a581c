import { useLocales } from 'expo-localization'

import { usePreferencesStore } from '@/state/preferencesStore'
import { useSessionStore } from '@/state/sessionStore'
import { resolveLanguage } from '@domain/team/language'
import type { Language } from '@domain/team/types'

/** The member's language, or the device's until a member is signed in. */
export function useLanguage(): Language {
  const { session } = useSessionStore()
  const pendingLanguages = usePreferencesStore((preferences) => preferences.pendingLanguages)
  const deviceTags = useLocales().map(({ languageTag }) => languageTag)

  if (!('user' in session)) return resolveLanguage(...deviceTags)
  return pendingLanguages[session.user.id] ?? session.user.language
}

/** Applies `language` on this device until the `users` document has it. Null clears it. */
export function setPendingLanguage(userId: string, language: Language | null): void {
  usePreferencesStore.setState(({ pendingLanguages }) => ({
    pendingLanguages: { ...pendingLanguages, [userId]: language }
  }))
}
