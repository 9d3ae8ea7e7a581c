import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/core/Button'
import { FormTextField } from '@/components/core/FormTextField'
import { SegmentedControl } from '@/components/core/SegmentedControl'
import type { TextFieldProps } from '@/components/core/TextField'
import { useMembershipForms } from '@/lib/auth/useMembershipForms'

import { ErrorNotice } from './ErrorNotice'

export function MembershipForm(): ReactNode {
  const { t } = useTranslation('auth')
  const { mode, joinForm, createForm, error, isSubmitting, changeMode, submitForm } =
    useMembershipForms()

  const nameFieldProps: TextFieldProps = {
    label: t('fields.name'),
    hint: t('fields.nameHint'),
    autoCapitalize: 'words',
    autoComplete: 'name',
    enterKeyHint: 'next',
    submitBehavior: 'submit'
  }

  return (
    <>
      <SegmentedControl
        label={t('welcome.modeLabel')}
        value={mode}
        options={[
          { value: 'join', label: t('welcome.join') },
          { value: 'create', label: t('welcome.create') }
        ]}
        onChange={changeMode}
      />
      {mode === 'join' && (
        <>
          <FormTextField
            {...nameFieldProps}
            control={joinForm.control}
            name="displayName"
            onSubmitEditing={() => joinForm.setFocus('code')}
          />
          <FormTextField
            control={joinForm.control}
            name="code"
            label={t('welcome.code')}
            hint={t('welcome.codeHint')}
            placeholder={t('welcome.codePlaceholder')}
            autoCapitalize="characters"
            autoComplete="one-time-code"
            autoCorrect={false}
            enterKeyHint="go"
            inputClassName="font-mono"
            onSubmitEditing={submitForm}
          />
        </>
      )}
      {mode === 'create' && (
        <>
          <FormTextField
            {...nameFieldProps}
            control={createForm.control}
            name="displayName"
            onSubmitEditing={() => createForm.setFocus('orgName')}
          />
          <FormTextField
            control={createForm.control}
            name="orgName"
            label={t('welcome.orgName')}
            hint={t('welcome.orgNameHint')}
            autoCapitalize="words"
            autoComplete="organization"
            enterKeyHint="go"
            onSubmitEditing={submitForm}
          />
        </>
      )}
      <ErrorNotice error={error} />
      <Button
        size="large"
        label={t('welcome.submit')}
        isLoading={isSubmitting}
        className="mt-1.5"
        onPress={submitForm}
      />
    </>
  )
}
