import type { Page } from '@playwright/test'

import { JobDetailPage } from './JobDetailPage'
import { JobFormPage } from './JobFormPage'

export class JobBoardPage {
  constructor(readonly page: Page) {}

  getCards(title = '') {
    return this.page.getByRole('group').filter({ hasText: title })
  }

  getAcceptButton(title: string) {
    return this.page.getByRole('button', { name: `Accept ${title}` })
  }

  getSegment(label: string) {
    return this.page.getByRole('radio', { name: label, exact: true })
  }

  /** Resolves once Job run has opened. */
  async acceptJob(title: string) {
    await this.getAcceptButton(title).click()
    await this.page.waitForURL(/\/run$/)
  }

  async openJob(title: string) {
    await this.page
      .getByRole('button', { name: `${title}, ` })
      .click({ position: { x: 40, y: 40 } })
    return new JobDetailPage(this.page)
  }

  async openNewJobForm() {
    await this.page.getByRole('button', { name: 'New job', exact: true }).click()
    return new JobFormPage(this.page)
  }

  async searchJobs(text: string) {
    await this.page.getByRole('button', { name: 'Search', exact: true }).click()
    await this.page.getByRole('searchbox').fill(text)
  }

  async applyFilters({ site, choices = [] }: { site?: string; choices?: string[] }) {
    await this.page.getByRole('button', { name: 'Filters' }).click()
    if (site) {
      await this.page.getByRole('button', { name: /^Site:/ }).click()
      await this.page.getByRole('radio', { name: site }).click()
    }
    for (const name of choices) await this.page.getByRole('radio', { name, exact: true }).click()
    await this.page.getByRole('button', { name: 'Show jobs' }).click()
  }
}
