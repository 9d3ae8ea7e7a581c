import { addJob, workOnJob } from '@dev/seed/builders/jobs'
import { addDraft } from '@dev/seed/builders/procedures'
import { PUMP_SERVICE } from '@dev/seed/procedures/pumpService'

import { EditorPage, getEditorPath } from '../pages/EditorPage'
import { HandsFreePage } from '../pages/HandsFreePage'
import { captureScreen } from '../support/captureScreen'
import { VIEWPORTS } from '../support/devices'
import { test } from '../support/fixtures'

const LONG_STEP = {
  title: 'Loosen the eight casing bolts in a cross pattern, a quarter of a turn at a time',
  body: 'Support the casing before the last bolt comes out, and catch the water. '.repeat(27),
  warning: 'caution',
  evidenceRequired: 'photo',
  part: null
} as const

async function captureAtEachSize(page, name) {
  const viewport = page.viewportSize()
  for (const device of ['smallHeadset', 'largeHeadset', 'headset']) {
    await page.setViewportSize(VIEWPORTS[device])
    await captureScreen(page, name)
  }
  await page.setViewportSize(viewport)
}

test.describe('head-mounted', { tag: '@phone-run' }, () => {
  test('authoring', async ({ organisation, pump, openApp }) => {
    const template = { title: 'Annual overhaul', steps: [...PUMP_SERVICE.steps, LONG_STEP] }
    await addDraft(organisation, { equipmentId: pump.equipmentId, template })
    const page = await openApp(organisation.members.expert, {
      path: '/hands-free',
      device: 'headset'
    })
    const headset = new HandsFreePage(page)
    await headset.getButton('Select item 2').waitFor()
    await captureScreen(page, 'hands-free-procedures')
    await headset.sayText('new procedure', /^P-101 · /)
    await captureScreen(page, 'hands-free-equipment')
    await headset.sayText('select item 1', 'Finish dictation')
    await captureScreen(page, 'hands-free-title')
    await headset.sayText('cancel', 'Choose equipment')
    await headset.sayText('my procedures', 'Annual overhaul')
    await headset.sayText('select item 1', 'Point at the equipment tag')
    await captureScreen(page, 'hands-free-editor-tag')
    await headset.alignToTag()
    await headset.room.showOverview()
    await headset.sayText('go to step 6', 'Step 6 of 7')
    await captureScreen(page, 'hands-free-editor-ar')

    await headset.sayText('use saved map', 'Next photo')
    await headset.sayText('next step', 'Step 7 of 7')
    await headset.getButton('Record note').focus()
    await captureAtEachSize(page, 'hands-free-editor-long')
    await page.setViewportSize(VIEWPORTS.smallHeadset)
    await headset.sayText('next page', /^2 \/ \d+$/)
    await captureScreen(page, 'hands-free-editor-second-page')
    await headset.sayText('help', 'What you can say')
    await captureScreen(page, 'hands-free-help')
    await headset.sayText('publish', 'Not ready to publish')
    await captureScreen(page, 'hands-free-publish-blocked')
    await headset.sayText('go to step 7', 'Step 7 of 7')
    await headset.sayText('delete step', 'Step 7 deleted')
    await captureScreen(page, 'hands-free-editor-toast')
    await page.context().setOffline(true)
    await headset.sayText('publish', 'Publishing needs a connection')
    await captureScreen(page, 'hands-free-publish-offline')
  })

  test('job run', async ({ organisation, pump, openApp }) => {
    const { operator } = organisation.members
    const page = await openApp(operator, { path: '/hands-free', device: 'smallHeadset' })
    const headset = new HandsFreePage(page)
    await headset.getText('No jobs for you yet').waitFor()
    await captureScreen(page, 'hands-free-jobs-empty')
    const jobId = await addJob(organisation, {
      procedureId: pump.procedureId,
      assigneeId: operator.id,
      priority: 'urgent'
    })
    await headset.getButton('Select item 1').waitFor()
    await captureScreen(page, 'hands-free-jobs')
    await headset.sayText('select item 1', 'Before you start')
    await captureScreen(page, 'hands-free-briefing')
    await headset.sayText('start work', 'Step 1 of 6')
    await headset.alignToTag()
    await headset.room.aimAtPart('drainPlug')
    await captureScreen(page, 'hands-free-run-ar')

    await headset.sayText('use saved map')
    await page.setViewportSize(VIEWPORTS.headset)
    await headset.sayText('take photo')
    await headset.completeStep('Is danger step 1 done?')
    await captureAtEachSize(page, 'hands-free-run-danger')
    await headset.getButton('Confirm').click()
    await captureScreen(page, 'hands-free-run-danger-pressed')
    await headset.sayText('confirm', 'Step 2 of 6')
    await headset.completeStep('Step 3 of 6')
    await captureAtEachSize(page, 'hands-free-run-photo')
    await headset.dictateText('record reading', '1.5')
    await headset.getButton('Confirm').waitFor()
    await captureScreen(page, 'hands-free-run-reading')
    await headset.sayText('cancel', 'Step 3 of 6')
    await workOnJob(organisation, { jobId, worker: operator, skippedOrder: 4 })
    await headset.getButton('Sign off').waitFor()
    await headset.sayText('sign off', 'Job summary')
    await captureAtEachSize(page, 'hands-free-summary')
  })
})

test('voice in the touch views', async ({ organisation, pump, openApp }) => {
  const { expert } = organisation.members
  const jobId = await addJob(organisation, { procedureId: pump.procedureId, assigneeId: expert.id })
  const page = await openApp(expert, {
    path: getEditorPath(pump.procedureId),
    devSettings: { isMicrophoneDenied: true }
  })
  const speaker = new HandsFreePage(page)
  const microphone = page.getByRole('switch', { name: 'Voice commands' })
  await new EditorPage(page).alignToTag()
  await speaker.room.showOverview()
  await microphone.click()
  await speaker.getText('Microphone is off').waitFor()
  await captureScreen(page, 'voice-editor-denied')
  await speaker.getButton('Open settings').click()
  await microphone.click()
  await microphone.click()
  await speaker.getText(/^Say “/).waitFor()
  await captureScreen(page, 'voice-editor-listening')
  await speaker.sayText('help', 'What you can say')
  await captureScreen(page, 'voice-help')
  await speaker.sayText('record note', 'Finish dictation')
  await captureScreen(page, 'voice-editor-dictation')

  await page.goto(`/jobs/${jobId}/run`)
  await microphone.click()
  await speaker.sayText('start work')
  await speaker.alignToTag()
  await speaker.sayText('take photo', 'Heard “take photo”')
  await speaker.getText('Add a photo first').waitFor({ state: 'hidden' })
  await captureScreen(page, 'voice-run-heard')
  await speaker.completeStep('Is danger step 1 done?')
  await captureScreen(page, 'voice-run-danger')
})
