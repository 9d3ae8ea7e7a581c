import { expect } from '@playwright/test'

import { PORTS } from '@dev/environment'
import { addOffer } from '@dev/seed/builders/handoffs'
import { addJob, workOnJob } from '@dev/seed/builders/jobs'
import { addPublishedProcedure } from '@dev/seed/builders/procedures'
import { acceptHandoffCallable } from '@domain/handoffs/callables'
import { cancelJobCallable } from '@domain/jobs/callables'

import { JobRunPage } from '../pages/JobRunPage'
import { JobSummaryPage } from '../pages/JobSummaryPage'
import { PumpRoom } from '../pages/PumpRoom'
import { captureScreen } from '../support/captureScreen'
import { test } from '../support/fixtures'
import { restartApp } from '../support/restartApp'

const CAMERA_DENIED = { isCameraDenied: true }
const NO_AR = { isArUnsupported: true }

function assignJob(organisation, { procedureId }, note = '') {
  return addJob(organisation, { procedureId, note, assigneeId: organisation.members.operator.id })
}

function offerSteps({ members }, jobId, range) {
  return addOffer(members.operator, { jobId, toId: members.secondOperator.id, ...range })
}

test('job run in AR', async ({ organisation, pump, openApp, defaultDevice }) => {
  const jobId = await assignJob(organisation, pump, 'The standby pump is running until 14:00.')
  const page = await openApp(organisation.members.operator, { path: `/jobs/${jobId}/run` })
  const run = new JobRunPage(page)
  const room = new PumpRoom(page)

  await expect(page.getByText('Ready offline').last()).toBeVisible()
  await captureScreen(page, 'job-run-briefing')
  await run.startWork()
  await run.alignToTag()
  await captureScreen(page, 'job-run-ar-danger')
  await run.chooseEvidence('Take a photo')
  await captureScreen(page, 'job-run-shutter')
  await run.getButton('Take photo').click()
  await run.completeStep()
  await run.chooseEvidence('Record a video')
  await expect(run.getButton('Play video')).toBeVisible()
  await room.aimAtPart('isolator')
  await expect(page.getByRole('img', { name: /^The pin is/ })).toBeVisible()
  await captureScreen(page, 'job-run-ar-arrow')
  await run.completeStep()
  await run.getButton('Next step').click()
  await run.getButton('Next step').click()
  await room.showOverview()
  await captureScreen(page, 'job-run-ar-caution')
  if (defaultDevice === 'phone') {
    await run.getButton('Hide instructions').click()
    await captureScreen(page, 'job-run-ar-collapsed')
  }
  await run.chooseMenuAction('Re-align')
  await run.alignToTag()
  await run.getButton('More actions').click()
  await captureScreen(page, 'job-run-menu')
  await restartApp(page, { isTrackingPoor: true })
  await expect(page.getByText(/^(Too dark|Move more slowly|Aim at something)/)).toBeVisible()
  await captureScreen(page, 'job-run-poor-tracking')
})

test('job run without the tag', async ({ organisation, pump, openApp }) => {
  const jobId = await assignJob(organisation, pump)
  const page = await openApp(organisation.members.operator, {
    path: `/jobs/${jobId}/run`,
    devSettings: { isTagHidden: true }
  })
  const run = new JobRunPage(page)

  await run.startWork()
  await new PumpRoom(page).lookAtTag()
  await captureScreen(page, 'job-run-finding-tag')
  await run.chooseMenuAction('Tag was moved')
  await captureScreen(page, 'job-run-tag-moved-sheet')
  await run.getButton('Report moved tag').click()
  await expect(page.getByText('The tag was moved')).toBeVisible()
  await captureScreen(page, 'job-run-tag-moved')
})

test('job run as a list, to sign-off', async ({ organisation, pump, openApp }) => {
  const jobId = await assignJob(organisation, pump)
  const path = `/jobs/${jobId}/run`
  const page = await openApp(organisation.members.operator, { path, devSettings: NO_AR })
  const run = new JobRunPage(page)
  const summary = new JobSummaryPage(page)

  await expect(page.getByText('Ready offline').last()).toBeVisible()
  await run.startWork()
  await run.goToStep(2)
  await captureScreen(page, 'job-run-danger-pending')
  await run.goToStep(1)
  await page.context().setOffline(true)
  await run.addPhoto()
  await expect(run.completeButton).toBeEnabled()
  await captureScreen(page, 'job-run-list-offline')
  await run.completeStep()
  await run.getButton('Add evidence').click()
  await captureScreen(page, 'job-run-evidence-sheet')
  await run.getButton('Close').click()
  await run.addNote('The handwheel is stiff for the last half turn.')
  await run.completeStep()
  await run.enterReading('1,500')
  await captureScreen(page, 'job-run-reading-invalid')
  await run.submitText('0,4', 'Save reading')
  await expect(run.completeButton).toBeEnabled()
  await captureScreen(page, 'job-run-reading-out-of-limits')
  await run.completeStep()
  await run.skipButton.click()
  await captureScreen(page, 'job-run-skip')
  await run.submitText('The guard is already off for painting.', 'Skip step')
  await run.expectStep(5)
  await run.addPhoto()
  await run.completeStep()
  await run.completeStep()
  await summary.getStepRow('Close the discharge valve').click()
  await captureScreen(page, 'job-summary-step')
  await run.getButton('Close').click()
  await summary.signOff()
  await captureScreen(page, 'job-summary-waiting')
  await page.route(`**/*:${PORTS.media}/**`, (route) => route.abort())
  await page.context().setOffline(false)
  await expect(run.getButton('Retry')).toBeVisible({ timeout: 60_000 })
  await captureScreen(page, 'job-summary-not-uploaded')
})

