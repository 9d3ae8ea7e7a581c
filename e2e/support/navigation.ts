import { expect, type Locator, type Page } from '@playwright/test'

import type { AppRoute } from './routes'

const LOAD_TIMEOUT_MS = 30_000

/** Ignores the screens lower in the stack, which stay in the DOM. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).first()
}

export function getLoadingIndicator(page: Page): Locator {
  return page.getByLabel('Loading', { exact: true }).filter({ visible: true }).first()
}

/** Opens `path` through the running app's router, without reloading the page. */
export async function navigateInApp(page: Page, path: string): Promise<void> {
  await page.evaluate(async (url) => {
    window.routerHandle.openPath(url)
    await new Promise(requestAnimationFrame)
    await new Promise(requestAnimationFrame)
  }, path)
}

export async function waitUntilAppStarted(page: Page): Promise<void> {
  await page.getByRole('button').first().waitFor()
}

export async function waitUntilRouteLoaded(page: Page, { loadedText }: AppRoute): Promise<void> {
  await getVisibleText(page, loadedText).waitFor()
  // A list with more pages keeps a skeleton below its last row.
  await expect(getLoadingIndicator(page)).not.toBeInViewport({ timeout: LOAD_TIMEOUT_MS })
}
