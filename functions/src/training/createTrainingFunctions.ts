import { onDocumentCreated } from 'firebase-functions/v2/firestore'

import { assignTrainingCallable, withdrawTrainingCallable } from '@domain/training/callables'
import type { TrainingRun } from '@domain/training/types'
import { createCallable } from '@functions/common/createCallable'
import type { ServerDependencies } from '@functions/common/dependencies'
import type { FunctionGroup } from '@functions/common/functionGroup'

import { assignTraining } from './assignTraining'
import { handleTrainingRunCreated } from './handleTrainingRunCreated'
import { withdrawTraining } from './withdrawTraining'

export function createTrainingFunctions(dependencies: ServerDependencies): FunctionGroup {
  return {
    assignTraining: createCallable(dependencies, assignTrainingCallable, assignTraining),
    withdrawTraining: createCallable(dependencies, withdrawTrainingCallable, withdrawTraining),
    handleTrainingRunCreated: onDocumentCreated(
      { document: 'trainingRuns/{runId}', retry: true },
      ({ data }) => data && handleTrainingRunCreated(data.data() as TrainingRun, dependencies)
    )
  }
}