test('job summary', async ({ organisation, pump, openApp }) => {
  const { operator } = organisation.members
  organisation.clock.offsetMs = -38 * 60_000
  const jobId = await assignJob(organisation, pump)
  const getStepDurationMs = ({ order }) => (order + 2.5) * 60_000
  await workOnJob(organisation, { jobId, worker: operator, toOrder: 4, getStepDurationMs })
  const page = await openApp(operator, { path: `/jobs/${jobId}/summary` })
  const summary = new JobSummaryPage(page)

  await expect(summary.signOffButton).toBeDisabled()
  await captureScreen(page, 'job-summary-steps-pending')
  await workOnJob(organisation, { jobId, worker: operator, getStepDurationMs })
  await expect(summary.getStepRow('Loosen the casing bolts').locator('img')).toBeVisible()
  await captureScreen(page, 'job-summary-loaded')
})

test('job run shared with a teammate', async ({ organisation, pump, openApp }) => {
  const { operator, secondOperator, manager } = organisation.members
  const jobId = await assignJob(organisation, pump)
  await workOnJob(organisation, { jobId, worker: operator, toOrder: 1 })
  const handoffId = await offerSteps(organisation, jobId, { fromOrder: 5, toOrder: 6 })
  await secondOperator.callFunction(acceptHandoffCallable, { handoffId })
  await offerSteps(organisation, jobId, { fromOrder: 4, toOrder: 4 })
  const page = await openApp(operator, { path: `/jobs/${jobId}/run`, devSettings: CAMERA_DENIED })
  const run = new JobRunPage(page)

  await run.expectStep(2)
  await captureScreen(page, 'job-run-camera-denied')
  await run.goToStep(5)
  await captureScreen(page, 'job-run-not-holder')
  await run.goToStep(1)
  await captureScreen(page, 'job-run-step-done')
  await run.chooseMenuAction('Who has which step')
  await captureScreen(page, 'job-run-holders')
  await run.getButton('Close').click()
  await run.goToStep(4)
  await page.context().setOffline(true)
  await captureScreen(page, 'job-run-offered-offline')
  await page.context().setOffline(false)
  await run.chooseMenuAction('Report a problem')
  await captureScreen(page, 'job-run-problem')
  await run.submitText('Two guard screws are seized.', 'Report problem')
  await expect(run.completeButton).toBeDisabled()
  await captureScreen(page, 'job-run-paused')
  await manager.callFunction(cancelJobCallable, { jobId, reason: 'The pump is being replaced.' })
  await expect(page.getByText('This job was cancelled')).toBeVisible()
  await captureScreen(page, 'job-run-cancelled')
})

test('job run with the longest text', async ({ organisation, pump, openApp, defaultDevice }) => {
  const step = {
    title: 'Confirm that the discharge line is fully depressurised before opening the casing',
    body: 'Open the vent slowly, stand to one side and watch the gauge fall. '.repeat(30).trim(),
    part: 'gauge',
    warning: 'danger',
    hasPhoto: true,
    reading: { unit: 'kilopascal gauge', min: -0.5, max: 20 }
  } as const
  const procedureId = await addPublishedProcedure(organisation, {
    equipmentId: pump.equipmentId,
    template: { title: step.title, steps: Array.from({ length: 200 }, () => step) }
  })
  const jobId = await assignJob(organisation, { procedureId })
  const device = defaultDevice === 'phone' ? 'smallPhone' : 'portraitTablet'
  const page = await openApp(organisation.members.operator, { path: `/jobs/${jobId}/run`, device })
  const run = new JobRunPage(page)

  await run.alignToTag()
  await captureScreen(page, 'job-run-ar-long-text')
  await run.switchToList()
  await run.enterReading('1234.5')
  await expect(run.completeButton).toBeDisabled()
  await captureScreen(page, 'job-run-list-long-text')
})
