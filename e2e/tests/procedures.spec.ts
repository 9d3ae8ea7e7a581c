import { randomUUID } from 'node:crypto'

import { expect } from '@playwright/test'

import { TEST_PASSWORD } from '@dev/environment'
import { addEquipment, addSite } from '@dev/seed/builders/equipment'

import { EditorPage } from '../pages/EditorPage'
import { EquipmentPage } from '../pages/EquipmentPage'
import { HomePage } from '../pages/HomePage'
import { MappingPage } from '../pages/MappingPage'
import { ProceduresPage } from '../pages/ProceduresPage'
import { SignInPage } from '../pages/SignInPage'
import { test } from '../support/fixtures'
import { restartApp } from '../support/restartApp'

test('acceptance 01: a new organisation maps equipment and publishes a procedure as version 1', async ({
  openApp
}) => {
  test.slow()
  const page = await openApp(null)
  const signIn = new SignInPage(page)
  const home = new HomePage(page)
  const equipment = new EquipmentPage(page)
  const mapping = new MappingPage(page)
  const procedures = new ProceduresPage(page)
  const editor = new EditorPage(page)

  await signIn.signUp({ email: `${randomUUID()}@example.com`, password: TEST_PASSWORD })
  await signIn.startOrganisation({ displayName: 'Maya Lindqvist', orgName: 'Harbour Utilities' })
  await home.addOwnRoles()

  await home.openTile('Sites & equipment')
  await expect(equipment.getHeading('No sites yet')).toBeVisible()
  await equipment.addSite({ name: 'Harbour station', location: '51.92, 4.48' })
  await equipment.addEquipment({ name: 'Feed pump', tagCode: 'P-101' })

  await equipment.getButton('Map equipment').click()
  await mapping.mapToCoverage(70)
  await mapping.saveMap()
  await expect(equipment.getText('70% coverage')).toBeVisible()

  await procedures.createProcedure({ title: 'Isolate the pump' })
  await editor.addStep({ title: 'Lock out the motor', warning: 'Danger' })
  await editor.alignToTag()
  await editor.placeByTap('isolator')
  await editor.addStep({ title: 'Check that the motor has stopped' })
  await editor.placeByReticle('motor')
  await editor.addStep({ title: 'Sign the permit' })
  await editor.placeAtTag()
  await editor.publish()

  await procedures.goBack()
  await expect(procedures.getRow('Isolate the pump')).toContainText('Published · version 1')
})

test('authoring: a map and a draft made offline survive a reload and publish after reconnecting', async ({
  organisation,
  openApp
}) => {
  test.slow()
  await addEquipment(organisation, { siteId: await addSite(organisation) })
  const page = await openApp(organisation.members.expert, { path: '/equipment' })
  const equipment = new EquipmentPage(page)
  const mapping = new MappingPage(page)
  const procedures = new ProceduresPage(page)
  const editor = new EditorPage(page)
  await expect(equipment.getRow('P-101')).toContainText('Riverside plant')

  await restartApp(page, { isOffline: true })
  await equipment.getRow('P-101').click()
  await equipment.getButton('Map equipment').click()
  await mapping.mapToCoverage(60)
  await mapping.saveMap()
  await expect(equipment.getText('Only on this device so far')).toBeVisible()

  await procedures.createProcedure({ title: 'Isolate the pump' })
  await editor.addStep({ title: 'Lock out the motor', body: 'Fit your own padlock.' })
  await editor.alignToTag()
  await editor.placeByTap('isolator')
  await editor.addStep({ title: 'Sign the permit' })
  await editor.placeAtTag()
  await procedures.goBack()
  await expect(procedures.getRow('Isolate the pump')).toContainText('Waiting to sync')

  await page.goto('/procedures')
  await expect(procedures.getRow('Isolate the pump')).toContainText('2 steps')

  await restartApp(page, { isOffline: false })
  await procedures.getRow('Isolate the pump').click()
  await procedures.getButton('Edit').click()
  await editor.publish()

  const reader = new ProceduresPage(
    await openApp(organisation.members.operator, { path: '/procedures' })
  )
  await reader.getRow('Isolate the pump').click()
  await reader.getRow('Lock out the motor').click()
  await expect(reader.getText('Fit your own padlock.')).toBeVisible()
  await expect(reader.getRow('Sign the permit')).toBeVisible()
  await expect(reader.getRow('Pin 1')).toBeVisible()
})

test('a procedure duplicated onto other equipment is found by that tag code', async ({
  organisation,
  pump,
  openApp
}) => {
  await addEquipment(organisation, { siteId: pump.siteId, name: 'Booster', tagCode: 'B-210' })
  const page = await openApp(organisation.members.secondExpert, { path: '/procedures' })
  const procedures = new ProceduresPage(page)

  await procedures.getRow('Quarterly pump service').click()
  await procedures.chooseMenuAction('Duplicate')
  await procedures.chooseEquipment('B-210')
  await procedures.submitSheet('Create copy')
  await expect(new EditorPage(page).getButton('Publish')).toBeVisible()
  await procedures.goBack()
  await procedures.goBack()
  await procedures.enterSearchText('quarterly b210')

  await expect(procedures.getRow('Quarterly pump service')).toHaveText([/Booster B-210.*Draft/])
})
