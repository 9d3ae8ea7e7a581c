import type { Page } from '@playwright/test'

import { VIEWPORTS } from './devices'

const SETTLE_TIME_MS = 400

function getDeviceName(page: Page): string {
  const { width, height } = page.viewportSize()
  return Object.keys(VIEWPORTS).find(
    (name) => VIEWPORTS[name].width === width && VIEWPORTS[name].height === height
  )
}

/** Writes `screenshots/<screenAndState>-<device>-<theme>.png` for both themes. */
export async function captureScreen(page: Page, screenAndState: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme })
    await page.waitForTimeout(SETTLE_TIME_MS)
    const path = `screenshots/${screenAndState}-${getDeviceName(page)}-${colorScheme}.png`
    await page.screenshot({ path })
  }
}
