import { EVIDENCE_REQUIREMENTS, WARNING_LEVELS } from '@domain/procedures/types'
import { resolveLanguage } from '@domain/team/language'
import type { Language } from '@domain/team/types'
import { ENGLISH_VOCABULARY } from '@domain/voice/vocabularies/english'
import { SPANISH_VOCABULARY } from '@domain/voice/vocabularies/spanish'

import { capitalizeText } from './capitalizeText'
import { type CommandCall, SIMPLE_COMMAND_TYPES, type Vocabulary, type VoiceCommand } from './types'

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

export function getVocabulary(language: string): Vocabulary {
  return VOCABULARIES[resolveLanguage(language)]
}

export function toCommandCall(command: VoiceCommand): CommandCall {
  switch (command.type) {
    case 'goToStep':
      return { name: command.type, argument: command.order }
    case 'selectItem':
      return { name: command.type, argument: command.itemNumber }
    case 'setWarning':
      return { name: `setWarning.${command.warning}` }
    case 'setEvidence':
      return { name: `setEvidence.${command.evidenceRequired}` }
    default:
      return { name: command.type }
  }
}

function appendArgument(phrase: string, argument: number | undefined): string {
  return argument === undefined ? phrase : `${phrase} ${argument}`
}

/** Lists the phrases that give `command`. */
export function listVoicePhrases(command: VoiceCommand, language: string): string[] {
  const { name, argument } = toCommandCall(command)
  return getVocabulary(language).phrases[name].map((phrase) => appendArgument(phrase, argument))
}

/** The label of a command's control, which is also a phrase that gives the command. */
export function getCommandLabel({ name, argument }: CommandCall, language: string): string {
  return capitalizeText(appendArgument(getVocabulary(language).phrases[name][0], argument))
}

/** Lists the recogniser's `contextualStrings`: one per command, as iOS advises at most 100. */
export function listContextualStrings(language: string): string[] {
  return Object.values(getVocabulary(language).phrases).map(([label]) => label)
}
