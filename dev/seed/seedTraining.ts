import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants'

import type { SeedOrganisation } from './builders/organisation'
import { addTrainingRun, assignTraining } from './builders/training'
import type { ProcedureIds } from './seedPlant'
import type { TestLoginName } from './testLogins'

const RUN_INTERVAL_MS = 23 * millisecondsInHour

type SampleAssignment = [
  daysAgo: number,
  procedureName: keyof ProcedureIds,
  memberName: TestLoginName,
  wrongTapCountPerRun: number[]
]

/** Oldest first. Each is due after 14 days, and a run with at most two wrong taps passes. */
const ASSIGNMENTS: SampleAssignment[] = [
  [55, 'service', 'operator', [3, 1]],
  [55, 'service', 'secondOperator', [0]],
  [44, 'walkRound', 'operator', [0]],
  [37, 'walkRound', 'secondOperator', [1]],
  [33, 'bayouIsolator', 'secondOperator', [3]],
  [26, 'seal', 'operator', [4, 2]],
  [24, 'walkRound', 'trainee', [3, 1]],
  [17, 'bayouIsolator', 'trainee', [3]],
  [12, 'bayouService', 'secondOperator', [1]],
  [10, 'service', 'trainee', []],
  [6, 'walkRound', 'admin', [0]],
  [5, 'seal', 'secondOperator', [5, 3]],
  [3, 'harbourWalkRound', 'operator', [1]],
  [2, 'service', 'operator', []],
  [2, 'service', 'admin', []]
]

export async function seedTraining(
  organisation: SeedOrganisation,
  procedureIds: ProcedureIds
): Promise<void> {
  const { clock, members } = organisation
  for (const [daysAgo, procedureName, memberName, wrongTapCounts] of ASSIGNMENTS) {
    const procedureId = procedureIds[procedureName]
    const member = members[memberName]
    clock.offsetMs = -daysAgo * millisecondsInDay
    await assignTraining(organisation, { procedureId, members: [member] })
    for (const wrongTapCount of wrongTapCounts) {
      clock.offsetMs += RUN_INTERVAL_MS
      await addTrainingRun(organisation, { procedureId, member, wrongTapCount })
    }
  }
  clock.offsetMs = 0
}
