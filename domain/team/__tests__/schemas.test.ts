import { parseInput } from '@domain/common/schemas'
import { createOrganisationFormSchema, rolesSchema } from '@domain/team/schemas'

describe('displayName', () => {
  function parseDisplayName(displayName) {
    return parseInput(createOrganisationFormSchema, { displayName, orgName: 'Pumps' }).displayName
  }

  it.each(['Ana\tSilva\r\n', 'Ana\u00a0 Silva', '\u202a Ana Silva \u202c'])(
    'normalises %j',
    (input) => {
      expect(parseDisplayName(input)).toBe('Ana Silva')
    }
  )

  it('keeps a zero-width non-joiner', () => {
    expect(parseDisplayName('علی\u200cرضا')).toBe('علی\u200cرضا')
  })

  it('rejects invisible text', () => {
    expect(() => parseDisplayName('\u200b')).toThrow(/empty/)
  })
})

describe('rolesSchema', () => {
  it('adds manager to admin', () => {
    expect(parseInput(rolesSchema, ['admin'])).toEqual(['admin', 'manager'])
  })

  it('orders and deduplicates roles', () => {
    expect(parseInput(rolesSchema, ['trainee', 'expert', 'trainee'])).toEqual(['expert', 'trainee'])
  })

  it.each([
    [[], 'array.min'],
    [['owner'], 'any.only']
  ])('rejects %j with %s', (roles, expectedType) => {
    expect(rolesSchema.validate(roles).error.details[0].type).toBe(expectedType)
  })
})
