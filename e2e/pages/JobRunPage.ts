import { expect, type Locator, type Page } from '@playwright/test'

import { PumpRoom } from './PumpRoom'

export class JobRunPage {
  readonly completeButton: Locator
  readonly skipButton: Locator

  constructor(private readonly page: Page) {
    this.completeButton = this.getButton('Complete step')
    this.skipButton = this.getButton('Skip')
  }

  getButton(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true })
  }

  /** Leaves "Before you start". */
  async startWork(): Promise<void> {
    await this.getButton('Start work').click()
  }

  async alignToTag(): Promise<void> {
    await new PumpRoom(this.page).lookAtTag()
    await expect(this.page.getByText(/^Aligned to /)).toBeVisible()
  }

  async chooseMenuAction(namePattern: string): Promise<void> {
    await this.getButton('More actions').click()
    await this.chooseSheetAction(namePattern)
  }

  /** A tablet always shows the list; there the saved map replaces the camera. */
  async switchToList(): Promise<void> {
    await this.chooseMenuAction('(Step list|Saved map)')
  }

  /** Requires the step list. */
  async goToStep(order: number): Promise<void> {
    await this.page.getByRole('button', { name: `Step ${order}:` }).click()
    await this.expectStep(order)
  }

  async expectStep(order: number): Promise<void> {
    await expect(this.page.getByText(new RegExp(`^Step ${order} of \\d+$`))).toBeVisible()
  }

  async chooseEvidence(name: 'Take a photo' | 'Record a video' | 'Write a note'): Promise<void> {
    await this.getButton('Add evidence').click()
    await this.chooseSheetAction(name)
  }

  /** Uses the AR camera if it is running, and the system camera otherwise. */
  async addPhoto(): Promise<void> {
    await expect(this.getButton('Add evidence')).toBeVisible()
    const photoCount = await this.getButton('Open photo').count()
    await this.chooseEvidence('Take a photo')
    await expect(this.page.getByRole('dialog')).toBeHidden()
    if (await this.getButton('Take photo').isVisible()) await this.getButton('Take photo').click()
    await expect(this.getButton('Open photo')).toHaveCount(photoCount + 1)
  }

  async addNote(text: string): Promise<void> {
    await this.chooseEvidence('Write a note')
    await this.submitText(text, 'Save note')
  }

  async enterReading(text: string): Promise<void> {
    await this.page.getByRole('button', { name: /^(Enter|Change) reading$/ }).click()
    await this.submitText(text, 'Save reading')
  }

  /** Resolves once the step is recorded as done. */
  async completeStep(): Promise<void> {
    const position = await this.page.getByText(/^Step \d+ of \d+$/).innerText()
    await this.completeButton.click()
    await expect(this.page.getByText(position, { exact: true })).toBeHidden()
  }

  async skipStep(reason: string): Promise<void> {
    await this.skipButton.click()
    await this.submitText(reason, 'Skip step')
    await expect(this.page.getByRole('dialog')).toBeHidden()
  }

  /** Fills and submits the open sheet. */
  async submitText(text: string, buttonName: string): Promise<void> {
    await this.page.getByRole('dialog').getByRole('textbox').fill(text)
    await this.getButton(buttonName).click()
  }

  private async chooseSheetAction(namePattern: string): Promise<void> {
    await this.page
      .getByRole('dialog')
      .getByRole('button', { name: new RegExp(`^${namePattern}`) })
      .click()
  }
}
