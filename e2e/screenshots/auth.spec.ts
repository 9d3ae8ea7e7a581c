import { randomBytes } from 'node:crypto'

import { expect } from '@playwright/test'

import { TEST_PASSWORD } from '@dev/environment'

import { HomePage } from '../pages/HomePage'
import { SignInPage } from '../pages/SignInPage'
import { captureScreen } from '../support/captureScreen'
import { VIEWPORTS } from '../support/devices'
import { test } from '../support/fixtures'

test('sign-in and password reset', async ({ openApp, defaultDevice }) => {
  const page = await openApp(null)
  const signIn = new SignInPage(page)
  await expect(signIn.getTitle()).toBeVisible()
  await captureScreen(page, 'sign-in-empty')

  await signIn.signIn({ email: 'zoe', password: '' })
  await captureScreen(page, 'sign-in-validation')

  await signIn.signIn({ email: 'zoe.park@example.com', password: 'incorrect' })
  await expect(page.getByText('Wrong e-mail or password.')).toBeVisible()
  await captureScreen(page, 'sign-in-refused')

  await signIn.pressButton('Forgot your password?')
  await captureScreen(page, 'reset-password-form')
  await signIn.pressButton('Send reset link')
  await expect(page.getByText('Check your e-mail')).toBeVisible()
  await captureScreen(page, 'reset-password-sent')

  await signIn.pressButton('Back to sign in')
  await signIn.pressButton('Create an account')
  await captureScreen(page, 'sign-up-form')

  await page.goto('/sign-in')
  await expect(signIn.getTitle()).toBeVisible()
  await page.context().setOffline(true)
  await page.setViewportSize(VIEWPORTS[defaultDevice === 'phone' ? 'smallPhone' : 'portraitTablet'])
  await captureScreen(page, 'sign-in-offline')
})

test('welcome and first run', async ({ openApp }) => {
  const page = await openApp(null)
  const signIn = new SignInPage(page)
  await signIn.signUp({
    email: `zoe@${randomBytes(3).toString('hex')}.example`,
    password: TEST_PASSWORD
  })
  await captureScreen(page, 'welcome-join')

  await signIn.joinOrganisation({ displayName: 'Zoe Park', code: '0000-0000' })
  await expect(page.getByRole('alert')).toBeVisible()
  await captureScreen(page, 'welcome-wrong-code')

  await page.getByRole('radio', { name: 'New organisation' }).click()
  await captureScreen(page, 'welcome-create')

  await signIn.startOrganisation({ displayName: 'Zoe Park', orgName: 'Park Pumps' })
  await captureScreen(page, 'home-first-run')
  await new HomePage(page).addOwnRoles()
  await captureScreen(page, 'home-roles-added')

  await page.getByRole('button', { name: 'Hide checklist' }).click()
  await expect(page.getByRole('status')).toBeHidden()
  await captureScreen(page, 'home-empty')
})

test('first sign-in on a device without a connection', async ({ organisation, openApp }) => {
  const page = await openApp(organisation.members.operator, { devSettings: { isOffline: true } })
  await expect(page.getByText('Opening your account')).toBeVisible()
  await captureScreen(page, 'welcome-offline', { isLoading: true })
})
