import { randomUUID } from 'node:crypto'

import { createStepEvent } from '@domain/jobs/__tests__/fixtures'
import { cancelJobCallable } from '@domain/jobs/callables'
import { setUpAssignedJob, setUpOpenJob, submitEvents } from '@functions/__tests__/support/jobs'
import { readDocument, server } from '@functions/__tests__/support/members'
import { readAggregates } from '@functions/__tests__/support/metrics'

import { syncJobLocations } from '../syncJobLocations'

async function editEquipment({ orgId, equipmentId }, fields) {
  await server.firestore.doc(`equipment/${equipmentId}`).update(fields)
  await syncJobLocations(server, 'equipmentId', { id: equipmentId, orgId })
}

async function moveEquipmentToNewSite(setup) {
  const site = { id: randomUUID(), orgId: setup.orgId, name: 'South plant', timeZone: 'UTC' }
  await server.firestore.doc(`sites/${site.id}`).set(site)
  await editEquipment(setup, { siteId: site.id })
  return site.id
}

it('renames the equipment of an unfinished job, also for search', async () => {
  const setup = await setUpOpenJob()

  await editEquipment(setup, { name: 'Booster' })

  expect(await readDocument(`jobs/${setup.jobId}`)).toMatchObject({
    equipmentName: 'Booster',
    searchPrefixes: expect.arrayContaining(['booster'])
  })
})

it('leaves a closed job unchanged', async () => {
  const setup = await setUpOpenJob()
  await setup.manager.callFunction(cancelJobCallable, { jobId: setup.jobId, reason: 'Duplicate' })

  await editEquipment(setup, { name: 'Booster' })

  expect((await readDocument(`jobs/${setup.jobId}`)).equipmentName).toBe('Feed pump')
})

it('keeps the wall-clock due time when the time zone changes', async () => {
  const { orgId, siteId, jobId } = await setUpOpenJob({ dueSiteTime: '2030-01-15T09:00' })
  await server.firestore.doc(`sites/${siteId}`).update({ timeZone: 'Europe/Berlin' })

  await syncJobLocations(server, 'siteId', { id: siteId, orgId })

  expect((await readDocument(`jobs/${jobId}`)).dueAt).toBe(Date.parse('2030-01-15T08:00Z'))
})

it('moves the count of an unstarted job to the new site of its equipment', async () => {
  const setup = await setUpAssignedJob()

  const newSiteId = await moveEquipmentToNewSite(setup)

  expect(await readAggregates(setup.orgId, 'siteMetrics')).toMatchObject({
    [setup.siteId]: { activeJobCount: 0 },
    [newSiteId]: { activeJobCount: 1 }
  })
})

it('keeps the site of a started job when its equipment moves', async () => {
  const setup = await setUpAssignedJob()
  await submitEvents(setup.operator, setup.jobId, [createStepEvent('stepStarted', 1)])

  await moveEquipmentToNewSite(setup)

  expect((await readDocument(`jobs/${setup.jobId}`)).siteId).toBe(setup.siteId)
})
