import type { Page } from '@playwright/test'
import { millisecondsInHour } from 'date-fns/constants'

import { addEquipment, addSite, mapEquipment } from '@dev/seed/builders/equipment'
import { addJob, workOnJob } from '@dev/seed/builders/jobs'
import type { SeedOrganisation } from '@dev/seed/builders/organisation'
import { addPublishedProcedure } from '@dev/seed/builders/procedures'
import { PUMP_SERVICE } from '@dev/seed/procedures/pumpService'
import { formatSiteTime } from '@domain/common/siteTime'
import { acceptJobCallable, submitJobEventsCallable } from '@domain/jobs/callables'

import { JobBoardPage } from '../pages/JobBoardPage'
import { JobDetailPage } from '../pages/JobDetailPage'
import { captureScreen } from '../support/captureScreen'
import { test } from '../support/fixtures'
import { restartApp } from '../support/restartApp'

const NOTE = 'The night shift heard a rattle at the coupling. The standby pump is already running.'
const BOARD_JOBS = [
  { title: 'Replace shaft seal', tagCode: 'P-102', priority: 'urgent', dueInHours: -0.67 },
  { title: 'Test the isolator', tagCode: 'P-104', priority: 'high', dueInHours: 3 },
  { title: 'Check alignment', tagCode: 'P-210', priority: 'normal', dueInHours: 26 },
  { title: 'Weekly walk-round', tagCode: 'P-211', priority: 'low', dueInHours: 96 }
] as const

async function addProcedure(organisation: SeedOrganisation, title: string, equipment) {
  const equipmentId = await addEquipment(organisation, equipment)
  await mapEquipment(organisation, equipmentId)
  return addPublishedProcedure(organisation, { equipmentId, template: { ...PUMP_SERVICE, title } })
}

async function addDoneJob(organisation: SeedOrganisation, procedureId: string) {
  const worker = organisation.members.secondOperator
  const jobId = await addJob(organisation, { procedureId, assigneeId: worker.id })
  await workOnJob(organisation, {
    jobId,
    worker,
    isSignedOff: true,
    getStepDurationMs: () => 350_000
  })
  organisation.clock.offsetMs = 0
}

async function addBoardJobs(organisation: SeedOrganisation, siteId: string, assigneeId = null) {
  const jobIds = []
  for (const { title, tagCode, priority, dueInHours } of BOARD_JOBS) {
    const procedureId = await addProcedure(organisation, title, { siteId, tagCode })
    if (priority === 'urgent') await addDoneJob(organisation, procedureId)
    const dueSiteTime = formatSiteTime(
      Date.now() + dueInHours * millisecondsInHour,
      'Europe/London'
    )
    const details = { priority, dueSiteTime, note: NOTE }
    jobIds.push(await addJob(organisation, { procedureId, assigneeId, ...details }))
  }
  return jobIds
}

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click()
}

async function captureAfterText(page: Page, text: string, screenAndState: string) {
  await page.getByText(text).filter({ visible: true }).first().waitFor()
  await captureScreen(page, screenAndState)
}

test('job board', async ({ organisation, pump, openApp }) => {
  const { operator, secondOperator } = organisation.members
  const jobIds = await addBoardJobs(organisation, pump.siteId)
  const page = await openApp(operator, { path: '/my-jobs' })
  const board = new JobBoardPage(page)
  await captureAfterText(page, 'No jobs in hand', 'my-jobs-empty')

  await pressButton(page, 'Open the job board')
  await board.getCards().first().locator('img').waitFor()
  await captureAfterText(page, 'All · 4', 'board-loaded')

  await secondOperator.callFunction(acceptJobCallable, { jobId: jobIds[1] })
  await addJob(organisation, { procedureId: pump.procedureId, priority: 'urgent' })
  const urgentToast = page.getByText('Urgent job from')
  await urgentToast.waitFor()
  await captureAfterText(page, 'Show 1 new job', 'board-changed')
  await urgentToast.waitFor({ state: 'hidden' })
  await pressButton(page, 'Show 1 new job')

  await pressButton(page, 'Filters')
  await captureScreen(page, 'board-filters')
  await pressButton(page, 'Close')
  await board.applyFilters({ site: 'Riverside plant', choices: ['Low', 'Overdue'] })
  await board.searchJobs('seal')
  await captureAfterText(page, 'No jobs match', 'board-no-matches')
  await pressButton(page, 'Show all jobs')

  await board.getCards('Check alignment').waitFor()
  await page.context().setOffline(true)
  await captureAfterText(page, 'The board needs a connection', 'board-offline')
  await page.context().setOffline(false)

  await board.openJob('Replace shaft seal')
  await captureAfterText(page, 'Before you start', 'job-detail-open')
})

