import Joi from 'joi'

import { DomainError } from './errors'

export const NAME_MAX_LENGTH = 80
/** Applies to notes, messages and reasons. */
export const NOTE_MAX_LENGTH = 2000
/** Joi quotes a rejected value or key in full. */
const ERROR_MESSAGE_MAX_LENGTH = 300

/** A document id. The pattern excludes path separators and Firestore's reserved `__name__` form. */
export const idSchema = Joi.string().pattern(/^[A-Za-z0-9][\w-]{0,127}$/)

/** Rejects numeric text, because Joi's conversion takes quadratic time on a long run of zeros. */
export const numberSchema = Joi.number().strict()

export function createTextSchema(maxLength: number): Joi.StringSchema {
  return Joi.string().trim().max(maxLength)
}

/** Format characters, except the joiners that some scripts and emoji need. */
const INVISIBLE_PATTERN = /(?![\u200c\u200d])\p{Cf}/gu
/** Bounded, so that an oversized value stays too long and is refused. */
const WHITESPACE_PATTERN = /\s{1,100}/g

/** One line of text: a pasted tab, line break or run of spaces becomes one space. */
export const nameSchema = createTextSchema(NAME_MAX_LENGTH)
  .replace(INVISIBLE_PATTERN, '')
  .replace(WHITESPACE_PATTERN, ' ')
  .replace(/^ | $/g, '')

export const noteSchema = createTextSchema(NOTE_MAX_LENGTH)

/** Every key is required unless its schema calls `optional()`. */
export const VALIDATION_OPTIONS: Joi.ValidationOptions = { presence: 'required' }

/** Returns `input` converted by `schema`, or throws `common.invalid_request` naming the field. */
export function parseInput<Value>(schema: Joi.Schema<Value>, input: unknown): Value {
  const result = schema.validate(input, VALIDATION_OPTIONS)
  if (result.error) {
    const message = result.error.message.slice(0, ERROR_MESSAGE_MAX_LENGTH)
    throw new DomainError('common.invalid_request', message)
  }
  return result.value
}
