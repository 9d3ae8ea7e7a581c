import type { Locator, Page } from '@playwright/test'

/** The dashboard's three levels: all sites, one site and one job. */
export class DashboardPage {
  constructor(readonly page: Page) {}

  getButton(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true })
  }

  getPanel(title: string): Locator {
    return this.page.getByRole('region', { name: title, exact: true })
  }

  getFigure(title: string): Locator {
    return this.page.getByRole('button', { name: new RegExp(`^${title} `) })
  }

  getSiteRow(name: string): Locator {
    return this.getPanel('Sites').getByRole('button', { name })
  }

  getJobRow(title: string): Locator {
    return this.getPanel('Jobs under way').getByRole('button', { name: title })
  }

  getMarker(order: number): Locator {
    return this.page.getByRole('button', { name: new RegExp(`^Pin ${order}(,|$)`) })
  }

  /** The coloured part of a marker. */
  getMarkerDisc(order: number): Locator {
    return this.getMarker(order).locator('> div')
  }

  /** A period, a ranking of steps or a mode of the viewer. */
  async selectOption(name: string): Promise<void> {
    await this.page.getByRole('radio', { name, exact: true }).click()
  }
}
