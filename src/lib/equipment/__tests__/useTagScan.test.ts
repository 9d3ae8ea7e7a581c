import { act, renderHook } from '@testing-library/react-native'
import { FirebaseError } from 'firebase/app'

import { useEquipment } from '@/lib/equipment/useEquipment'
import { useTagScan } from '@/lib/equipment/useTagScan'
import { createTagPayload } from '@domain/equipment/tag/tagPayload'

jest.mock('@/lib/equipment/useEquipment', () => ({ useEquipment: jest.fn() }))
jest.useFakeTimers()

const FRAME_INTERVAL_MS = 100
const WEB_ADDRESS = 'https://example.com/manual'
const OWN_TAG = createTagPayload('own')
const FOREIGN_TAG = createTagPayload('foreign')
const LOOKUP_RESULTS = {
  own: { status: 'ready', data: { id: 'own' } },
  foreign: { status: 'error', error: new FirebaseError('permission-denied', 'Denied') },
  uncached: { status: 'offline' }
}

function renderScanner() {
  jest.mocked(useEquipment).mockImplementation((id) => LOOKUP_RESULTS[id] ?? { status: 'loading' })
  const { result } = renderHook(useTagScan)
  const statusChanges = []

  function scanCodes(texts: string[], durationMs = FRAME_INTERVAL_MS) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_INTERVAL_MS) {
      for (const text of texts) {
        act(() => result.current.handleScan(text))
        const { type } = result.current.status
        if (type !== statusChanges.at(-1)) statusChanges.push(type)
      }
      jest.advanceTimersByTime(FRAME_INTERVAL_MS)
    }
  }

  return { result, statusChanges, scanCodes }
}

it.each([
  ['a web address', WEB_ADDRESS, 'not_a_tag'],
  ['a tag of another organisation', FOREIGN_TAG, 'unknown_tag'],
  ['an uncached tag while offline', createTagPayload('uncached'), 'offline']
])('reports %s once in ten seconds and then finds a valid tag', (_, text, expectedStatus) => {
  const { statusChanges, scanCodes } = renderScanner()

  scanCodes([text], 10_000)
  scanCodes([OWN_TAG])

  expect(statusChanges).toEqual([expectedStatus, 'found'])
})

it('does not alternate between two invalid codes in view', () => {
  const { statusChanges, scanCodes } = renderScanner()

  scanCodes([WEB_ADDRESS, FOREIGN_TAG], 10_000)

  expect(statusChanges).toEqual(['not_a_tag', 'unknown_tag'])
})

it('finds a tag that has another code beside it', () => {
  const { result, scanCodes } = renderScanner()

  scanCodes([OWN_TAG, WEB_ADDRESS])

  expect(result.current.status).toEqual({ type: 'found', equipmentId: 'own' })
})
