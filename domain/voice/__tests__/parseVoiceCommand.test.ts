import { parseVoiceCommand } from '@domain/voice/parseVoiceCommand'
import { FIXED_COMMANDS, listContextualStrings, listVoicePhrases } from '@domain/voice/phrases'

describe('parseVoiceCommand', () => {
  it.each([
    ['  Next, step! ', 'en', 'nextStep'],
    ['PLACE', 'en-GB', 'placeAnchor'],
    ['Place here.', 'en_US', 'placeAnchor'],
    ['plays hear', 'en', 'placeAnchor'],
    ['record note', 'en', 'recordNote'],
    ['Save', 'de-DE', 'saveDraft'],
    ['realign', 'en', 'realign'],
    ['Re-center', 'en', 'recenter'],
    ['read allowed', 'en', 'readAloud'],
    ['¡Colocar aqui!', 'es-MX', 'placeAnchor'],
    ['GRABAR TÍTULO', 'ES', 'recordTitle']
  ])('parses %p in %s as %s', (transcript, language, type) => {
    expect(parseVoiceCommand(transcript, language)).toEqual({ type })
  })

  it.each([
    ['Go to step #12.', 'en', 12],
    ['go to step twenty-five', 'en', 25],
    ['go to step one hundred and ninety nine', 'en', 199],
    ['step number two hundred', 'en', 200],
    ['go to step to', 'en', 2],
    ['go 2 step for', 'en', 4],
    ['step thirty ate', 'en', 38],
    ['ir al paso veintidós', 'es', 22],
    ['paso ciento treinta y uno', 'es', 131]
  ])('parses %p in %s as step %i', (transcript, language, order) => {
    expect(parseVoiceCommand(transcript, language)).toEqual({ type: 'goToStep', order })
  })

  it.each([
    'place the gasket and save the old bolts',
    'the next step',
    'go to step 3 and drain',
    'go to step',
    'go to step 0',
    'go to step 2.5',
    'step one two',
    'step constructor',
    'guardar',
    '...',
    ''
  ])('returns null for %p in English', (transcript) => {
    expect(parseVoiceCommand(transcript, 'en')).toBeNull()
  })
})

describe.each(['en', 'es'])('the %s vocabulary', (language) => {
  it('parses every listed phrase as its own command', () => {
    const commands = [
      ...FIXED_COMMANDS,
      { type: 'goToStep', order: 7 },
      { type: 'selectItem', itemNumber: 2 }
    ]

    for (const command of commands) {
      for (const phrase of listVoicePhrases(command, language)) {
        expect(parseVoiceCommand(phrase, language)).toEqual(command)
      }
    }
  })

  it('has at most 100 contextual strings', () => {
    expect(listContextualStrings(language).length).toBeLessThanOrEqual(100)
  })
})
