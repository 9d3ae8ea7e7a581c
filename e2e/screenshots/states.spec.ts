import { expect } from '@playwright/test'

import { PORTS } from '@dev/environment'

import { HomePage } from '../pages/HomePage'
import { captureScreen } from '../support/captureScreen'
import { test } from '../support/fixtures'
import { getLoadingIndicator, getVisibleText, navigateInApp } from '../support/navigation'
import { getRoutePath, ROUTES } from '../support/routes'

/** No state in this file receives a document, so none has to exist. */
const MISSING_IDS = {
  siteId: 'missing',
  equipmentId: 'missing',
  procedureId: 'missing',
  jobId: 'missing',
  doneJobId: 'missing'
}

function isFirestoreUrl(url) {
  return Number(url.port) === PORTS.firestore
}

function suspendRequests(page) {
  return page.route(isFirestoreUrl, () => undefined)
}

/** The security rules deny a query for any other `orgId`, and a read of a missing document. */
function denyQueries(page, orgId) {
  return page.route(isFirestoreUrl, (route) =>
    route.continue({ postData: route.request().postData()?.replaceAll(orgId, 'missing') })
  )
}

function disconnectNetwork(page) {
  return page.context().setOffline(true)
}

const STATES = [
  { name: 'loading', applyState: suspendRequests, getIndicator: getLoadingIndicator },
  {
    name: 'failed',
    applyState: denyQueries,
    getIndicator: (page) => getVisibleText(page, 'This could not be loaded')
  },
  {
    name: 'offline',
    applyState: disconnectNetwork,
    getIndicator: (page) => getVisibleText(page, 'Not available offline')
  }
]

/** Their data loads with the app, before a state applies. */
const PRELOADED_ROUTE_NAMES = ['home', 'my-jobs', 'training']
const CAPTURED_ROUTES = ROUTES.filter(
  ({ name, hasServerData }) => hasServerData && !PRELOADED_ROUTE_NAMES.includes(name)
)

/** About ten seconds of suspended requests turn the loading state into the offline state. */
const ROUTES_PER_DEVICE = 5

function getExitControl(page) {
  const name = /^(Back|Close|Home|Go to Home)$/
  return page.getByRole('button', { name }).or(page.getByRole('link', { name })).first()
}

for (const { name, applyState, getIndicator } of STATES) {
  for (let offset = 0; offset < CAPTURED_ROUTES.length; offset += ROUTES_PER_DEVICE) {
    const routes = CAPTURED_ROUTES.slice(offset, offset + ROUTES_PER_DEVICE)

    test(`${name}: ${routes.map((route) => route.name).join(', ')}`, async ({
      organisation,
      openApp
    }) => {
      const page = await openApp(organisation.members.admin)
      await expect(new HomePage(page).getGreeting()).toBeVisible()
      await applyState(page, organisation.id)

      for (const route of routes) {
        await navigateInApp(page, getRoutePath(route, MISSING_IDS))
        await expect.soft(getIndicator(page), route.name).toBeVisible()
        await expect.soft(getExitControl(page), route.name).toBeVisible()
        await captureScreen(page, `state-${name}-${route.name}`)
      }
    })
  }
}
