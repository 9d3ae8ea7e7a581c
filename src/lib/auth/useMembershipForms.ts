import { useState } from 'react'
import type { UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useValidatedForm } from '@/lib/forms/useValidatedForm'
import { getErrorMessage } from '@/lib/i18n/getErrorMessage'
import { getErrorCode } from '@/lib/query/getErrorCode'
import { useCallable } from '@/lib/query/useCallable'
import type { ErrorCode } from '@domain/common/errors'
import { createOrganisationCallable, joinOrganisationCallable } from '@domain/team/callables'
import { resolveLanguage } from '@domain/team/language'
import {
  type CreateOrganisationForm,
  createOrganisationFormSchema,
  type JoinOrganisationForm,
  joinOrganisationFormSchema
} from '@domain/team/schemas'

const CODE_FIELD_ERROR_CODES: ErrorCode[] = [
  'team.invalid_invite_code',
  'team.invite_email_mismatch',
  'team.invite_expired'
]

type MembershipMode = 'join' | 'create'

interface MembershipForms {
  mode: MembershipMode
  joinForm: UseFormReturn<JoinOrganisationForm>
  createForm: UseFormReturn<CreateOrganisationForm>
  error: unknown
  /** Stays true after a success, until the new `users` document replaces the screen. */
  isSubmitting: boolean
  /** Carries the typed name over to the other form. */
  changeMode(mode: MembershipMode): void
  submitForm(): void
}

/** The two ways into an organisation: joining by code and creating one. */
export function useMembershipForms(): MembershipForms {
  const { i18n } = useTranslation()
  const [mode, setMode] = useState<MembershipMode>('join')
  const [error, setError] = useState<unknown>(null)
  const joinForm = useValidatedForm(joinOrganisationFormSchema, { displayName: '', code: '' })
  const createForm = useValidatedForm(createOrganisationFormSchema, {
    displayName: '',
    orgName: ''
  })
  const joinRequest = useCallable(joinOrganisationCallable, {
    onError(joinError) {
      if (!CODE_FIELD_ERROR_CODES.includes(getErrorCode(joinError))) return setError(joinError)
      joinForm.setError('code', { message: getErrorMessage(joinError) }, { shouldFocus: true })
    }
  })
  const createRequest = useCallable(createOrganisationCallable, { onError: setError })
  const language = resolveLanguage(i18n.language)
  const isSubmitting = [joinRequest, createRequest].some(
    (request) => request.isPending || request.isSuccess
  )

  function changeMode(nextMode: MembershipMode): void {
    const { displayName } = mode === 'join' ? joinForm.getValues() : createForm.getValues()
    joinForm.setValue('displayName', displayName)
    createForm.setValue('displayName', displayName)
    joinForm.clearErrors()
    createForm.clearErrors()
    setError(null)
    setMode(nextMode)
  }

  function submitForm(): void {
    if (isSubmitting) return
    setError(null)
    if (mode === 'join') {
      void joinForm.handleSubmit((values) => joinRequest.mutate({ ...values, language }))()
    } else {
      void createForm.handleSubmit((values) => createRequest.mutate({ ...values, language }))()
    }
  }

  return {
    mode,
    joinForm,
    createForm,
    error,
    isSubmitting,
    changeMode,
    submitForm
  }
}
