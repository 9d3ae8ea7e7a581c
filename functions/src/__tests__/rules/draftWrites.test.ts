import { randomUUID } from 'node:crypto'

import { deleteDoc, doc, runTransaction, setDoc } from 'firebase/firestore'

import { createSearchPrefixes } from '@domain/common/search'
import {
  PREREQUISITE_MAX_COUNT,
  PREREQUISITE_MAX_LENGTH,
  PROCEDURE_TITLE_MAX_LENGTH,
  READING_UNIT_MAX_LENGTH,
  STEP_BODY_MAX_LENGTH,
  STEP_MAX_COUNT,
  STEP_MEDIA_MAX_COUNT,
  STEP_TITLE_MAX_LENGTH
} from '@domain/procedures/limits'
import { IDENTITY_POSE } from '@domain/spatial/types'

import {
  clients,
  EXTERNAL_ORG_ID,
  isAllowed,
  listAllowedActors,
  ORG_ID,
  seedDocuments,
  USERS
} from './rulesEnvironment'

const EQUIPMENT_ID = randomUUID()
const EXTERNAL_EQUIPMENT_ID = randomUUID()
const MEDIA_KEY = `${ORG_ID}/user/step/file.jpg`
const EXTERNAL_MEDIA_KEY = `${EXTERNAL_ORG_ID}/user/step/file.jpg`
const KEYFRAME = {
  pose: IDENTITY_POSE,
  verticalFovDeg: 60,
  width: 720,
  height: 1280,
  mediaKey: `${ORG_ID}/user/keyframe/file.jpg`
}

function createPrerequisites(items) {
  return { tools: items, parts: items, protectiveEquipment: items }
}

function createProcedure(changes = {}) {
  return {
    id: randomUUID(),
    orgId: ORG_ID,
    equipmentId: EQUIPMENT_ID,
    authorId: USERS.owner.id,
    title: 'Replace the seal',
    prerequisites: createPrerequisites([]),
    stepCount: 1,
    status: 'draft',
    version: 0,
    draftRevision: 1,
    publishedDraftRevision: null,
    saveId: randomUUID(),
    searchPrefixes: createSearchPrefixes(['Replace the seal']),
    updatedAt: Date.now(),
    ...changes
  }
}

/** Has every optional part, so that the rules evaluate the most expressions. */
function createStep(procedure, order) {
  return {
    id: `step-${order}`,
    orgId: ORG_ID,
    procedureId: procedure.id,
    order,
    title: 'é'.repeat(STEP_TITLE_MAX_LENGTH),
    body: 'é'.repeat(STEP_BODY_MAX_LENGTH),
    warning: 'danger',
    anchor: { x: 0.1, y: 0, z: -0.2 },
    isAnchorConfirmed: true,
    keyframe: KEYFRAME,
    mediaKeys: Array(STEP_MEDIA_MAX_COUNT).fill(MEDIA_KEY),
    evidenceRequired: 'photo',
    reading: { unit: 'bar', min: 0, max: 1.5 }
  }
}

function getStepReference(firestore, procedure, order) {
  return doc(firestore, `procedures/${procedure.id}/steps/step-${order}`)
}

/** Writes `procedure` and its steps in one transaction, and deletes the steps past `stepCount`. */
function saveDraft(procedure, { firestore = clients.owner, stepChanges = {} } = {}) {
  return runTransaction(firestore, async (transaction) => {
    const reference = doc(firestore, 'procedures', procedure.id)
    const storedStepCount = (await transaction.get(reference)).data()?.stepCount ?? 0
    transaction.set(reference, procedure)
    for (let order = 1; order <= Math.max(procedure.stepCount, storedStepCount); order++) {
      const stepReference = getStepReference(firestore, procedure, order)
      if (order > procedure.stepCount) transaction.delete(stepReference)
      else transaction.set(stepReference, { ...createStep(procedure, order), ...stepChanges })
    }
  })
}

beforeAll(() =>
  seedDocuments({
    [`equipment/${EQUIPMENT_ID}`]: { orgId: ORG_ID },
    [`equipment/${EXTERNAL_EQUIPMENT_ID}`]: { orgId: EXTERNAL_ORG_ID }
  })
)

describe('a new draft', () => {
  it('can be created by active experts of the organisation only', async () => {
    const actors = await listAllowedActors((firestore, authorId) =>
      saveDraft(createProcedure({ authorId }), { firestore })
    )

    expect(actors).toEqual(['owner', 'expert'])
  })

  it.each([
    ['200 steps', { stepCount: STEP_MAX_COUNT }],
    ['no title and no steps', { title: '', searchPrefixes: [], stepCount: 0 }],
    ['blank prerequisites', { prerequisites: createPrerequisites(['', 'Spanner', '']) }],
    [
      'full prerequisites',
      {
        prerequisites: createPrerequisites(
          Array(PREREQUISITE_MAX_COUNT).fill('é,\n|'.padEnd(PREREQUISITE_MAX_LENGTH))
        )
      }
    ]
  ])('may have %s', async (_name, changes) => {
    expect(await isAllowed(saveDraft(createProcedure(changes)))).toBe(true)
  })

  it.each([
    ['another author', { authorId: USERS.expert.id }],
    ['equipment of another organisation', { equipmentId: EXTERNAL_EQUIPMENT_ID }],
    ['missing equipment', { equipmentId: randomUUID() }],
    ['the status published', { status: 'published' }],
    ['a version', { version: 1 }],
    ['a publishedDraftRevision', { publishedDraftRevision: 1 }],
    ['a draftRevision other than 1', { draftRevision: 2 }],
    ['an overlong title', { title: 'a'.repeat(PROCEDURE_TITLE_MAX_LENGTH + 1) }],
    ['too many steps', { stepCount: STEP_MAX_COUNT + 1 }],
    [
      'too many prerequisites',
      { prerequisites: createPrerequisites(Array(PREREQUISITE_MAX_COUNT + 1).fill('Spanner')) }
    ],
    [
      'an overlong prerequisite',
      { prerequisites: createPrerequisites(['a'.repeat(PREREQUISITE_MAX_LENGTH + 1)]) }
    ],
    ['a numeric prerequisite', { prerequisites: createPrerequisites([1]) }],
    ['searchPrefixes that are not a list', { searchPrefixes: 'seal' }],
    ['an unknown key', { unknownKey: true }]
  ])('is denied with %s', async (_name, changes) => {
    expect(await isAllowed(saveDraft(createProcedure(changes)))).toBe(false)
  })
})

