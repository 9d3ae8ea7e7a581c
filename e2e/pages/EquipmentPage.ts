import { expect, type Locator, type Page } from '@playwright/test'

/** The controls that the equipment screens and the procedure screens have in common. */
export class CatalogPage {
  constructor(readonly page: Page) {}

  getButton(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true })
  }

  getField(name: string): Locator {
    return this.page.getByRole('textbox', { name })
  }

  getHeading(name: string): Locator {
    return this.page.getByRole('heading', { name })
  }

  /** A card or a row that contains `text`. */
  getRow(text: string): Locator {
    return this.page.getByRole('button', { name: text })
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true })
  }

  async chooseOption(name: string): Promise<void> {
    await this.page.getByRole('radio', { name }).click()
  }

  async chooseMenuAction(name: string): Promise<void> {
    await this.getButton('More actions').click()
    await this.getRow(name).click()
  }

  async enterSearchText(text: string): Promise<void> {
    await this.page.getByRole('searchbox').fill(text)
  }

  async submitSheet(buttonName: string): Promise<void> {
    await this.getButton(buttonName).click()
    await expect(this.page.getByRole('dialog')).toBeHidden()
  }

  async goBack(): Promise<void> {
    await this.getButton('Back').click()
  }
}

export class EquipmentPage extends CatalogPage {
  async addSite({ name, location }: { name: string; location: string }): Promise<void> {
    await this.getButton('Add site').click()
    await this.getField('Site name').fill(name)
    await this.getField('Location').fill(location)
    await this.submitSheet('Save site')
  }

  /** Ends on the new equipment's detail. */
  async addEquipment({ name, tagCode }: { name: string; tagCode: string }): Promise<void> {
    await this.getButton('Add equipment').click()
    await this.getField('Name').fill(name)
    await this.getField('Tag code').fill(tagCode)
    await this.submitSheet('Save equipment')
  }

  /** The simulated scanner reports the code repeatedly, until another one is chosen. */
  async pointScannerAt(codeLabel: string): Promise<void> {
    await this.getRow(codeLabel).click()
  }
}
