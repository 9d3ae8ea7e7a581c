import { expect, type Locator, type Page } from '@playwright/test'

interface OfferOptions {
  fromOrder: number
  toOrder: number
  teammateName: string
  note?: string
}

/** The Hand off sheet, the inbox and a job's thread. */
export class InboxPage {
  readonly composer: Locator

  constructor(readonly page: Page) {
    this.composer = page.getByRole('textbox', { name: 'Message', exact: true })
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true })
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true })
  }

  /** Requires the Hand off sheet. */
  async fillOffer({ fromOrder, toOrder, teammateName, note = '' }: OfferOptions): Promise<void> {
    for (const order of [fromOrder, toOrder]) {
      await this.page.getByRole('checkbox', { name: `Step ${order}:` }).click()
    }
    await this.getButton('Search everyone').click()
    await this.page.getByRole('radio', { name: teammateName }).click()
    await this.page.getByRole('textbox', { name: 'Add a note' }).fill(note)
  }

  /** Requires Job run. */
  async offerSteps(options: OfferOptions): Promise<void> {
    await this.getButton('Hand off').click()
    await this.fillOffer(options)
    await this.submitOffer()
  }

  async submitOffer(): Promise<void> {
    await this.getButton(/^Offer steps? \d/).click()
    await expect(this.page.getByRole('dialog')).toBeHidden()
  }

  async acceptOffer(): Promise<void> {
    await this.getButton('Accept').click()
    await expect(this.getText(/^Steps? .+ yours$/)).toBeVisible()
  }

  async openThread(procedureTitle: string): Promise<void> {
    await this.page.getByRole('button', { name: procedureTitle }).first().click()
    await expect(this.composer).toBeVisible()
  }

  async attachPhoto(): Promise<void> {
    await this.getButton('Add a photo').click()
    await this.getButton('Take a photo').click()
    await expect(this.getText('Photo attached')).toBeVisible()
  }

  async sendMessage(text: string): Promise<void> {
    await this.composer.fill(text)
    await this.getButton('Send').click()
    await expect(this.composer).toHaveValue('')
    await expect(this.page.getByText(text, { exact: true })).toBeVisible()
  }
}
