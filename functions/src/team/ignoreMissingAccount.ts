import { FirebaseAuthError } from 'firebase-admin/auth'

/** A rejection handler for Auth calls that have nothing to do once the account is deleted. */
export function ignoreMissingAccount(error: unknown): void {
  const isAccountMissing =
    error instanceof FirebaseAuthError && error.code === 'auth/user-not-found'
  if (!isAccountMissing) throw error
}
