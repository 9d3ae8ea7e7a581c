import { saveEquipmentCallable, saveSiteCallable } from '@domain/equipment/callables'
import { createCallable } from '@functions/common/createCallable'
import type { ServerDependencies } from '@functions/common/dependencies'
import type { FunctionGroup } from '@functions/common/functionGroup'

import { saveEquipment } from './saveEquipment'
import { saveSite } from './saveSite'

export function createEquipmentFunctions(dependencies: ServerDependencies): FunctionGroup {
  return {
    saveSite: createCallable(dependencies, saveSiteCallable, saveSite),
    saveEquipment: createCallable(dependencies, saveEquipmentCallable, saveEquipment)
  }
}
