export type AuthErrorCode =
  | 'auth.account_disabled'
  | 'auth.email_in_use'
  | 'auth.invalid_credentials'
  | 'auth.invalid_email'
  | 'auth.offline'
  | 'auth.too_many_attempts'
  | 'auth.weak_password'
