import { expect } from '@playwright/test'

import { findAccessibilityProblems } from '../support/findAccessibilityProblems'
import { test } from '../support/fixtures'
import { navigateInApp, waitUntilAppStarted, waitUntilRouteLoaded } from '../support/navigation'
import { getRoutePath, ROUTES_BY_ACCOUNT } from '../support/routes'
import { seedRouteData } from '../support/seedRouteData'

const VARIANTS = [
  { device: 'phone', colorScheme: 'light' },
  { device: 'tablet', colorScheme: 'dark' }
] as const

/** By route name, the button that opens a sheet: a picker, a menu, an option list and a form. */
const SHEET_BUTTON_NAMES = {
  'new-job': /^Procedure\b/,
  'equipment-detail': /^Tag P-101/,
  history: /^Period/,
  team: /^Invite/
}

async function checkRoute(page, route) {
  await waitUntilRouteLoaded(page, route)
  const problems = await findAccessibilityProblems(page)
  const name = SHEET_BUTTON_NAMES[route.name]
  if (!name) return problems

  await page.getByRole('button', { name }).first().click()
  const closeButton = page.getByRole('dialog').getByRole('button', { name: 'Close', exact: true })
  await closeButton.click({ trial: true })
  const sheetProblems = await findAccessibilityProblems(page)
  await closeButton.click()
  return [...problems, ...sheetProblems.map((problem) => `sheet: ${problem}`)]
}

for (const { device, colorScheme } of VARIANTS) {
  test(`accessibility: every route passes axe and has large touch targets on a ${device} in the ${colorScheme} theme`, async ({
    organisation,
    openApp
  }) => {
    test.slow()
    const { ids, accounts } = await seedRouteData(organisation)

    for (const routes of ROUTES_BY_ACCOUNT) {
      const page = await openApp(accounts[routes[0].accountName], { device })
      await page.emulateMedia({ colorScheme })
      await waitUntilAppStarted(page)
      for (const route of routes) {
        await test.step(route.name, async () => {
          await navigateInApp(page, getRoutePath(route, ids))
          const problems = await checkRoute(page, route)
          expect.soft(problems, route.name).toEqual([])
        })
      }
      // A camera screen would keep rendering while the next account is checked.
      await navigateInApp(page, '/')
    }
  })
}
