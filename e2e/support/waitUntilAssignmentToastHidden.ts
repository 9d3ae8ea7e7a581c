import { expect, type Page } from '@playwright/test'

const TRIGGER_DELAY_MS = 3000

/** A trigger sends the notification of an assigned job, so it can arrive after the job itself. */
export async function waitUntilAssignmentToastHidden(page: Page): Promise<void> {
  await page.waitForTimeout(TRIGGER_DELAY_MS)
  await expect(page.getByText('assigned this job to you')).toHaveCount(0)
}
