import { expect } from '@playwright/test'

import { addEquipment } from '@dev/seed/builders/equipment'
import { addDraft } from '@dev/seed/builders/procedures'
import { PUMP_SERVICE } from '@dev/seed/procedures/pumpService'

import { EditorPage, getEditorPath } from '../pages/EditorPage'
import { captureScreen } from '../support/captureScreen'
import { VIEWPORTS } from '../support/devices'
import { dismissToast } from '../support/dismissToast'
import { test } from '../support/fixtures'

const LONGEST_TITLE =
  'Check the alignment of the motor and pump shafts with a dial gauge at six points'
const PASTED_TEXT =
  '1. Lock out the motor\n   Fit your own padlock.\n2. Close the discharge valve\n3. Drain the casing\n4. Printed copies are uncontrolled'

test('editor in the camera view', async ({ organisation, pump, openApp, defaultDevice }) => {
  const page = await openApp(organisation.members.expert, { path: getEditorPath(pump.procedureId) })
  const editor = new EditorPage(page)
  await editor.alignToTag()
  await editor.room.showOverview()
  await editor.addStep({ title: 'Refit the coupling guard' })
  await editor.requestPublish()
  await captureScreen(page, 'editor-blocked')

  await editor.selectStep(5)
  await captureScreen(page, 'editor-step')
  await editor.showPane('Place')
  if (defaultDevice === 'tablet') await page.setViewportSize(VIEWPORTS.portraitTablet)
  await captureScreen(page, 'editor-camera')
  await editor.getButton('Nudge pin').click()
  await captureScreen(page, 'editor-nudge')
})

test('editor on the saved map, with its sheets', async ({ organisation, pump, openApp }) => {
  const path = getEditorPath(pump.procedureId)
  const page = await openApp(organisation.members.expert, {
    path,
    devSettings: { isTagHidden: true }
  })
  const editor = new EditorPage(page)
  await editor.showPane('Place')
  await captureScreen(page, 'editor-finding-tag')
  await editor.chooseOption('Where to place', 'Saved map')
  await editor.selectStep(3)
  await editor.getField('Minimum').fill('1.2.3')
  await editor.getButton('Add a photo or video').scrollIntoViewIfNeeded()
  await captureScreen(page, 'editor-reading-invalid')
  await editor.getField('Minimum').fill('0,1')
  await editor.getButton('Add a photo or video').click()
  await captureScreen(page, 'editor-add-media')
  await editor.getButton('Take a photo').click()
  await expect(editor.getButton('Open photo')).toBeVisible()
  await editor.showPane('Place')
  await captureScreen(page, 'editor-saved-map')

  for (const action of ['Preview', 'Before you start', 'Rename']) {
    await editor.chooseMenuAction(action)
    await captureScreen(page, `editor-${action.toLowerCase().replaceAll(' ', '-')}`)
    await editor.getButton('Close').click()
  }
  await editor.getButton('More actions').click()
  await captureScreen(page, 'editor-menu')
  await editor.getButton(/^Archive/).click()
  await editor.showPane('Steps')
  await expect(editor.getButton('Restore')).toBeVisible()
  await captureScreen(page, 'editor-archived')
  await editor.getButton('Restore').click()
  await expect(editor.getButton('Restore')).toBeHidden()
  await dismissToast(page, 'Procedure restored')
  await editor.requestPublish()
  await captureScreen(page, 'editor-publish')
  await editor.getButton('Close').click()

  await page.context().setOffline(true)
  await captureScreen(page, 'editor-offline')
  await editor.requestPublish()
  await captureScreen(page, 'editor-publish-offline')
})

test('editor of an empty draft on unmapped equipment', async ({ organisation, pump, openApp }) => {
  const equipmentId = await addEquipment(organisation, { siteId: pump.siteId, tagCode: 'P-102' })
  const template = { title: 'Replace the seal', steps: [] }
  const path = getEditorPath(await addDraft(organisation, { equipmentId, template }))
  const page = await openApp(organisation.members.expert, { path })
  const editor = new EditorPage(page)
  await editor.showPane('Place')
  await captureScreen(page, 'editor-not-mapped')
  await editor.showPane('Steps')
  await captureScreen(page, 'editor-empty')
  await editor.getButton('Paste steps').click()
  await editor.getField('Your list').fill(PASTED_TEXT)
  await captureScreen(page, 'editor-paste')
  await editor.getButton('Check steps').click()
  await page.getByRole('checkbox', { name: 'Printed copies' }).click()
  await captureScreen(page, 'editor-paste-review')

  const otherPage = await openApp(organisation.members.secondExpert, { path })
  await expect(otherPage.getByText('This procedure has another author')).toBeVisible()
  await captureScreen(otherPage, 'editor-not-author')
})

test('editor with the longest text, copied anchors and no camera', async ({
  organisation,
  pump,
  openApp,
  defaultDevice
}) => {
  const steps = PUMP_SERVICE.steps.map((step) => ({
    ...step,
    title: LONGEST_TITLE,
    isAnchorConfirmed: false
  }))
  const template = { title: LONGEST_TITLE, steps }
  const procedureId = await addDraft(organisation, { equipmentId: pump.equipmentId, template })
  const page = await openApp(organisation.members.expert, {
    path: getEditorPath(procedureId),
    device: defaultDevice === 'phone' ? 'smallPhone' : 'portraitTablet',
    devSettings: { isCameraDenied: true }
  })
  const editor = new EditorPage(page)
  await editor.showPane('Steps')
  await captureScreen(page, 'editor-copied')
  await editor.showPane('Place')
  await expect(editor.getButton('Confirm pin')).toBeVisible()
  await captureScreen(page, 'editor-camera-denied')
  await editor.showPane('Write')
  await editor.titleField.fill(`${LONGEST_TITLE} and note the result`)
  await captureScreen(page, 'editor-title-too-long')
  await page.reload()
  await expect(page.getByText('Fix 1 step before you publish.')).toBeVisible()
  await captureScreen(page, 'editor-restored-text')
})
