import type { ServerDependencies } from '@functions/common/dependencies'
import type { FunctionGroup } from '@functions/common/functionGroup'

export function createJobFunctions(_dependencies: ServerDependencies): FunctionGroup {
  return {}
}
