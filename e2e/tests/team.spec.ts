import { randomUUID } from 'node:crypto'

import { expect } from '@playwright/test'

import { TEST_PASSWORD } from '@dev/environment'

import { HomePage } from '../pages/HomePage'
import { SignInPage } from '../pages/SignInPage'
import { TeamPage } from '../pages/TeamPage'
import { test } from '../support/fixtures'

test('team: an invite gives its roles and leaves the pending list once used', async ({
  organisation,
  openApp
}) => {
  const email = `${randomUUID()}@example.com`
  const team = new TeamPage(await openApp(organisation.members.admin, { path: '/team' }))
  const signIn = new SignInPage(await openApp(null))
  const code = await team.createInvite(email)
  await team.pressButton('Close')
  await expect(team.getInvite(email)).toContainText(code)

  await signIn.signUp({ email, password: TEST_PASSWORD })
  await signIn.joinOrganisation({ displayName: 'Zoe Park', code })

  await expect(new HomePage(signIn.page).getTile('Job board')).toBeVisible()
  await expect(team.getInvite(email)).toBeHidden()
})
