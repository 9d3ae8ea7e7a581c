import type { ServerDependencies } from '@functions/common/dependencies'
import type { FunctionGroup } from '@functions/common/functionGroup'

export function createTeamFunctions(_dependencies: ServerDependencies): FunctionGroup {
  return {}
}
