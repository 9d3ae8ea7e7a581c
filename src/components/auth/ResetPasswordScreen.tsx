import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/core/Button'
import { requestPasswordReset } from '@/lib/auth/authRequests'
import { useAuthForm } from '@/lib/auth/useAuthForm'
import { resetPasswordSchema } from '@domain/auth/schemas'

import { AuthScreen } from './AuthScreen'
import { EmailField } from './EmailField'
import { ErrorNotice } from './ErrorNotice'

function returnToSignIn(): void {
  router.dismissTo('/sign-in')
}

export function ResetPasswordScreen({ initialEmail }: { initialEmail: string }): ReactNode {
  const { t } = useTranslation('auth', { keyPrefix: 'resetPassword' })
  const { form, request, submitForm } = useAuthForm(
    resetPasswordSchema,
    { email: initialEmail },
    requestPasswordReset
  )

  if (request.isSuccess) {
    return (
      <AuthScreen
        title={t('sentTitle')}
        subtitle={t('sentMessage', { email: request.variables.email })}
        onBack={returnToSignIn}
      >
        <Button size="large" label={t('backToSignIn')} onPress={returnToSignIn} />
        <Button
          variant="plain"
          label={t('changeAddress')}
          className="-mt-3"
          onPress={request.reset}
        />
      </AuthScreen>
    )
  }

  return (
    <AuthScreen title={t('title')} subtitle={t('subtitle')} onBack={returnToSignIn}>
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={request.error} />
      <Button
        size="large"
        label={t('submit')}
        isLoading={request.isPending}
        className="mt-1.5"
        onPress={submitForm}
      />
    </AuthScreen>
  )
}
