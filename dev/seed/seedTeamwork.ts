import { randomUUID } from 'node:crypto'
import { millisecondsInMinute } from 'date-fns/constants'

import { declineHandoffCallable } from '@domain/handoffs/callables'
import { acceptJobCallable } from '@domain/jobs/callables'
import { sendMessageCallable } from '@domain/messages/callables'

import { addOffer } from './builders/handoffs'
import { addJob, workOnJob } from './builders/jobs'
import type { SeedAccount, SeedOrganisation } from './builders/organisation'
import type { ProcedureIds } from './seedPlant'

const STEP_DURATION_MS = 4 * millisecondsInMinute

/** A job with a thread, a declined offer and an open offer to `operator`. */
async function seedShiftChange(organisation: SeedOrganisation, procedureId: string): Promise<void> {
  const { expert, operator, secondOperator: worker } = organisation.members
  organisation.clock.offsetMs = -20 * millisecondsInMinute
  const jobId = await addJob(organisation, { procedureId })

  async function sendMessage(author: SeedAccount, text: string): Promise<void> {
    organisation.clock.offsetMs += millisecondsInMinute
    const content = { jobId, text, mediaKey: null, isForExperts: false }
    await author.callFunction(sendMessageCallable, { ...content, messageId: randomUUID() })
  }

  function offerRemainingSteps(receiver: SeedAccount, note: string): Promise<string> {
    return addOffer(worker, { jobId, toId: receiver.id, fromOrder: 3, toOrder: 4, note })
  }

  await worker.callFunction(acceptJobCallable, { jobId })
  await workOnJob(organisation, {
    jobId,
    worker,
    toOrder: 2,
    getStepDurationMs: () => STEP_DURATION_MS
  })
  const handoffId = await offerRemainingSteps(expert, 'Could you finish this round?')
  await expert.callFunction(declineHandoffCallable, { handoffId })
  await sendMessage(expert, 'Sorry, I am in the workshop for another hour.')
  await sendMessage(operator, 'I have just come on shift. Send it to me.')
  await sendMessage(worker, 'Thanks. The floor is damp under the suction flange, so look closely.')
  organisation.clock.offsetMs = 0
  await offerRemainingSteps(operator, 'My shift is ending. Both readings were normal.')
}

/** A job that is paused by a reported problem. */
async function seedProblem(organisation: SeedOrganisation, procedureId: string): Promise<void> {
  const worker = organisation.members.secondOperator
  organisation.clock.offsetMs = -90 * millisecondsInMinute
  const jobId = await addJob(organisation, { procedureId, assigneeId: worker.id })
  await workOnJob(organisation, {
    jobId,
    worker,
    toOrder: 1,
    problemText: 'The suction valve will not close fully. The motor is still locked out.',
    getStepDurationMs: () => STEP_DURATION_MS
  })
  organisation.clock.offsetMs = 0
}

export async function seedTeamwork(
  organisation: SeedOrganisation,
  procedureIds: ProcedureIds
): Promise<void> {
  await seedProblem(organisation, procedureIds.seal)
  await seedShiftChange(organisation, procedureIds.walkRound)
}
