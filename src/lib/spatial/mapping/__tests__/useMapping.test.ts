import { act, renderHook } from '@testing-library/react-native'

import { advanceTime } from '@/__tests__/support/interactions'
import { EQUIPMENT, startDevice } from '@/lib/spatial/__tests__/support/device'
import { ArController } from '@/lib/spatial/ArController'
import { useMapping } from '@/lib/spatial/mapping/useMapping'
import { VIEW_CENTER } from '@domain/spatial/projection'
import { IDENTITY_POSE } from '@domain/spatial/types'

import { mountCamera } from './support/mountCamera'

jest.mock('firebase/firestore', () => ({}))
jest.mock('@/lib/feedback/toast')

/** A second call in one test is a restart of the same device. */
async function renderMapping() {
  const { wrapper } = await startDevice()
  const controller = new ArController(EQUIPMENT)
  const hook = renderHook(() => useMapping({ controller, equipment: EQUIPMENT }), { wrapper })
  await advanceTime(0)
  return { ...hook, controller }
}

async function scanFirstSector() {
  const { result, controller } = await renderMapping()
  mountCamera(controller, IDENTITY_POSE)
  act(() => result.current.selectScanMode('all_round'))
  await act(async () => result.current.startScan(VIEW_CENTER))
  await advanceTime(2000)
  await advanceTime(0)
  return result
}

it('resumes the coverage and the photo of an unsaved scan after a restart', async () => {
  const { keyframes } = (await scanFirstSector()).current.progress
  const { result } = await renderMapping()

  await act(async () => result.current.resumeScan())

  expect(result.current.progress).toMatchObject({ coverage: 5, keyframes })
})

it.each(['saveScan', 'discardScan'])('has no stored scan after %s and a restart', async (name) => {
  const mapping = await scanFirstSector()
  await act(async () => mapping.current[name]())
  await advanceTime(0)

  const { result } = await renderMapping()

  expect(result.current.storedScan).toBeNull()
})
