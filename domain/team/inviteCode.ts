import Joi from 'joi'

import type { Invite } from './types'

/** Omits 0, 1, I, L and O, which are easily misread as one another. */
const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ'
const INVITE_CODE_LENGTH = 8
export const INVITE_VALIDITY_DAYS = 7
export const INVITE_VALIDITY_MS = INVITE_VALIDITY_DAYS * 24 * 60 * 60 * 1000

/** Whitespace, format characters, dash punctuation, and the minus signs outside that category. */
const SEPARATOR_PATTERN = /[\s\p{Cf}\p{Pd}\u02d7\u2043\u2212\u30fc]/gu

/** Longer input is not normalized, because normalization can take quadratic time. */
const NORMALIZED_INPUT_MAX_LENGTH = 1000

export const inviteCodeSchema = Joi.string()
  .when(Joi.string().max(NORMALIZED_INPUT_MAX_LENGTH), { then: Joi.string().normalize('NFKC') })
  .uppercase()
  .replace(SEPARATOR_PATTERN, '')
  .min(INVITE_CODE_LENGTH)
  .max(INVITE_CODE_LENGTH)

/** `getRandomInteger` returns a cryptographically secure integer in [0, `limit`). */
export function generateInviteCode(getRandomInteger: (limit: number) => number): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(getRandomInteger(INVITE_CODE_ALPHABET.length))
  ).join('')
}

/** Splits `code` into two groups for display: `K7MQ-2XRD`. */
export function formatInviteCode(code: string): string {
  const groupLength = INVITE_CODE_LENGTH / 2
  return `${code.slice(0, groupLength)}-${code.slice(groupLength)}`
}

export function isInviteExpired(invite: Pick<Invite, 'expiresAt'>, nowMs: number): boolean {
  return nowMs >= invite.expiresAt
}
