import type { ReactNode } from 'react'
import { Controller } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { EmailField } from '@/components/auth/EmailField'
import { Button } from '@/components/core/Button'
import { RestoredDraftNotice } from '@/components/core/RestoredDraftNotice'
import { Sheet } from '@/components/core/Sheet'
import { useStoredForm } from '@/lib/forms/useStoredForm'
import { getErrorMessage } from '@/lib/i18n/getErrorMessage'
import { useCallable } from '@/lib/query/useCallable'
import { createInviteCallable } from '@domain/team/callables'
import { INVITE_VALIDITY_DAYS } from '@domain/team/inviteCode'
import { inviteFormSchema } from '@domain/team/schemas'
import type { Invite } from '@domain/team/types'

import { RolesField } from './RolesField'

interface CreateInviteSheetProps {
  onCreated(invite: Invite): void
  /** Also called after the invite is created. */
  onClose(): void
}

export function CreateInviteSheet({ onCreated, onClose }: CreateInviteSheetProps): ReactNode {
  const { t } = useTranslation('team', { keyPrefix: 'invite' })
  const { draft, ...form } = useStoredForm('newInvite', inviteFormSchema, {
    email: '',
    roles: ['operator']
  })

  function closeForm(): void {
    draft.removeDraft()
    onClose()
  }

  const { mutate, isPending } = useCallable(createInviteCallable, {
    onSuccess(invite) {
      closeForm()
      onCreated(invite)
    },
    onError(error) {
      form.setError('email', { message: getErrorMessage(error) }, { shouldFocus: true })
    }
  })
  const submitForm = form.handleSubmit(async (values) =>
    mutate({ ...values, inviteId: await draft.reserveSubmissionId() })
  )

  return (
    <Sheet
      title={t('title')}
      hasUnsavedChanges={draft.hasChanges}
      footer={
        <Button size="large" label={t('submit')} isLoading={isPending} onPress={submitForm} />
      }
      onClose={closeForm}
    >
      <RestoredDraftNotice draft={draft} />
      <EmailField
        control={form.control}
        name="email"
        hint={t('emailHint', { days: INVITE_VALIDITY_DAYS })}
        autoComplete="off"
        enterKeyHint="done"
      />
      <Controller
        control={form.control}
        name="roles"
        render={({ field }) => <RolesField roles={field.value} onChange={field.onChange} />}
      />
    </Sheet>
  )
}
