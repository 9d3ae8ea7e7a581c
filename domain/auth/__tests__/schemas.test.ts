import { emailSchema, signInSchema, signUpSchema } from '@domain/auth/schemas'
import { parseInput } from '@domain/common/schemas'

describe('emailSchema', () => {
  it.each([' Ana@Example.COM\n', '\u202aana@example.com\u202c', 'ana@example.com\u00a0\u200b'])(
    'normalises %j',
    (input) => {
      expect(parseInput(emailSchema, input)).toBe('ana@example.com')
    }
  )

  it.each(['Silva, Ana <Ana@example.com>;', 'mailto:ana@example.com', 'ana@example.com,'])(
    'extracts the address from %j',
    (input) => {
      expect(parseInput(emailSchema, input)).toBe('ana@example.com')
    }
  )

  it('rejects several recipients', () => {
    expect(emailSchema.validate('ben@example.com, Ana <ana@example.com>').error).toBeDefined()
  })

  it('accepts any top-level domain', () => {
    expect(parseInput(emailSchema, 'ana@plant.internal')).toBe('ana@plant.internal')
  })

  it.each(['', 'ana', 'ana@example', 'ana silva@example.com'])('rejects %j', (input) => {
    expect(emailSchema.validate(input).error).toBeDefined()
  })
})

describe('password', () => {
  const credentials = { email: 'ana@example.com', password: ' short ' }

  it('needs 8 characters at sign-up', () => {
    expect(() => parseInput(signUpSchema, credentials)).toThrow(/"password" length/)
  })

  it('is passed unchanged at sign-in', () => {
    expect(parseInput(signInSchema, credentials)).toEqual(credentials)
  })
})
