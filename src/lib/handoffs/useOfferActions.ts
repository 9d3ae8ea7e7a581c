import { useTranslation } from 'react-i18next'

import { playSuccessHaptic } from '@/lib/feedback/haptics'
import { showToast } from '@/lib/feedback/toast'
import { useJobCallable } from '@/lib/jobs/offline/useJobCallable'
import {
  acceptHandoffCallable,
  declineHandoffCallable,
  withdrawHandoffCallable
} from '@domain/handoffs/callables'
import type { Handoff } from '@domain/handoffs/types'

import { getRangeParams } from './getRangeParams'

const OFFER_ACTIONS = ['accept', 'decline', 'withdraw'] as const
export type OfferAction = (typeof OFFER_ACTIONS)[number]

interface OfferActions {
  /** The action whose request is awaiting its response. */
  pendingAction: OfferAction | undefined
  /** Ignored while another action is pending. */
  runAction(action: OfferAction): void
}

export function useOfferActions(
  offer: Handoff,
  onAccepted?: (jobId: string) => void
): OfferActions {
  const { t } = useTranslation('handoffs')
  const { id: handoffId, jobId } = offer
  const mutations = {
    accept: useJobCallable(acceptHandoffCallable, jobId, {
      onSuccess() {
        playSuccessHaptic()
        showToast({ message: t('offer.accepted', getRangeParams(offer)) })
        onAccepted?.(jobId)
      }
    }),
    decline: useJobCallable(declineHandoffCallable, jobId, {
      onSuccess: () => showToast({ message: t('offer.declined') })
    }),
    withdraw: useJobCallable(withdrawHandoffCallable, jobId, {
      onSuccess: () => showToast({ message: t('offer.withdrawn') })
    })
  }
  const pendingAction = OFFER_ACTIONS.find((action) => mutations[action].isPending)

  return {
    pendingAction,
    runAction(action) {
      if (!pendingAction) mutations[action].mutate({ handoffId })
    }
  }
}
