import { uploadBytes } from '@dev/seed/builders/media'
import { createStepEvent } from '@domain/jobs/__tests__/fixtures'
import { getMediaDocumentId } from '@domain/media/mediaKey'
import { setUserRolesCallable } from '@domain/team/callables'
import { addJob, getResultCode, setUpOffer, submitEvents } from '@functions/__tests__/support/jobs'
import { createMember, readDocument } from '@functions/__tests__/support/members'
import { createOwnKey, FILE_CONTENT } from '@functions/media/__tests__/mediaFixtures'

async function setUpRoleChange(roles) {
  const setup = await setUpOffer()
  const admin = await createMember({ orgId: setup.orgId })
  await admin.callFunction(setUserRolesCallable, { userId: setup.operator.id, roles })
  return setup
}

describe('an operator who becomes a trainee', () => {
  let setup

  beforeAll(async () => {
    setup = await setUpRoleChange(['trainee'])
  })

  it('has their offer withdrawn', async () => {
    expect((await readDocument(`handoffs/${setup.handoffId}`)).expiryCause).toBe('withdrawn')
  })

  it('has their job flagged', async () => {
    expect((await readDocument(`jobs/${setup.jobId}`)).attentionItems).toContainEqual(
      expect.objectContaining({ reason: 'holder_deactivated', userId: setup.operator.id })
    )
  })

  it('has queued work logged as not applied', async () => {
    const { outcomes } = await submitEvents(setup.operator, setup.jobId, [
      createStepEvent('stepCompleted', 1)
    ])

    expect(outcomes).toMatchObject([{ status: 'rejected', rejectionReason: 'role_removed' }])
  })

  it('can upload queued evidence', async () => {
    const key = createOwnKey(setup.operator)

    await uploadBytes(setup.operator, key, Buffer.from(FILE_CONTENT))

    expect(await readDocument(`media/${getMediaDocumentId(key)}`)).toMatchObject({ key })
  })

  it('cannot submit events for another job', async () => {
    const { jobId } = await addJob(setup)

    const response = submitEvents(setup.operator, jobId, [createStepEvent('stepStarted', 1)])

    expect(await getResultCode(response)).toBe('common.permission_denied')
  })
})

it('keeps the offer of an operator who becomes an expert', async () => {
  const { handoffId } = await setUpRoleChange(['expert'])

  expect((await readDocument(`handoffs/${handoffId}`)).status).toBe('offered')
})
