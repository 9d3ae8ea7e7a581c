import type { Page } from '@playwright/test'

const JOB_DETAIL_URL_PATTERN = /\/jobs\/([\da-f-]{36})$/

export class JobFormPage {
  constructor(readonly page: Page) {}

  async chooseProcedure(title: string) {
    await this.page.getByRole('button', { name: /^Procedure:/ }).click()
    await this.page.getByRole('radio', { name: title }).click()
  }

  async choosePriority(priority: 'Low' | 'Normal' | 'High' | 'Urgent') {
    await this.page.getByRole('radio', { name: priority, exact: true }).click()
  }

  async setDue(day: 'Today' | 'Tomorrow' | 'In a week', time: string) {
    await this.page.getByRole('radio', { name: day, exact: true }).click()
    await this.page.getByRole('textbox', { name: 'Time' }).fill(time)
  }

  async enterNote(note: string) {
    await this.page.getByRole('textbox', { name: /^Note/ }).fill(note)
  }

  /** Returns the job's id once its detail has opened. */
  async createJob() {
    await this.page.getByRole('button', { name: 'Create job' }).click()
    await this.page.waitForURL(JOB_DETAIL_URL_PATTERN)
    return JOB_DETAIL_URL_PATTERN.exec(this.page.url())?.[1]
  }

  async saveChanges() {
    await this.page.getByRole('button', { name: 'Save changes' }).click()
    await this.page.getByRole('heading', { name: 'Edit job' }).waitFor({ state: 'hidden' })
  }
}
