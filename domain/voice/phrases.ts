import { EVIDENCE_REQUIREMENTS, WARNING_LEVELS } from '@domain/procedures/types'
import { type Language, LANGUAGES } from '@domain/team/types'
import { ENGLISH_VOCABULARY } from '@domain/voice/vocabularies/english'
import { SPANISH_VOCABULARY } from '@domain/voice/vocabularies/spanish'

import { SIMPLE_COMMAND_TYPES, type Vocabulary, type VoiceCommand } from './types'

const VOCABULARIES: Record<Language, Vocabulary> = {
  en: ENGLISH_VOCABULARY,
  es: SPANISH_VOCABULARY
}

/** Every command except those that take a number. */
export const FIXED_COMMANDS: readonly VoiceCommand[] = [
  ...SIMPLE_COMMAND_TYPES.map((type) => ({ type })),
  ...WARNING_LEVELS.map((warning): VoiceCommand => ({ type: 'setWarning', warning })),
  ...EVIDENCE_REQUIREMENTS.map((evidenceRequired): VoiceCommand => ({
    type: 'setEvidence',
    evidenceRequired
  }))
]

/** `languageTag` is `es`, `en-GB`, `es_MX` and so on. Any other language resolves to English. */
export function resolveVoiceLanguage(languageTag: string): Language {
  const [primarySubtag] = languageTag.toLowerCase().split(/[-_]/)
  return LANGUAGES.find((language) => language === primarySubtag) ?? 'en'
}

export function getVocabulary(language: string): Vocabulary {
  return VOCABULARIES[resolveVoiceLanguage(language)]
}

/** Lists the phrases that give `command`. The first is the one to show on its control. */
export function listVoicePhrases(command: VoiceCommand, language: string): string[] {
  const { phrases } = getVocabulary(language)
  switch (command.type) {
    case 'goToStep':
      return phrases.goToStep.map((phrase) => `${phrase} ${command.order}`)
    case 'selectItem':
      return phrases.selectItem.map((phrase) => `${phrase} ${command.itemNumber}`)
    case 'setWarning':
      return phrases[`setWarning.${command.warning}`]
    case 'setEvidence':
      return phrases[`setEvidence.${command.evidenceRequired}`]
    default:
      return phrases[command.type]
  }
}

/** Lists the recogniser's `contextualStrings`: one per command, as iOS advises at most 100. */
export function listContextualStrings(language: string): string[] {
  return Object.values(getVocabulary(language).phrases).map(([label]) => label)
}
