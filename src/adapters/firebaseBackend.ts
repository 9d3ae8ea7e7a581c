import { initializeApp } from 'firebase/app'
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth'
import {
  connectFirestoreEmulator,
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache
} from 'firebase/firestore'
import {
  connectFunctionsEmulator,
  FunctionsError,
  getFunctions,
  httpsCallable
} from 'firebase/functions'

import type { Backend } from '@/services/backend'
import type { CallableAccess, CallableDefinition } from '@domain/common/callable'
import { DomainError } from '@domain/common/errors'

export interface BackendConfig {
  projectId: string
  apiKey: string
  functionsRegion: string
  emulator: { host: string; ports: Record<'auth' | 'firestore' | 'functions', number> } | null
}

const CALLABLE_TIMEOUT_MS = 30_000

/** Only the server's own refusals carry details; after any other failure the outcome is unknown. */
function convertCallableError(error: unknown): DomainError {
  if (error instanceof FunctionsError && error.details) {
    const { code, params } = error.details as Pick<DomainError, 'code' | 'params'>
    return new DomainError(code, error.message, params)
  }
  return new DomainError('common.unreachable', String(error))
}

/** `appName` separates several clients in one process. */
export function createFirebaseBackend(
  { projectId, apiKey, functionsRegion, emulator }: BackendConfig,
  persistence: Persistence,
  appName?: string
): Backend {
  const app = initializeApp({ projectId, apiKey }, appName)
  const auth = initializeAuth(app, { persistence })
  // The default cache keeps up to 40 MB of documents after their listeners end, and no screen reads it.
  const firestore = initializeFirestore(app, {
    localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() })
  })
  const functions = getFunctions(app, functionsRegion)

  if (emulator) {
    const { host, ports } = emulator
    connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true })
    connectFirestoreEmulator(firestore, host, ports.firestore)
    connectFunctionsEmulator(functions, host, ports.functions)
  }

  async function callFunction<Request, Response>(
    { name }: CallableDefinition<Request, Response, CallableAccess>,
    request: Request
  ): Promise<Response> {
    const call = httpsCallable<Request, Response>(functions, name, { timeout: CALLABLE_TIMEOUT_MS })
    try {
      return (await call(request)).data
    } catch (error) {
      throw convertCallableError(error)
    }
  }

  return { auth, firestore, callFunction }
}
