import { readFile } from 'node:fs/promises'

import type { Locator, Page } from '@playwright/test'
import Papa from 'papaparse'

/** The history list and a job's record. */
export class JobHistoryPage {
  constructor(readonly page: Page) {}

  getButton(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true })
  }

  getJobButtons(title: string): Locator {
    return this.page.getByRole('button', { name: `${title}, ` })
  }

  getSection(name: string): Locator {
    return this.page.getByRole('region', { name, exact: true })
  }

  getStep(order: number): Locator {
    return this.getSection('Steps').getByRole('group', { name: new RegExp(`^${order}\\. `) })
  }

  async selectTab(name: 'Finished' | 'Under way' | 'Record' | 'Event log'): Promise<void> {
    await this.page.getByRole('radio', { name, exact: true }).click()
  }

  async setFilter(chipLabel: string, optionName: string): Promise<void> {
    await this.getButton(chipLabel).click()
    await this.page.getByRole('dialog').getByRole('radio', { name: optionName }).click()
  }

  async openJob(title: string): Promise<void> {
    await this.getJobButtons(title)
      .first()
      .click({ position: { x: 40, y: 40 } })
    await this.getSection('Steps').waitFor()
  }

  /** Returns the full-size image in the viewer. */
  async openPhoto(stepOrder: number): Promise<Locator> {
    await this.getStep(stepOrder).getByRole('button', { name: 'Open photo' }).first().click()
    return this.page.getByRole('dialog').getByRole('img', { name: 'Photo' })
  }

  /** Returns one object for each row, keyed by column heading. */
  async exportCsv(): Promise<Record<string, string>[]> {
    const download = this.page.waitForEvent('download')
    await this.getButton('Export as CSV').click()
    const csv = await readFile(await (await download).path(), 'utf8')
    return Papa.parse<Record<string, string>>(csv, { header: true }).data
  }

  /** Returns the tab in which the preview opens the report. */
  async shareReport(): Promise<Page> {
    const popup = this.page.waitForEvent('popup', { timeout: 60_000 })
    await this.getButton('Share report').click()
    const reportPage = await popup
    await reportPage.waitForLoadState()
    return reportPage
  }
}
