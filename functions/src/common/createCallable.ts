import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore'
import {
  type CallableFunction,
  type CallableRequest,
  type FunctionsErrorCode,
  HttpsError,
  onCall
} from 'firebase-functions/v2/https'

import type { CallableDefinition } from '@domain/common/callable'
import { DomainError, type ErrorCode } from '@domain/common/errors'
import { parseInput } from '@domain/common/schemas'
import { canSendQueuedWork, hasAnyRole } from '@domain/team/roles'
import type { User } from '@domain/team/types'

import type { ServerDependencies } from './dependencies'
import { getCollection } from './documents'

export interface SignedInContext extends ServerDependencies {
  userId: string
  email: string
}

export interface MemberContext extends ServerDependencies {
  caller: User
}

type Callable<Request, Response> = CallableFunction<Request, Promise<Response>>

const HTTPS_ERROR_CODES: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  'common.unauthenticated': 'unauthenticated',
  'common.permission_denied': 'permission-denied',
  'common.invalid_request': 'invalid-argument',
  'common.not_found': 'not-found',
  'common.id_conflict': 'already-exists'
}

function convertError(error: unknown): unknown {
  if (!(error instanceof DomainError)) return error
  const { code, message, params } = error
  return new HttpsError(HTTPS_ERROR_CODES[code] ?? 'failed-precondition', message, { code, params })
}

function createAuthenticatedCallable<Request, Response>(
  dependencies: ServerDependencies,
  { isLatencySensitive }: { isLatencySensitive?: boolean },
  handleRequest: (input: unknown, context: SignedInContext) => Promise<Response>
): Callable<Request, Response> {
  const options = isLatencySensitive ? dependencies.latencySensitiveOptions : undefined
  return onCall(options ?? {}, async ({ auth, data }: CallableRequest<Request>) => {
    try {
      if (!auth) throw new DomainError('common.unauthenticated', 'The request has no ID token')
      const email = auth.token.email ?? ''
      return await handleRequest(data, { ...dependencies, userId: auth.uid, email })
    } catch (error) {
      throw convertError(error)
    }
  })
}

export function getCallerReference({
  firestore,
  userId
}: SignedInContext): DocumentReference<User> {
  return getCollection<User>(firestore, 'users').doc(userId)
}

/** Checks the `users` document and not the token's claims, so that deactivation is immediate. */
export function authorizeMember<Request, Response>(
  snapshot: DocumentSnapshot<User>,
  { access, receivesQueuedWork }: CallableDefinition<Request, Response>
): User {
  const userId = snapshot.id
  const caller = snapshot.data()
  if (!caller?.active) {
    throw new DomainError('common.permission_denied', `User ${userId} is not an active member`)
  }
  if (receivesQueuedWork && canSendQueuedWork(caller)) return caller
  if (access !== 'member' && !hasAnyRole(caller, access)) {
    throw new DomainError(
      'common.permission_denied',
      `User ${userId} has none of the roles ${access.join(', ')}`
    )
  }
  return caller
}

/** Creates a callable that checks membership, roles and the request before `handleRequest` runs. */
export function createCallable<Request, Response>(
  dependencies: ServerDependencies,
  definition: CallableDefinition<Request, Response>,
  handleRequest: (request: Request, context: MemberContext) => Promise<NoInfer<Response>>
): Callable<Request, Response> {
  return createAuthenticatedCallable(dependencies, definition, async (input, context) => {
    const caller = authorizeMember(await getCallerReference(context).get(), definition)
    return handleRequest(parseInput(definition.requestSchema, input), { ...dependencies, caller })
  })
}

/** Creates a callable for users who need not belong to an organisation. */
export function createSignedInCallable<Request, Response>(
  dependencies: ServerDependencies,
  definition: CallableDefinition<Request, Response, 'signedIn'>,
  handleRequest: (request: Request, context: SignedInContext) => Promise<NoInfer<Response>>
): Callable<Request, Response> {
  return createAuthenticatedCallable(dependencies, definition, (input, context) =>
    handleRequest(parseInput(definition.requestSchema, input), context)
  )
}

/** Creates a callable that anyone may call, so `handleRequest` must not return private data. */
export function createPublicCallable<Request, Response>(
  dependencies: ServerDependencies,
  definition: CallableDefinition<Request, Response, 'public'>,
  handleRequest: (request: Request, context: ServerDependencies) => Promise<NoInfer<Response>>
): Callable<Request, Response> {
  return onCall({}, async ({ data }: CallableRequest<Request>) => {
    try {
      return await handleRequest(parseInput(definition.requestSchema, data), dependencies)
    } catch (error) {
      throw convertError(error)
    }
  })
}
