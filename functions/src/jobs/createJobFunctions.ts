import { onDocumentUpdated } from 'firebase-functions/v2/firestore'

import {
  acceptJobCallable,
  assignJobCallable,
  cancelJobCallable,
  createJobCallable,
  dismissJobAttentionCallable,
  reassignStepsCallable,
  submitJobEventsCallable,
  updateJobCallable
} from '@domain/jobs/callables'
import { createCallable } from '@functions/common/createCallable'
import type { ServerDependencies } from '@functions/common/dependencies'
import type { FunctionGroup } from '@functions/common/functionGroup'

import { createJob } from './createJob'
import { dismissJobAttention } from './dismissJobAttention'
import { commitAction } from './jobActions'
import { submitJobEvents } from './submitJobEvents'
import { syncJobLocations } from './syncJobLocations'
import { updateJob } from './updateJob'

export function createJobFunctions(dependencies: ServerDependencies): FunctionGroup {
  function createLocationTrigger(
    document: string,
    idField: 'equipmentId' | 'siteId'
  ): FunctionGroup[string] {
    return onDocumentUpdated({ document, retry: true, timeoutSeconds: 540 }, async ({ data }) => {
      if (!data) return
      await syncJobLocations(dependencies, idField, {
        id: data.after.id,
        orgId: data.after.get('orgId')
      })
    })
  }

  return {
    handleEquipmentUpdated: createLocationTrigger('equipment/{equipmentId}', 'equipmentId'),
    handleSiteUpdated: createLocationTrigger('sites/{siteId}', 'siteId'),
    createJob: createCallable(dependencies, createJobCallable, createJob),
    updateJob: createCallable(dependencies, updateJobCallable, updateJob),
    acceptJob: createCallable(dependencies, acceptJobCallable, ({ jobId }, context) =>
      commitAction(context, jobId, { type: 'jobAccepted' })
    ),
    assignJob: createCallable(dependencies, assignJobCallable, ({ jobId, assigneeId }, context) =>
      commitAction(context, jobId, { type: 'jobAssigned', assigneeId })
    ),
    reassignSteps: createCallable(
      dependencies,
      reassignStepsCallable,
      ({ jobId, stepIds, assigneeId }, context) =>
        commitAction(context, jobId, { type: 'stepsReassigned', stepIds, assigneeId })
    ),
    cancelJob: createCallable(dependencies, cancelJobCallable, ({ jobId, reason }, context) =>
      commitAction(context, jobId, { type: 'jobCancelled', reason })
    ),
    dismissJobAttention: createCallable(
      dependencies,
      dismissJobAttentionCallable,
      dismissJobAttention
    ),
    submitJobEvents: createCallable(dependencies, submitJobEventsCallable, submitJobEvents)
  }
}
