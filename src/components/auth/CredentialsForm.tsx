import ViewIcon from '@hugeicons/core-free-icons/ViewIcon'
import ViewOffSlashIcon from '@hugeicons/core-free-icons/ViewOffSlashIcon'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/core/Button'
import { FormTextField } from '@/components/core/FormTextField'
import { IconButton } from '@/components/core/IconButton'
import type { AuthForm } from '@/lib/auth/useAuthForm'
import { type Credentials, PASSWORD_MIN_LENGTH } from '@domain/auth/schemas'

import { EmailField } from './EmailField'
import { ErrorNotice } from './ErrorNotice'

interface CredentialsFormProps extends AuthForm<Credentials> {
  submitLabel: string
  isNewPassword?: boolean
}

export function CredentialsForm({
  form,
  request,
  submitForm,
  submitLabel,
  isNewPassword = false
}: CredentialsFormProps): ReactNode {
  const { t } = useTranslation('auth')
  const [isPasswordVisible, setIsPasswordVisible] = useState(false)

  return (
    <>
      <EmailField
        control={form.control}
        name="email"
        textContentType="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('fields.password')}
        hint={isNewPassword ? t('signUp.passwordHint', { limit: PASSWORD_MIN_LENGTH }) : undefined}
        secureTextEntry={!isPasswordVisible}
        autoCapitalize="none"
        autoComplete={isNewPassword ? 'new-password' : 'current-password'}
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
        trailing={
          <IconButton
            icon={isPasswordVisible ? ViewOffSlashIcon : ViewIcon}
            label={t(isPasswordVisible ? 'fields.hidePassword' : 'fields.showPassword')}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      <ErrorNotice error={request.error} />
      <Button
        size="large"
        label={submitLabel}
        isLoading={request.isPending}
        className="mt-1.5"
        onPress={submitForm}
      />
    </>
  )
}
