import Joi from 'joi'

import type { Invite } from './types'

/** Omits 0, 1, I, L and O, which are easily misread as one another. */
const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ'
const INVITE_CODE_LENGTH = 8
export const INVITE_VALIDITY_DAYS = 7
export const INVITE_VALIDITY_MS = INVITE_VALIDITY_DAYS * 24 * 60 * 60 * 1000

/** Whitespace, dashes, and the quotes or full stop that are copied with a code. */
const SEPARATOR_PATTERN = /[^\p{Lu}\p{Nd}]/gu
const FORMATTED_CODE_PATTERN = new RegExp(
  `\\b[${INVITE_CODE_ALPHABET}]{4}-[${INVITE_CODE_ALPHABET}]{4}\\b`,
  'g'
)
/** Longer input is rejected first, because normalization can take quadratic time. */
const INPUT_MAX_LENGTH = 1000

/** `text` is a code in any spelling, or a pasted message that contains exactly one. */
function extractInviteCode(text: string): string | undefined {
  if (text.length > INPUT_MAX_LENGTH) return undefined
  const candidate = text.match(FORMATTED_CODE_PATTERN)?.join('') ?? text
  const code = candidate.normalize('NFKC').toUpperCase().replace(SEPARATOR_PATTERN, '')
  return code.length === INVITE_CODE_LENGTH ? code : undefined
}

export const inviteCodeSchema = Joi.string()
  .custom((text: string, helpers) => extractInviteCode(text) ?? helpers.error('string.inviteCode'))
  .messages({ 'string.inviteCode': '{{#label}} must contain one invite code' })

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
