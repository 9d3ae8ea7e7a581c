import type { ServerDependencies } from './common/dependencies'
import type { FunctionGroup } from './common/functionGroup'
import { createEquipmentFunctions } from './equipment/createEquipmentFunctions'
import { createJobFunctions } from './jobs/createJobFunctions'
import { createMediaFunctions } from './media/createMediaFunctions'
import { createProcedureFunctions } from './procedures/createProcedureFunctions'
import { createSpatialFunctions } from './spatial/createSpatialFunctions'
import { createTeamFunctions } from './team/createTeamFunctions'

export function createFunctions(dependencies: ServerDependencies): FunctionGroup {
  return {
    ...createEquipmentFunctions(dependencies),
    ...createJobFunctions(dependencies),
    ...createMediaFunctions(dependencies),
    ...createProcedureFunctions(dependencies),
    ...createSpatialFunctions(dependencies),
    ...createTeamFunctions(dependencies)
  }
}
