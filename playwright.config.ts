import { defineConfig } from '@playwright/test'

import { PREVIEW_URL } from './dev/environment'
import { getLaunchOptions } from './dev/scripts/chromium'

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 150_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 20_000,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions()
  },
  projects: [
    { name: 'e2e', testDir: 'e2e/tests' },
    { name: 'relay', testDir: 'e2e/relay' },
    {
      name: 'screenshots-phone',
      testDir: 'e2e/screenshots',
      // A phone has one layout per detail screen.
      testIgnore: 'standaloneDetails.spec.ts',
      use: { defaultDevice: 'phone' }
    },
    {
      name: 'screenshots-tablet',
      testDir: 'e2e/screenshots',
      // These set their own viewports or have no tablet state, so the phone project captures them.
      testIgnore: ['largeText.spec.ts', 'spanish.spec.ts'],
      grepInvert: /@phone-run/,
      use: { defaultDevice: 'tablet' }
    }
  ]
})
