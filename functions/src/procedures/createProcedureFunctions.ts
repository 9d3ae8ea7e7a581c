import {
  duplicateProcedureCallable,
  publishProcedureCallable,
  setProcedureArchivedCallable,
  transferProcedureCallable
} from '@domain/procedures/callables'
import { createCallable } from '@functions/common/createCallable'
import type { ServerDependencies } from '@functions/common/dependencies'
import type { FunctionGroup } from '@functions/common/functionGroup'

import { duplicateProcedure } from './duplicateProcedure'
import { publishProcedure } from './publishProcedure'
import { setProcedureArchived } from './setProcedureArchived'
import { transferProcedure } from './transferProcedure'

export function createProcedureFunctions(dependencies: ServerDependencies): FunctionGroup {
  return {
    duplicateProcedure: createCallable(
      dependencies,
      duplicateProcedureCallable,
      duplicateProcedure
    ),
    publishProcedure: createCallable(dependencies, publishProcedureCallable, publishProcedure),
    setProcedureArchived: createCallable(
      dependencies,
      setProcedureArchivedCallable,
      setProcedureArchived
    ),
    transferProcedure: createCallable(dependencies, transferProcedureCallable, transferProcedure)
  }
}