test('job form', async ({ organisation, pump, openApp }) => {
  await addProcedure(organisation, 'Replace shaft seal', { siteId: pump.siteId, tagCode: 'P-102' })
  const page = await openApp(organisation.members.manager, { path: '/board' })
  await captureAfterText(page, 'No open jobs', 'board-empty')

  const form = await new JobBoardPage(page).openNewJobForm()
  await pressButton(page, 'Create job')
  await captureAfterText(page, 'Choose the procedure', 'job-form-validation')

  await pressButton(page, /^Procedure:/)
  await captureAfterText(page, 'P-102 · Riverside plant', 'job-form-procedures')
  await page.getByRole('radio', { name: PUMP_SERVICE.title }).click()
  await form.choosePriority('High')
  await form.setDue('Tomorrow', '930')
  await form.enterNote(NOTE)
  await captureScreen(page, 'job-form-filled')

  await pressButton(page, /^Due date:/)
  await captureScreen(page, 'job-form-calendar')
  await page.getByRole('dialog').getByRole('radio').last().click()

  await pressButton(page, 'Back')
  await captureAfterText(page, 'Discard your changes?', 'job-form-discard')
  await pressButton(page, 'Keep editing')

  await form.setDue('Today', '25:00')
  await pressButton(page, 'Create job')
  await page.context().setOffline(true)
  await captureAfterText(page, 'This needs a connection', 'job-form-offline')
  await page.context().setOffline(false)

  await form.setDue('Tomorrow', '2 pm')
  await form.createJob()
  await pressButton(page, 'Back')
  await captureAfterText(page, 'All · 1', 'board-manager')
  await pressButton(page, /^Assign Quarterly/)
  await captureAfterText(page, 'Diego Ferraro', 'board-assign')
  await page.getByRole('radio', { name: 'Diego Ferraro' }).click()
  await page.getByRole('heading', { name: 'No open jobs' }).waitFor()
})

test('my jobs and job management', async ({ organisation, pump, openApp }) => {
  const { admin: worker } = organisation.members
  const [jobId, secondJobId] = await addBoardJobs(organisation, pump.siteId, worker.id)
  await workOnJob(organisation, { jobId, worker, toOrder: 2 })
  await workOnJob(organisation, { jobId: secondJobId, worker, toOrder: 4, skippedOrder: 2 })
  const problem = {
    type: 'problemReported',
    stepId: null,
    photoKey: null,
    text: 'The gauge is cracked.'
  }
  const metadata = { id: 'problem', actorId: worker.id, occurredAt: Date.now(), seenRevision: 1 }
  await worker.callFunction(submitJobEventsCallable, {
    jobId,
    events: [{ ...problem, ...metadata }]
  })

  const page = await openApp(worker, { path: '/my-jobs' })
  await captureAfterText(page, 'Ready offline', 'my-jobs-loaded')
  const detail = await new JobBoardPage(page).openJob('Replace shaft seal')
  await captureAfterText(page, 'Problem reported', 'job-detail-paused')
  await pressButton(page, 'Dismiss')
  await page.getByRole('button', { name: 'Dismiss' }).waitFor({ state: 'hidden' })
  await detail.getStep('Grease the bearing').scrollIntoViewIfNeeded()
  await captureScreen(page, 'job-detail-steps')

  await pressButton(page, 'More actions')
  await captureScreen(page, 'job-detail-menu')
  await pressButton(page, 'Close')
  for (const action of ['Reassign', 'Reopen']) {
    await detail.chooseManagerAction(action)
    await captureScreen(page, `job-detail-${action.toLowerCase()}`)
    await pressButton(page, 'Close')
  }
  await detail.openEditForm()
  await captureAfterText(page, 'Save changes', 'job-form-edit')
  await pressButton(page, 'Back')
  await detail.chooseManagerAction('Cancel job')
  await captureScreen(page, 'job-detail-cancel')
  await detail.submitReason('The pump is being replaced.', 'Cancel job')
  await page.getByText('Job cancelled').waitFor()

  await page.goto(`/jobs/${jobId}`)
  await captureAfterText(page, 'Cancelled by', 'job-detail-cancelled')

  await page.goto('/my-jobs')
  await page.getByText('Ready offline').nth(2).waitFor()
  await restartApp(page, { isOffline: true })
  await captureAfterText(page, 'Ready offline', 'my-jobs-offline')
})

test('jobs with the longest text', async ({ organisation, openApp, defaultDevice }) => {
  const longText =
    'Replace the mechanical shaft seal and inspect the sleeves of the high-lift pumps'
  const siteId = await addSite(organisation, { name: longText, timeZone: 'America/Los_Angeles' })
  const equipment = { siteId, name: longText, tagCode: 'WTW-HL-P-2041-B' }
  const procedureId = await addProcedure(organisation, longText, equipment)
  await addDoneJob(organisation, procedureId)
  await addJob(organisation, { procedureId, dueSiteTime: '2099-11-28T09:00', note: NOTE })

  const device = defaultDevice === 'phone' ? 'smallPhone' : 'portraitTablet'
  const page = await openApp(organisation.members.admin, { path: '/board', device })
  await captureAfterText(page, 'All · 1', 'board-long')
  await new JobBoardPage(page).openJob(longText)
  await captureAfterText(page, 'Before you start', 'job-detail-long')
  await new JobDetailPage(page).openEditForm()
  await captureAfterText(page, 'Save changes', 'job-form-long')
})
