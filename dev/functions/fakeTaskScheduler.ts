import type { ScheduledTask, TaskScheduler } from '@functions/common/taskScheduler'

interface FakeTaskScheduler extends TaskScheduler {
  scheduledTasks: ScheduledTask[]
}

/** Records tasks and never runs them. */
export function createFakeTaskScheduler(): FakeTaskScheduler {
  const scheduledTasks: ScheduledTask[] = []
  return {
    scheduledTasks,
    async scheduleTask(task) {
      scheduledTasks.push(task)
    }
  }
}
