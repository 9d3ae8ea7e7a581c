import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/core/Button'
import { Text } from '@/components/core/Text'
import { signIn } from '@/lib/auth/authRequests'
import { useAuthForm } from '@/lib/auth/useAuthForm'
import { signInSchema } from '@domain/auth/schemas'

import { AuthScreen } from './AuthScreen'
import { CredentialsForm } from './CredentialsForm'

export function SignInScreen(): ReactNode {
  const { t } = useTranslation('auth')
  const authForm = useAuthForm(signInSchema, { email: '', password: '' }, signIn)

  function openWithEmail(pathname: string): void {
    router.push({ pathname, params: { email: authForm.form.getValues('email') } })
  }

  const footer = (
    <>
      <Text variant="caption" color="foreground-muted" className="pb-2 text-center">
        {t('signIn.newHere')}
      </Text>
      <Button
        variant="secondary"
        size="large"
        label={t('signUp.title')}
        onPress={() => openWithEmail('/sign-up')}
      />
    </>
  )

  return (
    <AuthScreen title={t('signIn.title')} subtitle={t('tagline')} footer={footer}>
      <CredentialsForm {...authForm} submitLabel={t('signIn.submit')} />
      <Button
        variant="plain"
        label={t('signIn.forgotPassword')}
        className="-mt-3"
        onPress={() => openWithEmail('/reset-password')}
      />
    </AuthScreen>
  )
}
