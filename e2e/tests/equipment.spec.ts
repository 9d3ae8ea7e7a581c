import { expect } from '@playwright/test'

import { EquipmentPage } from '../pages/EquipmentPage'
import { test } from '../support/fixtures'

test('equipment: a web address and a foreign tag each get one message, and scanning continues', async ({
  organisation,
  pump,
  openApp
}) => {
  const page = await openApp(organisation.members.trainee, { path: '/scan' })
  const equipment = new EquipmentPage(page)

  await equipment.pointScannerAt('Web address')
  await expect(equipment.getText('This is not an equipment tag')).toHaveCount(1)

  await equipment.pointScannerAt('Foreign tag')
  await expect(equipment.getText('This tag is not from your organisation')).toHaveCount(1)
  await expect(equipment.getText('This is not an equipment tag')).toHaveCount(0)

  await equipment.pointScannerAt('P-101')
  await expect(page).toHaveURL(`/equipment/${pump.equipmentId}`)
  await expect(equipment.getRow('Quarterly pump service')).toBeVisible()
  await expect(equipment.getText('Open jobs'), 'a trainee cannot read jobs').toHaveCount(0)
})
