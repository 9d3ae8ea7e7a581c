import { expect, type Page } from '@playwright/test'

import { VIEWPORTS } from './devices'

const SETTLE_TIME_MS = 400

/** Skeletons and spinners in both languages, and thumbnails that have no file yet. */
const PLACEHOLDER_SELECTOR =
  '[aria-label=Loading], [aria-label=Cargando], [aria-busy=true]:not([role=button])'

interface CaptureOptions {
  /** Set for a state that shows a placeholder on purpose. */
  isLoading?: boolean
}

function getDeviceName(page: Page): string {
  const { width, height } = page.viewportSize()
  return Object.keys(VIEWPORTS).find(
    (name) => VIEWPORTS[name].width === width && VIEWPORTS[name].height === height
  )
}

/** Counts the placeholders and incomplete images in the viewport, and decodes the other images. */
function countPendingElements(page: Page): Promise<number> {
  return page.evaluate(async (placeholderSelector) => {
    const elements = [...document.querySelectorAll(`img, ${placeholderSelector}`)].filter(
      (element) => {
        const { top, right, bottom, left } = element.getBoundingClientRect()
        return bottom > 0 && right > 0 && top < innerHeight && left < innerWidth
      }
    )
    const completeImages = elements
      .filter((element) => element instanceof HTMLImageElement)
      .filter((image) => image.complete)
    await Promise.allSettled(completeImages.map((image) => image.decode()))
    return elements.length - completeImages.length
  }, PLACEHOLDER_SELECTOR)
}

/** Writes `screenshots/<screenAndState>-<device>-<theme>.png` for both themes, once it has loaded. */
export async function captureScreen(
  page: Page,
  screenAndState: string,
  { isLoading = false }: CaptureOptions = {}
): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme })
    await page.waitForTimeout(SETTLE_TIME_MS)
    if (!isLoading) {
      const message = `${screenAndState} is still loading; pass isLoading if that is intended`
      await expect.poll(() => countPendingElements(page), { message }).toBe(0)
    }
    const path = `screenshots/${screenAndState}-${getDeviceName(page)}-${colorScheme}.png`
    await page.screenshot({ path })
  }
}
