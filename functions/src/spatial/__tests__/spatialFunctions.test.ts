import { randomUUID } from 'node:crypto'

import { createInProcessServer } from '@dev/functions/createInProcessServer'
import { createMediaKey } from '@domain/media/mediaKey'
import {
  createMapFixture,
  createPoint,
  createPose
} from '@domain/spatial/__tests__/support/fixtures'
import {
  reportTagMovedCallable,
  saveSpatialMapCallable,
  saveTagPoseCallable
} from '@domain/spatial/callables'
import { serializeMapFile } from '@domain/spatial/mapFile'
import { IDENTITY_POSE } from '@domain/spatial/types'
import { describeCallableAccess } from '@functions/__tests__/support/describeCallableAccess'
import { createMember, readDocument } from '@functions/__tests__/support/members'
import { getMediaReference } from '@functions/media/references'

const objects = new Map()
const server = createInProcessServer({ objectStore: { readText: async (key) => objects.get(key) } })

async function createEquipmentCase(equipmentFields = {}) {
  const member = await createMember({ roles: ['expert'] })
  const equipmentId = randomUUID()
  await server.firestore.doc(`equipment/${equipmentId}`).set({
    id: equipmentId,
    orgId: member.orgId,
    spatialMapId: null,
    gravity: null,
    tagPose: IDENTITY_POSE,
    isTagMoved: false,
    ...equipmentFields
  })
  return {
    caller: { ...member, callFunction: server.createClient(member) },
    request: { equipmentId }
  }
}

async function createConfirmedUpload({ id, orgId }, purpose, contentType) {
  const key = createMediaKey({ orgId, uploaderId: id, purpose, fileId: randomUUID(), contentType })
  await getMediaReference(server.firestore, key).set({ orgId, key, uploadedBy: id, contentType })
  return key
}

async function createMapCase({ equipmentFields, keyframeUploader } = {}) {
  const { caller, request } = await createEquipmentCase(equipmentFields)
  const keyframeKey = await createConfirmedUpload(
    keyframeUploader ?? caller,
    'keyframe',
    'image/jpeg'
  )
  const fileKey = await createConfirmedUpload(caller, 'map', 'application/json')
  const map = createMapFixture()
  map.keyframes[0].mediaKey = keyframeKey
  objects.set(fileKey, serializeMapFile(map))
  return {
    caller,
    fileKey,
    keyframeKey,
    request: { ...request, id: randomUUID(), fileKey, coverage: 60 }
  }
}

function saveMap({ caller, request }, overrides = {}) {
  return caller.callFunction(saveSpatialMapCallable, { ...request, ...overrides })
}

function readEquipment({ equipmentId }) {
  return readDocument(`equipment/${equipmentId}`)
}

