import { expect, type Locator, type Page } from '@playwright/test'

export class JobSummaryPage {
  readonly signOffButton: Locator
  readonly waitingNotice: Locator
  readonly signedOffNotice: Locator

  constructor(private readonly page: Page) {
    this.signOffButton = page.getByRole('button', { name: 'Sign off job' })
    this.waitingNotice = page.getByRole('status').filter({ hasText: 'Waiting to sync' })
    this.signedOffNotice = page.getByRole('status').filter({ hasText: 'Signed off' })
  }

  getStepRow(title: string): Locator {
    return this.page.getByRole('button', { name: title })
  }

  /** Resolves once the sign-off is stored on the device. */
  async signOff(): Promise<void> {
    await this.signOffButton.click()
    await expect(this.signedOffNotice.or(this.waitingNotice)).toBeVisible()
  }
}
