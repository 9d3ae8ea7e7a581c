import { FirebaseError } from 'firebase/app'
import {
  type Auth,
  createUserWithEmailAndPassword,
  sendPasswordResetEmail,
  signInWithEmailAndPassword
} from 'firebase/auth'

import { i18n } from '@/lib/i18n/i18n'
import type { AuthErrorCode } from '@domain/auth/errorCodes'
import type { Credentials, ResetPasswordForm } from '@domain/auth/schemas'
import { DomainError, hasErrorCode } from '@domain/common/errors'

const AUTH_ERROR_CODES: Record<string, AuthErrorCode> = {
  'auth/email-already-in-use': 'auth.email_in_use',
  'auth/invalid-credential': 'auth.invalid_credentials',
  'auth/invalid-email': 'auth.invalid_email',
  'auth/network-request-failed': 'auth.offline',
  'auth/password-does-not-meet-requirements': 'auth.weak_password',
  'auth/too-many-requests': 'auth.too_many_attempts',
  'auth/user-disabled': 'auth.account_disabled',
  'auth/user-not-found': 'auth.invalid_credentials',
  'auth/weak-password': 'auth.weak_password',
  'auth/wrong-password': 'auth.invalid_credentials'
}

function throwAuthError(error: unknown): never {
  const code = error instanceof FirebaseError ? AUTH_ERROR_CODES[error.code] : undefined
  throw code ? new DomainError(code, String(error)) : error
}

export async function signIn(auth: Auth, { email, password }: Credentials): Promise<void> {
  await signInWithEmailAndPassword(auth, email, password).catch(throwAuthError)
}

export async function createAccount(auth: Auth, { email, password }: Credentials): Promise<void> {
  await createUserWithEmailAndPassword(auth, email, password).catch(throwAuthError)
}

/** Also resolves for an unknown `email`, so that the result does not reveal who has an account. */
export async function requestPasswordReset(
  auth: Auth,
  { email }: ResetPasswordForm
): Promise<void> {
  auth.languageCode = i18n.language
  try {
    await sendPasswordResetEmail(auth, email).catch(throwAuthError)
  } catch (error) {
    if (!hasErrorCode(error, 'auth.invalid_credentials')) throw error
  }
}
