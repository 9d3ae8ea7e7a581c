import { randomUUID } from 'expo-crypto'
import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { playSuccessHaptic } from '@/lib/feedback/haptics'
import { showToast } from '@/lib/feedback/toast'
import { getErrorMessage } from '@/lib/i18n/getErrorMessage'
import { useInputDraft } from '@/lib/jobs/offline/useInputDraft'
import { useJobCallable } from '@/lib/jobs/offline/useJobCallable'
import { NOTE_MAX_LENGTH } from '@domain/common/schemas'
import { offerHandoffCallable } from '@domain/handoffs/callables'
import { type OfferContext, type RangeSelection, selectStep } from '@domain/handoffs/rangeSelection'
import type { User } from '@domain/team/types'

interface OfferForm {
  selection: RangeSelection
  teammate: User | null
  note: string
  errorMessage: string | null
  isSubmitting: boolean
  chooseStep(order: number): void
  setTeammate(teammate: User): void
  setNote(note: string): void
  submitOffer(): void
  /** Discards the note. */
  closeForm(): void
}

export function useOfferForm(
  context: OfferContext,
  initialSelection: RangeSelection,
  onClose: () => void
): OfferForm {
  const { t } = useTranslation(['handoffs', 'common'])
  const { jobId, offers } = context.state
  const [handoffId] = useState(randomUUID)
  const [selection, setSelection] = useState(initialSelection)
  const [teammate, setTeammate] = useState<User | null>(null)
  const noteInput = useInputDraft({ jobId, kind: 'handOff', stepId: null })
  const note = noteInput.draft.text
  const [isSubmitted, setIsSubmitted] = useState(false)
  const { mutate, isPending, isSuccess, error } = useJobCallable(offerHandoffCallable, jobId, {
    onSuccess() {
      playSuccessHaptic()
      showToast({ message: t('form.sent', { name: teammate?.displayName }) })
    },
    onError: () => undefined
  })

  function closeForm(): void {
    noteInput.removeDraft()
    onClose()
  }

  // The job's state decides, because it also shows an offer whose response was lost.
  const isSent = offers.some(({ id }) => id === handoffId)
  const closeSentForm = useEffectEvent(closeForm)
  useEffect(() => {
    if (isSent) closeSentForm()
  }, [isSent])

  function getInputError(): string | null {
    if (note.length > NOTE_MAX_LENGTH)
      return t('common:validation.tooLong', { limit: NOTE_MAX_LENGTH })
    return isSubmitted && !teammate ? t('form.teammateRequired') : null
  }

  const inputError = getInputError()
  return {
    selection,
    teammate,
    note,
    errorMessage: inputError ?? (error ? getErrorMessage(error) : null),
    isSubmitting: isPending || isSuccess,
    chooseStep: (order) => setSelection(selectStep(context, selection, order)),
    setTeammate,
    setNote: noteInput.setText,
    closeForm,
    submitOffer() {
      setIsSubmitted(true)
      if (!teammate || inputError) return
      const { fromOrder, toOrder } = selection
      mutate({ handoffId, jobId, toId: teammate.id, fromOrder, toOrder, note })
    }
  }
}
