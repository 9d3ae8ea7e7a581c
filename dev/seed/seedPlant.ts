import { setProcedureArchivedCallable } from '@domain/procedures/callables'

import { addEquipment, addSite, mapEquipment } from './builders/equipment'
import type { SeedOrganisation } from './builders/organisation'
import { addDraft, addPublishedProcedure, type ProcedureTemplate } from './builders/procedures'
import { BOLT_CHECK, ISOLATOR_TEST, STRAINER_CLEANING, WALK_ROUND } from './procedures/inspections'
import { PUMP_SERVICE } from './procedures/pumpService'
import { SEAL_REPLACEMENT } from './procedures/sealReplacement'

export const SITES = {
  riverside: { name: 'Riverside plant', timeZone: 'Europe/London', lat: 52.2, lng: -2.22 },
  bayou: { name: 'Bayou works', timeZone: 'America/Chicago', lat: 29.75, lng: -95.2 },
  harbour: { name: 'Harbour station', timeZone: 'Asia/Singapore', lat: 1.27, lng: 103.8 }
}

type ProcedureName =
  'service' | 'seal' | 'walkRound' | 'bayouService' | 'bayouIsolator' | 'harbourWalkRound'
export type ProcedureIds = Record<ProcedureName, string>

/** Creates the sites, their equipment and the procedures. */
export async function seedPlant(organisation: SeedOrganisation): Promise<ProcedureIds> {
  const { expert, secondExpert } = organisation.members

  async function addMappedPump(siteId: string, name: string, tagCode: string): Promise<string> {
    const equipmentId = await addEquipment(organisation, { siteId, name, tagCode })
    await mapEquipment(organisation, equipmentId)
    return equipmentId
  }

  function publishTemplate(
    equipmentId: string,
    template: ProcedureTemplate,
    author = expert
  ): Promise<string> {
    return addPublishedProcedure(organisation, { equipmentId, template, author })
  }

  const riversideId = await addSite(organisation, SITES.riverside)
  const bayouId = await addSite(organisation, SITES.bayou)
  const harbourId = await addSite(organisation, SITES.harbour)

  const feedPumpId = await addMappedPump(riversideId, 'Feed pump', 'P-101')
  const standbyPumpId = await addMappedPump(riversideId, 'Standby pump', 'P-102')
  const boosterPumpId = await addMappedPump(bayouId, 'Booster pump', 'P-210')
  const transferPumpId = await addMappedPump(harbourId, 'Transfer pump', 'P-305')
  await addEquipment(organisation, { siteId: riversideId, name: 'Backwash pump', tagCode: 'P-103' })

  await addDraft(organisation, { equipmentId: feedPumpId, template: STRAINER_CLEANING })
  const procedureId = await publishTemplate(standbyPumpId, BOLT_CHECK)
  await expert.callFunction(setProcedureArchivedCallable, { procedureId, isArchived: true })

  return {
    harbourWalkRound: await publishTemplate(transferPumpId, WALK_ROUND, secondExpert),
    bayouIsolator: await publishTemplate(boosterPumpId, ISOLATOR_TEST, secondExpert),
    bayouService: await publishTemplate(boosterPumpId, PUMP_SERVICE, secondExpert),
    walkRound: await publishTemplate(feedPumpId, WALK_ROUND),
    seal: await publishTemplate(standbyPumpId, SEAL_REPLACEMENT),
    service: await publishTemplate(feedPumpId, PUMP_SERVICE)
  }
}
