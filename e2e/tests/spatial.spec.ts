import { expect } from '@playwright/test'

import { createPoint, createPose, ORIGIN } from '@domain/spatial/__tests__/support/fixtures'
import { reportTagMovedCallable, saveTagPoseCallable } from '@domain/spatial/callables'
import { calculateDistance } from '@domain/spatial/pose'
import { getEquipmentCollection } from '@functions/equipment/references'

import { RealignPage } from '../pages/MappingPage'
import { test } from '../support/fixtures'

test('an expert re-aligns a moved tag, which corrects its pose and clears the flag', async ({
  organisation,
  pump: { equipmentId },
  openApp
}) => {
  const { expert, operator } = organisation.members
  // The simulated tag is fixed at the origin, so the stored pose is where it was moved from.
  const tagPose = createPose(createPoint(0.3, 0.4, 0), { yawDeg: 25 })
  await expert.callFunction(saveTagPoseCallable, { equipmentId, tagPose })
  await operator.callFunction(reportTagMovedCallable, { equipmentId })
  const page = await openApp(expert, {
    path: `/equipment/${equipmentId}/map`,
    devSettings: { noiseSeed: 'realign' }
  })
  const realignPage = new RealignPage(page)

  await page.getByRole('button', { name: 'Re-align the tag' }).click()
  await realignPage.selectStepMarker(1)
  await realignPage.selectStepMarker(2)
  await realignPage.openCamera()
  await realignPage.measurePart('A', 'isolator')
  await realignPage.measurePart('B', 'valve')
  await page.getByRole('button', { name: 'Save', exact: true }).click()

  await expect(page.getByText('Aligned to P-101')).toBeVisible()
  const collection = getEquipmentCollection(organisation.server.firestore)
  const equipment = (await collection.doc(equipmentId).get()).data()
  expect(equipment.isTagMoved).toBe(false)
  expect(calculateDistance(equipment.tagPose.position, ORIGIN)).toBeLessThan(0.03)
})
