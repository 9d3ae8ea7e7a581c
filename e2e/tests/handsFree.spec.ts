import { expect } from '@playwright/test'

import { readSeedManifest } from '@dev/seed/assets/seedAssets'
import { addJob } from '@dev/seed/builders/jobs'
import { calculateDistance } from '@domain/spatial/pose'
import { getJobStateReference } from '@functions/jobs/references'
import { getProcedureVersionReference } from '@functions/procedures/references'

import { HandsFreePage } from '../pages/HandsFreePage'
import { test } from '../support/fixtures'

const MAX_ANCHOR_ERROR_M = 0.1
const STEPS = [
  { part: 'isolator', note: 'Lock out the motor' },
  { part: 'terminalBox', note: 'Check that the cover is tight' },
  { part: 'motor', note: 'Brush the cooling fins' },
  { part: 'couplingGuard', note: 'Lift off the guard' },
  { part: 'bearing', note: 'Place the gasket and save the old bolts' }
] as const

/** Uses three commands and one dictation for each step. */
async function authorSteps(headset, aimAtPart) {
  for (const [index, { part, note }] of STEPS.entries()) {
    if (index > 0) await headset.sayText('next step', `Step ${index + 1} of ${index + 1}`)
    await aimAtPart(part)
    await headset.sayText('place', 'Placed')
    await headset.dictateText('record note', note)
  }
}

async function expectPublishedSteps(organisation, page) {
  const procedureId = page.url().split('/').at(-2)
  const version = getProcedureVersionReference(organisation.server.firestore, procedureId, 1)
  const { steps } = (await version.get()).data()

  expect(steps.map(({ title }) => title)).toEqual(STEPS.map(({ note }) => note))
  for (const [index, { part }] of STEPS.entries()) {
    const expectedAnchor = readSeedManifest().parts[part].anchor
    expect(calculateDistance(steps[index].anchor, expectedAnchor), part).toBeLessThan(
      MAX_ANCHOR_ERROR_M
    )
  }
}

test('authoring: five steps are placed and published at 854×480 by voice and aiming alone', async ({
  organisation,
  pump: _pump,
  openApp
}) => {
  const page = await openApp(organisation.members.expert, {
    path: '/hands-free',
    device: 'headset'
  })
  const headset = new HandsFreePage(page)
  await headset.createProcedure('Monthly pump check')
  await headset.alignToTag()

  await authorSteps(headset, (part) => headset.room.aimAtPart(part))
  await headset.publishProcedure()

  await expectPublishedSteps(organisation, page)
})

test('authoring: without AR tracking, five steps are published by spoken labels and head motion', async ({
  organisation,
  pump: _pump,
  openApp
}) => {
  const page = await openApp(organisation.members.expert, {
    device: 'headset',
    devSettings: { headsetModel: 'realwear', isArUnsupported: true }
  })
  const headset = new HandsFreePage(page)
  await headset.createProcedure('Monthly pump check')
  await expect(headset.getText('Next photo')).toBeVisible()

  await authorSteps(headset, (part) => headset.aimAtPartInPhoto(part))
  await headset.publishProcedure()

  await expectPublishedSteps(organisation, page)
})

test('job run: a job is accepted, done and signed off by voice, and its danger step is confirmed', async ({
  organisation,
  pump,
  openApp
}) => {
  const jobId = await addJob(organisation, { procedureId: pump.procedureId })
  const page = await openApp(organisation.members.operator, {
    device: 'smallHeadset',
    devSettings: { headsetModel: 'vuzix', isArUnsupported: true }
  })
  const headset = new HandsFreePage(page)
  await headset.sayText('job board', 'Quarterly pump service')
  await headset.sayText('select item one', 'Accept this job?')
  await headset.sayText('confirm', 'Before you start')
  await headset.sayText('start work', 'Step 1 of 6')

  await headset.sayText('take photo')
  await headset.completeStep('Is danger step 1 done?')
  await headset.sayText('cancel', 'Step 1 of 6')
  await headset.completeStep('Is danger step 1 done?')
  await headset.sayText('confirm', 'Step 2 of 6')
  await headset.completeStep('Step 3 of 6')
  await headset.dictateAndConfirm('record reading', 'zero point one bar')
  await headset.completeStep('Step 4 of 6')
  await headset.dictateAndConfirm('skip step', 'The guard is already off')
  await headset.sayText('take photo')
  await headset.completeStep('Step 6 of 6')
  await headset.completeStep('Job summary')
  await headset.sayText('sign off', 'Sign off this job?')
  await headset.sayText('confirm', 'Signed off')

  const state = (await getJobStateReference(organisation.server.firestore, jobId).get()).data()
  expect(state.status).toBe('done')
  expect(state.steps[2].readingValue).toBe(0.1)
  expect(state.steps[3].skipReason).toBe('The guard is already off')
})
