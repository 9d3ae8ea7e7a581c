import { randomUUID } from 'node:crypto'
import { millisecondsInDay } from 'date-fns/constants'

import { getDateInZone } from '@domain/common/dateRange'
import { assignTrainingCallable, DEFAULT_PASS_SCORE } from '@domain/training/callables'
import { calculateScore } from '@domain/training/score'
import type { TrainingRun } from '@domain/training/types'
import { requireDocument } from '@functions/common/documents'
import { getProcedureReference } from '@functions/procedures/references'
import { handleTrainingRunCreated } from '@functions/training/handleTrainingRunCreated'
import { getTrainingRunsCollection, queryLatestAssignment } from '@functions/training/references'

import type { SeedAccount, SeedOrganisation } from './organisation'

const TAP_DURATION_SEC = 19

interface AssignmentOptions {
  procedureId: string
  members: SeedAccount[]
  dueInDays?: number
}

export async function assignTraining(
  { members: { manager }, server }: SeedOrganisation,
  { procedureId, members, dueInDays = 14 }: AssignmentOptions
): Promise<void> {
  await manager.callFunction(assignTrainingCallable, {
    requestId: randomUUID(),
    procedureId,
    userIds: members.map(({ id }) => id),
    dueDate: getDateInZone(server.getNowMs() + dueInDays * millisecondsInDay, 'UTC'),
    passScore: DEFAULT_PASS_SCORE
  })
}

interface RunOptions {
  procedureId: string
  member: SeedAccount
  wrongTapCount: number
  hintCount?: number
}

/** Writes a finished run directly, as its owner's device does, and applies it. */
export async function addTrainingRun(
  { id: orgId, server }: SeedOrganisation,
  { procedureId, member: { id: userId }, wrongTapCount, hintCount = 0 }: RunOptions
): Promise<void> {
  const { firestore } = server
  const procedure = requireDocument(
    await getProcedureReference(firestore, procedureId).get(),
    orgId
  )
  const assignments = await queryLatestAssignment(firestore, { userId, procedureId }).get()
  const run: TrainingRun = {
    id: randomUUID(),
    orgId,
    userId,
    procedureId,
    procedureVersion: procedure.version,
    assignmentId: assignments.docs[0]?.id ?? null,
    score: calculateScore({ wrongTapCount, hintCount }),
    wrongTapCount,
    hintCount,
    completedStepCount: procedure.stepCount,
    isFinished: true,
    durationSec: (procedure.stepCount + wrongTapCount + hintCount) * TAP_DURATION_SEC,
    completedAt: server.getNowMs()
  }
  await getTrainingRunsCollection(firestore).doc(run.id).create(run)
  await handleTrainingRunCreated(run, server)
}
