import { EQUIPMENT, startDevice } from '@/lib/spatial/__tests__/support/device'
import {
  readCheckpoint,
  removeCheckpoint,
  writeCheckpoint
} from '@/lib/spatial/mapping/scanCheckpoints'
import { deleteDownloads } from '@/lib/sync/syncEngine'
import { createWalkView, startPumpScan } from '@domain/spatial/__tests__/support/pumpScene'

jest.mock('firebase/firestore', () => ({}))

async function startDeviceWithCheckpoint() {
  const { engine } = await startDevice()
  const photo = { kind: 'photo', uri: 'file:///photo.jpg' }
  const mediaKey = await engine.mediaImporter.importCapture(photo, 'keyframe')
  const scan = startPumpScan()
  scan.addKeyframe(0, createWalkView(0), mediaKey)
  await writeCheckpoint(engine, EQUIPMENT.id, scan.createSnapshot())
  return { engine, mediaKey }
}

it('keeps the photos of a checkpoint through an eviction and a restart', async () => {
  const { engine, mediaKey } = await startDeviceWithCheckpoint()
  await engine.mediaCache.evictFiles(0)

  const snapshot = await readCheckpoint((await startDevice()).engine, EQUIPMENT.id)

  expect(snapshot.sectors[0].keyframe.mediaKey).toBe(mediaKey)
})

it('omits a keyframe whose photo was deleted', async () => {
  const { engine } = await startDeviceWithCheckpoint()
  await deleteDownloads(engine)

  const snapshot = await readCheckpoint(engine, EQUIPMENT.id)

  expect(snapshot.sectors[0].keyframe).toBeNull()
})

it('releases the photos of a removed checkpoint', async () => {
  const { engine, mediaKey } = await startDeviceWithCheckpoint()

  await removeCheckpoint(engine, EQUIPMENT.id)
  await engine.mediaCache.evictFiles(0)

  expect(await engine.mediaCache.hasLocalCopy(mediaKey)).toBe(false)
})
