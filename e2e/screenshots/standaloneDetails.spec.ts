import { expect } from '@playwright/test'

import { captureScreen } from '../support/captureScreen'
import { VIEWPORTS } from '../support/devices'
import { test } from '../support/fixtures'
import { getVisibleText } from '../support/navigation'
import { PROCEDURE_TITLE } from '../support/routes'

test('details without their list', async ({ organisation, pump, openApp }) => {
  const pathsByName = {
    equipment: `/equipment/${pump.equipmentId}`,
    procedure: `/procedures/${pump.procedureId}`,
    training: `/training/${pump.procedureId}`
  }
  const page = await openApp(organisation.members.expert)

  for (const [name, path] of Object.entries(pathsByName)) {
    await page.goto(path)
    await expect(getVisibleText(page, PROCEDURE_TITLE)).toBeVisible()
    for (const device of ['portraitTablet', 'tablet']) {
      await page.setViewportSize(VIEWPORTS[device])
      await captureScreen(page, `${name}-standalone`)
    }
  }
})
