import { expect, type Locator, type Page } from '@playwright/test'

import { readSeedManifest } from '@dev/seed/assets/seedAssets'
import { PUMP_SERVICE } from '@dev/seed/procedures/pumpService'
import { DOUBLE_TAP_INTERVAL_MS } from '@domain/training/attempt'
import { groupStepsByLocation } from '@domain/training/locations'

/** The training list, a run of `template`, and Team training. */
export class TrainingPage {
  constructor(
    readonly page: Page,
    readonly template = PUMP_SERVICE
  ) {}

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true })
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true })
  }

  getCard(): Locator {
    return this.page.getByRole('button', { name: this.template.title })
  }

  getMarker(stepOrder: number): Locator {
    const { parts } = readSeedManifest()
    const steps = this.template.steps.map(({ part }, index) => ({
      order: index + 1,
      anchor: parts[part].anchor
    }))
    const { id } = groupStepsByLocation(steps).find((location) =>
      location.steps.some(({ order }) => order === stepOrder)
    )
    return this.getButton(new RegExp(`^Pin at spot ${id}\\b`))
  }

  async tapSteps(stepOrders: number[]): Promise<void> {
    for (const stepOrder of stepOrders) {
      await this.getMarker(stepOrder).click()
      await this.page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS)
    }
  }

  /** Requires the Assign training sheet. */
  async fillAssignment(memberNames: string[]): Promise<void> {
    await this.getButton(/^Procedure: /).click()
    await this.page.getByRole('radio', { name: this.template.title }).first().click()
    await this.getButton(/^People: /).click()
    for (const name of memberNames) await this.page.getByRole('checkbox', { name }).click()
    await this.getButton('Done').click()
    await this.page.getByRole('radio', { name: 'In 1 week' }).click()
  }

  async submitAssignment(): Promise<void> {
    await this.getButton('Assign').click()
    await expect(this.page.getByRole('dialog')).toBeHidden()
  }

  getMatrixCell(memberName: string): Locator {
    return this.page.getByRole('button', { name: `${memberName}, ${this.template.title}` }).first()
  }
}
