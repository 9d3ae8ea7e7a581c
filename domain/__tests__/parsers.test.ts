import fc from 'fast-check'

import { createStrokeFixture } from '@domain/calls/__tests__/fixtures'
import sampleMap from '@domain/spatial/__tests__/support/mapFormat1.json'

import {
  createLongText,
  createWrongTypeArbitrary,
  listFields,
  OVERSIZED_TEXTS,
  PROPERTY_SEED,
  runWithTimeout
} from './support/malformedInput'
import { findSourceExports } from './support/sourceExports'

const parsers = Object.fromEntries(
  ['domain', 'src']
    .flatMap((directory) => findSourceExports(directory, /^export function (parse\w+)/gm))
    .map(({ name, value }) => [name, value])
)

/** Parsers of free text, with their arguments. They return a result for any text. */
const TEXT_PARSERS = {
  parseClockTime: (text) => [text],
  parseCoordinates: (text) => [text],
  parseEventId: (text) => [{ id: text }],
  parseFieldText: (text) => ['title', text, 'en'],
  parseHistoryParams: (text) => [{ scope: text, siteId: text, from: text }],
  parsePastedSteps: (text) => [text],
  parsePrerequisiteList: (text) => [text],
  parseReading: (text) => [text, 'en'],
  parseSearchTerms: (text) => [text],
  parseSpokenReading: (text) => [text, 'bar', 'en'],
  parseTagPayload: (text) => [`stepmark://equipment/${text}`],
  parseVoiceCommand: (text) => [text, 'en']
}

const CALLER = { id: 'user', orgId: 'org', roles: ['operator'] }

/** Parsers of structured input. They reject it by throwing `errorCode`, or else by returning null. */
const STRUCTURE_PARSERS = {
  parseChannelMessage: {
    sample: {
      type: 'annotationUpdated',
      annotation: createStrokeFixture({ frameId: 'frame' }),
      isFinal: true
    },
    getArguments: (input) => [JSON.stringify(input) ?? '', 'expert'],
    errorCode: 'common.invalid_request'
  },
  parseMapFile: {
    sample: sampleMap,
    getArguments: (input) => [JSON.stringify(input) ?? ''],
    errorCode: 'spatial.corrupt_map'
  },
  parsePushData: {
    sample: { kind: 'job_assigned', screen: 'job', jobId: 'job', recipientId: 'user' },
    getArguments: (input) => [input]
  },
  parseWorkEvent: {
    sample: {
      id: 'event',
      type: 'evidenceAdded',
      occurredAt: 1,
      seenRevision: 1,
      stepId: 'step',
      evidence: { kind: 'video', fileKey: 'org/user/evidence/file.mp4', durationMs: 1 }
    },
    getArguments: (input) => [input, CALLER]
  }
}

/** These receive only input that one of the other parsers or a request schema passes on. */
const INTERNAL_PARSER_NAMES = [
  'parseAngle',
  'parseInput',
  'parseLines',
  'parseListItems',
  'parseMediaKey',
  'parseSiteTime',
  'parseSpokenNumber',
  'parseTableItems'
]

const tokenArbitrary = fc.constantFrom(
  ...' \t\n\r\0.,;:-*_"|>#%@/°0aAN\u200b\ud800',
  ...['1. ', '- ', '**', ',000', 'one ', 'point ', 'go to step ', 'https://', 'constructor']
)

it('covers every parser', () => {
  const names = [
    ...Object.keys({ ...TEXT_PARSERS, ...STRUCTURE_PARSERS }),
    ...INTERNAL_PARSER_NAMES
  ]

  expect(names.sort()).toEqual(Object.keys(parsers).sort())
})

describe.each(Object.entries(TEXT_PARSERS))('%s', (name, getArguments) => {
  function expectResult(text) {
    expect(parsers[name](...getArguments(text))).toBeDefined()
  }

  it('returns a result for arbitrary text', () => {
    const textArbitrary = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: tokenArbitrary })
    )

    fc.assert(fc.property(textArbitrary, expectResult), { seed: PROPERTY_SEED, numRuns: 300 })
  })

  it('terminates on long repetitive text', () => {
    const partsArbitrary = fc.tuple(tokenArbitrary, tokenArbitrary, tokenArbitrary)
    const texts = fc
      .sample(partsArbitrary, { seed: PROPERTY_SEED, numRuns: 16 })
      .map(createLongText)

    for (const text of [...OVERSIZED_TEXTS, ...texts]) runWithTimeout(() => expectResult(text))
  })
})

describe.each(Object.entries(STRUCTURE_PARSERS))(
  '%s',
  (name, { sample, getArguments, errorCode }) => {
    function runParser(input) {
      return runWithTimeout(() => parsers[name](...getArguments(input)))
    }

    function expectRejection(input) {
      if (errorCode)
        expect(() => runParser(input)).toThrow(expect.objectContaining({ code: errorCode }))
      else expect(runParser(input)).toBeNull()
    }

    it('accepts its sample', () => {
      expect(runParser(sample)).toMatchObject(sample)
    })

    it('rejects a missing value or a wrong type in each field', () => {
      for (const { value, replaceValue } of listFields(sample)) {
        const inputArbitrary = createWrongTypeArbitrary(value).map(replaceValue)

        fc.assert(fc.property(inputArbitrary, expectRejection), {
          seed: PROPERTY_SEED,
          numRuns: 10
        })
      }
    })

    it('rejects oversized text in each field', () => {
      for (const { replaceValue } of listFields(sample)) {
        for (const text of OVERSIZED_TEXTS) expectRejection(replaceValue(text))
      }
    })
  }
)
