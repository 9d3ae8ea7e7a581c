import { splitIntoWords } from '@domain/common/search'
import { resolveLanguage } from '@domain/team/language'
import type { Language } from '@domain/team/types'

import { parseSpokenNumber } from './parseSpokenNumber'
import { FIXED_COMMANDS, getVocabulary, listVoicePhrases } from './phrases'
import type { Vocabulary, VoiceCommand } from './types'

/** Omits spaces, because recognisers write "re-align", "re align" and "realign" alike. */
function createLookupKey(words: string[], { phraseHomophones }: Vocabulary): string {
  return words.map((word) => phraseHomophones.get(word) ?? word).join('')
}

function indexFixedCommands(language: Language): ReadonlyMap<string, VoiceCommand> {
  const commandsByKey = new Map<string, VoiceCommand>()
  for (const command of FIXED_COMMANDS) {
    for (const phrase of listVoicePhrases(command, language)) {
      commandsByKey.set(createLookupKey(splitIntoWords(phrase), getVocabulary(language)), command)
    }
  }
  return commandsByKey
}

const FIXED_COMMAND_INDEXES = { en: indexFixedCommands('en'), es: indexFixedCommands('es') }

/** Returns the number if `words` consist of one of `phrases` and a number. */
function parseNumberAfterPhrase(
  words: string[],
  phrases: string[],
  vocabulary: Vocabulary
): number | null {
  for (const phraseWords of phrases.map(splitIntoWords)) {
    const prefixKey = createLookupKey(words.slice(0, phraseWords.length), vocabulary)
    if (prefixKey !== createLookupKey(phraseWords, vocabulary)) continue
    const number = parseSpokenNumber(words.slice(phraseWords.length), vocabulary)
    if (number !== null) return number
  }
  return null
}

/**
 * Returns the command that the whole of `transcript` gives, ignoring case, accents and punctuation,
 * or null for any other speech. `language` is a tag such as `es` or `en-GB`.
 */
export function parseVoiceCommand(transcript: string, language: string): VoiceCommand | null {
  const vocabulary = getVocabulary(language)
  const words = splitIntoWords(transcript)

  const commandsByKey = FIXED_COMMAND_INDEXES[resolveLanguage(language)]
  const fixedCommand = commandsByKey.get(createLookupKey(words, vocabulary))
  if (fixedCommand) return fixedCommand

  const order = parseNumberAfterPhrase(words, vocabulary.phrases.goToStep, vocabulary)
  if (order !== null) return { type: 'goToStep', order }

  const itemNumber = parseNumberAfterPhrase(words, vocabulary.phrases.selectItem, vocabulary)
  return itemNumber === null ? null : { type: 'selectItem', itemNumber }
}
