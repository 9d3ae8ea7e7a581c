import { createCallFunctions } from './calls/createCallFunctions'
import type { ServerDependencies } from './common/dependencies'
import type { FunctionGroup } from './common/functionGroup'
import { createEquipmentFunctions } from './equipment/createEquipmentFunctions'
import { createHandoffFunctions } from './handoffs/createHandoffFunctions'
import { createJobFunctions } from './jobs/createJobFunctions'
import { createMediaFunctions } from './media/createMediaFunctions'
import { createMessageFunctions } from './messages/createMessageFunctions'
import { createMetricsFunctions } from './metrics/createMetricsFunctions'
import { createProcedureFunctions } from './procedures/createProcedureFunctions'
import { createPushFunctions } from './push/createPushFunctions'
import { createSpatialFunctions } from './spatial/createSpatialFunctions'
import { createTeamFunctions } from './team/createTeamFunctions'
import { createTimeFunctions } from './time/createTimeFunctions'
import { createTrainingFunctions } from './training/createTrainingFunctions'

export function createFunctions(dependencies: ServerDependencies): FunctionGroup {
  return {
    ...createCallFunctions(dependencies),
    ...createEquipmentFunctions(dependencies),
    ...createHandoffFunctions(dependencies),
    ...createJobFunctions(dependencies),
    ...createMediaFunctions(dependencies),
    ...createMessageFunctions(dependencies),
    ...createMetricsFunctions(dependencies),
    ...createProcedureFunctions(dependencies),
    ...createPushFunctions(dependencies),
    ...createSpatialFunctions(dependencies),
    ...createTeamFunctions(dependencies),
    ...createTimeFunctions(dependencies),
    ...createTrainingFunctions(dependencies)
  }
}
