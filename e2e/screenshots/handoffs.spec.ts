import { randomUUID } from 'node:crypto'
import { expect } from '@playwright/test'

import { FAKE_PUSH_KEY } from '@dev/fakes/fakePushReceiver'
import { addOffer } from '@dev/seed/builders/handoffs'
import { addJob, workOnJob } from '@dev/seed/builders/jobs'
import { NOTE_MAX_LENGTH } from '@domain/common/schemas'
import { declineHandoffCallable, withdrawHandoffCallable } from '@domain/handoffs/callables'
import { cancelJobCallable } from '@domain/jobs/callables'
import { sendMessageCallable } from '@domain/messages/callables'

import { InboxPage } from '../pages/InboxPage'
import { JobRunPage } from '../pages/JobRunPage'
import { captureScreen } from '../support/captureScreen'
import { test } from '../support/fixtures'

const LONGEST_TEXT = 'The lower casing bolt is seized and needs penetrating oil. '
  .repeat(40)
  .slice(0, NOTE_MAX_LENGTH)

function sendMessage(author, jobId, text) {
  const request = { messageId: randomUUID(), jobId, text, mediaKey: null, isForExperts: false }
  return author.callFunction(sendMessageCallable, request)
}

function offerSteps({ operator, secondOperator }, fields) {
  return addOffer(operator, { toId: secondOperator.id, toOrder: 6, ...fields })
}

function waitForBannerEnd(page) {
  return expect(page.getByText('Quarterly pump service · P-101')).toBeHidden()
}

test('Hand off sheet', async ({ organisation, pump, openApp }) => {
  const { operator, secondOperator, manager } = organisation.members
  const jobId = await addJob(organisation, {
    procedureId: pump.procedureId,
    assigneeId: operator.id
  })
  await workOnJob(organisation, { jobId, worker: operator, toOrder: 3 })
  await sendMessage(secondOperator, jobId, 'I can take over at two.')
  await openApp(secondOperator)
  const page = await openApp(operator, {
    path: `/jobs/${jobId}/run`,
    devSettings: { isArUnsupported: true }
  })
  const inbox = new InboxPage(page)

  await inbox.getButton('Hand off').click()
  await expect(inbox.getText('Online · no other job')).toBeVisible()
  await inbox.getButton('Offer steps 4–6').click()
  await captureScreen(page, 'hand-off-validation')
  await inbox.getButton('Search everyone').click()
  await expect(page.getByRole('radio', { name: 'Callum Reid' })).toBeVisible()
  await captureScreen(page, 'hand-off-teammates')
  await inbox.getButton('Close').click()
  await inbox.fillOffer({ fromOrder: 5, toOrder: 6, teammateName: secondOperator.displayName })
  await captureScreen(page, 'hand-off-form')
  await inbox.submitOffer()
  await captureScreen(page, 'hand-off-sent')
  await inbox.getButton(/^Offer · /).click()
  await expect(inbox.getButton('Withdraw')).toBeVisible()
  await captureScreen(page, 'hand-off-waiting')
  await inbox.getButton('Withdraw').click()
  await expect(inbox.getText('No open offer')).toBeVisible()
  await captureScreen(page, 'hand-off-withdrawn')
  await inbox.getButton('Close').click()
  await new JobRunPage(page).chooseMenuAction('Messages')
  await inbox.attachPhoto()
  await expect(inbox.getText(/^I can take over/)).toBeVisible()
  await captureScreen(page, 'thread-sheet')
  await inbox.getButton('Close').click()
  await page.context().setOffline(true)
  await expect(inbox.getButton('Hand off')).toBeDisabled()
  await captureScreen(page, 'hand-off-offline')
  await page.context().setOffline(false)
  await inbox.getButton('Hand off').click()
  await page
    .getByRole('textbox', { name: 'Add a note' })
    .fill('My padlock is still on the isolator.')
  await manager.callFunction(cancelJobCallable, { jobId, reason: 'The pump is being replaced.' })
  await expect(inbox.getButton('Use in a message')).toBeVisible()
  await waitForBannerEnd(page)
  await captureScreen(page, 'hand-off-cancelled')
})

