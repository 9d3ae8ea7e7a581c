import { expect, type Page } from '@playwright/test'

import { JobFormPage } from './JobFormPage'

export class JobDetailPage {
  constructor(readonly page: Page) {}

  getOverview() {
    return this.page.getByRole('region', { name: 'Overview' })
  }

  getStep(title: string) {
    return this.page.getByRole('listitem').filter({ hasText: title })
  }

  async expectStatus(status: string) {
    await expect(this.getOverview().getByText(status, { exact: true })).toBeVisible()
  }

  async chooseManagerAction(name: string) {
    await this.page.getByRole('button', { name: 'More actions' }).click()
    await this.page.getByRole('dialog').getByRole('button', { name }).click()
  }

  async openEditForm() {
    await this.chooseManagerAction('Edit job')
    return new JobFormPage(this.page)
  }

  async reassignPendingSteps(name: string) {
    await this.chooseManagerAction('Reassign steps')
    await this.page.getByRole('button', { name: /^Give to:/ }).click()
    await this.page.getByRole('radio', { name }).click()
    await this.page.getByRole('button', { name: 'Reassign steps' }).click()
  }

  async reopenStep(title: string, reason: string) {
    await this.chooseManagerAction('Reopen a step')
    await this.page.getByRole('button', { name: title }).click()
    await this.submitReason(reason, 'Reopen step')
  }

  async submitReason(reason: string, buttonName: string) {
    await this.page.getByRole('textbox', { name: 'Reason' }).fill(reason)
    await this.page.getByRole('button', { name: buttonName }).click()
  }
}
