import { readJobLog, setUpOffer } from '@functions/__tests__/support/jobs'
import { readDocument, server } from '@functions/__tests__/support/members'

import { releaseUserWork } from '../releaseUserWork'

describe('releaseUserWork', () => {
  it.each(['operator', 'teammate'])(
    'withdraws an offer in which the %s is a party',
    async (party) => {
      const setup = await setUpOffer()

      await releaseUserWork(server, setup[party])

      expect(await readDocument(`handoffs/${setup.handoffId}`)).toMatchObject({
        status: 'expired',
        expiryCause: 'withdrawn'
      })
    }
  )

  it('flags a job in which the user holds a step', async () => {
    const { operator, jobId } = await setUpOffer()

    await releaseUserWork(server, operator)

    expect((await readDocument(`jobs/${jobId}`)).attentionItems).toMatchObject([
      { reason: 'holder_deactivated', userId: operator.id }
    ])
  })

  it('does not flag a job in which the user was only offered steps', async () => {
    const { teammate, jobId } = await setUpOffer()

    await releaseUserWork(server, teammate)

    expect((await readDocument(`jobs/${jobId}`)).attentionItems).toEqual([])
  })

  it('logs one withdrawal when it is repeated', async () => {
    const { operator, jobId } = await setUpOffer()

    await releaseUserWork(server, operator)
    await releaseUserWork(server, operator)

    expect(
      (await readJobLog(jobId)).filter(({ event }) => event.type === 'handoffWithdrawn')
    ).toHaveLength(1)
  })
})
