import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { createAccount } from '@/lib/auth/authRequests'
import { useAuthForm } from '@/lib/auth/useAuthForm'
import { signUpSchema } from '@domain/auth/schemas'

import { AuthScreen } from './AuthScreen'
import { CredentialsForm } from './CredentialsForm'

export function SignUpScreen({ initialEmail }: { initialEmail: string }): ReactNode {
  const { t } = useTranslation('auth')
  const authForm = useAuthForm(signUpSchema, { email: initialEmail, password: '' }, createAccount)

  return (
    <AuthScreen
      title={t('signUp.title')}
      subtitle={t('signUp.subtitle')}
      onBack={() => router.dismissTo('/sign-in')}
    >
      <CredentialsForm {...authForm} isNewPassword submitLabel={t('signUp.submit')} />
    </AuthScreen>
  )
}
