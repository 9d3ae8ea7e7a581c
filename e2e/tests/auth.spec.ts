import { randomUUID } from 'node:crypto'

import { expect } from '@playwright/test'

import { TEST_PASSWORD } from '@dev/environment'

import { HomePage } from '../pages/HomePage'
import { SignInPage } from '../pages/SignInPage'
import { TeamPage } from '../pages/TeamPage'
import { test } from '../support/fixtures'
import { restartApp } from '../support/restartApp'

function createCredentials() {
  return { email: `${randomUUID()}@example.com`, password: TEST_PASSWORD }
}

test('auth: a new member joins by code and gets a tile when an admin sets a role', async ({
  organisation,
  openApp
}) => {
  const team = new TeamPage(await openApp(organisation.members.admin, { path: '/team' }))
  const page = await openApp(null)
  const signIn = new SignInPage(page)
  const home = new HomePage(page)
  const code = await team.readOrganisationCode()

  await signIn.signUp(createCredentials())
  await signIn.joinOrganisation({ displayName: 'Zoe Park', code: '0000-0000' })
  await expect(page.getByRole('alert')).toContainText("That code isn't valid")
  const unnormalizedCode = ` ${code.toLowerCase().replace('-', ' – ')} `
  await signIn.joinOrganisation({ displayName: 'Zoe Park', code: unnormalizedCode })
  await expect(page.getByText('Ask an admin for a role')).toBeVisible()
  await expect(home.getTile('Job board')).toBeHidden()

  await expect(team.getMember('Zoe Park')).toContainText('Needs a role')
  await team.addRole('Zoe Park', 'Operator')

  await expect(home.getTile('Job board')).toBeVisible()
  await expect(page.getByText('Ask an admin for a role')).toBeHidden()
})

test('auth: a member stays signed in after a restart without a connection', async ({
  organisation,
  openApp
}) => {
  const page = await openApp(null)
  const home = new HomePage(page)
  await new SignInPage(page).signIn(organisation.members.operator)
  await expect(home.getGreeting()).toBeVisible()

  await restartApp(page, { isOffline: true })

  await expect(page.getByText('Offline', { exact: true })).toBeVisible()
  await expect(home.getTile('My jobs')).toBeVisible()
})

test('auth: a link to Team shows an operator no members', async ({ organisation, openApp }) => {
  const page = await openApp(organisation.members.operator, { path: '/team' })

  await expect(page.getByText('Your role does not include this')).toBeVisible()
  await expect(page.getByText(organisation.members.admin.displayName)).toBeHidden()
})

test('auth: deactivation and reactivation take effect at once', async ({
  organisation,
  openApp
}) => {
  const { admin, operator } = organisation.members
  const team = new TeamPage(await openApp(admin, { path: '/team' }))
  const home = new HomePage(await openApp(operator))
  await expect(home.getTile('Job board')).toBeVisible()

  await team.deactivateMember(operator.displayName)
  await expect(home.page.getByText('Your account is deactivated')).toBeVisible()
  await expect(home.getTile('Job board')).toBeHidden()

  await team.pressButton('Reactivate')
  await expect(home.getTile('Job board')).toContainText('No open jobs')
})

test('auth: a deleted account can no longer sign in', async ({ openApp }) => {
  const page = await openApp(null)
  const signIn = new SignInPage(page)
  const credentials = createCredentials()
  await signIn.signUp(credentials)
  await signIn.startOrganisation({ displayName: 'Zoe Park', orgName: 'Park Pumps' })

  await new HomePage(page).openSettings()
  await page.getByRole('button', { name: 'Delete account' }).click()
  await page.getByRole('button', { name: 'Delete my account' }).click()
  await signIn.signIn(credentials)

  await expect(page.getByRole('alert')).toHaveText('Wrong e-mail or password.')
})
