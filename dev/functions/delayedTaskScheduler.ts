import type { TaskScheduler } from '@functions/common/taskScheduler'

/** Covers the cold start of the task's function. */
const LEAD_TIME_MS = 5000

/**
 * Enqueues each task shortly before it is due. The emulator ignores a task's schedule time, and
 * starts one process for each task that then waits for it.
 */
export function createDelayedTaskScheduler(scheduler: TaskScheduler): TaskScheduler {
  return {
    async scheduleTask(task) {
      const delayMs = task.runAtMs - LEAD_TIME_MS - Date.now()
      setTimeout(() => scheduler.scheduleTask(task).catch(console.error), delayMs)
    }
  }
}
