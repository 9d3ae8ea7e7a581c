import { captureScreen } from '../support/captureScreen'
import { VIEWPORTS } from '../support/devices'
import { emulateFontScale } from '../support/emulateFontScale'
import { test } from '../support/fixtures'
import { navigateInApp, waitUntilAppStarted, waitUntilRouteLoaded } from '../support/navigation'
import { getRoutePath, ROUTES_BY_ACCOUNT } from '../support/routes'
import { seedRouteData } from '../support/seedRouteData'

const FONT_SCALE = 2

test.skip(({ defaultDevice }) => defaultDevice !== 'phone', 'These set their own viewports')

for (const routes of ROUTES_BY_ACCOUNT) {
  const { accountName } = routes[0]

  test(`large text: routes of ${accountName}`, async ({ organisation, openApp }) => {
    const { ids, accounts } = await seedRouteData(organisation)
    const page = await openApp(accounts[accountName])
    await emulateFontScale(page, FONT_SCALE)
    await waitUntilAppStarted(page)

    for (const route of routes) {
      await navigateInApp(page, getRoutePath(route, ids))
      for (const device of ['tallPhone', 'phone']) {
        await page.setViewportSize(VIEWPORTS[device])
        await waitUntilRouteLoaded(page, route)
        await captureScreen(page, `large-text-${route.name}`)
      }
    }
  })
}
