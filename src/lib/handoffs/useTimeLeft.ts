import { formatDuration } from '@/lib/time/formatTime'
import { useServerNowMs } from '@/lib/time/useServerNowMs'
import { HANDOFF_TIMEOUT_MS, isOfferExpired } from '@domain/handoffs/offers'
import type { HandoffOffer } from '@domain/handoffs/types'

/** For example "12 min" or "45 s". Null once `offer` has expired. */
export function useTimeLeft(offer: HandoffOffer): string | null {
  const nowMs = useServerNowMs(1000)
  if (isOfferExpired(offer, nowMs)) return null
  return formatDuration(Math.ceil(Math.min(offer.expiresAt - nowMs, HANDOFF_TIMEOUT_MS) / 1000))
}
