import { expect } from '@playwright/test'

import { addEquipment, addSite } from '@dev/seed/builders/equipment'
import { reportTagMovedCallable } from '@domain/spatial/callables'

import { MappingPage, RealignPage } from '../pages/MappingPage'
import { PumpRoom } from '../pages/PumpRoom'
import { captureScreen } from '../support/captureScreen'
import { VIEWPORTS } from '../support/devices'
import { test } from '../support/fixtures'

test('mapping all round', async ({ organisation, openApp }) => {
  const equipmentId = await addEquipment(organisation, { siteId: await addSite(organisation) })
  const page = await openApp(organisation.members.expert, { path: `/equipment/${equipmentId}/map` })
  const mappingPage = new MappingPage(page)

  await expect(page.getByText('Aligned to P-101')).toBeVisible()
  await captureScreen(page, 'map-mode')
  await mappingPage.selectScanMode('All round')
  await captureScreen(page, 'map-centre')
  await mappingPage.tapCenter()
  await mappingPage.walkToCoverage(10)
  await captureScreen(page, 'map-scanning')
  await page.getByRole('button', { name: 'Close' }).click()
  await captureScreen(page, 'map-leave')
  await page.goto(`/equipment/${equipmentId}`)
  const continueButton = page.getByRole('button', { name: 'Continue scan' })
  await expect(continueButton).toBeVisible()
  await captureScreen(page, 'equipment-unfinished-scan')
  await continueButton.click()
  await expect(page.getByText('Aligned to P-101')).toBeVisible()
  await captureScreen(page, 'map-resume')
  await page.getByRole('button', { name: 'Yes, continue scan' }).click()
  await mappingPage.walkToCoverage(70)
  await captureScreen(page, 'map-enough')
  await mappingPage.saveMap()
})

test('mapping against a wall with a full disk', async ({ organisation, pump, openApp }) => {
  const page = await openApp(organisation.members.expert, {
    path: `/equipment/${pump.equipmentId}/map`,
    device: 'smallPhone',
    devSettings: { isDiskFull: true }
  })
  const mappingPage = new MappingPage(page)

  await mappingPage.selectScanMode('Against a wall')
  await page.getByRole('button', { name: 'Use the crosshair' }).click()
  await mappingPage.walkToCoverage(15)
  await expect(page.getByText('A photo was not saved')).toBeVisible()
  await captureScreen(page, 'map-disk-full')
  await page.getByRole('button', { name: 'Start again' }).click()
  await captureScreen(page, 'map-restart')
})

test('camera states', async ({ organisation, pump, openApp }) => {
  const states = [
    { name: 'camera-denied', text: 'Camera access is off', devSettings: { isCameraDenied: true } },
    { name: 'unsupported', text: 'This device has no AR', devSettings: { isArUnsupported: true } },
    { name: 'low-light', text: 'Too dark', devSettings: { isTrackingPoor: true } }
  ]
  const path = `/equipment/${pump.equipmentId}/map`

  for (const { name, text, devSettings } of states) {
    const page = await openApp(organisation.members.expert, { path, devSettings })
    await expect(page.getByText(text)).toBeVisible()
    if (name === 'low-light') await page.getByRole('button', { name: 'Start mapping' }).click()
    await captureScreen(page, `map-${name}`)
    await page.close()
  }
})

test('re-aligning a moved tag', async ({ organisation, pump: { equipmentId }, openApp }) => {
  const { expert } = organisation.members
  await expert.callFunction(reportTagMovedCallable, { equipmentId })
  const page = await openApp(expert, { path: `/equipment/${equipmentId}/map` })
  const realignPage = new RealignPage(page)

  await expect(page.getByRole('heading', { name: 'The tag was moved' })).toBeVisible()
  await captureScreen(page, 'map-tag-moved')
  await page.getByRole('button', { name: 'Re-align the tag' }).click()
  await realignPage.selectStepMarker(2)
  await realignPage.selectStepMarker(3)
  await captureScreen(page, 'realign-too-close')
  await realignPage.selectStepMarker(1)
  await captureScreen(page, 'realign-chosen')
  await realignPage.openCamera()
  await realignPage.measurePart('A', 'valve')
  await realignPage.measurePart('B', 'gauge')
  await captureScreen(page, 'realign-mismatch')
  await realignPage.measurePart('A', 'valve')
  await new PumpRoom(page).aimAtPart('isolator')
  await captureScreen(page, 'realign-measure')
  await realignPage.measurePart('B', 'isolator')
  await new PumpRoom(page).showOverview()
  await captureScreen(page, 'realign-review')
  await page.setViewportSize(VIEWPORTS.smallPhone)
  await captureScreen(page, 'realign-review')
})
