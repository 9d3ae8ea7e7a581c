import { screen } from '@testing-library/react-native'

import { advanceTime } from '@/__tests__/support/interactions'
import { useConnectionStore } from '@/state/connectionStore'
import { HANDOFF_TIMEOUT_MS } from '@domain/handoffs/offers'
import { CREATED_AT, createOffer, createOfferEvent } from '@domain/jobs/__tests__/fixtures'

import { renderJobRun } from './support/renderJobRun'

jest.mock('expo-router', () => ({ useIsFocused: () => true }))

const OFFER = createOffer({ fromOrder: 2, toOrder: 2 })

beforeEach(() => jest.setSystemTime(CREATED_AT))

function advanceToExpiry() {
  jest.setSystemTime(OFFER.expiresAt)
  return advanceTime(1000)
}

it('names the receiver until the offer expires, without a server event', async () => {
  await renderJobRun({ events: [createOfferEvent(OFFER)] })
  expect(screen.getByText('Offered to Ben')).toBeVisible()

  await advanceToExpiry()

  expect(screen.queryByText('Offered to Ben')).toBeNull()
})

it('tells an offline sender that the outcome of an expired offer is unknown', async () => {
  useConnectionStore.setState({ hasNetwork: false })
  await renderJobRun({ events: [createOfferEvent(OFFER)] })

  await advanceToExpiry()

  expect(screen.getByText('Offer ended. Reconnect to see if Ben accepted.')).toBeVisible()
})

it('still warns an offline sender before work on a step of an expired offer', async () => {
  useConnectionStore.setState({ hasNetwork: false })
  await renderJobRun({ events: [createOfferEvent(OFFER)], stepId: 'step-2' })

  await advanceToExpiry()

  expect(screen.getByText('You offered this step to Ben')).toBeVisible()
})

it('shows an offer that follows an expired one', async () => {
  const occurredAt = OFFER.expiresAt
  const nextOffer = { ...OFFER, id: 'next-offer', expiresAt: occurredAt + HANDOFF_TIMEOUT_MS }
  await renderJobRun({
    events: [createOfferEvent(OFFER), createOfferEvent(nextOffer, { occurredAt })]
  })

  await advanceToExpiry()

  expect(screen.getByText('Offered to Ben')).toBeVisible()
})
