import { expect } from '@playwright/test'

import { addDraft } from '@dev/seed/builders/procedures'
import { PUMP_SERVICE } from '@dev/seed/procedures/pumpService'
import { calculateDistance } from '@domain/spatial/pose'
import { getProcedureVersionReference } from '@functions/procedures/references'

import { EditorPage, getEditorPath } from '../pages/EditorPage'
import { test } from '../support/fixtures'

async function openDraft({ organisation, pump, openApp }, steps, options = {}) {
  const template = { title: 'Replace the seal', steps }
  const procedureId = await addDraft(organisation, { equipmentId: pump.equipmentId, template })
  const path = getEditorPath(procedureId)
  const page = await openApp(organisation.members.expert, { path, ...options })

  async function readVersion(version) {
    const { firestore } = organisation.server
    return (await getProcedureVersionReference(firestore, procedureId, version).get()).data()
  }

  return { page, editor: new EditorPage(page), readVersion }
}

test('acceptance 02: a step without an anchor blocks publishing and is highlighted', async ({
  organisation,
  pump,
  openApp
}) => {
  const steps = [{ title: 'Drain the casing', part: null }]
  const { page, editor, readVersion } = await openDraft({ organisation, pump, openApp }, steps)

  await editor.requestPublish()

  await expect(page.getByRole('alert')).toHaveText('Place step 1 before you publish.')
  await expect(editor.getRow(1)).toHaveAccessibleName('Step 1: Drain the casing, needs fixing')
  expect(await readVersion(1)).toBeUndefined()
})

test('authoring: a 5-step procedure by keyboard on a tablet', async ({
  organisation,
  pump,
  openApp
}) => {
  const fixtures = { organisation, pump, openApp }
  const { page, editor, readVersion } = await openDraft(fixtures, [], { device: 'tablet' })
  const steps = PUMP_SERVICE.steps.slice(0, 5)
  await editor.alignToTag()

  await editor.getButton('Add step').press('Enter')
  for (const [index, { title, body, part }] of steps.entries()) {
    if (index > 0) {
      await editor.bodyField.press('Control+End')
      await page.keyboard.type('\n\n')
    }
    await expect(editor.titleField).toBeFocused()
    await page.keyboard.insertText(title)
    await page.keyboard.press('Enter')
    await page.keyboard.insertText(body)
    await editor.room.aimAtPart(part)
    await editor.getButton('Place here').press('Enter')
    await editor.expectPlaced()
  }
  await editor.getButton('Publish').press('Enter')
  await expect(editor.getButton('Publish version 1')).toBeEnabled()
  await editor.getButton('Publish version 1').press('Enter')

  await expect(page.getByText('version 1 is live')).toBeVisible()
  const keyframe = { mediaKey: expect.any(String) }
  const expectedSteps = steps.map(({ title, body }) => ({ title, body, keyframe }))
  expect((await readVersion(1)).steps).toMatchObject(expectedSteps)
})

test('authoring: pasted steps are reordered, placed on the saved map and nudged', async ({
  organisation,
  pump,
  openApp
}) => {
  const options = { device: 'tablet', devSettings: { isArUnsupported: true } }
  const { page, editor, readVersion } = await openDraft(
    { organisation, pump, openApp },
    [],
    options
  )

  await editor.getButton('Paste steps').click()
  await editor.getField('Your list').fill('1. Drain the casing\n2. Sign the permit\n3. Page 1 of 1')
  await editor.getButton('Check steps').click()
  await page.getByRole('checkbox', { name: 'Page 1 of 1' }).click()
  await editor.getButton('Add 2 steps').click()
  await editor.dragStep(2, 1)
  await expect(editor.getRow(1)).toContainText('Sign the permit')
  await editor.placeAtTag()
  await editor.selectStep(2)
  await page.getByRole('img', { name: /^Photo \d+ of/ }).click({ force: true })
  await editor.expectPlaced()
  await editor.getButton('Duplicate step').click()
  await editor.getButton('Nudge pin').click()
  await editor.getButton('Nudge left').click()
  await editor.publish()

  const [permitStep, placedStep, nudgedStep] = (await readVersion(1)).steps
  expect(permitStep).toMatchObject({ title: 'Sign the permit', anchor: { x: 0, y: 0, z: 0 } })
  expect(calculateDistance(placedStep.anchor, nudgedStep.anchor)).toBeCloseTo(0.01, 4)
})
