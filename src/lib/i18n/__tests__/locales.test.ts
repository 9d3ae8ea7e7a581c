import { i18n } from '@/lib/i18n/i18n'
import { englishResources } from '@/lib/i18n/locales/english'
import { spanishResources } from '@/lib/i18n/locales/spanish'
import { parseSpokenReading } from '@domain/voice/parseSpokenReading'
import { parseVoiceCommand } from '@domain/voice/parseVoiceCommand'
import { FIXED_COMMANDS, getCommandLabel, toCommandCall } from '@domain/voice/phrases'

/** Lists `[path, text]` pairs, such as `['common.offline.title', 'Offline']`. */
function listTexts(resources, prefix = '') {
  return Object.entries(resources).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listTexts(value, `${prefix}${key}.`)
  )
}

function getPlaceholders(text = '') {
  return (text.match(/\{\{.*?\}\}/g) ?? []).sort().join()
}

const TEXTS = {
  en: Object.fromEntries<string>(listTexts(englishResources)),
  es: Object.fromEntries<string>(listTexts(spanishResources))
}

/** English has no `many` plural category. */
function getEnglishText(spanishPath) {
  return TEXTS.en[spanishPath.replace(/_many$/, '_other')]
}

describe('Spanish texts', () => {
  it('include every English key', () => {
    expect(Object.keys(TEXTS.en).filter((path) => !TEXTS.es[path])).toEqual([])
  })

  it('include no key that English lacks', () => {
    expect(Object.keys(TEXTS.es).filter((path) => !getEnglishText(path))).toEqual([])
  })

  it('use the placeholders of the English texts', () => {
    const mismatchedPaths = Object.keys(TEXTS.es).filter(
      (path) => getPlaceholders(TEXTS.es[path]) !== getPlaceholders(getEnglishText(path))
    )

    expect(mismatchedPaths).toEqual([])
  })

  it.each([0, 1, 2, 1.5, 1_000_000])('resolve every plural key for count %d', (count) => {
    const pluralKeys = Object.keys(TEXTS.en)
      .filter((path) => path.endsWith('_other'))
      .map((path) => path.replace('.', ':').replace(/_other$/, ''))

    const unresolvedKeys = pluralKeys.filter(
      (key) => !i18n.exists(key, { count, lng: 'es', fallbackLng: 'es' })
    )

    expect(unresolvedKeys).toEqual([])
  })
})

describe.each(['en', 'es'] as const)('voice commands in %s', (language) => {
  it('parses the label of every head-mounted control as its command', () => {
    const commands = [
      ...FIXED_COMMANDS,
      { type: 'goToStep', order: 12 },
      { type: 'selectItem', itemNumber: 3 }
    ] as const
    const labels = commands.map((command) => getCommandLabel(toCommandCall(command), language))

    expect(labels.map((label) => parseVoiceCommand(label, language))).toEqual(commands)
  })

  it('parses every phrase that a hint quotes', () => {
    const phrases = Object.entries(TEXTS[language])
      .filter(([path]) => /^(voice|handsFree)\./.test(path))
      .flatMap(([, text]) => text.match(/(?<=[“«])[^{”»]+(?=[”»])/g) ?? [])

    const rejectedPhrases = phrases.filter(
      (phrase) => !parseVoiceCommand(phrase, language) && !parseSpokenReading(phrase, '', language)
    )

    expect(phrases).not.toEqual([])
    expect(rejectedPhrases).toEqual([])
  })
})
