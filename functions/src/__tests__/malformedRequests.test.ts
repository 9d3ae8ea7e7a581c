import fc from 'fast-check'

import { createInProcessServer } from '@dev/functions/createInProcessServer'
import {
  createWrongTypeArbitrary,
  listFields,
  listOversizedValues,
  PROPERTY_SEED,
  runWithTimeout
} from '@domain/__tests__/support/malformedInput'
import { findSourceExports } from '@domain/__tests__/support/sourceExports'
import { parseInput } from '@domain/common/schemas'
import { ROLES } from '@domain/team/types'
import { createFunctions } from '@functions/createFunctions'

import { SAMPLE_REQUESTS } from './support/sampleRequests'

const DEFINITIONS = findSourceExports('domain', /^export const (\w+): CallableDefinition</gm).map(
  ({ value }) => value
)
const CALLER = { id: 'user', email: 'ana@example.com', orgId: 'org', roles: ROLES, active: true }
const MAX_MESSAGE_LENGTH = 500

/** Can only read the caller, so a request that gets past validation fails with a TypeError. */
const server = createInProcessServer({
  firestore: { collection: () => ({ doc: () => ({ get: async () => ({ data: () => CALLER }) }) }) },
  auth: null,
  objectStore: null,
  pushSender: null,
  taskScheduler: null
})

it('has a definition and a sample request for every deployed callable', () => {
  const deployedNames = Object.entries(createFunctions(server))
    .filter(([, cloudFunction]) => cloudFunction.__endpoint.callableTrigger)
    .map(([name]) => name)
    .sort()

  expect(DEFINITIONS.map(({ name }) => name).sort()).toEqual(deployedNames)
  expect(Object.keys(SAMPLE_REQUESTS).sort()).toEqual(deployedNames)
})

describe.each(DEFINITIONS)('$name', (definition) => {
  const sample = SAMPLE_REQUESTS[definition.name]
  // A malformed item of `events` is logged as rejected, so that it blocks no other event.
  const fields = listFields(sample, 'events')

  async function expectRejection(request, [fieldName = '']) {
    const error = await server
      .createClient(CALLER)(definition, request)
      .catch((reason) => reason)

    expect(error.message.length).toBeLessThanOrEqual(MAX_MESSAGE_LENGTH)
    expect(error.message).toContain(`"${fieldName}`)
    expect(error.code).toBe('common.invalid_request')
  }

  it('has a well-formed sample', () => {
    expect(parseInput(definition.requestSchema, sample)).toEqual(sample)
  })

  it('names each field that is missing or of a wrong type', async () => {
    for (const { path, value, replaceValue } of fields) {
      const requestArbitrary = createWrongTypeArbitrary(value).map(replaceValue)

      await fc.assert(
        fc.asyncProperty(requestArbitrary, (request) => expectRejection(request, path)),
        { seed: PROPERTY_SEED, numRuns: 15 }
      )
    }
  })

  it('names each field that is oversized, without hanging', async () => {
    for (const { path, value, replaceValue } of fields) {
      for (const request of listOversizedValues(value).map(replaceValue)) {
        runWithTimeout(() => definition.requestSchema.validate(request))
        await expectRejection(request, path)
      }
    }
  })
})
