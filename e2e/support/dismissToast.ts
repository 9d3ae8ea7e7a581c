import { expect, type Page } from '@playwright/test'

import { getVisibleText } from './navigation'

/** Waits for the toast with `message` and closes it, so that it is not in the next screenshot. */
export async function dismissToast(page: Page, message: string): Promise<void> {
  const toast = getVisibleText(page, message)
  await toast.click()
  await expect(toast).toBeHidden()
}
