import * as logger from 'firebase-functions/logger'

import { RING_TIMEOUT_MS } from '@domain/calls/limits'
import type { HelpCall } from '@domain/calls/types'
import type { MemberContext } from '@functions/common/createCallable'

/** A failure is only logged, because `expireHelpCalls` closes the call at most a minute late. */
export async function scheduleTimeout(
  { taskScheduler }: MemberContext,
  call: HelpCall
): Promise<void> {
  await taskScheduler
    .scheduleTask({
      functionName: 'timeOutHelpCall',
      data: { callId: call.id },
      runAtMs: call.startedAt + RING_TIMEOUT_MS
    })
    .catch((error: unknown) => logger.error(`Call ${call.id} has no timeout task`, error))
}
