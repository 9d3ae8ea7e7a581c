import { randomUUID } from 'node:crypto'

import { expect } from '@playwright/test'
import { millisecondsInMinute } from 'date-fns/constants'

import { addEquipment, addSite, mapEquipment } from '@dev/seed/builders/equipment'
import { addJob, workOnJob } from '@dev/seed/builders/jobs'
import { addPublishedProcedure } from '@dev/seed/builders/procedures'
import { PUMP_SERVICE } from '@dev/seed/procedures/pumpService'
import { seedOrganisation } from '@dev/seed/seedOrganisation'
import { answerHelpCallCallable, startHelpCallCallable } from '@domain/calls/callables'
import { getDateInZone } from '@domain/common/dateRange'
import { submitJobEventsCallable } from '@domain/jobs/callables'
import { getJobsCollection, getJobStateReference } from '@functions/jobs/references'
import { applyMetricsUpdates } from '@functions/metrics/applyMetricsUpdates'
import { enqueueMetricsUpdate } from '@functions/metrics/writeMetrics'

import { DashboardPage } from '../pages/DashboardPage'
import { captureScreen } from '../support/captureScreen'
import { VIEWPORTS } from '../support/devices'
import { test } from '../support/fixtures'

const LONG_NAME = 'Inspect, clean and recalibrate the secondary chlorine dosing pump and its valves'
const ALL_DEVICES = ['portraitTablet', 'tablet', 'phone']
const LAYOUT_TIME_MS = 500
const PROBLEM = { type: 'problemReported', text: 'The isolator handle is seized.', photoKey: null }

/** Stores a call of the operator that the expert has answered. No device takes part in it. */
async function addActiveCall(organisation, jobId, stepOrder) {
  const { operator, expert } = organisation.members
  const callId = randomUUID()
  await operator.callFunction(startHelpCallCallable, { callId, jobId, stepOrder })
  await expert.callFunction(answerHelpCallCallable, { callId })
}

async function submitStepEvent({ server }, { jobId, actor, order, payload }) {
  const { steps, revision } = (await getJobStateReference(server.firestore, jobId).get()).data()
  const metadata = { id: randomUUID(), occurredAt: server.getNowMs(), seenRevision: revision }
  const event = { ...payload, ...metadata, stepId: steps[order - 1].stepId, actorId: actor.id }
  await actor.callFunction(submitJobEventsCallable, { jobId, events: [event] })
}

async function findJobId({ server }, assignee, status) {
  const jobs = getJobsCollection(server.firestore).where(
    'assigneeIds',
    'array-contains',
    assignee.id
  )
  return (await jobs.where('status', '==', status).get()).docs[0].id
}

function scrollToTop(locator) {
  return locator.evaluate((element) => element.scrollIntoView())
}

/** Resizes one page, so that the data is seeded once for every device. */
async function captureDevices(dashboard, name, { topPanel, devices = ['tablet', 'phone'] } = {}) {
  for (const device of devices) {
    await dashboard.page.setViewportSize(VIEWPORTS[device])
    await dashboard.page.waitForTimeout(LAYOUT_TIME_MS)
    if (topPanel) await scrollToTop(dashboard.getPanel(topPanel))
    await captureScreen(dashboard.page, name)
  }
}

test('dashboard with the sample data', { tag: '@phone-run' }, async ({ organisation, openApp }) => {
  test.slow()
  const { manager, operator, secondOperator } = organisation.members
  await seedOrganisation(organisation)
  const jobId = await findJobId(organisation, secondOperator, 'accepted')
  await submitStepEvent(organisation, { jobId, actor: secondOperator, order: 1, payload: PROBLEM })
  await addActiveCall(organisation, await findJobId(organisation, operator, 'in_progress'), 2)
  const page = await openApp(manager, { path: '/dashboard' })
  const dashboard = new DashboardPage(page)

  await applyMetricsUpdates(organisation.server.firestore, organisation.id)
  await expect(dashboard.getFigure('First time right')).toContainText('%')
  await captureDevices(dashboard, 'dashboard-loaded', { devices: ALL_DEVICES })
  await captureDevices(dashboard, 'dashboard-sites', {
    topPanel: 'Needs attention',
    devices: ['phone']
  })
  await dashboard.getPanel('Jobs completed').getByRole('slider').click()
  await captureDevices(dashboard, 'dashboard-jobs-chart', { topPanel: 'Jobs completed' })
  await captureDevices(dashboard, 'dashboard-rate-charts', {
    topPanel: 'First time right',
    devices: ALL_DEVICES
  })
  await captureDevices(dashboard, 'dashboard-people', { topPanel: 'People', devices: ['phone'] })

  await dashboard.selectOption('7 days')
  await dashboard.getFigure('First time right').click()
  await captureDevices(dashboard, 'dashboard-chart-sheet')
  await dashboard.getButton('Close').click()
  await dashboard.selectOption('Custom')
  await captureScreen(page, 'dashboard-custom-period')
  await dashboard.getButton('Close').click()

  await dashboard.getSiteRow('Riverside plant').click()
  await dashboard.getJobRow(PUMP_SERVICE.title).waitFor()
  await captureDevices(dashboard, 'dashboard-site')
})

