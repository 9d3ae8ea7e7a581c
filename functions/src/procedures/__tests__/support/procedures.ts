import { randomUUID } from 'node:crypto'

import { createMediaKey, getMediaDocumentId } from '@domain/media/mediaKey'
import { createDraftFixture } from '@domain/procedures/__tests__/support/fixtures'
import { createMember, server } from '@functions/__tests__/support/members'

export async function storeEquipment(orgId, spatialMapId = 'map-1') {
  const id = randomUUID()
  await server.firestore.doc(`equipment/${id}`).set({ id, orgId, spatialMapId })
  return id
}

/** Stores a draft at revision 1, with its author and equipment, in a new organisation. */
export async function storeProcedure({ steps, spatialMapId, ...fields } = {}) {
  const author = await createMember({ roles: ['expert'] })
  const { orgId } = author
  const equipmentId = await storeEquipment(orgId, spatialMapId)
  const procedureId = randomUUID()
  const path = `procedures/${procedureId}`
  const draft = createDraftFixture({ steps })

  const batch = server.firestore.batch().set(server.firestore.doc(path), {
    id: procedureId,
    orgId,
    equipmentId,
    authorId: author.id,
    title: draft.title,
    prerequisites: draft.prerequisites,
    stepCount: draft.steps.length,
    status: 'draft',
    version: 0,
    draftRevision: 1,
    publishedDraftRevision: null,
    ...fields
  })
  for (const step of draft.steps) {
    batch.set(server.firestore.doc(`${path}/steps/${step.id}`), { ...step, orgId, procedureId })
  }
  await batch.commit()
  return { author, orgId, equipmentId, procedureId, path, draft }
}

export function createStepMediaKey({ orgId, id }) {
  return createMediaKey({
    orgId,
    uploaderId: id,
    purpose: 'step',
    fileId: randomUUID(),
    contentType: 'image/jpeg'
  })
}

export async function storeConfirmedMedia(uploader) {
  const key = createStepMediaKey(uploader)
  await server.firestore.doc(`media/${getMediaDocumentId(key)}`).set({ orgId: uploader.orgId, key })
  return key
}

export function updateDocument(path, fields) {
  return server.firestore.doc(path).update(fields)
}

export async function readSteps(procedureId) {
  const { docs } = await server.firestore
    .collection(`procedures/${procedureId}/steps`)
    .orderBy('order')
    .get()
  return docs.map((snapshot) => snapshot.data())
}
