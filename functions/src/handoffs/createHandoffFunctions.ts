import { onSchedule } from 'firebase-functions/v2/scheduler'

import {
  acceptHandoffCallable,
  declineHandoffCallable,
  offerHandoffCallable,
  withdrawHandoffCallable
} from '@domain/handoffs/callables'
import { createCallable } from '@functions/common/createCallable'
import type { ServerDependencies } from '@functions/common/dependencies'
import type { FunctionGroup } from '@functions/common/functionGroup'

import { closeHandoff } from './closeHandoff'
import { expireHandoffs } from './expireHandoffs'
import { offerHandoff } from './offerHandoff'

export function createHandoffFunctions(dependencies: ServerDependencies): FunctionGroup {
  return {
    offerHandoff: createCallable(dependencies, offerHandoffCallable, offerHandoff),
    acceptHandoff: createCallable(dependencies, acceptHandoffCallable, ({ handoffId }, context) =>
      closeHandoff(context, handoffId, 'handoffAccepted')
    ),
    declineHandoff: createCallable(dependencies, declineHandoffCallable, ({ handoffId }, context) =>
      closeHandoff(context, handoffId, 'handoffDeclined')
    ),
    withdrawHandoff: createCallable(
      dependencies,
      withdrawHandoffCallable,
      ({ handoffId }, context) => closeHandoff(context, handoffId, 'handoffWithdrawn')
    ),
    expireHandoffs: onSchedule('every 1 minutes', () => expireHandoffs(dependencies))
  }
}
