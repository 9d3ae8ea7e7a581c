import { expect } from '@playwright/test'

import { addJob, workOnJob } from '@dev/seed/builders/jobs'
import { assignTraining } from '@dev/seed/builders/training'
import { NAME_MAX_LENGTH } from '@domain/common/schemas'
import { formatSiteTime } from '@domain/common/siteTime'
import { getUsersCollection } from '@functions/team/references'

import { HomePage } from '../pages/HomePage'
import { captureScreen } from '../support/captureScreen'
import { VIEWPORTS } from '../support/devices'
import { test } from '../support/fixtures'
import { restartApp } from '../support/restartApp'
import { waitUntilAssignmentToastHidden } from '../support/waitUntilAssignmentToastHidden'

test('home with every role', async ({ organisation, pump, openApp, defaultDevice }) => {
  const { admin } = organisation.members
  const { procedureId } = pump
  const dueSiteTime = formatSiteTime(Date.now() + 60 * 60 * 1000, 'Europe/London')
  const jobId = await addJob(organisation, { procedureId, assigneeId: admin.id, dueSiteTime })
  await workOnJob(organisation, { jobId, worker: admin, toOrder: 4 })
  await addJob(organisation, { procedureId, assigneeId: admin.id, priority: 'high', dueSiteTime })
  await addJob(organisation, { procedureId, assigneeId: admin.id })
  await addJob(organisation, { procedureId, priority: 'urgent' })
  await addJob(organisation, { procedureId })

  const page = await openApp(admin)
  const home = new HomePage(page)
  await expect(home.getTile('Job board')).toContainText('2 open')
  await expect(page.getByRole('button', { name: 'Continue job' })).toBeVisible()
  await expect(page.locator('img')).toBeVisible()
  await waitUntilAssignmentToastHidden(page)
  await captureScreen(page, 'home-loaded')

  await page.setViewportSize(VIEWPORTS[defaultDevice === 'phone' ? 'smallPhone' : 'portraitTablet'])
  await captureScreen(page, 'home-loaded')

  await page.setViewportSize(VIEWPORTS[defaultDevice])
  await restartApp(page, { isOffline: true })
  await expect(page.getByRole('button', { name: 'Continue job' })).toBeVisible()
  await captureScreen(page, 'home-offline')
})

test('home of a member who awaits a role', async ({ organisation, openApp }) => {
  const { trainee } = organisation.members
  const orgName = ''.padEnd(NAME_MAX_LENGTH, 'Clearwell Water and Wastewater Services ')
  await getUsersCollection(organisation.server.firestore)
    .doc(trainee.id)
    .update({ isAwaitingRole: true, orgName })

  const page = await openApp(trainee)
  await expect(page.getByText('None published')).toBeVisible()
  await captureScreen(page, 'home-awaiting-role')
})

for (const accountName of ['trainee', 'operator', 'expert', 'manager'] as const) {
  test(`home of the ${accountName}`, async ({ organisation, pump, openApp }) => {
    const { trainee } = organisation.members
    await assignTraining(organisation, { procedureId: pump.procedureId, members: [trainee] })

    const page = await openApp(organisation.members[accountName])
    await expect(page.getByText('1 published')).toBeVisible()
    await captureScreen(page, `home-${accountName}`)
  })
}
