import Joi from 'joi'

import { DomainError } from './errors'

export const NAME_MAX_LENGTH = 80
/** Applies to notes, messages and reasons. */
export const NOTE_MAX_LENGTH = 2000

/** A document id. The pattern excludes path separators and Firestore's reserved `__name__` form. */
export const idSchema = Joi.string().pattern(/^[A-Za-z0-9][\w-]{0,127}$/)

/** Milliseconds since the Unix epoch, up to the year 2200. */
export const timestampSchema = Joi.number()
  .integer()
  .min(0)
  .max(Date.UTC(2200, 0, 1))

export function createTextSchema(maxLength: number): Joi.StringSchema {
  return Joi.string().trim().max(maxLength)
}

export const nameSchema = createTextSchema(NAME_MAX_LENGTH)
export const noteSchema = createTextSchema(NOTE_MAX_LENGTH)

/** Every key is required unless its schema calls `optional()`. */
export const VALIDATION_OPTIONS: Joi.ValidationOptions = { presence: 'required' }

/** Returns `input` converted by `schema`, or throws `common.invalid_request` naming the field. */
export function parseInput<Value>(schema: Joi.Schema<Value>, input: unknown): Value {
  const result = schema.validate(input, VALIDATION_OPTIONS)
  if (result.error) throw new DomainError('common.invalid_request', result.error.message)
  return result.value
}
