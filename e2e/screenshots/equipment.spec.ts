import { expect } from '@playwright/test'

import { addEquipment, addSite, mapEquipment } from '@dev/seed/builders/equipment'
import { addJob, workOnJob } from '@dev/seed/builders/jobs'

import { EquipmentPage } from '../pages/EquipmentPage'
import { captureScreen } from '../support/captureScreen'
import { test } from '../support/fixtures'

const LONGEST_NAME =
  'High-pressure boiler feed water pump with variable-speed drive, duty set, north'

test('equipment: first site and first equipment', async ({ organisation, openApp }) => {
  const page = await openApp(organisation.members.admin, {
    path: '/equipment',
    timezoneId: 'Europe/London'
  })
  const equipment = new EquipmentPage(page)
  await equipment.getHeading('No sites yet').waitFor()
  await captureScreen(page, 'equipment-no-sites')

  await equipment.getButton('Add site').click()
  await equipment.getField('Location').fill('120, 4')
  await equipment.getButton('Save site').click()
  await captureScreen(page, 'site-form-invalid')

  await equipment.getField('Site name').fill('Harbour station')
  await equipment.getRow('Time zone: London').click()
  await equipment.enterSearchText('central eu')
  await captureScreen(page, 'site-form-time-zone')
  await equipment.enterSearchText('rotterdam')
  await equipment.chooseOption('Amsterdam')
  await page.getByRole('group', { name: 'World map' }).click()
  await expect(equipment.getField('Location')).toHaveValue(/^1[23](\.\d)?, -?0(\.\d)?$/)
  await equipment.getField('Location').fill('51°55′N 4°29′E')
  await captureScreen(page, 'site-form-filled')
  await equipment.submitSheet('Save site')
  await equipment.getButton('Edit site').waitFor()
  await captureScreen(page, 'equipment-empty-site')

  await equipment.addEquipment({ name: 'Feed pump', tagCode: 'P-101' })
  await equipment.getText('No open jobs.').waitFor()
  await captureScreen(page, 'equipment-detail-not-mapped')

  await equipment.getRow('Tag P-101').click()
  await captureScreen(page, 'equipment-tag')
  const [printPage] = await Promise.all([
    page.waitForEvent('popup'),
    equipment.getButton('Print').click()
  ])
  await expect(printPage.getByText('Harbour station')).toBeVisible()
})

test('equipment: list and detail', async ({ organisation, pump, openApp }) => {
  const { procedureId } = pump
  const { admin, operator } = organisation.members
  const siteId = await addSite(organisation, {
    name: 'Bayou works',
    timeZone: 'America/Chicago',
    lat: 29.8,
    lng: -95.4
  })
  await addEquipment(organisation, { siteId, name: 'Transfer pump', tagCode: 'P-305' })
  await mapEquipment(
    organisation,
    await addEquipment(organisation, { siteId, name: 'Booster pump', tagCode: 'P-210' })
  )
  const jobId = await addJob(organisation, { procedureId, assigneeId: operator.id })
  await workOnJob(organisation, { jobId, worker: operator, isSignedOff: true })
  await addJob(organisation, { procedureId, priority: 'urgent', assigneeId: operator.id })
  for (const priority of ['high', 'normal', 'normal', 'low'] as const)
    await addJob(organisation, { procedureId, priority })
  const page = await openApp(admin, { path: '/equipment' })
  const equipment = new EquipmentPage(page)
  await expect(equipment.getRow('Booster pump').locator('img')).toBeVisible()
  await captureScreen(page, 'equipment-list')

  await equipment.getButton('Add equipment').click()
  await equipment.getRow('Site:').click()
  await equipment.chooseOption('Riverside plant')
  await equipment.getField('Name').fill('Standby pump')
  await equipment.getField('Tag code').fill('p-101')
  await equipment.getButton('Save equipment').click()
  await equipment.getText('already has the tag').waitFor()
  await captureScreen(page, 'equipment-form-invalid')
  await equipment.getButton('Close').click()
  await equipment.getButton('Discard').click()

  await equipment.enterSearchText('compressor')
  await equipment.getHeading('No matches').waitFor()
  await captureScreen(page, 'equipment-no-matches')
  await equipment.enterSearchText('')

  await equipment.getRow('Feed pump').click()
  await equipment.getButton('Show all').waitFor()
  await captureScreen(page, 'equipment-detail')
  await equipment.getRow('Done').scrollIntoViewIfNeeded()
  await captureScreen(page, 'equipment-detail-jobs')
  await equipment.getButton('Show all').click()
  await equipment.getRow('Low').waitFor()
  await captureScreen(page, 'equipment-all-jobs')
  await equipment.getButton('Close').click()

  await equipment.getButton('More actions').click()
  await captureScreen(page, 'equipment-menu')
  await equipment.getRow('Tag was moved').click()
  await captureScreen(page, 'equipment-tag-moved-confirm')
  await equipment.submitSheet('Report moved tag')
  await equipment.getText('The tag was moved').scrollIntoViewIfNeeded()
  await page.context().setOffline(true)
  await captureScreen(page, 'equipment-tag-moved-offline')
})

test('equipment: scan', async ({ organisation, openApp }) => {
  const { operator } = organisation.members
  const page = await openApp(operator, { path: '/scan' })
  const equipment = new EquipmentPage(page)
  await equipment.getRow('Web address').waitFor()
  await captureScreen(page, 'scan-searching')
  await equipment.pointScannerAt('Web address')
  await captureScreen(page, 'scan-not-a-tag')
  await page.context().setOffline(true)
  await equipment.pointScannerAt('Foreign tag')
  await equipment.getHeading('Not available offline').waitFor()
  await captureScreen(page, 'scan-offline')

  const deniedPage = await openApp(operator, {
    path: '/scan',
    devSettings: { isCameraDenied: true }
  })
  await deniedPage.getByText('Camera access is off').waitFor()
  await captureScreen(deniedPage, 'scan-camera-denied')
})

test('equipment: longest text for a manager', async ({ organisation, openApp }) => {
  const siteId = await addSite(organisation, { name: LONGEST_NAME })
  const tagCode = 'WW-NORTH-BOILER-FEED-PUMP-000101'
  await addEquipment(organisation, { siteId, name: LONGEST_NAME, model: LONGEST_NAME, tagCode })
  const page = await openApp(organisation.members.manager, {
    path: '/equipment',
    device: 'smallPhone'
  })
  const equipment = new EquipmentPage(page)
  await equipment.getRow(tagCode).waitFor()
  await expect(equipment.getButton('Add equipment')).toBeHidden()
  await captureScreen(page, 'equipment-list-long')
  await equipment.getRow(tagCode).click()
  await captureScreen(page, 'equipment-detail-long')
})
