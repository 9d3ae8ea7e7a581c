import Joi from 'joi'

const EMAIL_MAX_LENGTH = 254
export const PASSWORD_MIN_LENGTH = 8
/** The limit of Firebase Authentication. */
const PASSWORD_MAX_LENGTH = 4096

export interface Credentials {
  email: string
  password: string
}

export type ResetPasswordForm = Pick<Credentials, 'email'>

/** `Ana Silva <ana@example.com>`, as mail apps copy one recipient. */
const NAMED_ADDRESS_PATTERN = /^[^<>@]*<([^<>]*)>$/

/**
 * Removes the invisible format characters that contact cards add to copied text. `tlds` is off
 * because joi's browser build, which the app bundles, has no TLD list.
 */
export const emailSchema = Joi.string()
  .trim()
  .replace(/\s?\p{Cf}\s?/gu, '')
  .replace(/^mailto:|[;,.]$/g, '')
  .replace(NAMED_ADDRESS_PATTERN, '$1')
  .lowercase()
  .max(EMAIL_MAX_LENGTH)
  .email({ tlds: false })

const passwordSchema = Joi.string().max(PASSWORD_MAX_LENGTH)

/** Has no minimum password length, because a password reset can set a shorter one. */
export const signInSchema = Joi.object<Credentials>({
  email: emailSchema,
  password: passwordSchema
})

export const signUpSchema = Joi.object<Credentials>({
  email: emailSchema,
  password: passwordSchema.min(PASSWORD_MIN_LENGTH)
})

export const resetPasswordSchema = Joi.object<ResetPasswordForm>({ email: emailSchema })
