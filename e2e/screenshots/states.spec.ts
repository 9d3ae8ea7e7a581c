import { expect } from '@playwright/test'

import { PORTS } from '@dev/environment'

import { HomePage } from '../pages/HomePage'
import { captureScreen } from '../support/captureScreen'
import { test } from '../support/fixtures'
import { getLoadingIndicator, getVisibleText, navigateInApp } from '../support/navigation'
import { restartApp } from '../support/restartApp'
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

/** The security rules deny a query for any other `orgId`. */
function denyQueries(page, orgId) {
  return page.route(isFirestoreUrl, (route) =>
    route.continue({ postData: route.request().postData()?.replaceAll(orgId, 'missing') })
  )
}

/** Restarts the app with a session but no cached data, so that every screen needs the server. */
async function restartWithoutCache(page, { userId, isOffline }) {
  await page.addInitScript((id) => {
    for (const key of Object.keys(localStorage)) if (key.includes(id)) localStorage.removeItem(key)
  }, userId)
  await restartApp(page, { isOffline })
}

const DATA_ROUTES = ROUTES.filter(({ hasServerData }) => hasServerData)

const STATES = [
  {
    name: 'loading',
    routes: DATA_ROUTES,
    interceptRequests: suspendRequests,
    getIndicator: getLoadingIndicator
  },
  {
    name: 'failed',
    routes: DATA_ROUTES.filter(({ path }) => !path.includes(':')),
    interceptRequests: denyQueries,
    getIndicator: (page) => getVisibleText(page, 'could not be loaded')
  },
  {
    name: 'not-found',
    routes: DATA_ROUTES.filter(({ path }) => path.includes(':')),
    getIndicator: (page) => getVisibleText(page, 'This could not be found')
  },
  {
    name: 'offline',
    routes: DATA_ROUTES,
    getIndicator: (page) => getVisibleText(page, 'Not available offline')
  }
]

/** About ten seconds of suspended requests turn the loading state into the offline state. */
const ROUTES_PER_DEVICE = 4

function getExitControl(page) {
  const name = /^(Back|Close|Home|Settings)$/
  return page.getByRole('button', { name }).or(page.getByRole('link', { name })).first()
}

for (const { name, routes, interceptRequests, getIndicator } of STATES) {
  for (let offset = 0; offset < routes.length; offset += ROUTES_PER_DEVICE) {
    const deviceRoutes = routes.slice(offset, offset + ROUTES_PER_DEVICE)

    test(`${name}: ${deviceRoutes.map((route) => route.name).join(', ')}`, async ({
      organisation,
      openApp
    }) => {
      const { admin } = organisation.members
      const page = await openApp(admin)
      const greeting = new HomePage(page).getGreeting()
      await expect(greeting).toBeVisible()
      await interceptRequests?.(page, organisation.id)
      await restartWithoutCache(page, { userId: admin.id, isOffline: name === 'offline' })
      await expect(greeting).toBeVisible()

      for (const route of deviceRoutes) {
        await navigateInApp(page, getRoutePath(route, MISSING_IDS))
        await expect.soft(getIndicator(page), route.name).toBeVisible()
        await expect.soft(getExitControl(page), route.name).toBeVisible()
        await captureScreen(page, `state-${name}-${route.name}`, { isLoading: name === 'loading' })
      }
    })
  }
}
