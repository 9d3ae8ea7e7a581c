import type { Page } from '@playwright/test'

import { DEV_SETTINGS_KEY, type DevSettings } from '@dev/menu/devSettings'

/** Reloads the app with `changes` applied to the device's dev settings. */
export async function restartApp(page: Page, changes: Partial<DevSettings>): Promise<void> {
  await page.evaluate(
    ({ key, state }) => {
      const settings = JSON.parse(localStorage.getItem(key))
      Object.assign(settings.state, state)
      localStorage.setItem(key, JSON.stringify(settings))
    },
    { key: DEV_SETTINGS_KEY, state: changes }
  )
  await page.reload()
}
