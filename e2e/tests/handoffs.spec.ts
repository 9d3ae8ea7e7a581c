import { randomUUID } from 'node:crypto'

import { expect } from '@playwright/test'

import { FAKE_PUSH_KEY } from '@dev/fakes/fakePushReceiver'
import { addStartedJob, workOnJob } from '@dev/seed/builders/jobs'
import { sendMessageCallable } from '@domain/messages/callables'
import { getJobStateReference } from '@functions/jobs/references'
import { getNotificationsCollection, queryPushTokens } from '@functions/push/references'

import { InboxPage } from '../pages/InboxPage'
import { JobRunPage } from '../pages/JobRunPage'
import { test } from '../support/fixtures'

const devSettings = { isArUnsupported: true }

/** The operator holds every step and has finished the first. */
async function readStepField(organisation, jobId, field) {
  const state = await getJobStateReference(organisation.server.firestore, jobId).get()
  return state.data().steps.map((step) => step[field])
}

test('acceptance 07: after a hand-off only the receiver can complete the steps', async ({
  organisation,
  pump,
  openApp
}) => {
  const { operator, secondOperator } = organisation.members
  const jobId = await addStartedJob(organisation, pump)
  const sender = new InboxPage(await openApp(operator, { path: `/jobs/${jobId}/run`, devSettings }))
  const receiver = new InboxPage(await openApp(secondOperator, { devSettings }))

  await sender.offerSteps({ fromOrder: 2, toOrder: 3, teammateName: secondOperator.displayName })
  await receiver.getButton('Inbox, 1 new').click()
  await expect(receiver.getText(`Danger step done by ${operator.displayName}`)).toBeVisible()
  await receiver.acceptOffer()

  await expect(new JobRunPage(sender.page).completeButton).toBeDisabled()
  await expect(workOnJob(organisation, { jobId, worker: operator, toOrder: 3 })).rejects.toThrow(
    'not_holder'
  )

  const run = new JobRunPage(receiver.page)
  await run.startWork()
  await run.expectStep(2)
  await run.completeStep()
  await run.enterReading('0')
  await run.completeButton.click()
  await expect
    .poll(() => readStepField(organisation, jobId, 'doneBy'))
    .toEqual([operator.id, secondOperator.id, secondOperator.id, null, null, null])
})

test('hand-off: steps go onward and back among three people, with messages and unread counts', async ({
  organisation,
  pump,
  openApp
}) => {
  const { operator, secondOperator, expert } = organisation.members
  const jobId = await addStartedJob(organisation, pump)
  const first = new InboxPage(await openApp(operator, { path: `/jobs/${jobId}/run`, devSettings }))
  const second = new InboxPage(await openApp(secondOperator, { path: '/inbox', devSettings }))
  const third = new InboxPage(await openApp(expert, { devSettings }))

  await test.step('steps 2 to 4 go to the second person, who offers two of them onward', async () => {
    await first.offerSteps({
      fromOrder: 2,
      toOrder: 4,
      teammateName: secondOperator.displayName,
      note: 'My shift is over.'
    })
    await expect(second.getText('My shift is over.')).toBeVisible()
    await second.acceptOffer()
    await new JobRunPage(second.page).startWork()
    await second.offerSteps({ fromOrder: 3, toOrder: 4, teammateName: expert.displayName })
  })

  await test.step('messages count as unread until their thread is opened', async () => {
    await new JobRunPage(second.page).chooseMenuAction('Messages')
    await expect(second.getText('offered steps 3–4')).toBeVisible()
    await second.sendMessage('The gauge sticks.')
    await second.attachPhoto()
    await second.sendMessage('Can you check it?')
    await third.getButton('Inbox, 3 new').click()
    const unreadBadge = third.page.getByLabel('2 unread messages')
    await expect(unreadBadge).toBeVisible()
    await third.openThread('Quarterly pump service')
    await expect(third.getText('The gauge sticks.')).toBeVisible()
    await expect(third.getButton('Open photo')).toBeVisible()
    await expect(third.getText(`${secondOperator.displayName} accepted steps 2–4`)).toBeVisible()
    await third.sendMessage('On my way.')
    await expect(second.getText('On my way.').first()).toBeVisible()
    await third.getButton('Back').click()
    await expect(third.getText('You: On my way.')).toBeVisible()
    await expect(unreadBadge).toHaveCount(0)
  })

  await test.step('the third person hands step 4 back to the first', async () => {
    await third.acceptOffer()
    await new JobRunPage(third.page).startWork()
    await third.offerSteps({ fromOrder: 4, toOrder: 4, teammateName: operator.displayName })
    await first.getButton(/^Offer · 1\d min$/).click()
    await first.acceptOffer()
  })

  const expectedHolders = [operator, secondOperator, expert, operator, operator, operator]
  expect(await readStepField(organisation, jobId, 'holderId')).toEqual(
    expectedHolders.map(({ id }) => id)
  )
})

test('push: a banner and a tap at launch open the thread, and sign-out removes the token', async ({
  organisation,
  pump,
  openApp
}) => {
  const { operator, manager } = organisation.members
  const { firestore } = organisation.server
  const countTokens = async () => (await queryPushTokens(firestore, operator.id).get()).size
  const jobId = await addStartedJob(organisation, pump)
  const page = await openApp(operator)
  const inbox = new InboxPage(page)
  await expect(inbox.getText('Quarterly pump service').first()).toBeVisible()
  await expect.poll(countTokens).toBe(1)

  const message = { messageId: randomUUID(), jobId, text: 'The seal is here.' }
  await manager.callFunction(sendMessageCallable, {
    ...message,
    mediaKey: null,
    isForExperts: false
  })
  await expect(inbox.getText(`${manager.displayName}: ${message.text}`)).toBeVisible()
  await page.getByRole('button', { name: 'Open', exact: true }).click()
  await expect(page).toHaveURL(`/inbox/${jobId}`)

  const notification = await getNotificationsCollection(firestore).doc(operator.id).get()
  await page.evaluate(
    ([key, tappedPayload]) =>
      localStorage.setItem(key, JSON.stringify({ state: { tappedPayload } })),
    [FAKE_PUSH_KEY, notification.data().data]
  )
  await page.goto('/')
  await expect(page).toHaveURL(`/inbox/${jobId}`)

  await inbox.getButton('Back').click()
  await inbox.getButton('Settings').click()
  await inbox.getButton(/^Sign out/).click()
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click()
  await expect(inbox.getButton('Sign in')).toBeVisible()
  expect(await countTokens()).toBe(0)
})