test(
  'dashboard with more sites and people than it opens with',
  { tag: '@phone-run' },
  async ({ organisation, openApp }) => {
    const { firestore } = organisation.server
    const timeZone = 'Europe/London'
    const after = []
    for (let index = 1; index <= 16; index++) {
      const location = { lat: 55 - (index % 4) * 25, lng: index * 16 - 130 }
      after.push({
        siteId: await addSite(organisation, { name: `Works ${index}`, timeZone, ...location }),
        date: getDateInZone(Date.now(), timeZone),
        timeZone,
        userId: `user-${index}`,
        userName: `Technician ${index}`,
        totals: { firstTimeRightJobCount: index, finishedStepCount: 6 * index, stepDurationMs: 6e6 }
      })
    }
    await firestore.runTransaction(async (transaction) =>
      enqueueMetricsUpdate({ firestore, transaction }, organisation.id, { before: [], after })
    )
    const page = await openApp(organisation.members.manager, { path: '/dashboard' })
    const dashboard = new DashboardPage(page)

    await page.getByText('The 12 sites with the most active jobs').waitFor()
    await captureDevices(dashboard, 'dashboard-many-sites', { topPanel: 'Needs attention' })
    await dashboard.getButton('Show all').click()
    await captureDevices(dashboard, 'dashboard-sites-sheet')
    await dashboard.getButton('Close').click()

    await page.getByText('Only the most active are shown').waitFor()
    await captureDevices(dashboard, 'dashboard-many-people', { topPanel: 'People' })
    await dashboard.getButton('Show more').click()
    await expect(page.getByRole('button', { name: /^Technician/ })).toHaveCount(16)

    await dashboard.getButton('Show all').click()
    const topSheet = page.getByRole('dialog').last()
    await topSheet.getByRole('button', { name: 'sites near' }).first().click()
    await topSheet
      .getByRole('button', { name: /^Works/ })
      .first()
      .click()
    await dashboard.getPanel('Jobs under way').waitFor()
    await captureScreen(page, 'dashboard-site-no-jobs')
  }
)

test(
  'live job with a call',
  { tag: '@phone-run' },
  async ({ organisation, pump: { procedureId }, openApp }) => {
    const { manager, operator } = organisation.members
    organisation.clock.offsetMs = -21 * millisecondsInMinute
    const jobId = await addJob(organisation, { procedureId, assigneeId: operator.id })
    const getStepDurationMs = ({ order }) => order * millisecondsInMinute
    await workOnJob(organisation, { jobId, worker: operator, toOrder: 4, getStepDurationMs })
    await submitStepEvent(organisation, {
      jobId,
      actor: operator,
      order: 5,
      payload: { type: 'stepStarted' }
    })
    organisation.clock.offsetMs = 0
    await addActiveCall(organisation, jobId, 5)
    const dashboard = new DashboardPage(
      await openApp(manager, { path: `/dashboard/jobs/${jobId}` })
    )

    await dashboard.getMarker(5).waitFor()
    await captureDevices(dashboard, 'live-job-photo', {
      devices: ['phone', 'portraitTablet', 'tablet']
    })
    await dashboard.selectOption('3D')
    await captureDevices(dashboard, 'live-job-3d', { devices: ['tablet'] })
    await dashboard.getMarker(1).click()
    await captureDevices(dashboard, 'live-job-step')
  }
)

test('dashboard without data, with long names and offline', async ({
  organisation,
  openApp,
  defaultDevice
}) => {
  const { manager, operator } = organisation.members
  const device = defaultDevice === 'phone' ? 'smallPhone' : defaultDevice
  const page = await openApp(manager, { path: '/dashboard', device })
  const dashboard = new DashboardPage(page)
  await expect(page.getByText('No sites yet')).toBeVisible()
  await captureScreen(page, 'dashboard-no-sites')

  const siteId = await addSite(organisation, { name: LONG_NAME })
  await expect(dashboard.getFigure('First time right')).toContainText('No data')
  await captureScreen(page, 'dashboard-no-data')
  await scrollToTop(dashboard.getPanel('Jobs completed'))
  await captureScreen(page, 'dashboard-no-data-charts')

  await addSite(organisation, { name: 'Coast depot', lat: 53.4, lng: -3 })
  const equipmentId = await addEquipment(organisation, { siteId, name: LONG_NAME })
  await mapEquipment(organisation, equipmentId)
  const template = { ...PUMP_SERVICE, title: LONG_NAME }
  const procedureId = await addPublishedProcedure(organisation, { equipmentId, template })
  for (const day of [11, 12, 13, 14, 15]) {
    await addJob(organisation, {
      procedureId,
      assigneeId: operator.id,
      dueSiteTime: `2026-12-${day}T09:00`
    })
  }
  await page.getByRole('button', { name: '2 sites near' }).click()
  await captureScreen(page, 'dashboard-nearby-sites')
  await page.getByRole('dialog').getByRole('button', { name: LONG_NAME }).click()
  await dashboard.getPanel('Jobs under way').waitFor()
  await dashboard.getButton('Show all').click()
  const overdueRow = page.getByRole('dialog').getByRole('button', { name: 'Overdue by' }).first()
  await overdueRow.waitFor()
  await captureScreen(page, 'dashboard-attention-sheet')

  await overdueRow.click()
  await dashboard.getPanel('Steps').waitFor()
  await captureScreen(page, 'live-job-long-names')
  await dashboard.getButton('Back').click()
  await page.context().setOffline(true)
  await expect(page.getByText('Figures may be out of date').last()).toBeVisible()
  await dashboard.selectOption('7 days')
  await captureScreen(page, 'dashboard-offline')
})
