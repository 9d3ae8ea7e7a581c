import { expect } from '@playwright/test'

import { addJob, workOnJob } from '@dev/seed/builders/jobs'
import { PUMP_SERVICE } from '@dev/seed/procedures/pumpService'

import { JobHistoryPage } from '../pages/JobHistoryPage'
import { JobRunPage } from '../pages/JobRunPage'
import { test } from '../support/fixtures'

async function addDoneJob(organisation, { worker, ...fields }) {
  const jobId = await addJob(organisation, { assigneeId: worker.id, ...fields })
  await workOnJob(organisation, { jobId, worker, isSignedOff: true })
  return jobId
}

test('acceptance 10: a step completed offline with a note reaches the job history', async ({
  organisation,
  pump: { procedureId },
  openApp
}) => {
  const { manager, operator } = organisation.members
  const note = 'The handwheel is stiff.'
  const jobId = await addJob(organisation, { procedureId, assigneeId: operator.id })
  await workOnJob(organisation, { jobId, worker: operator, toOrder: 1 })
  const devSettings = { isArUnsupported: true }
  const operatorPage = await openApp(operator, { path: `/jobs/${jobId}/run`, devSettings })
  const run = new JobRunPage(operatorPage)
  await run.expectStep(2)

  await operatorPage.context().setOffline(true)
  await expect(operatorPage.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible()
  await run.addNote(note)
  await run.completeStep()
  await run.expectStep(3)
  const history = new JobHistoryPage(await openApp(manager, { path: '/history' }))
  await history.selectTab('Under way')
  await history.openJob(PUMP_SERVICE.title)
  await expect(history.getStep(2)).toHaveAccessibleName(/, Not done$/)

  await operatorPage.context().setOffline(false)

  await expect(history.getStep(2)).toHaveAccessibleName(/, Done$/)
  await expect(history.getStep(2)).toContainText(note)
})

test('job history: the CSV holds the filtered jobs, and a note stays text', async ({
  organisation,
  pump: { procedureId, siteId },
  openApp
}) => {
  const { manager, operator, secondOperator } = organisation.members
  const note = '=Válvula "B", cerrada\nRevisión mañana'
  await addDoneJob(organisation, { procedureId, worker: operator, note })
  await addDoneJob(organisation, { procedureId, worker: secondOperator })
  const history = new JobHistoryPage(await openApp(manager, { path: `/history?siteId=${siteId}` }))
  await expect(history.getJobButtons(PUMP_SERVICE.title)).toHaveCount(2)
  await history.setFilter('Period', 'Last 7 days')
  await history.setFilter('Person', operator.displayName)
  await expect(history.getJobButtons(PUMP_SERVICE.title)).toHaveCount(1)

  const rows = await history.exportCsv()

  expect(rows).toMatchObject([
    { 'Signed off by': operator.displayName, 'Manager’s note': `'${note}` }
  ])
})

test('job history: the report embeds the photos, and a note stays text', async ({
  organisation,
  pump: { procedureId },
  openApp
}) => {
  const { manager, operator } = organisation.members
  const note = 'Keep the gap <b>under</b> 2 mm & dry'
  const jobId = await addDoneJob(organisation, { procedureId, worker: operator, note })
  const history = new JobHistoryPage(await openApp(manager, { path: `/history/${jobId}` }))

  const report = await history.shareReport()

  await expect(report.getByText(note)).toBeVisible()
  const decodedImageCount = await report
    .locator('img[src^="data:"]')
    .evaluateAll((images) => images.filter((image) => image.naturalWidth > 0).length)
  expect(decodedImageCount).toBe(2)
})
