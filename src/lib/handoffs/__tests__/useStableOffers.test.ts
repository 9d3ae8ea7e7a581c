import { renderHook } from '@testing-library/react-native'
import { useIsFocused } from 'expo-router'

import { useStableOffers } from '@/lib/handoffs/useStableOffers'

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }))

const FIRST_OFFER = { id: 'first', status: 'offered' }
const SECOND_OFFER = { id: 'second', status: 'offered' }

function renderOfferChange(openOffers, { isFocused = true } = {}) {
  useIsFocused.mockReturnValue(isFocused)
  const { result, rerender } = renderHook(useStableOffers, {
    initialProps: [FIRST_OFFER, SECOND_OFFER]
  })
  rerender(openOffers)
  return result.current
}

it('keeps a closed offer above an open one', () => {
  expect(renderOfferChange([SECOND_OFFER])).toEqual([
    { id: 'first', status: 'expired' },
    SECOND_OFFER
  ])
})

it('removes a closed offer with no open one below it', () => {
  expect(renderOfferChange([FIRST_OFFER])).toEqual([FIRST_OFFER])
})

it('removes closed offers while the screen is out of focus', () => {
  expect(renderOfferChange([SECOND_OFFER], { isFocused: false })).toEqual([SECOND_OFFER])
})
