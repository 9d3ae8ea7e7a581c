import {
  reportTagMovedCallable,
  saveSpatialMapCallable,
  saveTagPoseCallable
} from '@domain/spatial/callables'
import { createCallable } from '@functions/common/createCallable'
import type { ServerDependencies } from '@functions/common/dependencies'
import type { FunctionGroup } from '@functions/common/functionGroup'

import { reportTagMoved, saveTagPose } from './movedTag'
import { saveSpatialMap } from './saveSpatialMap'

export function createSpatialFunctions(dependencies: ServerDependencies): FunctionGroup {
  return {
    saveSpatialMap: createCallable(dependencies, saveSpatialMapCallable, saveSpatialMap),
    reportTagMoved: createCallable(dependencies, reportTagMovedCallable, reportTagMoved),
    saveTagPose: createCallable(dependencies, saveTagPoseCallable, saveTagPose)
  }
}
