import { millisecondsInDay } from 'date-fns/constants'

import type { SeedOrganisation } from './builders/organisation'
import { seedCurrentJobs } from './seedCurrentJobs'
import { HISTORY_DAY_COUNT, seedHistory } from './seedHistory'
import { seedPlant } from './seedPlant'
import { seedTeamwork } from './seedTeamwork'
import { seedTraining } from './seedTraining'

/** Fills an empty organisation with the sample data. */
export async function seedOrganisation(organisation: SeedOrganisation): Promise<void> {
  organisation.clock.offsetMs = -(HISTORY_DAY_COUNT + 2) * millisecondsInDay
  const procedureIds = await seedPlant(organisation)
  await seedHistory(organisation, procedureIds)
  await seedCurrentJobs(organisation, procedureIds)
  await seedTraining(organisation, procedureIds)
  // Last, because its open offer expires after `HANDOFF_TIMEOUT_MS`.
  await seedTeamwork(organisation, procedureIds)
}
