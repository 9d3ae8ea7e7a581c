import { useIsFocused } from 'expo-router'
import { useState } from 'react'

import { isDeepEqual } from '@domain/common/isDeepEqual'
import type { Handoff } from '@domain/handoffs/types'

import { retainClosedOffers } from './retainClosedOffers'

/** While the screen has focus, an offer that closes does not move another one's Accept button. */
export function useStableOffers(openOffers: Handoff[]): Handoff[] {
  const isFocused = useIsFocused()
  const [shownOffers, setShownOffers] = useState(openOffers)
  const offers = isFocused ? retainClosedOffers(shownOffers, openOffers) : openOffers
  if (!isDeepEqual(offers, shownOffers)) setShownOffers(offers)
  return offers
}
