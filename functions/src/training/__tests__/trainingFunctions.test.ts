import { randomUUID } from 'node:crypto'

import { sumTotals } from '@domain/metrics/totals'
import { deleteAccountCallable, setUserActiveCallable } from '@domain/team/callables'
import { createRunFixture } from '@domain/training/__tests__/fixtures'
import { assignTrainingCallable, withdrawTrainingCallable } from '@domain/training/callables'
import { describeCallableAccess } from '@functions/__tests__/support/describeCallableAccess'
import { getResultCode, readQuery, setUpProcedure } from '@functions/__tests__/support/jobs'
import { createMember, server } from '@functions/__tests__/support/members'
import { readAggregates } from '@functions/__tests__/support/metrics'
import { queryLatestAssignment } from '@functions/training/references'

let setup

function createRequest({ procedureId, operator }, fields = {}) {
  const terms = { dueDate: '2099-01-01', passScore: 80 }
  return { requestId: randomUUID(), procedureId, userIds: [operator.id], ...terms, ...fields }
}

function readLatestAssignments({ operator, procedureId }, userId = operator.id) {
  return readQuery(queryLatestAssignment(server.firestore, { userId, procedureId }).limit(2))
}

/** Returns the operator's latest assignment. */
async function assignTraining(fields = {}, testSetup = setup) {
  await testSetup.manager.callFunction(assignTrainingCallable, createRequest(testSetup, fields))
  return (await readLatestAssignments(testSetup))[0]
}

function withdrawTraining({ id: assignmentId }) {
  return setup.manager.callFunction(withdrawTrainingCallable, { assignmentId })
}

function deliverRun({ id: assignmentId, userId, procedureId }, score = 90) {
  const run = createRunFixture({ assignmentId, userId, procedureId, score })
  return server.runFunction('handleTrainingRunCreated', { data: { data: () => run } })
}

async function deactivateOperator() {
  const admin = await createMember({ orgId: setup.orgId, roles: ['admin', 'manager'] })
  await admin.callFunction(setUserActiveCallable, { userId: setup.operator.id, active: false })
}

async function readAssignmentCounts() {
  const documents = Object.values(await readAggregates(setup.orgId, 'dailyMetrics'))
  const days = documents.filter(({ siteId }) => siteId === null).flatMap((metrics) => metrics.days)
  const totals = sumTotals(days.map((day) => day.totals))
  return { open: totals.pendingAssignmentCount, passed: totals.passedAssignmentCount }
}

describeCallableAccess(assignTrainingCallable, async () => {
  const testSetup = await setUpProcedure()
  return { caller: testSetup.manager, request: createRequest(testSetup) }
})

describeCallableAccess(withdrawTrainingCallable, async () => {
  const testSetup = await setUpProcedure()
  const { id: assignmentId } = await assignTraining({}, testSetup)
  return { caller: testSetup.manager, request: { assignmentId } }
})

describe('with a published procedure', () => {
  beforeEach(async () => {
    setup = await setUpProcedure()
  })

  it('counts each assignee in the metrics', async () => {
    await deliverRun(await assignTraining({ userIds: [setup.operator.id, setup.teammate.id] }))

    expect(await readAssignmentCounts()).toEqual({ open: 1, passed: 1 })
  })

  it('counts one pass after a repeated delivery and a better score', async () => {
    const assignment = await assignTraining()

    for (const score of [90, 90, 100]) await deliverRun(assignment, score)

    expect(await readAssignmentCounts()).toEqual({ open: 0, passed: 1 })
  })

  it('changes an open assignment instead of adding one', async () => {
    const { id } = await assignTraining()

    await assignTraining({ dueDate: '2099-02-01' })

    expect(await readLatestAssignments(setup)).toMatchObject([{ id, dueDate: '2099-02-01' }])
  })

  it('passes an assignment whose passScore is lowered to its bestScore', async () => {
    await deliverRun(await assignTraining(), 70)

    expect((await assignTraining({ passScore: 70 })).status).toBe('passed')
  })

  it('creates a refresher after a pass', async () => {
    const first = await assignTraining()
    await deliverRun(first)

    await assignTraining()

    expect(await readLatestAssignments(setup)).toMatchObject([
      { status: 'open', bestScore: null, previousId: first.id }
    ])
  })

  it('creates no refresher when a request is retried after a pass', async () => {
    const assignment = await assignTraining()
    const { id, requestId } = assignment
    await deliverRun(assignment)

    expect(await assignTraining({ requestId })).toMatchObject({ id, status: 'passed' })
  })

  it('restores the earlier pass when a refresher is withdrawn twice', async () => {
    await deliverRun(await assignTraining())
    const refresher = await assignTraining()

    await withdrawTraining(refresher)
    await withdrawTraining(refresher)

    expect(await readLatestAssignments(setup)).toMatchObject([{ id: refresher.previousId }])
    expect(await readAssignmentCounts()).toEqual({ open: 0, passed: 1 })
  })

  it('withdraws only the open assignment of a deactivated user', async () => {
    await deliverRun(await assignTraining())
    await assignTraining({ userIds: [setup.operator.id, setup.teammate.id] })

    await deactivateOperator()

    expect(await readAssignmentCounts()).toEqual({ open: 1, passed: 1 })
  })

  it('withdraws the open assignment of a deleted account', async () => {
    await assignTraining()

    await setup.operator.callFunction(deleteAccountCallable, {})

    expect(await readAssignmentCounts()).toEqual({ open: 0, passed: 0 })
  })

  it('refuses to withdraw a passed assignment', async () => {
    const assignment = await assignTraining()
    await deliverRun(assignment)

    expect(await getResultCode(withdrawTraining(assignment))).toBe('training.already_passed')
  })

  it.each([
    ['2020-01-01', 'training.due_date_past'],
    ['2099-02-30', 'common.invalid_request']
  ])('refuses dueDate %s with %s', async (dueDate, expectedCode) => {
    expect(await getResultCode(assignTraining({ dueDate }))).toBe(expectedCode)
  })

  it('refuses an archived procedure', async () => {
    await server.firestore.doc(`procedures/${setup.procedureId}`).update({ status: 'archived' })

    expect(await getResultCode(assignTraining())).toBe('training.procedure_unavailable')
  })

  it('refuses a deactivated assignee', async () => {
    const { id } = await createMember({ orgId: setup.orgId, active: false })

    expect(await getResultCode(assignTraining({ userIds: [id] }))).toBe('training.member_inactive')
  })

  it('refuses an assignee of another organisation', async () => {
    const { id } = await createMember()

    expect(await getResultCode(assignTraining({ userIds: [id] }))).toBe('common.not_found')
  })
})
