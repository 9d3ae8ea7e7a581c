import { randomUUID } from 'node:crypto'

import { collection, doc, getDocs, query, setDoc, where } from 'firebase/firestore'

import STORED_RECORDS from '@/__tests__/support/storedRecords.v1.json'
import { createRunFixture } from '@domain/training/__tests__/fixtures'

import {
  clients,
  EXTERNAL_ORG_ID,
  isAllowed,
  listAllowedActors,
  ORG_ID,
  seedDocuments,
  USERS
} from './rulesEnvironment'

const PROCEDURE_ID = randomUUID()
const EXTERNAL_PROCEDURE_ID = randomUUID()
const STEPS = [{}, {}, {}]

function createRun(fields = {}) {
  const owner = { orgId: ORG_ID, userId: USERS.trainee.id }
  return createRunFixture({ id: randomUUID(), procedureId: PROCEDURE_ID, ...owner, ...fields })
}

function writeRun(run, firestore = clients.trainee) {
  return setDoc(doc(firestore, 'trainingRuns', run.id), run)
}

beforeAll(() =>
  seedDocuments({
    [`procedures/${PROCEDURE_ID}/versions/1`]: { orgId: ORG_ID, steps: STEPS },
    [`procedures/${EXTERNAL_PROCEDURE_ID}/versions/1`]: { orgId: EXTERNAL_ORG_ID, steps: STEPS }
  })
)

describe('a training run', () => {
  it('is created by its owner only', async () => {
    const actors = await listAllowedActors((firestore) => writeRun(createRun(), firestore))

    expect(actors).toEqual(['trainee'])
  })

  it('is replayed by its owner only', async () => {
    const run = createRun()
    await writeRun(run)

    expect(await listAllowedActors((firestore) => writeRun(run, firestore))).toEqual(['trainee'])
  })

  it('is allowed in the format that devices have in their outbox', async () => {
    const { payload } = STORED_RECORDS['stepmark/operator-a/outbox/10-run-1'].value
    const { id, orgId, userId, procedureId } = createRun()

    expect(await isAllowed(writeRun({ ...payload, id, orgId, userId, procedureId }))).toBe(true)
  })

  it('cannot be replaced with a better score', async () => {
    const run = createRun()
    await writeRun(run)

    expect(await isAllowed(writeRun({ ...run, score: 100, wrongTapCount: 0 }))).toBe(false)
  })

  it.each([
    ['wrong taps and hints', { wrongTapCount: 2, hintCount: 3, score: 65 }],
    ['the minimum score', { wrongTapCount: 12, score: 0 }],
    ['unfinished steps', { completedStepCount: 1, isFinished: false }],
    ['no assignment', { assignmentId: null }]
  ])('is allowed with %s', async (_name, fields) => {
    expect(await isAllowed(writeRun(createRun(fields)))).toBe(true)
  })

  it.each([
    ['a score that differs from the formula', { score: 100 }],
    ['a negative score', { wrongTapCount: 12, score: -20 }],
    ['a negative count', { hintCount: -2, score: 100 }],
    ['a fractional count', { wrongTapCount: 0.5, score: 95 }],
    ['a negative duration', { durationSec: -1 }],
    ['isFinished before the last step', { completedStepCount: 2 }],
    ['an unpublished version', { procedureVersion: 2 }],
    ["another organisation's procedure", { procedureId: EXTERNAL_PROCEDURE_ID }],
    ['a path as assignmentId', { assignmentId: 'a/b' }],
    ['an unknown key', { isPassed: true }]
  ])('is denied with %s', async (_name, fields) => {
    expect(await isAllowed(writeRun(createRun(fields)))).toBe(false)
  })
})

it.each(['trainingRuns', 'trainingAssignments'])(
  "lets a user and the managers list that user's %s",
  async (name) => {
    const filters = [where('orgId', '==', ORG_ID), where('userId', '==', USERS.trainee.id)]

    const actors = await listAllowedActors((firestore) =>
      getDocs(query(collection(firestore, name), ...filters))
    )

    expect(actors).toEqual(['admin', 'manager', 'trainee'])
  }
)
