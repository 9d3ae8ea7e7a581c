import Joi from 'joi'

import type { RecordFormat, UserStorage } from '@/lib/sync/UserStorage'
import type { JobState } from '@domain/jobs/types'

import { getDefaultOrder } from './runSteps'

const RUN_VIEWS = ['ar', 'list'] as const
export type RunView = (typeof RUN_VIEWS)[number]

/** What Job run showed last. */
export interface RunPosition {
  jobId: string
  view: RunView
  order: number
  /** The result of `getDefaultOrder` at that time. */
  defaultOrder: number
}

const POSITION_RECORD_ID = 'latest'

/** @storedFormat */
export const POSITION_FORMAT: RecordFormat<RunPosition> = {
  name: 'runPosition',
  version: 1,
  schema: Joi.object({
    jobId: Joi.string(),
    view: Joi.valid(...RUN_VIEWS),
    order: Joi.number(),
    defaultOrder: Joi.number()
  })
}

export function readRunPosition(storage: UserStorage): Promise<RunPosition | null> {
  return storage.openStore(POSITION_FORMAT).readRecord(POSITION_RECORD_ID)
}

export function writeRunPosition(storage: UserStorage, position: RunPosition): Promise<void> {
  return storage.openStore(POSITION_FORMAT).writeRecord(POSITION_RECORD_ID, position)
}

/** The stored step is dropped if the user's work has moved on since, as after a hand-off. */
export function restoreRunPosition(
  storedPosition: RunPosition | null,
  state: JobState,
  userId: string
): RunPosition {
  const { jobId } = state
  const defaultOrder = getDefaultOrder(state, userId)
  const defaultPosition: RunPosition = { jobId, view: 'ar', order: defaultOrder, defaultOrder }
  if (storedPosition?.jobId !== jobId) return defaultPosition
  if (storedPosition.defaultOrder === defaultOrder) return storedPosition
  return { ...defaultPosition, view: storedPosition.view }
}
