import { type Language, LANGUAGES } from './types'

function findLanguage(languageTag: string): Language | undefined {
  const [primarySubtag] = languageTag.toLowerCase().split(/[-_]/)
  return LANGUAGES.find((language) => language === primarySubtag)
}

/** Returns the first supported language of `languageTags` (`es`, `en-GB`, `es_MX`), or English. */
export function resolveLanguage(...languageTags: string[]): Language {
  return languageTags.map(findLanguage).find(Boolean) ?? 'en'
}