test('inbox and thread', async ({ organisation, pump, openApp }) => {
  const { members } = organisation
  const { operator, secondOperator } = members
  const page = await openApp(secondOperator, { path: '/inbox' })
  const inbox = new InboxPage(page)
  await page.evaluate(
    (key) => localStorage.setItem(key, '{"state":{"permissionStatus":"undetermined"}}'),
    FAKE_PUSH_KEY
  )
  await page.reload()
  await expect(inbox.getText('You are up to date')).toBeVisible()
  await captureScreen(page, 'inbox-empty')
  await inbox.getButton('Turn on').click()

  const jobId = await addJob(organisation, {
    procedureId: pump.procedureId,
    assigneeId: operator.id
  })
  await workOnJob(organisation, { jobId, worker: operator, toOrder: 4 })
  const handoffId = await offerSteps(members, { jobId, fromOrder: 6 })
  await secondOperator.callFunction(declineHandoffCallable, { handoffId })
  await offerSteps(members, { jobId, fromOrder: 5 })
  await sendMessage(operator, jobId, 'Guard is off. The bolts are in the tray on the base plate.')
  await page.reload()
  await expect(inbox.getButton('Accept')).toBeVisible()
  await waitForBannerEnd(page)
  await captureScreen(page, 'inbox-loaded')
  await inbox.getButton('Decline').click()
  await captureScreen(page, 'inbox-decline')
  await inbox.getButton('Cancel').click()
  await page.getByRole('radio', { name: 'Past offers' }).click()
  await expect(inbox.getText(/^Declined$/)).toBeVisible()
  await captureScreen(page, 'inbox-past')

  await page.getByRole('radio', { name: 'Current' }).click()
  await inbox.openThread('Quarterly pump service')
  await expect(inbox.getText(/^Guard is off/)).toBeVisible()
  await inbox.sendMessage('Is the 19 mm socket still there?')
  await sendMessage(operator, jobId, 'Yes, on the trolley.')
  await expect(inbox.getText(/^Yes, on the trolley/)).toBeVisible()
  await expect(page.getByText('wants to hand steps to you')).toBeHidden()
  await captureScreen(page, 'thread-offer')
  await inbox.attachPhoto()
  await inbox.sendMessage('This one?')
  await captureScreen(page, 'thread-photo')
  await page.route('**/sendMessage', (route) => route.abort())
  await inbox.composer.fill('Thanks, I am on my way.')
  await inbox.getButton('Send').click()
  await expect(inbox.getText('Not sent.')).toBeVisible()
  await expect(inbox.composer).toHaveValue('Thanks, I am on my way.')
  await captureScreen(page, 'thread-error')
  await page.context().setOffline(true)
  await expect(inbox.getButton('Accept')).toBeDisabled()
  await captureScreen(page, 'thread-offline')
})

test('long thread on a small phone', async ({ organisation, pump, openApp }) => {
  const { members } = organisation
  const jobId = await addJob(organisation, {
    procedureId: pump.procedureId,
    assigneeId: members.operator.id
  })
  for (let index = 1; index <= 26; index++)
    await sendMessage(members.operator, jobId, `Bolt ${index} is out.`)
  await offerSteps(members, { jobId, fromOrder: 2, note: LONGEST_TEXT })
  await sendMessage(members.operator, jobId, LONGEST_TEXT)
  const page = await openApp(members.secondOperator, { path: '/inbox', device: 'smallPhone' })
  const inbox = new InboxPage(page)

  await expect(inbox.getButton('Accept')).toBeVisible()
  await waitForBannerEnd(page)
  await captureScreen(page, 'inbox-longest')
  await expect(inbox.getButton('Accept')).toBeInViewport({ ratio: 1 })
  await inbox.openThread('Quarterly pump service')
  await captureScreen(page, 'thread-longest')
  await expect(inbox.getButton('Accept')).toBeInViewport({ ratio: 1 })
  await expect(async () => {
    await inbox
      .getText(/^Bolt \d+ is out/)
      .last()
      .scrollIntoViewIfNeeded()
    await expect(inbox.getText('Bolt 1 is out.')).toBeVisible({ timeout: 500 })
  }).toPass({ timeout: 20_000 })
  await inbox.composer.fill(`${LONGEST_TEXT}!`)
  await captureScreen(page, 'thread-validation')
})

// A tablet lists offers without their buttons.
test(
  'inbox with a closed offer',
  { tag: '@phone-run' },
  async ({ organisation, pump, openApp }) => {
    const { members } = organisation
    const jobId = await addJob(organisation, {
      procedureId: pump.procedureId,
      assigneeId: members.operator.id
    })
    const handoffId = await offerSteps(members, { jobId, fromOrder: 5, toOrder: 5 })
    await offerSteps(members, { jobId, fromOrder: 6 })
    const inbox = new InboxPage(await openApp(members.secondOperator, { path: '/inbox' }))
    await expect(inbox.getButton('Accept')).toHaveCount(2)
    await captureScreen(inbox.page, 'inbox-two-offers')
    const expectedBox = await inbox.getButton('Accept').last().boundingBox()

    await members.operator.callFunction(withdrawHandoffCallable, { handoffId })

    await expect(inbox.getButton('No longer open')).toBeDisabled()
    await captureScreen(inbox.page, 'inbox-closed-offer')
    expect(await inbox.getButton('Accept').boundingBox()).toEqual(expectedBox)
  }
)
