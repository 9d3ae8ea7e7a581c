import { parseInput } from '@domain/common/schemas'
import { formatInviteCode, generateInviteCode, inviteCodeSchema } from '@domain/team/inviteCode'

describe('inviteCodeSchema', () => {
  it.each([
    'k7mq2xrd',
    ' K7MQ 2XRD\n',
    'K7MQ-2XRD',
    '“K7MQ-2XRD”.',
    'Enter this invite code: K7MQ-2XRD\n\nThe code works once.',
    'K7MQ – 2XRD',
    'K7MQ\u20112XRD',
    'K7MQ\u22122XRD',
    '\u200bK7MQ\u00ad2XRD',
    'Ｋ７ＭＱ－２ＸＲＤ'
  ])('normalises %j', (input) => {
    expect(parseInput(inviteCodeSchema, input)).toBe('K7MQ2XRD')
  })

  it.each(['', '--', 'K7MQ-2XR', 'K7MQ-2XRDD', 'K7MQ-2XRD or B4TW-9HNE'])('rejects %j', (input) => {
    expect(inviteCodeSchema.validate(input).error).toBeDefined()
  })
})

it('generates codes without ambiguous characters', () => {
  let counter = 0

  const codes = [1, 2, 3, 4].map(() => generateInviteCode((limit) => counter++ % limit))

  expect(codes.join('')).toMatch(/^[2-9A-HJKMNP-Z]{32}$/)
})

it('formats a code in two groups', () => {
  expect(formatInviteCode('K7MQ2XRD')).toBe('K7MQ-2XRD')
})
