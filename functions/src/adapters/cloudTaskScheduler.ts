import type { Functions } from 'firebase-admin/functions'

import type { TaskScheduler } from '@functions/common/taskScheduler'

/** `getRegion` is called per task, because settings have no value during deployment. */
export function createCloudTaskScheduler(
  functions: Functions,
  getRegion: () => string
): TaskScheduler {
  return {
    scheduleTask: ({ functionName, data, runAtMs }) =>
      functions
        .taskQueue(`locations/${getRegion()}/functions/${functionName}`)
        .enqueue(data, { scheduleTime: new Date(runAtMs) })
  }
}
