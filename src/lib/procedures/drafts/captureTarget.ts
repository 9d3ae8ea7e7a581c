import { router } from 'expo-router'
import Joi from 'joi'

import type { RecordFormat, RecordStore, UserStorage } from '@/lib/sync/UserStorage'

import type { DraftRepository } from './DraftRepository'

/** The step that an open camera is capturing for. Android may kill the app in the meantime. */
interface CaptureTarget {
  procedureId: string
  stepId: string
}

/** @storedFormat */
export const CAPTURE_TARGET_FORMAT: RecordFormat<CaptureTarget> = {
  name: 'draftCaptureTargets',
  version: 1,
  schema: Joi.object({ procedureId: Joi.string(), stepId: Joi.string() })
}

/** Records are keyed by `procedureId`. */
export function openCaptureTargets(storage: UserStorage): RecordStore<CaptureTarget> {
  return storage.openStore(CAPTURE_TARGET_FORMAT)
}

/** Call at launch. The editor attaches the result of the capture when it opens. */
export async function reopenInterruptedEditor(
  storage: UserStorage,
  repository: DraftRepository
): Promise<void> {
  const targets = await openCaptureTargets(storage).readAll()
  const target = targets.find(({ procedureId }) => repository.findLocalDraft(procedureId))
  if (target) router.navigate(`/procedures/${target.procedureId}/editor`)
}
