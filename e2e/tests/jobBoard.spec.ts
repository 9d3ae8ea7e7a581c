import { expect, type Page, type Route } from '@playwright/test'

import { addEquipment, addSite, mapEquipment } from '@dev/seed/builders/equipment'
import { addJob, workOnJob } from '@dev/seed/builders/jobs'
import type { SeedOrganisation } from '@dev/seed/builders/organisation'
import { addPublishedProcedure } from '@dev/seed/builders/procedures'
import { PUMP_SERVICE } from '@dev/seed/procedures/pumpService'
import { getJobsCollection } from '@functions/jobs/references'

import { JobBoardPage } from '../pages/JobBoardPage'
import { JobDetailPage } from '../pages/JobDetailPage'
import { JobFormPage } from '../pages/JobFormPage'
import { test } from '../support/fixtures'

const TITLE = PUMP_SERVICE.title
const LOS_ANGELES_TITLE = 'Check alignment'

async function addLosAngelesProcedure(organisation: SeedOrganisation) {
  const site = { name: 'Harbor station', timeZone: 'America/Los_Angeles' }
  const equipmentId = await addEquipment(organisation, {
    siteId: await addSite(organisation, site)
  })
  await mapEquipment(organisation, equipmentId)
  const template = { ...PUMP_SERVICE, title: LOS_ANGELES_TITLE }
  return addPublishedProcedure(organisation, { equipmentId, template })
}

/** Delays each page's `acceptJob` request until all of `pages` have sent theirs. */
async function synchronizeAcceptRequests(pages: Page[]) {
  const routes: Route[] = []
  for (const page of pages) {
    await page.route('**/acceptJob', async (route) => {
      routes.push(route)
      if (routes.length === pages.length) await Promise.all(routes.map((each) => each.continue()))
    })
  }
}

test('acceptance 03: an accepted job leaves the board for other operators', async ({
  organisation,
  pump,
  openApp
}) => {
  const { manager, operator, secondOperator } = organisation.members
  const form = new JobFormPage(await openApp(manager, { path: '/jobs/new' }))
  await form.chooseProcedure(TITLE)
  const jobId = await form.createJob()
  const board = new JobBoardPage(await openApp(operator, { path: '/board' }))
  const otherBoard = new JobBoardPage(await openApp(secondOperator, { path: '/board' }))
  await expect(otherBoard.getAcceptButton(TITLE)).toBeEnabled()

  await board.acceptJob(TITLE)

  await expect(otherBoard.page.getByRole('heading', { name: 'No open jobs' })).toBeVisible()
  await expect(otherBoard.getSegment('All · 0')).toBeVisible()
  await new JobDetailPage(form.page).expectStatus('Accepted')
  const job = await getJobsCollection(organisation.server.firestore).doc(jobId).get()
  expect(job.data()).toMatchObject({ procedureId: pump.procedureId, assigneeIds: [operator.id] })
})

test('acceptance 04: of two operators who accept at once, one sees "Job already taken"', async ({
  organisation,
  pump,
  openApp
}) => {
  const jobId = await addJob(organisation, { procedureId: pump.procedureId })
  const operators = [organisation.members.operator, organisation.members.secondOperator]
  const pages = await Promise.all(operators.map((account) => openApp(account, { path: '/board' })))
  await synchronizeAcceptRequests(pages)

  await Promise.all(pages.map((page) => new JobBoardPage(page).getAcceptButton(TITLE).click()))

  const loserIndex = await Promise.any(
    pages.map(async (page, index) => {
      await page.getByText('Job already taken').waitFor()
      return index
    })
  )
  const winnerIndex = 1 - loserIndex
  await expect(pages[winnerIndex]).toHaveURL(`/jobs/${jobId}/run`)
  await expect(pages[loserIndex]).toHaveURL('/board')
  const job = await getJobsCollection(organisation.server.firestore).doc(jobId).get()
  expect(job.data().assigneeIds).toEqual([operators[winnerIndex].id])
})

test('job form: a due time stays in site time through three edits from another zone', async ({
  organisation,
  openApp
}) => {
  const path = `/jobs/new?procedureId=${await addLosAngelesProcedure(organisation)}`
  const page = await openApp(organisation.members.manager, { path, timezoneId: 'Europe/Berlin' })
  const form = new JobFormPage(page)
  const detail = new JobDetailPage(page)
  await form.setDue('In a week', '09:00')
  const jobId = await form.createJob()

  for (const priority of ['High', 'Low', 'Urgent'] as const) {
    await detail.openEditForm()
    await expect(page.getByText('Site time zone: Los Angeles')).toBeVisible()
    await form.choosePriority(priority)
    await form.saveChanges()
    await expect(detail.getOverview()).toContainText(priority)
  }

  await expect(detail.getOverview()).toContainText('09:00 Los Angeles time')
  const job = await getJobsCollection(organisation.server.firestore).doc(jobId).get()
  const dueDate = new Date(job.data().dueAt)
  expect(dueDate.toLocaleTimeString('en-GB', { timeZone: 'America/Los_Angeles' })).toBe('09:00:00')
})

test('job board: scrolling, filters and search find a job beyond the first page', async ({
  organisation,
  pump,
  openApp
}) => {
  for (let index = 0; index < 26; index++) {
    await addJob(organisation, { procedureId: pump.procedureId })
  }
  const procedureId = await addLosAngelesProcedure(organisation)
  await addJob(organisation, { procedureId, priority: 'low', dueSiteTime: '2020-01-06T09:00' })
  const board = new JobBoardPage(await openApp(organisation.members.operator, { path: '/board' }))
  await expect(board.getSegment('All · 27')).toBeVisible()
  const expectedCards = [new RegExp(LOS_ANGELES_TITLE)]

  await board.getCards().first().hover()
  await expect(async () => {
    await board.page.mouse.wheel(0, 3000)
    await expect(board.getCards(LOS_ANGELES_TITLE)).toBeVisible({ timeout: 500 })
  }).toPass()

  for (const filters of [
    { site: 'Harbor station' },
    { choices: ['Low'] },
    { choices: ['Overdue'] }
  ]) {
    await board.applyFilters(filters)
    await expect(board.getCards()).toHaveText(expectedCards)
    await board.page.getByRole('button', { name: filters.site ?? filters.choices[0] }).click()
    await expect(board.getCards().first()).toContainText(TITLE)
  }
  await board.searchJobs('align harbor')
  await expect(board.getCards()).toHaveText(expectedCards)
})

test('job detail: a manager reopens a step, reassigns and cancels', async ({
  organisation,
  pump,
  openApp
}) => {
  const { manager, operator, secondOperator } = organisation.members
  const jobId = await addJob(organisation, {
    procedureId: pump.procedureId,
    assigneeId: operator.id
  })
  await workOnJob(organisation, { jobId, worker: operator, toOrder: 2 })
  const detail = new JobDetailPage(await openApp(manager, { path: `/jobs/${jobId}` }))

  await detail.reopenStep('Close the discharge valve', 'It still drips.')
  await detail.reassignPendingSteps(secondOperator.displayName)

  await expect(detail.getStep('Close the discharge valve')).toContainText('With Nadia Rahman')
  await expect(detail.getStep('Lock out the motor')).toContainText('Done by Diego Ferraro')

  await detail.chooseManagerAction('Cancel job')
  await expect(detail.page.getByText('The equipment may still be isolated')).toBeVisible()
  await detail.submitReason('The pump is being replaced.', 'Cancel job')

  await detail.expectStatus('Cancelled')
})
