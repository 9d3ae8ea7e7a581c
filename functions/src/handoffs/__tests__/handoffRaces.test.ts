import { acceptHandoffCallable, withdrawHandoffCallable } from '@domain/handoffs/callables'
import { createStepEvent } from '@domain/jobs/__tests__/fixtures'
import { cancelJobCallable } from '@domain/jobs/callables'
import { getResultCode, setUpOffer, submitEvents } from '@functions/__tests__/support/jobs'
import { readDocument, server } from '@functions/__tests__/support/members'

import { expireHandoff } from '../expireHandoffs'

const ACCEPTED = {
  acceptCode: 'ok',
  otherCode: 'ok',
  handoffStatus: 'accepted',
  holderName: 'Ben',
  assigneeCount: 2,
  stepStatus: 'pending'
}
const NOT_ACCEPTED = { ...ACCEPTED, handoffStatus: 'expired', holderName: 'Ana', assigneeCount: 1 }

const RACES = [
  {
    name: 'its expiry',
    runOther: async ({ handoffId }) =>
      getResultCode(expireHandoff(server, await readDocument(`handoffs/${handoffId}`))),
    expectedIfFirst: ACCEPTED,
    expectedIfSecond: { ...NOT_ACCEPTED, acceptCode: 'handoffs.expired' }
  },
  {
    name: 'its withdrawal',
    runOther: ({ operator, handoffId }) =>
      getResultCode(operator.callFunction(withdrawHandoffCallable, { handoffId })),
    expectedIfFirst: { ...ACCEPTED, otherCode: 'handoffs.already_accepted' },
    expectedIfSecond: { ...NOT_ACCEPTED, acceptCode: 'handoffs.withdrawn' }
  },
  {
    name: 'a cancellation',
    runOther: ({ manager, jobId }) =>
      getResultCode(manager.callFunction(cancelJobCallable, { jobId, reason: 'Pump replaced' })),
    expectedIfFirst: ACCEPTED,
    expectedIfSecond: { ...NOT_ACCEPTED, acceptCode: 'handoffs.job_changed' }
  },
  {
    name: 'the sender completing the offered step',
    runOther: async ({ operator, jobId }) => {
      const { outcomes } = await submitEvents(operator, jobId, [
        createStepEvent('stepCompleted', 2)
      ])
      return outcomes[0].rejectionReason ?? 'ok'
    },
    expectedIfFirst: { ...ACCEPTED, otherCode: 'not_holder' },
    expectedIfSecond: { ...NOT_ACCEPTED, acceptCode: 'handoffs.job_changed', stepStatus: 'done' }
  }
]

function acceptOffer({ teammate, handoffId }) {
  return getResultCode(teammate.callFunction(acceptHandoffCallable, { handoffId }))
}

async function readOutcome({ jobId, handoffId }, codes) {
  const job = await readDocument(`jobs/${jobId}`)
  const stepRun = await readDocument(`jobs/${jobId}/stepRuns/step-2`)
  return {
    ...codes,
    handoffStatus: (await readDocument(`handoffs/${handoffId}`)).status,
    holderName: job.participantNames[stepRun.holderId],
    assigneeCount: job.assigneeIds.length,
    stepStatus: stepRun.status
  }
}

describe.each(RACES)(
  'accepting an offer against $name',
  ({ runOther, expectedIfFirst, expectedIfSecond }) => {
    let setup

    beforeEach(async () => {
      setup = await setUpOffer({ toOrder: 2 })
    })

    it('succeeds if it commits first', async () => {
      const acceptCode = await acceptOffer(setup)
      const otherCode = await runOther(setup)

      expect(await readOutcome(setup, { acceptCode, otherCode })).toEqual(expectedIfFirst)
    })

    it('fails if it commits second', async () => {
      const otherCode = await runOther(setup)
      const acceptCode = await acceptOffer(setup)

      expect(await readOutcome(setup, { acceptCode, otherCode })).toEqual(expectedIfSecond)
    })

    it('has one of those two outcomes when both run at once', async () => {
      const [acceptCode, otherCode] = await Promise.all([acceptOffer(setup), runOther(setup)])

      expect([expectedIfFirst, expectedIfSecond]).toContainEqual(
        await readOutcome(setup, { acceptCode, otherCode })
      )
    })
  }
)
