import { expect } from '@playwright/test'

import { addJob, workOnJob } from '@dev/seed/builders/jobs'
import { PUMP_SERVICE } from '@dev/seed/procedures/pumpService'

import { DashboardPage } from '../pages/DashboardPage'
import { JobRunPage } from '../pages/JobRunPage'
import { test } from '../support/callFixtures'

const CURRENT_MARKER_COLOR = 'rgb(34, 211, 245)'
const DONE_MARKER_COLOR = 'rgb(95, 220, 168)'

test('acceptance 11: four done jobs, one with a skip, are 75% first time right', async ({
  organisation,
  pump: { procedureId },
  openApp
}) => {
  const { manager, operator } = organisation.members
  for (const skippedOrder of [6, undefined, undefined, undefined]) {
    const jobId = await addJob(organisation, { procedureId, assigneeId: operator.id })
    await workOnJob(organisation, { jobId, worker: operator, skippedOrder, isSignedOff: true })
  }

  const dashboard = new DashboardPage(await openApp(manager, { path: '/dashboard' }))

  await expect(dashboard.getFigure('First time right')).toContainText('75%')
})

test('dashboard: three taps lead from all sites to the live view of a call', async ({
  organisation: { members },
  openCaller,
  openParticipant
}) => {
  const expert = await openParticipant(members.expert)
  const manager = await openParticipant(members.manager, { path: '/dashboard' })
  const caller = await openCaller()
  const dashboard = new DashboardPage(manager.page)
  await caller.requestExpert()
  await expert.answerCall()

  await dashboard.getSiteRow('Riverside plant').filter({ hasText: 'Live call' }).click()
  await dashboard.getJobRow(PUMP_SERVICE.title).filter({ hasText: 'Live call' }).click()
  await dashboard.getButton('Join as viewer').click()

  await expect(manager.video).toBeVisible()
  await manager.expectReceiving('video')
})

test('dashboard: a pin changes colour when an operator completes its step', async ({
  organisation: { members },
  jobId,
  openApp
}) => {
  const run = new JobRunPage(
    await openApp(members.operator, {
      path: `/jobs/${jobId}/run`,
      devSettings: { isArUnsupported: true }
    })
  )
  const dashboard = new DashboardPage(
    await openApp(members.manager, { path: `/dashboard/jobs/${jobId}` })
  )
  await dashboard.selectOption('2D')
  await expect(dashboard.getMarkerDisc(2)).toHaveCSS('background-color', CURRENT_MARKER_COLOR)

  await run.completeStep()

  await expect(dashboard.getMarkerDisc(2)).toHaveCSS('background-color', DONE_MARKER_COLOR)
})

test('dashboard: loaded figures stay when the connection drops', async ({
  organisation,
  pump,
  openApp
}) => {
  const path = `/dashboard/sites/${pump.siteId}`
  const page = await openApp(organisation.members.manager, { path })
  const figure = new DashboardPage(page).getFigure('First time right')
  await expect(figure).toContainText('No data')

  await page.context().setOffline(true)

  await expect(page.getByText('Figures may be out of date')).toBeVisible()
  await expect(figure).toContainText('No data')
})
