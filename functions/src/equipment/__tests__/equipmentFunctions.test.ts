import { randomUUID } from 'node:crypto'

import { saveEquipmentCallable, saveSiteCallable } from '@domain/equipment/callables'
import { IDENTITY_POSE } from '@domain/spatial/types'
import { describeCallableAccess } from '@functions/__tests__/support/describeCallableAccess'
import { createMember, readDocument, server } from '@functions/__tests__/support/members'
import { syncSiteName } from '@functions/equipment/syncSiteName'

async function createSite(caller) {
  const request = {
    siteId: randomUUID(),
    name: 'Rotterdam',
    timeZone: 'Europe/Amsterdam',
    lat: 51.92,
    lng: 4.48
  }
  await caller.callFunction(saveSiteCallable, request)
  return request
}

async function createSiteCase() {
  const caller = await createMember()
  return { caller, request: await createSite(caller) }
}

async function createEquipmentCase() {
  const admin = await createMember()
  const { siteId } = await createSite(admin)
  const caller = await createMember({ orgId: admin.orgId, roles: ['expert'] })
  const request = {
    equipmentId: randomUUID(),
    siteId,
    name: 'Feed pump',
    model: 'CR 32',
    tagCode: 'P-101',
    tagLocation: ''
  }
  const saveEquipment = (changes) =>
    caller.callFunction(saveEquipmentCallable, { ...request, ...changes })
  await saveEquipment({})
  return { admin, caller, request, saveEquipment, path: `equipment/${request.equipmentId}` }
}

describeCallableAccess(saveSiteCallable, createSiteCase)
describeCallableAccess(saveEquipmentCallable, createEquipmentCase)

describe('saveSite', () => {
  it('changes only the edited fields', async () => {
    const { caller, request } = await createSiteCase()
    const site = await readDocument(`sites/${request.siteId}`)

    await caller.callFunction(saveSiteCallable, { ...request, name: ' Europoort ' })

    expect(await readDocument(`sites/${site.id}`)).toEqual({ ...site, name: 'Europoort' })
  })
})

describe('saveEquipment', () => {
  it('creates unmapped equipment', async () => {
    const { caller, path } = await createEquipmentCase()

    expect(await readDocument(path)).toMatchObject({
      orgId: caller.orgId,
      tagCode: 'P-101',
      spatialMapId: null,
      tagPose: IDENTITY_POSE
    })
  })

  it('keeps the map on an edit', async () => {
    const { saveEquipment, path } = await createEquipmentCase()
    await server.firestore.doc(path).update({ spatialMapId: 'map-1' })

    await saveEquipment({ name: 'Booster' })

    expect(await readDocument(path)).toMatchObject({ name: 'Booster', spatialMapId: 'map-1' })
  })

  it('indexes the current name, model and tag code', async () => {
    const { saveEquipment, path } = await createEquipmentCase()

    await saveEquipment({ name: 'Booster' })

    const { searchPrefixes } = await readDocument(path)
    expect(searchPrefixes).toEqual(expect.arrayContaining(['boost', 'cr', 'p101']))
    expect(searchPrefixes).not.toContain('feed')
  })

  it.each([' p-101 ', 'P–101'])('rejects %j as a duplicate of P-101', async (tagCode) => {
    const { saveEquipment } = await createEquipmentCase()

    await expect(saveEquipment({ equipmentId: randomUUID(), tagCode })).rejects.toMatchObject({
      code: 'equipment.duplicate_tag_code',
      params: { name: 'Feed pump', tagCode: 'P-101' }
    })
  })

  it('accepts the same tag code at another site', async () => {
    const { admin, saveEquipment } = await createEquipmentCase()
    const { siteId } = await createSite(admin)

    await expect(saveEquipment({ equipmentId: randomUUID(), siteId })).resolves.toEqual({})
  })

  it('gives a tag code to one of two concurrent requests', async () => {
    const { saveEquipment } = await createEquipmentCase()

    const results = await Promise.allSettled(
      [1, 2].map(() => saveEquipment({ equipmentId: randomUUID(), tagCode: 'P-102' }))
    )

    expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual([
      'equipment.duplicate_tag_code'
    ])
  })

  it('rejects a site of another organisation', async () => {
    const { saveEquipment } = await createEquipmentCase()
    const { siteId } = await createSite(await createMember())

    await expect(saveEquipment({ siteId })).rejects.toMatchObject({ code: 'common.not_found' })
  })
})

describe('siteName', () => {
  it('is copied from the site', async () => {
    const { path } = await createEquipmentCase()

    expect((await readDocument(path)).siteName).toBe('Rotterdam')
  })

  it('follows a renamed site', async () => {
    const { admin, request, path } = await createEquipmentCase()
    await server.firestore.doc(`sites/${request.siteId}`).update({ name: 'Europoort' })

    await syncSiteName(server, { id: request.siteId, orgId: admin.orgId })

    expect((await readDocument(path)).siteName).toBe('Europoort')
  })
})
