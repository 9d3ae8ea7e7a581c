import { createInProcessServer } from '@dev/functions/createInProcessServer'
import { getServerTimeCallable } from '@domain/handoffs/callables'
import { describeCallableAccess } from '@functions/__tests__/support/describeCallableAccess'
import { createMember } from '@functions/__tests__/support/members'

describeCallableAccess(
  getServerTimeCallable,
  async () => ({ caller: await createMember(), request: {} }),
  { hasTargetDocument: false }
)

it('returns the time of the clock that expires offers', async () => {
  const callFunction = createInProcessServer({ getNowMs: () => 1234 }).createClient(
    await createMember()
  )

  expect(await callFunction(getServerTimeCallable, {})).toEqual({ serverTimeMs: 1234 })
})
