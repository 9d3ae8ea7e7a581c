import { randomUUID } from 'node:crypto'

import { readSeedMap } from '@dev/seed/assets/seedAssets'
import { saveEquipmentCallable, saveSiteCallable } from '@domain/equipment/callables'
import type { EquipmentForm, SiteForm } from '@domain/equipment/schemas'
import { createMediaKey } from '@domain/media/mediaKey'
import { saveSpatialMapCallable } from '@domain/spatial/callables'
import { serializeMapFile } from '@domain/spatial/mapFile'

import { uploadBytes, uploadImage } from './media'
import type { SeedOrganisation } from './organisation'

export async function addSite(
  organisation: SeedOrganisation,
  { siteId = randomUUID(), ...site }: Partial<SiteForm & { siteId: string }> = {}
): Promise<string> {
  await organisation.members.admin.callFunction(saveSiteCallable, {
    siteId,
    name: 'Riverside plant',
    timeZone: 'Europe/London',
    lat: 52.2,
    lng: -2.22,
    ...site
  })
  return siteId
}

export async function addEquipment(
  organisation: SeedOrganisation,
  equipment: Pick<EquipmentForm, 'siteId'> & Partial<EquipmentForm>
): Promise<string> {
  const equipmentId = randomUUID()
  await organisation.members.admin.callFunction(saveEquipmentCallable, {
    equipmentId,
    name: 'Feed pump',
    model: 'End-suction 80-200',
    tagCode: 'P-101',
    tagLocation: 'on the starter box',
    ...equipment
  })
  return equipmentId
}

/** Saves the recorded scan of the simulated pump room as the equipment's map. */
export async function mapEquipment(
  organisation: SeedOrganisation,
  equipmentId: string
): Promise<void> {
  const uploader = organisation.members.expert
  const map = readSeedMap()
  const keyframes = await Promise.all(
    map.keyframes.map(async (keyframe) => {
      const upload = { uploader, purpose: 'keyframe', fileName: keyframe.mediaKey } as const
      return { ...keyframe, mediaKey: await uploadImage(organisation, upload) }
    })
  )
  const id = randomUUID()
  const fileKey = createMediaKey({
    orgId: organisation.id,
    uploaderId: uploader.id,
    purpose: 'map',
    fileId: id,
    contentType: 'application/json'
  })
  await uploadBytes(uploader, fileKey, Buffer.from(serializeMapFile({ ...map, keyframes })))
  await uploader.callFunction(saveSpatialMapCallable, { id, equipmentId, fileKey, coverage: 100 })
}
