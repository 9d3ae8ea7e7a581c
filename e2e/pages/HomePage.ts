import { expect, type Page } from '@playwright/test'

import { DEV_SETTINGS_KEY } from '@dev/menu/devSettings'

export class HomePage {
  constructor(readonly page: Page) {}

  getGreeting() {
    return this.page.getByRole('heading', { name: /^Good (morning|afternoon|evening)$/ })
  }

  getTile(title: string) {
    return this.page
      .getByRole('button')
      .filter({ has: this.page.getByText(title, { exact: true }) })
  }

  async openTile(title: string) {
    await this.getTile(title).click()
  }

  async openSettings() {
    await this.page.getByRole('button', { name: 'Settings' }).click()
  }

  /** Restarts the app with every request to the backend failing. */
  async reloadOffline() {
    await this.page.evaluate((key) => {
      const settings = JSON.parse(localStorage.getItem(key))
      settings.state.isOffline = true
      localStorage.setItem(key, JSON.stringify(settings))
    }, DEV_SETTINGS_KEY)
    await this.page.reload()
  }

  /** Takes the expert and operator roles that the first-run checklist offers. */
  async addOwnRoles() {
    await this.page.getByRole('button', { name: 'Give me these roles' }).click()
    await expect(this.getTile('My jobs')).toBeVisible()
  }
}
