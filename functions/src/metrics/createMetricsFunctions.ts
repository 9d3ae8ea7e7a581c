import { onDocumentCreated } from 'firebase-functions/v2/firestore'

import type { ServerDependencies } from '@functions/common/dependencies'
import type { FunctionGroup } from '@functions/common/functionGroup'

import { aggregateMetrics } from './aggregateMetrics'

export function createMetricsFunctions(dependencies: ServerDependencies): FunctionGroup {
  return {
    aggregateMetrics: onDocumentCreated(
      { document: 'metricsUpdates/{updateId}', retry: true, timeoutSeconds: 540 },
      async ({ data }) => {
        if (data) await aggregateMetrics(dependencies, data.get('orgId'))
      }
    )
  }
}
