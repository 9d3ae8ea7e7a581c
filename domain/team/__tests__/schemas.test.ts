import { parseInput } from '@domain/common/schemas'
import { rolesSchema } from '@domain/team/schemas'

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
