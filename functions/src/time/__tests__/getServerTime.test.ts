import { createInProcessServer } from '@dev/functions/createInProcessServer'
import { getServerTimeCallable } from '@domain/time/callables'
import { describeCallableAccess } from '@functions/__tests__/support/describeCallableAccess'
import { createMember } from '@functions/__tests__/support/members'

describeCallableAccess(
  getServerTimeCallable,
  async () => ({ caller: await createMember(), request: {} }),
  { hasTargetDocument: false }
)

it('returns the time of the injected clock', async () => {
  const callFunction = createInProcessServer({ getNowMs: () => 1234 }).createClient(
    await createMember()
  )

  expect(await callFunction(getServerTimeCallable, {})).toEqual({ serverTimeMs: 1234 })
})
