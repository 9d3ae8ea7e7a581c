import { randomUUID } from 'node:crypto'

import { addEquipment, addSite, mapEquipment } from '@dev/seed/builders/equipment'
import { addJob, workOnJob } from '@dev/seed/builders/jobs'
import {
  createAccount,
  type SeedAccount,
  type SeedOrganisation
} from '@dev/seed/builders/organisation'
import { addPublishedProcedure } from '@dev/seed/builders/procedures'
import { assignTraining } from '@dev/seed/builders/training'
import { PUMP_SERVICE } from '@dev/seed/procedures/pumpService'
import { sendMessageCallable } from '@domain/messages/callables'
import { setUserActiveCallable } from '@domain/team/callables'

import { type AccountName, MESSAGE_TEXT, PROCEDURE_TITLE, type RouteIds } from './routes'

export interface RouteData {
  ids: RouteIds
  accounts: Record<AccountName, SeedAccount | null>
}

async function seedAccounts({ members, server }: SeedOrganisation): Promise<RouteData['accounts']> {
  const { admin, trainee, secondExpert: deactivated } = members
  await admin.callFunction(setUserActiveCallable, { userId: deactivated.id, active: false })
  const noOrganisation = await createAccount(server, { ...trainee, email: `new.${trainee.email}` })
  return { ...members, deactivated, noOrganisation, signedOut: null }
}

/** Adds the documents and accounts that the routes in `ROUTES` need. */
export async function seedRouteData(organisation: SeedOrganisation): Promise<RouteData> {
  const { manager, operator } = organisation.members
  const siteId = await addSite(organisation)
  const equipmentId = await addEquipment(organisation, { siteId })
  await mapEquipment(organisation, equipmentId)
  const template = { ...PUMP_SERVICE, title: PROCEDURE_TITLE }
  const procedureId = await addPublishedProcedure(organisation, { equipmentId, template })
  await assignTraining(organisation, { procedureId, members: [operator] })

  const openJobId = await addJob(organisation, { procedureId, priority: 'urgent' })
  const doneJobId = await addJob(organisation, { procedureId, assigneeId: operator.id })
  await workOnJob(organisation, { jobId: doneJobId, worker: operator, isSignedOff: true })
  const jobId = await addJob(organisation, { procedureId, assigneeId: operator.id })
  await workOnJob(organisation, { jobId, worker: operator, toOrder: 1 })
  const message = { jobId, text: MESSAGE_TEXT, mediaKey: null, isForExperts: false }
  await manager.callFunction(sendMessageCallable, { ...message, messageId: randomUUID() })

  return {
    ids: { siteId, equipmentId, procedureId, openJobId, jobId, doneJobId },
    accounts: await seedAccounts(organisation)
  }
}
