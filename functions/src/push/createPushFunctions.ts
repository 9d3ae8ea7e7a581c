import { onDocumentCreated } from 'firebase-functions/v2/firestore'

import { registerPushTokenCallable, unregisterPushTokenCallable } from '@domain/push/callables'
import { createCallable, createSignedInCallable } from '@functions/common/createCallable'
import type { ServerDependencies } from '@functions/common/dependencies'
import type { FunctionGroup } from '@functions/common/functionGroup'

import { deliverPushOnce } from './deliverPush'
import { getPushRequestsCollection } from './references'

export function createPushFunctions(dependencies: ServerDependencies): FunctionGroup {
  const { firestore, pushSender } = dependencies
  return {
    registerPushToken: createCallable(
      dependencies,
      registerPushTokenCallable,
      async (device, { caller }) => {
        await pushSender.register(caller.id, device)
        return {}
      }
    ),
    unregisterPushToken: createSignedInCallable(
      dependencies,
      unregisterPushTokenCallable,
      async ({ token }, { userId }) => {
        await pushSender.unregister(userId, token)
        return {}
      }
    ),
    deliverPush: onDocumentCreated('pushRequests/{requestId}', ({ params }) =>
      deliverPushOnce(dependencies, getPushRequestsCollection(firestore).doc(params.requestId))
    )
  }
}
