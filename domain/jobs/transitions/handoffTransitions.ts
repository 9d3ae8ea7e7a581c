import { getOfferRangeRejection, isOfferExpired } from '@domain/handoffs/offers'
import { type JobEventOf, SYSTEM_ACTOR_ID } from '@domain/jobs/events'
import { getTextLengthRejection } from '@domain/jobs/permissions'
import { listStepsInRange } from '@domain/jobs/selectors'
import type { JobState } from '@domain/jobs/types'

import { changeHolder, type TransitionResult } from './stateChanges'

type OfferClosingEvent = JobEventOf<
  'handoffAccepted' | 'handoffDeclined' | 'handoffWithdrawn' | 'handoffExpired'
>

export function openOffer(state: JobState, event: JobEventOf<'handoffOffered'>): TransitionResult {
  const { offer } = event
  if (offer.fromId !== event.actorId) return 'not_offer_party'
  if (offer.toId === offer.fromId) return 'offer_to_self'
  const rejection =
    getOfferRangeRejection(state, offer, event.occurredAt) ?? getTextLengthRejection(event.note)
  return rejection ?? { ...state, offers: [...state.offers, offer] }
}

export function closeOffer(state: JobState, event: OfferClosingEvent): TransitionResult {
  const offer = state.offers.find(({ id }) => id === event.offer.id)
  if (!offer) return 'offer_closed'
  const permittedActorIds: Record<OfferClosingEvent['type'], string[]> = {
    handoffAccepted: [offer.toId],
    handoffDeclined: [offer.toId],
    handoffWithdrawn: [offer.fromId, SYSTEM_ACTOR_ID],
    handoffExpired: [SYSTEM_ACTOR_ID]
  }
  if (!permittedActorIds[event.type].includes(event.actorId)) return 'not_offer_party'

  const nextState = { ...state, offers: state.offers.filter((other) => other !== offer) }
  if (event.type !== 'handoffAccepted') return nextState
  if (isOfferExpired(offer, event.occurredAt)) return 'offer_closed'
  return changeHolder(nextState, listStepsInRange(nextState, offer), offer.toId)
}