describe('saveSpatialMap', () => {
  describeCallableAccess(saveSpatialMapCallable, createMapCase)

  it('stores the map document', async () => {
    const { caller, request } = await createMapCase()

    await saveMap({ caller, request })

    expect(await readDocument(`spatialMaps/${request.id}`)).toEqual({
      ...request,
      orgId: caller.orgId,
      createdBy: caller.id,
      createdAt: expect.any(Number)
    })
  })

  it('sets the map, the cover and gravity on the equipment', async () => {
    const mapCase = await createMapCase()

    await saveMap(mapCase)

    expect(await readEquipment(mapCase.request)).toMatchObject({
      spatialMapId: mapCase.request.id,
      coverMediaKey: mapCase.keyframeKey,
      gravity: createPoint(0, -1, 0)
    })
  })

  it('keeps the gravity of the first map', async () => {
    const gravity = createPoint(0, 0, -1)
    const mapCase = await createMapCase({ equipmentFields: { spatialMapId: 'first', gravity } })

    await saveMap(mapCase)

    expect((await readEquipment(mapCase.request)).gravity).toEqual(gravity)
  })

  it('accepts a retry without replacing a newer map', async () => {
    const mapCase = await createMapCase()
    const newerMapId = randomUUID()
    await saveMap(mapCase)
    await saveMap(mapCase, { id: newerMapId })

    await saveMap(mapCase)

    expect((await readEquipment(mapCase.request)).spatialMapId).toBe(newerMapId)
  })

  it('refuses the id of a different map', async () => {
    const mapCase = await createMapCase()
    await saveMap(mapCase)

    await expect(saveMap(mapCase, { equipmentId: 'other' })).rejects.toMatchObject({
      code: 'common.id_conflict'
    })
  })

  it('refuses coverage under 60', async () => {
    await expect(saveMap(await createMapCase(), { coverage: 55 })).rejects.toMatchObject({
      code: 'spatial.coverage_too_low',
      params: { coverage: 55, minCoverage: 60 }
    })
  })

  it.each(['fileKey', 'keyframeKey'])('refuses an unconfirmed %s', async (keyName) => {
    const mapCase = await createMapCase()
    await getMediaReference(server.firestore, mapCase[keyName]).delete()

    await expect(saveMap(mapCase)).rejects.toMatchObject({ code: 'spatial.uploads_pending' })
  })

  it("refuses another organisation's keyframe", async () => {
    const mapCase = await createMapCase({ keyframeUploader: await createMember() })

    await expect(saveMap(mapCase)).rejects.toMatchObject({ code: 'common.permission_denied' })
  })

  it('refuses a fileKey with another purpose', async () => {
    const mapCase = await createMapCase()

    await expect(saveMap(mapCase, { fileKey: mapCase.keyframeKey })).rejects.toMatchObject({
      code: 'common.invalid_request'
    })
  })

  it('refuses a corrupt file', async () => {
    const mapCase = await createMapCase()
    objects.set(mapCase.fileKey, '{"formatVersion":1')

    await expect(saveMap(mapCase)).rejects.toMatchObject({ code: 'spatial.corrupt_map' })
  })

  it('refuses a map while the tag is moved', async () => {
    const mapCase = await createMapCase({ equipmentFields: { isTagMoved: true } })

    await expect(saveMap(mapCase)).rejects.toMatchObject({ code: 'spatial.tag_moved' })
  })
})

describe('reportTagMoved', () => {
  const createReportCase = () => createEquipmentCase({ spatialMapId: 'map' })

  describeCallableAccess(reportTagMovedCallable, createReportCase)

  it('sets isTagMoved', async () => {
    const { caller, request } = await createReportCase()

    await caller.callFunction(reportTagMovedCallable, request)

    expect((await readEquipment(request)).isTagMoved).toBe(true)
  })

  it('refuses equipment without a map', async () => {
    const { caller, request } = await createEquipmentCase()

    await expect(caller.callFunction(reportTagMovedCallable, request)).rejects.toMatchObject({
      code: 'spatial.not_mapped'
    })
  })
})

describe('saveTagPose', () => {
  const tagPose = createPose(createPoint(0.5, 0.1, 0), { yawDeg: 90 })

  async function createTagPoseCase() {
    const { caller, request } = await createEquipmentCase({ spatialMapId: 'map', isTagMoved: true })
    return { caller, request: { ...request, tagPose } }
  }

  describeCallableAccess(saveTagPoseCallable, createTagPoseCase)

  it('stores tagPose and clears isTagMoved', async () => {
    const { caller, request } = await createTagPoseCase()

    await caller.callFunction(saveTagPoseCallable, request)

    expect(await readEquipment(request)).toMatchObject({ tagPose, isTagMoved: false })
  })

  it('refuses a rotation that is not a unit quaternion', async () => {
    const { caller, request } = await createTagPoseCase()
    request.tagPose = { ...tagPose, rotation: { x: 0, y: 0, z: 0, w: 2 } }

    await expect(caller.callFunction(saveTagPoseCallable, request)).rejects.toMatchObject({
      code: 'common.invalid_request'
    })
  })
})
