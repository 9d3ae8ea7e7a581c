import { expect } from '@playwright/test'
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants'

import { PORTS } from '@dev/environment'
import { addEquipment, addSite, mapEquipment } from '@dev/seed/builders/equipment'
import { addJob, workOnJob } from '@dev/seed/builders/jobs'
import { addPublishedProcedure } from '@dev/seed/builders/procedures'
import { PUMP_SERVICE } from '@dev/seed/procedures/pumpService'
import { cancelJobCallable } from '@domain/jobs/callables'

import { JobHistoryPage } from '../pages/JobHistoryPage'
import { addOverhaulJob, OVERHAUL } from '../support/addOverhaulJob'
import { captureScreen } from '../support/captureScreen'
import { test } from '../support/fixtures'

const LONG_NAME = 'Inspect, clean and recalibrate the secondary chlorine dosing pump and its valves'

function scrollToTop(locator) {
  return locator.evaluate((element) => element.parentElement.scrollIntoView())
}

test('job history list and filters', async ({ organisation, pump, openApp }) => {
  const { expert, operator, secondOperator } = organisation.members
  const { procedureId, equipmentId } = pump
  const page = await openApp(expert, { path: '/history' })
  const history = new JobHistoryPage(page)
  await expect(page.getByText('No finished jobs yet')).toBeVisible()
  await captureScreen(page, 'history-empty')

  for (const { hoursAgo, ...options } of [
    { hoursAgo: 1, worker: operator, toOrder: 3 },
    { hoursAgo: 18, worker: secondOperator, isSignedOff: true },
    { hoursAgo: 64, worker: operator, isSignedOff: true, skippedOrder: 6 }
  ]) {
    organisation.clock.offsetMs = -hoursAgo * millisecondsInHour
    const jobId = await addJob(organisation, { procedureId, assigneeId: options.worker.id })
    const getStepDurationMs = () => 6 * millisecondsInMinute
    await workOnJob(organisation, { jobId, getStepDurationMs, ...options })
  }
  organisation.clock.offsetMs = -3 * millisecondsInHour
  await addOverhaulJob(organisation, equipmentId)
  await expect(history.getJobButtons(OVERHAUL.title)).toBeVisible()
  await captureScreen(page, 'history-loaded')

  await history.selectTab('Under way')
  await expect(page.getByText('1 job', { exact: true })).toBeVisible()
  await captureScreen(page, 'history-under-way')

  await history.getButton('Period').click()
  await captureScreen(page, 'history-period')
  await history.getButton('Choose dates').click()
  await captureScreen(page, 'history-dates')
  await history.getButton('Show jobs').click()
  await history.setFilter('Person', secondOperator.displayName)
  await expect(page.getByText('No jobs match')).toBeVisible()
  await captureScreen(page, 'history-no-matches')

  await history.getButton('Clear filters').click()
  await history.selectTab('Finished')
  await page.context().setOffline(true)
  await expect(page.getByText('This list may be out of date')).toBeVisible()
  await captureScreen(page, 'history-offline')
  await history.getButton('Export as CSV').click()
  await captureScreen(page, 'history-export-failed')
})

test('job record and report', async ({ organisation, pump, openApp }) => {
  organisation.clock.offsetMs = -20 * millisecondsInHour
  const jobId = await addOverhaulJob(organisation, pump.equipmentId)
  const page = await openApp(organisation.members.manager, { path: `/history/${jobId}` })
  const history = new JobHistoryPage(page)
  await expect(history.getStep(3).getByText('Pending')).toBeVisible()
  await captureScreen(page, 'record-loaded')
  await scrollToTop(history.getStep(2))
  await captureScreen(page, 'record-steps')
  await scrollToTop(history.getSection('Not applied'))
  await captureScreen(page, 'record-not-applied')
  await scrollToTop(history.getSection('Details'))
  await captureScreen(page, 'record-details')

  await expect(await history.openPhoto(7)).toBeVisible()
  await captureScreen(page, 'record-photo')
  await history.getButton('Close').click()
  await history.getButton('Play video').click()
  await page.locator('video').evaluate((video: HTMLVideoElement) => video.play())
  await expect(page.locator('video')).toHaveJSProperty('ended', true)
  await captureScreen(page, 'record-video')
  await history.getButton('Close').click()

  await history.selectTab('Event log')
  await expect(page.getByText('assigned the job')).toBeVisible()
  await captureScreen(page, 'record-event-log')

  const downloads = []
  await page.route(
    ({ port }) => port === String(PORTS.media),
    (route) => downloads.push(route),
    { times: 1 }
  )
  const report = history.shareReport()
  await expect.poll(() => downloads.length).toBe(1)
  await captureScreen(page, 'record-export-progress')
  await downloads[0].continue()
  await (await report).pdf({ path: 'screenshots/job-report.pdf', format: 'A4' })
})

test('job history with long text', async ({ organisation, openApp }) => {
  const { manager, operator } = organisation.members
  const siteId = await addSite(organisation, { name: LONG_NAME, timeZone: 'America/Los_Angeles' })
  const equipmentId = await addEquipment(organisation, { siteId, name: LONG_NAME })
  await mapEquipment(organisation, equipmentId)
  const steps = PUMP_SERVICE.steps.map((step) => ({ ...step, title: LONG_NAME }))
  const template = { title: LONG_NAME, steps }
  const procedureId = await addPublishedProcedure(organisation, { equipmentId, template })
  const jobId = await addJob(organisation, { procedureId, assigneeId: operator.id })
  await workOnJob(organisation, { jobId, worker: operator, toOrder: 3, skippedOrder: 2 })

  const page = await openApp(manager, { path: '/history?scope=active', device: 'smallPhone' })
  const history = new JobHistoryPage(page)
  await expect(history.getJobButtons(LONG_NAME)).toBeVisible()
  await captureScreen(page, 'history-long-text')
  await history.openJob(LONG_NAME)
  await captureScreen(page, 'record-under-way')

  const reason = 'The pump is being replaced next week. It stays locked out until then.'
  await manager.callFunction(cancelJobCallable, { jobId, reason })
  await expect(page.getByText(`Cancelled by ${manager.displayName}`)).toBeVisible()
  await captureScreen(page, 'record-cancelled')
  await scrollToTop(history.getSection('Steps'))
  await captureScreen(page, 'record-long-text')
})
