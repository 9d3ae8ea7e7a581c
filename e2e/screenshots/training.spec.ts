import { expect } from '@playwright/test'

import { addPublishedProcedure } from '@dev/seed/builders/procedures'
import { assignTraining } from '@dev/seed/builders/training'
import { SEAL_REPLACEMENT } from '@dev/seed/procedures/sealReplacement'
import { seedPlant } from '@dev/seed/seedPlant'
import { seedTraining } from '@dev/seed/seedTraining'

import { TrainingPage } from '../pages/TrainingPage'
import { captureScreen } from '../support/captureScreen'
import { dismissToast } from '../support/dismissToast'
import { test } from '../support/fixtures'

const LONGEST_TITLE =
  'Replace the mechanical seal, both bearings and the coupling insert, then realign'

test('Training with sample data', async ({ organisation, openApp }) => {
  test.slow()
  const { trainee, manager, operator, secondOperator } = organisation.members
  const procedureIds = await seedPlant(organisation)
  await seedTraining(organisation, procedureIds)

  await test.step('as a trainee', async () => {
    const page = await openApp(trainee, { path: '/training' })
    const training = new TrainingPage(page)
    await expect(training.getCard()).toContainText('Ready offline')
    await captureScreen(page, 'training-list')
    await page.getByRole('radio', { name: 'Practise' }).click()
    await expect(training.getText('Best 90')).toBeVisible()
    await captureScreen(page, 'training-practice')
    await page.getByRole('radio', { name: 'Assigned' }).click()
    await training.getCard().click()
    await expect(training.getText('No runs yet.')).toBeVisible()
    await captureScreen(page, 'training-detail')

    await training.getButton('View steps').click()
    await training.getButton('Next step').click()
    await captureScreen(page, 'training-steps')
    await training.getButton('Back').click()

    await training.getButton('Start').click()
    await training.tapSteps([1])
    await captureScreen(page, 'training-run')
    await training.tapSteps([4])
    await captureScreen(page, 'training-run-wrong')
    await training.getButton(/^Show a hint/).click()
    await captureScreen(page, 'training-run-hint')
    await training.tapSteps([2, 3])
    await page.getByRole('radio', { name: '3D' }).click()
    await captureScreen(page, 'training-run-3d')
    await training.tapSteps([4, 5, 6])
    await captureScreen(page, 'training-result-passed')

    await page.context().setOffline(true)
    await training.getButton('Try again').click()
    await training.tapSteps([2])
    await training.getButton('Back').click()
    await captureScreen(page, 'training-run-end')
    await training.getButton('End run').click()
    await captureScreen(page, 'training-result-unfinished-offline')
    await page.context().setOffline(false)
    await page.goto('/settings/sync')
    await expect(training.getText('Ready offline').first()).toBeVisible()
    await captureScreen(page, 'training-sync')
  })

  await test.step('as a manager', async () => {
    const page = await openApp(manager, { path: '/training' })
    const training = new TrainingPage(page)
    await expect(training.getText('No training assigned')).toBeVisible()
    await captureScreen(page, 'training-empty')
    await training.getButton(/^Team training/).click()
    await expect(training.getMatrixCell(operator.displayName)).toBeVisible()
    await captureScreen(page, 'training-team')
    await training.getMatrixCell(operator.displayName).click()
    await expect(training.getText(/3 wrong pins/)).toBeVisible()
    await captureScreen(page, 'training-team-member')
    await training.getButton('Withdraw').click()
    await captureScreen(page, 'training-team-withdraw')
    await training.getButton('Withdraw').last().click()
    await dismissToast(page, 'Training withdrawn')
    await expect(training.getButton('Assign a refresher')).toBeVisible()
    await training.getButton('Close').click()

    await training.getButton('Assign training').click()
    await training.getButton('Assign').click()
    await captureScreen(page, 'training-assign-validation')
    await training.fillAssignment([trainee.displayName, secondOperator.displayName])
    await captureScreen(page, 'training-assign')
    await training.getButton(/^People: /).click()
    await captureScreen(page, 'training-assign-people')
    await training.getButton('Done').click()
    await training.submitAssignment()

    await page.goto(`/jobs/new?procedureId=${procedureIds.service}`)
    await training.getButton(/^Assign/).click()
    await expect(page.getByText('Trained, score 90')).toBeVisible()
    await captureScreen(page, 'training-job-assignee')
  })
})

test('Training with the longest text', async ({ organisation, pump, openApp }) => {
  const { admin } = organisation.members
  const steps = SEAL_REPLACEMENT.steps.map((step) => ({ ...step, title: LONGEST_TITLE }))
  const template = { title: LONGEST_TITLE, steps }
  const procedureId = await addPublishedProcedure(organisation, { ...pump, template })
  await assignTraining(organisation, { procedureId, members: [admin] })
  const page = await openApp(admin, { path: '/training', device: 'smallPhone' })
  const training = new TrainingPage(page, template)

  await expect(training.getCard()).toContainText('Ready offline')
  await captureScreen(page, 'training-list-long')
  await training.getButton(/^Team training/).click()
  await expect(training.getMatrixCell(admin.displayName)).toBeVisible()
  await captureScreen(page, 'training-team-long')
  await training.getButton('Back').click()
  await training.getCard().click()
  await training.getButton('Start').click()
  await training.tapSteps([1, 3, 3, 3])
  await captureScreen(page, 'training-run-long')
  await training.tapSteps(steps.map((_step, index) => index + 1).slice(1))
  await expect(training.getText('Not passed yet')).toBeVisible()
  await captureScreen(page, 'training-result-long')
})
