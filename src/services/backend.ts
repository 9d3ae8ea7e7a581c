import type { Auth } from 'firebase/auth'
import type { Firestore } from 'firebase/firestore'

import type { CallableAccess, CallableDefinition } from '@domain/common/callable'

/**
 * Rejects with a `DomainError`. `common.unreachable` means that the outcome is unknown: the server
 * may have committed the request.
 */
export type CallFunction = <Request, Response>(
  definition: CallableDefinition<Request, Response, CallableAccess>,
  request: NoInfer<Request>
) => Promise<Response>

export interface Backend {
  auth: Auth
  firestore: Firestore
  callFunction: CallFunction
}
