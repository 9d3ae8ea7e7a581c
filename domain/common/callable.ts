import type Joi from 'joi'

import type { Role } from '@domain/team/types'

/**
 * `public` needs no ID token. `signedIn` admits any authenticated user and `member` any active
 * member of an organisation. A role list admits active members with at least one of the roles.
 */
export type CallableAccess = 'public' | 'signedIn' | MemberAccess
export type MemberAccess = 'member' | readonly Role[]

/** The contract of one callable function, shared by the app and the server. */
export interface CallableDefinition<Request, Response, Access = MemberAccess> {
  name: string
  access: Access
  /** Devices queue requests for it, so it also admits users for whom `canSendQueuedWork` is true. */
  receivesQueuedWork?: boolean
  /** Operators wait for it, so the `MIN_INSTANCES` setting applies to it. */
  isLatencySensitive?: boolean
  requestSchema: Joi.ObjectSchema<Request>
  /** Never set; it carries `Response` for type inference. */
  responseType?: Response
}

export type EmptyObject = Record<string, never>
