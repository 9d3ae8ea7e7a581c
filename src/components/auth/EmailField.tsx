import type { ComponentProps, ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { FormTextField } from '@/components/core/FormTextField'

export function EmailField<Values extends FieldValues>(
  props: Omit<ComponentProps<typeof FormTextField<Values>>, 'label'>
): ReactNode {
  const { t } = useTranslation('auth')
  return (
    <FormTextField
      label={t('fields.email')}
      placeholder={t('fields.emailPlaceholder')}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      {...props}
    />
  )
}
