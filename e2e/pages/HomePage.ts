import { expect, type Page } from '@playwright/test'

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

  /** Takes the expert and operator roles that the first-run checklist offers. */
  async addOwnRoles() {
    await this.page.getByRole('button', { name: 'Give me these roles' }).click()
    await expect(this.getTile('My jobs')).toBeVisible()
  }
}
