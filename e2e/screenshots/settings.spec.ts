import { expect } from '@playwright/test'

import { addJob, workOnJob } from '@dev/seed/builders/jobs'
import { setUserActiveCallable } from '@domain/team/callables'

import { HomePage } from '../pages/HomePage'
import { SignInPage } from '../pages/SignInPage'
import { captureScreen } from '../support/captureScreen'
import { dismissToast } from '../support/dismissToast'
import { test } from '../support/fixtures'
import { restartApp } from '../support/restartApp'

/** Stores an outbox entry that the app reads at its next start. */
async function storeUnsentEvent(page, actorId) {
  const entry = {
    id: 'event-1',
    sequenceNumber: 1,
    kind: 'jobEvent',
    streamId: 'job-1',
    title: 'P-101 · Quarterly pump service',
    payload: { id: 'event-1', type: 'jobPaused', actorId, seenRevision: 1, occurredAt: Date.now() },
    createdAt: Date.now()
  }
  await page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [`stepmark/${actorId}/outbox/${entry.id}`, JSON.stringify({ formatVersion: 1, value: entry })]
  )
}

async function captureSheet(page, buttonName, screenAndState) {
  await page.getByRole('button', { name: buttonName }).click()
  await captureScreen(page, screenAndState)
}

test('settings', async ({ organisation, pump, openApp }) => {
  const { expert } = organisation.members
  const jobId = await addJob(organisation, { procedureId: pump.procedureId, assigneeId: expert.id })
  await workOnJob(organisation, { jobId, worker: expert, toOrder: 1 })
  const page = await openApp(expert)
  const home = new HomePage(page)
  await expect(page.locator('img')).toBeVisible()
  await home.openSettings()
  await page.getByRole('switch', { name: 'Available for calls' }).click()
  await expect(page.getByText('Help calls do not ring for you')).toBeVisible()
  await page.getByRole('switch', { name: 'Read steps aloud' }).click()
  await captureScreen(page, 'settings-loaded')

  await captureSheet(page, 'Open-source licences', 'settings-licences')
  await page.getByRole('button', { name: 'Close' }).click()
  await captureSheet(page, 'Free up', 'settings-free-space')
  await page.getByRole('button', { name: 'Remove downloads' }).click()
  await dismissToast(page, 'Downloads removed')
  await captureSheet(page, 'Change name', 'settings-name')
  await page.getByRole('textbox').fill('Tomasz Aleksander Wolski-Featherstonehaugh')
  await page.getByRole('button', { name: 'Save' }).click()
  await expect(page.getByRole('dialog')).toBeHidden()

  await storeUnsentEvent(page, expert.id)
  await restartApp(page, { isOffline: true })
  await page.getByRole('button', { name: 'Delete account' }).scrollIntoViewIfNeeded()
  await captureScreen(page, 'settings-offline')
  await captureSheet(page, 'Delete account', 'settings-delete-blocked')
  await page.getByRole('button', { name: 'Close' }).click()
  await captureSheet(page, 'Sign out', 'settings-sign-out-unsent')
  await page.getByRole('button', { name: 'Sign out anyway' }).click()
  await expect(new SignInPage(page).getTitle()).toBeVisible()
})

test('deactivated account', async ({ organisation, openApp }) => {
  const { admin, operator } = organisation.members
  await admin.callFunction(setUserActiveCallable, { userId: operator.id, active: false })
  const page = await openApp(operator)
  await expect(page.getByText('All work on this device was sent')).toBeVisible()
  await captureScreen(page, 'deactivated-synced')

  await storeUnsentEvent(page, operator.id)
  await page.reload()
  await expect(page.getByText('1 item is not sent')).toBeVisible()
  await captureScreen(page, 'deactivated-unsent')
})
