import type { Handoff } from '@domain/handoffs/types'

/**
 * Returns `openOffers` with each closed one of `shownOffers` at its former position, marked as
 * `expired`, for as long as it keeps an open offer below it from moving.
 */
export function retainClosedOffers(shownOffers: Handoff[], openOffers: Handoff[]): Handoff[] {
  const openIds = new Set(openOffers.map(({ id }) => id))
  const closedOffersByNextId = new Map<string, Handoff[]>()
  let closedOffers: Handoff[] = []
  for (const offer of shownOffers) {
    if (openIds.has(offer.id)) {
      closedOffersByNextId.set(offer.id, closedOffers)
      closedOffers = []
    } else {
      closedOffers.push({ ...offer, status: 'expired' })
    }
  }
  return openOffers.flatMap((offer) => [...(closedOffersByNextId.get(offer.id) ?? []), offer])
}