describe('a step', () => {
  it('may be empty', async () => {
    const stepChanges = {
      title: '',
      body: '',
      anchor: null,
      keyframe: null,
      mediaKeys: [],
      reading: null
    }

    expect(await isAllowed(saveDraft(createProcedure(), { stepChanges }))).toBe(true)
  })

  it.each([
    ['a mismatched id', { id: 'another-id' }],
    ['another orgId', { orgId: EXTERNAL_ORG_ID }],
    ['another procedureId', { procedureId: 'another-id' }],
    ['an order past stepCount', { order: 2 }],
    ['an overlong title', { title: 'a'.repeat(STEP_TITLE_MAX_LENGTH + 1) }],
    ['an overlong body', { body: 'a'.repeat(STEP_BODY_MAX_LENGTH + 1) }],
    ['an unknown warning', { warning: 'fatal' }],
    ['an unknown evidenceRequired', { evidenceRequired: 'audio' }],
    ['a non-numeric anchor', { anchor: { x: '0', y: 0, z: 0 } }],
    ['too many media keys', { mediaKeys: Array(STEP_MEDIA_MAX_COUNT + 1).fill(MEDIA_KEY) }],
    ['media of another organisation', { mediaKeys: [MEDIA_KEY, EXTERNAL_MEDIA_KEY] }],
    ['two media keys in one item', { mediaKeys: [`${MEDIA_KEY}\u0000${MEDIA_KEY}`] }],
    [
      'a keyframe of another organisation',
      { keyframe: { ...KEYFRAME, mediaKey: EXTERNAL_MEDIA_KEY } }
    ],
    ['an unknown keyframe key', { keyframe: { ...KEYFRAME, unknownKey: true } }],
    [
      'an overlong reading unit',
      { reading: { unit: 'a'.repeat(READING_UNIT_MAX_LENGTH + 1), min: null, max: null } }
    ],
    ['an unknown key', { unknownKey: true }]
  ])('is denied with %s', async (_name, stepChanges) => {
    expect(await isAllowed(saveDraft(createProcedure(), { stepChanges }))).toBe(false)
  })
})

describe('a stored draft', () => {
  let procedure

  beforeEach(async () => {
    procedure = createProcedure({ stepCount: 2 })
    await saveDraft(procedure)
  })

  it('can be updated by its author only', async () => {
    const actors = await listAllowedActors((firestore) =>
      saveDraft({ ...procedure, draftRevision: 2 }, { firestore })
    )

    expect(actors).toEqual(['owner'])
  })

  it.each(['deactivated', 'operator'])(
    'cannot be updated by an author who is now %s',
    async (name) => {
      const storedProcedure = { ...procedure, authorId: USERS[name].id }
      await seedDocuments({ [`procedures/${procedure.id}`]: storedProcedure })

      const request = setDoc(doc(clients[name], 'procedures', procedure.id), {
        ...storedProcedure,
        draftRevision: 2
      })

      expect(await isAllowed(request)).toBe(false)
    }
  )

  it.each([
    ['an identical replay', {}],
    ['a save of 200 steps', { draftRevision: 2, stepCount: STEP_MAX_COUNT }],
    ['a save that deletes a step', { draftRevision: 2, stepCount: 1 }]
  ])('accepts %s', async (_name, changes) => {
    expect(await isAllowed(saveDraft({ ...procedure, ...changes }))).toBe(true)
  })

  it.each([
    { draftRevision: 1, title: 'Edited' },
    { draftRevision: 3 },
    { status: 'published' },
    { version: 1 },
    { publishedDraftRevision: 2 },
    { authorId: 'another-id' },
    { equipmentId: 'another-id' },
    { orgId: 'another-id' }
  ])('denies the update %j', async (changes) => {
    const reference = doc(clients.owner, 'procedures', procedure.id)

    expect(await isAllowed(setDoc(reference, { ...procedure, draftRevision: 2, ...changes }))).toBe(
      false
    )
  })

  it('denies a step update without a new draftRevision', async () => {
    expect(await isAllowed(saveDraft(procedure, { stepChanges: { title: 'Edited' } }))).toBe(false)
  })

  it('denies a step deletion without a new draftRevision', async () => {
    expect(await isAllowed(deleteDoc(getStepReference(clients.owner, procedure, 1)))).toBe(false)
  })
})
