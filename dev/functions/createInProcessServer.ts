import { HttpsError } from 'firebase-functions/v2/https'

import type { CallFunction } from '@/services/backend'
import { DomainError } from '@domain/common/errors'
import type { ServerDependencies } from '@functions/common/dependencies'
import { createFunctions } from '@functions/createFunctions'

import { createDevDependencies } from './createDevDependencies'

export interface Account {
  id: string
  email: string
}

type TriggerKind = 'callableTrigger' | 'scheduleTrigger'

interface CloudFunction {
  /** The deployment manifest entry, from which the Firebase CLI also reads the trigger. */
  __endpoint?: Partial<Record<TriggerKind, object>>
  run(event: object): unknown
}

export interface InProcessServer extends ServerDependencies {
  callableNames: string[]
  scheduledFunctionNames: string[]
  /** Returns a client that calls as `account`, or signed out for null. */
  createClient(account: Account | null): CallFunction
  /** Runs a trigger or a scheduled function once. */
  runFunction(name: string, event?: object): Promise<unknown>
}

/** Runs the functions in this process against the emulators, for the seed and for tests. */
export function createInProcessServer(overrides?: Partial<ServerDependencies>): InProcessServer {
  const dependencies = { ...createDevDependencies(), ...overrides }
  const functions: Record<string, CloudFunction> = createFunctions(dependencies)

  function listFunctionNames(kind: TriggerKind): string[] {
    return Object.keys(functions).filter((name) => functions[name]?.__endpoint?.[kind])
  }

  async function runFunction<Result>(name: string, event: object = {}): Promise<Result> {
    const cloudFunction = functions[name]
    if (!cloudFunction) throw new Error(`No function is named ${name}`)
    return (await cloudFunction.run(event)) as Result
  }

  function createClient(account: Account | null): CallFunction {
    const auth = account && { uid: account.id, token: { email: account.email } }
    return async (definition, data) => {
      try {
        return await runFunction(definition.name, { auth, data })
      } catch (error) {
        if (!(error instanceof HttpsError)) throw error
        const { code, params } = error.details as Pick<DomainError, 'code' | 'params'>
        throw new DomainError(code, error.message, params)
      }
    }
  }

  return {
    ...dependencies,
    callableNames: listFunctionNames('callableTrigger'),
    scheduledFunctionNames: listFunctionNames('scheduleTrigger'),
    createClient,
    runFunction
  }
}
