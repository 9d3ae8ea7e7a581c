export interface ScheduledTask {
  /** The deployed name of the `onTaskDispatched` function that receives `data`. */
  functionName: string
  data: Record<string, unknown>
  runAtMs: number
}

export interface TaskScheduler {
  scheduleTask(task: ScheduledTask): Promise<void>
}
