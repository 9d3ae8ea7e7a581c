import { randomUUID } from 'node:crypto'

import { expect } from '@playwright/test'

import { NAME_MAX_LENGTH } from '@domain/common/schemas'
import { createInviteCallable } from '@domain/team/callables'
import { INVITE_VALIDITY_MS } from '@domain/team/inviteCode'
import { getUsersCollection } from '@functions/team/references'

import { TeamPage } from '../pages/TeamPage'
import { captureScreen } from '../support/captureScreen'
import { VIEWPORTS } from '../support/devices'
import { test } from '../support/fixtures'

test('members', async ({ organisation, openApp, defaultDevice }) => {
  const { admin, trainee, secondOperator } = organisation.members
  const traineeDocument = getUsersCollection(organisation.server.firestore).doc(trainee.id)
  await traineeDocument.update({ isAwaitingRole: true })
  const page = await openApp(admin, { path: '/team' })
  const team = new TeamPage(page)
  const isPhone = defaultDevice === 'phone'
  await expect(team.getMember(trainee.displayName)).toBeVisible()
  await captureScreen(page, 'team-loaded')

  await team.getMember(trainee.displayName).click()
  await team.toggleRole('Operator')
  await captureScreen(page, 'team-member')
  await team.toggleRole('Operator')
  await team.pressButton('Deactivate')
  await captureScreen(page, 'team-deactivate')
  await team.pressButton('Cancel')
  if (isPhone) await team.pressButton('Close')

  await page.getByRole('searchbox').fill('nobody')
  await expect(page.getByText('No matches')).toBeVisible()
  await captureScreen(page, 'team-no-matches')
  await team.pressButton('Clear search')

  await team.deactivateMember(secondOperator.displayName)
  await captureScreen(page, 'team-member-deactivated')
  if (isPhone) await team.pressButton('Close')

  const displayName = ''.padEnd(NAME_MAX_LENGTH, 'Maximiliana Featherstonehaugh ')
  await traineeDocument.update({ displayName })
  await expect(team.getMember(displayName)).toBeVisible()
  await expect(page.getByText(`${secondOperator.displayName} is deactivated`)).toBeHidden()
  await page.setViewportSize(VIEWPORTS[isPhone ? 'smallPhone' : 'portraitTablet'])
  await captureScreen(page, 'team-long-text')
})

test('invites', async ({ organisation, openApp }) => {
  const { admin, operator } = organisation.members
  const page = await openApp(admin, { path: '/team' })
  const team = new TeamPage(page)
  await team.openTab('Invites')
  await expect(page.getByRole('button', { name: 'Replace' })).toBeVisible()
  await captureScreen(page, 'team-invites-empty')

  await team.pressButton('Replace')
  await captureScreen(page, 'team-replace-code')
  await team.pressButton('Replace code')

  await team.pressButton('Invite')
  await page.getByRole('textbox', { name: 'Work e-mail' }).fill(operator.email)
  await team.pressButton('Create invite')
  await expect(page.getByRole('alert')).toBeVisible()
  await expect(page.getByText('Code replaced')).toBeHidden()
  await captureScreen(page, 'team-invite-refused')
  await team.pressButton('Close')
  await team.pressButton('Discard')

  organisation.clock.offsetMs = -2 * INVITE_VALIDITY_MS
  await admin.callFunction(createInviteCallable, {
    inviteId: randomUUID(),
    email: 'sam.idowu@example.com',
    roles: ['expert', 'operator']
  })
  await team.createInvite('zoe.park@example.com')
  await captureScreen(page, 'team-invite-send')
  await team.pressButton('Close')
  await captureScreen(page, 'team-invites')

  await team.getInvite('zoe.park@example.com').getByRole('button', { name: 'Revoke' }).click()
  await captureScreen(page, 'team-revoke')
  await team.pressButton('Revoke invite')
  await expect(page.getByText('Invite revoked')).toBeVisible()

  await page.context().setOffline(true)
  await expect(page.getByText('Invite revoked')).toBeHidden()
  await captureScreen(page, 'team-offline')
})
