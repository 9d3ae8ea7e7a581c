import { renderHook } from '@testing-library/react-native'

import { advanceTime } from '@/__tests__/support/interactions'
import { getDocumentQueryKey } from '@/lib/query/useLiveDocument'
import { EQUIPMENT, startDevice } from '@/lib/spatial/__tests__/support/device'
import { saveMap } from '@/lib/spatial/mapping/saveMap'
import { startMapSender } from '@/lib/spatial/mapping/startMapSender'
import { useEquipmentMap } from '@/lib/spatial/useSpatialMap'
import { useConnectionStore } from '@/state/connectionStore'
import { createMapFixture } from '@domain/spatial/__tests__/support/fixtures'
import { saveSpatialMapCallable } from '@domain/spatial/callables'

jest.mock('firebase/firestore', () => ({}))

const MAP = createMapFixture()
const EQUIPMENT_QUERY_KEY = getDocumentQueryKey('equipment', EQUIPMENT.id)

async function startDeviceWithSavedMap() {
  const device = await startDevice()
  const photo = { kind: 'photo', uri: 'file:///photo.jpg' }
  const mediaKey = await device.engine.mediaImporter.importCapture(photo, 'keyframe')
  const map = { ...MAP, keyframes: [{ ...MAP.keyframes[0], mediaKey }] }
  startMapSender(device.engine, device.queryClient)
  await saveMap(device.engine, EQUIPMENT, { map, coverage: 70 })
  await jest.advanceTimersByTimeAsync(0)
  return device
}

async function finishUploads({ engine }) {
  engine.uploadQueue.startUploading()
  await jest.advanceTimersByTimeAsync(0)
}

async function loadMapAfterOfflineRestart() {
  useConnectionStore.setState({ hasNetwork: false })
  const { wrapper } = await startDevice()
  const { result } = renderHook(() => useEquipmentMap(EQUIPMENT), { wrapper })
  await advanceTime()
  return result.current
}

it('serves the unsent map after an offline restart', async () => {
  await startDeviceWithSavedMap()

  const map = await loadMapAfterOfflineRestart()

  expect(map.data.points).toEqual(MAP.points)
})

it('reports a corrupt map file as corrupt, also offline', async () => {
  const { fileStore } = (await startDeviceWithSavedMap()).services
  for (const { path } of await fileStore.listFiles('users')) {
    await fileStore.writeText(path, '{"formatVersion":')
  }

  const map = await loadMapAfterOfflineRestart()

  expect(map.error.code).toBe('spatial.corrupt_map')
})

it('does not send the map while its files are queued', async () => {
  const { services } = await startDeviceWithSavedMap()

  await jest.advanceTimersByTimeAsync(60_000)

  expect(services.callFunction).not.toHaveBeenCalled()
})

it('sends the map without a retry delay once its files are uploaded', async () => {
  const device = await startDeviceWithSavedMap()

  await finishUploads(device)

  expect(device.services.callFunction.mock.calls).toEqual([
    [saveSpatialMapCallable, expect.objectContaining({ equipmentId: EQUIPMENT.id, coverage: 70 })]
  ])
})

it('gives the cached equipment its map when the map is sent', async () => {
  const device = await startDeviceWithSavedMap()
  device.queryClient.setQueryData(EQUIPMENT_QUERY_KEY, EQUIPMENT)

  await finishUploads(device)

  expect(device.queryClient.getQueryData(EQUIPMENT_QUERY_KEY)).toMatchObject({
    spatialMapId: device.services.callFunction.mock.lastCall[1].id,
    gravity: MAP.gravity
  })
})
