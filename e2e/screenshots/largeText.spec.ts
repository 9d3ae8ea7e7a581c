import { TeamPage } from '../pages/TeamPage'
import { captureScreen } from '../support/captureScreen'
import { VIEWPORTS } from '../support/devices'
import { emulateFontScale } from '../support/emulateFontScale'
import { test } from '../support/fixtures'
import { navigateInApp, waitUntilAppStarted, waitUntilRouteLoaded } from '../support/navigation'
import { getRoutePath, ROUTES_BY_ACCOUNT } from '../support/routes'
import { seedRouteData } from '../support/seedRouteData'

const FONT_SCALE = 2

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

test('large text: checklist, sheets and toast', async ({ organisation, openApp }) => {
  const { admin, operator } = organisation.members
  const page = await openApp(admin)
  const team = new TeamPage(page)
  await emulateFontScale(page, FONT_SCALE)
  await page.getByText('Get to your first job').waitFor()
  await captureScreen(page, 'large-text-checklist')

  await navigateInApp(page, '/team')
  await team.getMember(operator.displayName).click()
  await captureScreen(page, 'large-text-member')
  await team.pressButton('Deactivate')
  await captureScreen(page, 'large-text-confirmation')
  await team.pressButton('Cancel')
  await team.pressButton('Close')

  await team.createInvite('zoe.park@example.com')
  await page.getByRole('dialog').getByRole('button', { name: 'Copy' }).click()
  await captureScreen(page, 'large-text-toast')
  await team.pressButton('Close')
  await page.context().setOffline(true)
  await captureScreen(page, 'large-text-offline')
})
