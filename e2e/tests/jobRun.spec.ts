import { expect } from '@playwright/test'

import { addJob, workOnJob } from '@dev/seed/builders/jobs'
import { getEvidenceCollection, getJobsCollection } from '@functions/jobs/references'
import { getMediaReference } from '@functions/media/references'

import { JobRunPage } from '../pages/JobRunPage'
import { JobSummaryPage } from '../pages/JobSummaryPage'
import { test } from '../support/fixtures'
import { restartApp } from '../support/restartApp'

async function countUploadedEvidenceFiles(firestore, jobId) {
  const { docs } = await getEvidenceCollection(firestore).where('jobId', '==', jobId).get()
  const fileKeys = docs.flatMap((document) => document.data().fileKey ?? [])
  const uploads = await Promise.all(fileKeys.map((key) => getMediaReference(firestore, key).get()))
  return uploads.filter(({ exists }) => exists).length
}

test('acceptance 05: "Complete step" stays disabled until the required photo is attached', async ({
  organisation,
  pump,
  openApp
}) => {
  const { operator } = organisation.members
  const jobId = await addJob(organisation, {
    procedureId: pump.procedureId,
    assigneeId: operator.id
  })
  const page = await openApp(operator, { path: `/jobs/${jobId}/run` })
  const run = new JobRunPage(page)
  await run.startWork()
  await run.alignToTag()
  await expect(page.getByText('Add a photo first')).toBeVisible()
  await expect(run.completeButton).toBeDisabled()

  await run.addPhoto()

  await expect(run.completeButton).toBeEnabled()
})

test('acceptance 06: Skip is absent on a danger step and present on a normal one', async ({
  organisation,
  pump,
  openApp
}) => {
  const { operator } = organisation.members
  const jobId = await addJob(organisation, {
    procedureId: pump.procedureId,
    assigneeId: operator.id
  })
  const devSettings = { isCameraDenied: true }
  const page = await openApp(operator, { path: `/jobs/${jobId}/run`, devSettings })
  const run = new JobRunPage(page)
  await run.startWork()

  await run.expectStep(1)
  await expect(page.getByText('Danger', { exact: true })).toBeVisible()
  await expect(run.skipButton).toHaveCount(0)

  await workOnJob(organisation, { jobId, worker: operator, toOrder: 1 })
  await run.goToStep(2)
  await expect(run.skipButton).toBeEnabled()
})

test('job run: a whole job is done after an offline start and syncs later', async ({
  organisation,
  pump,
  openApp
}) => {
  const { operator } = organisation.members
  const { firestore } = organisation.server
  const jobId = await addJob(organisation, {
    procedureId: pump.procedureId,
    assigneeId: operator.id
  })
  const readJob = async () => (await getJobsCollection(firestore).doc(jobId).get()).data()
  const devSettings = { isArUnsupported: true }
  const page = await openApp(operator, { path: `/jobs/${jobId}/run`, devSettings })
  const run = new JobRunPage(page)
  const summary = new JobSummaryPage(page)
  await expect(page.getByText('Ready offline').last()).toBeVisible()

  await restartApp(page, { isOffline: true })
  await run.startWork()
  await run.addPhoto()
  await run.completeButton.dblclick({ delay: 100 })
  await run.expectStep(2)
  await run.addNote('The handwheel is stiff.')
  await run.completeStep()
  await page.reload()
  await run.enterReading('0,1')
  await run.completeStep()
  await run.skipStep('The guard is already off.')
  await run.addPhoto()
  await run.completeStep()
  await run.completeStep()
  await summary.signOff()
  await expect(summary.waitingNotice).toBeVisible()
  expect(await readJob()).toMatchObject({ status: 'accepted' })

  await restartApp(page, { isOffline: false })

  await expect(summary.signedOffNotice).toBeVisible()
  await expect(summary.getStepRow('Check the pressure is zero')).toContainText('0.1 bar')
  expect(await readJob()).toMatchObject({ status: 'done', skippedStepCount: 1, evidenceCount: 3 })
  await expect.poll(() => countUploadedEvidenceFiles(firestore, jobId)).toBe(2)
})
