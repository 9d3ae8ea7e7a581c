import { getServerTimeCallable } from '@domain/time/callables'
import { createCallable } from '@functions/common/createCallable'
import type { ServerDependencies } from '@functions/common/dependencies'
import type { FunctionGroup } from '@functions/common/functionGroup'

export function createTimeFunctions(dependencies: ServerDependencies): FunctionGroup {
  return {
    getServerTime: createCallable(dependencies, getServerTimeCallable, async () => ({
      serverTimeMs: dependencies.getNowMs()
    }))
  }
}
