import { randomBytes } from 'node:crypto'

import { type Page, test as baseTest, expect } from '@playwright/test'

import type { DevSettings } from '@dev/menu/devSettings'
import { addEquipment, addSite, mapEquipment } from '@dev/seed/builders/equipment'
import {
  createOrganisation,
  type SeedAccount,
  type SeedOrganisation
} from '@dev/seed/builders/organisation'
import { addPublishedProcedure } from '@dev/seed/builders/procedures'
import { PUMP_SERVICE } from '@dev/seed/procedures/pumpService'

import { type DeviceName, VIEWPORTS } from './devices'
import { createStorageState } from './storageState'
import { trackFirestoreChannels } from './trackFirestoreChannels'

/** The browser and the Firestore SDK log these for every refused or interrupted request. */
const NETWORK_ERROR_PATTERN = /Failed to load resource|Could not reach Cloud Firestore backend/

interface AppOptions {
  path?: string
  device?: DeviceName
  devSettings?: Partial<DevSettings>
  timezoneId?: string
}

interface Fixtures {
  defaultDevice: DeviceName
  /** A new organisation with one member for each test login, and no other data. */
  organisation: SeedOrganisation
  /** A site, a mapped pump and the published `PUMP_SERVICE` procedure. */
  pump: { siteId: string; equipmentId: string; procedureId: string }
  /** Opens the app on a separate device. Any console error on it fails the test. */
  openApp(account: SeedAccount | null, options?: AppOptions): Promise<Page>
}

export const test = baseTest.extend<Fixtures>({
  defaultDevice: ['phone', { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter
  organisation: async ({}, provide) => {
    await provide(await createOrganisation(`${randomBytes(3).toString('hex')}.example`))
  },

  pump: async ({ organisation }, provide) => {
    const siteId = await addSite(organisation)
    const equipmentId = await addEquipment(organisation, { siteId })
    await mapEquipment(organisation, equipmentId)
    const template = PUMP_SERVICE
    const procedureId = await addPublishedProcedure(organisation, { equipmentId, template })
    await provide({ siteId, equipmentId, procedureId })
  },

  openApp: async ({ browser, defaultDevice }, provide) => {
    const devices = []
    const errorMessages = []

    await provide(async (account, options = {}) => {
      const { path = '/', device = defaultDevice, devSettings, ...contextOptions } = options
      const context = await browser.newContext({
        viewport: VIEWPORTS[device],
        reducedMotion: 'reduce',
        storageState: await createStorageState(account, devSettings),
        ...contextOptions
      })
      devices.push({ context, removeListeners: trackFirestoreChannels(context) })
      const page = await context.newPage()
      page.on('pageerror', (error) => errorMessages.push(error.stack))
      page.on('console', (message) => {
        const isFailure = message.type() === 'error' && !NETWORK_ERROR_PATTERN.test(message.text())
        if (isFailure) errorMessages.push(message.text())
      })
      await page.goto(path)
      return page
    })

    for (const { context, removeListeners } of devices) {
      await context.close()
      await removeListeners()
    }
    expect([...new Set(errorMessages)]).toEqual([])
  }
})
