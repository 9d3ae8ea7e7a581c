import { expect } from '@playwright/test'

import { addJob, workOnJob } from '@dev/seed/builders/jobs'
import { assignTraining } from '@dev/seed/builders/training'
import { sumTotals } from '@domain/metrics/totals'
import { applyMetricsUpdates } from '@functions/metrics/applyMetricsUpdates'

import { HomePage } from '../pages/HomePage'
import { TrainingPage } from '../pages/TrainingPage'
import { test } from '../support/fixtures'
import { restartApp } from '../support/restartApp'

async function readCollection({ id, server }, path) {
  const { docs } = await server.firestore.collection(path).where('orgId', '==', id).get()
  return docs.map((snapshot) => snapshot.data())
}

async function readJobData(organisation, jobId) {
  const paths = [
    'jobs',
    `jobs/${jobId}/state`,
    `jobs/${jobId}/stepRuns`,
    'stepMetrics',
    'siteMetrics'
  ]
  await applyMetricsUpdates(organisation.server.firestore, organisation.id)
  const documents = await readCollection(organisation, 'dailyMetrics')
  const { pendingAssignmentCount, passedAssignmentCount, ...jobTotals } = sumTotals(
    documents.flatMap(({ days }) => days.map(({ totals }) => totals))
  )
  return [jobTotals, await Promise.all(paths.map((path) => readCollection(organisation, path)))]
}

test('acceptance 12: a training run with one wrong tap is recorded with score 90', async ({
  organisation,
  pump: { procedureId },
  openApp
}) => {
  const { manager, operator, trainee } = organisation.members
  const jobId = await addJob(organisation, { procedureId, assigneeId: operator.id })
  await workOnJob(organisation, { jobId, worker: operator, toOrder: 2 })
  const expectedJobData = await readJobData(organisation, jobId)
  const teamPage = new TrainingPage(await openApp(manager, { path: '/training/team' }))
  await teamPage.getButton('Assign training').click()
  await teamPage.fillAssignment([trainee.displayName, operator.displayName])
  await teamPage.submitAssignment()

  const page = await openApp(trainee)
  const trainingPage = new TrainingPage(page)
  await new HomePage(page).openTile('Training')
  await trainingPage.getCard().click()
  await trainingPage.getButton('Start').click()
  await page
    .getByTestId('viewer-frame')
    .last()
    .click({ position: { x: 8, y: 8 } })
  await trainingPage.tapSteps([1, 4, 2, 3, 4, 5, 6])

  await expect(page.getByRole('img', { name: 'Score 90' })).toBeVisible()
  await expect(trainingPage.getText('You chose step 4: Remove the coupling guard')).toBeVisible()
  await expect(teamPage.getMatrixCell(trainee.displayName)).toHaveText(/Passed.*Score 90/)
  expect(await readCollection(organisation, 'trainingRuns')).toMatchObject([
    {
      userId: trainee.id,
      procedureId,
      procedureVersion: 1,
      score: 90,
      wrongTapCount: 1,
      hintCount: 0
    }
  ])
  expect(await readJobData(organisation, jobId)).toEqual(expectedJobData)
})

test('training: an interrupted run and a pass are both sent after working offline', async ({
  organisation,
  pump: { procedureId },
  openApp
}) => {
  const { trainee } = organisation.members
  await assignTraining(organisation, { procedureId, members: [trainee] })
  const page = await openApp(trainee, { path: '/training' })
  const trainingPage = new TrainingPage(page)
  await expect(trainingPage.getCard()).toContainText('Ready offline')
  await trainingPage.getCard().click()
  await trainingPage.getButton('Start').click()
  await trainingPage.tapSteps([3])

  await restartApp(page, { isOffline: true })
  await expect(trainingPage.getText('Your last training run was interrupted')).toBeVisible()
  await trainingPage.getButton(/^Show a hint/).click()
  await trainingPage.tapSteps([1, 2, 3, 4, 5, 6])
  await trainingPage.getButton('Done').click()
  await new HomePage(page).openTile('Training')
  await expect(trainingPage.getCard()).toContainText(/Passed.*Best 95/)
  await restartApp(page, { isOffline: false })

  await expect
    .poll(() => readCollection(organisation, 'trainingAssignments'))
    .toMatchObject([{ status: 'passed', bestScore: 95 }])
  const runs = await readCollection(organisation, 'trainingRuns')
  expect(runs.sort((first, second) => first.completedAt - second.completedAt)).toMatchObject([
    { isFinished: false, score: 90 },
    { isFinished: true, score: 95 }
  ])
})
