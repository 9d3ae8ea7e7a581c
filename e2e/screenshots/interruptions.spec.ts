import { expect } from '@playwright/test'

import { addJob, workOnJob } from '@dev/seed/builders/jobs'
import { cancelJobCallable } from '@domain/jobs/callables'
import { setUserRolesCallable } from '@domain/team/callables'

import { JobRunPage } from '../pages/JobRunPage'
import { ProceduresPage } from '../pages/ProceduresPage'
import { captureScreen } from '../support/captureScreen'
import { test } from '../support/fixtures'

const devSettings = { isArUnsupported: true }

test('a job is cancelled during a note', async ({ organisation, pump, openApp }) => {
  const { operator, manager } = organisation.members
  const jobId = await addJob(organisation, {
    procedureId: pump.procedureId,
    assigneeId: operator.id
  })
  await workOnJob(organisation, { jobId, worker: operator, toOrder: 1 })
  const page = await openApp(operator, { path: `/jobs/${jobId}/run`, devSettings })
  const run = new JobRunPage(page)
  await run.chooseEvidence('Write a note')
  await page.getByRole('dialog').getByRole('textbox').fill('The handwheel is stiff.')

  await manager.callFunction(cancelJobCallable, { jobId, reason: 'The pump is needed today.' })

  await expect(page.getByText('This job has been cancelled.')).toBeVisible()
  await captureScreen(page, 'job-run-note-cancelled')
  await run.getButton('Save note').click()
  await expect(
    page.getByText('1 change was not applied').filter({ visible: true }).first()
  ).toBeVisible()
  await captureScreen(page, 'job-run-note-not-applied')
})

test('a draft is refused after a role change', async ({ organisation, pump, openApp }) => {
  const { admin, expert } = organisation.members
  const page = await openApp(expert, { path: `/equipment/${pump.equipmentId}`, devSettings })
  const procedures = new ProceduresPage(page)
  await expect(page.getByText('Quarterly pump service')).toBeVisible()
  await page.context().setOffline(true)
  await procedures.createProcedure({ title: 'Isolate the pump' })
  await admin.callFunction(setUserRolesCallable, { userId: expert.id, roles: ['trainee'] })
  await page.context().setOffline(false)

  await page.goto('/settings/sync')

  await expect(procedures.getButton('Discard')).toBeVisible()
  await captureScreen(page, 'sync-refused-draft')
  await procedures.getButton('Discard').click()
  await captureScreen(page, 'sync-discard')
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click()
  await expect(page.getByText('Your work is synced')).toBeVisible()
})
