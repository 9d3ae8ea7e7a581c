import type { UserStorage } from '@/lib/sync/UserStorage'

import { JobCache } from './JobCache'
import { JobEventQueue, type JobEventQueueDependencies } from './JobEventQueue'
import { createJobsStore, type JobsStore } from './jobsStore'
import { NotAppliedLog } from './NotAppliedLog'
import { ServerClock } from './ServerClock'

/** The write path of one user's job events. It needs neither React nor a device. */
export interface JobClient {
  store: JobsStore
  cache: JobCache
  clock: ServerClock
  notAppliedLog: NotAppliedLog
  eventQueue: JobEventQueue
}

interface JobClientDependencies extends Omit<JobEventQueueDependencies, keyof JobClient> {
  storage: UserStorage
}

export async function loadJobClient(dependencies: JobClientDependencies): Promise<JobClient> {
  const { storage } = dependencies
  const store = createJobsStore()
  const cache = new JobCache(storage, store)
  const clock = new ServerClock(storage)
  const notAppliedLog = new NotAppliedLog(storage, store)
  await Promise.all([cache.loadJobs(), clock.loadOffset(), notAppliedLog.loadEntries()])
  const eventQueue = new JobEventQueue({ ...dependencies, cache, clock, notAppliedLog })
  return { store, cache, clock, notAppliedLog, eventQueue }
}
