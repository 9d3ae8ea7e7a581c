import { expect } from '@playwright/test'

import { workOnJob } from '@dev/seed/builders/jobs'
import { RING_TIMEOUT_MS } from '@domain/calls/limits'
import { getUsersCollection } from '@functions/team/references'

import { HandsFreePage } from '../pages/HandsFreePage'
import { JobRunPage } from '../pages/JobRunPage'
import { PumpRoom } from '../pages/PumpRoom'
import { test } from '../support/callFixtures'
import { captureScreen } from '../support/captureScreen'
import { VIEWPORTS } from '../support/devices'

const CIRCLE_POINTS = Array.from({ length: 22 }, (_, index) => ({
  x: 0.55 + 0.14 * Math.cos(index / 3.1),
  y: 0.53 + 0.075 * Math.sin(index / 3.1)
}))

async function captureAtSize(page, name, device) {
  const viewport = page.viewportSize()
  await page.setViewportSize(VIEWPORTS[device])
  await captureScreen(page, name)
  await page.setViewportSize(viewport)
}

test.describe.configure({ timeout: 280_000 })

test('a call in AR', async ({ organisation, jobId, openCaller, openParticipant }) => {
  const { members } = organisation
  await workOnJob(organisation, { jobId, worker: members.operator, toOrder: 4 })
  const expert = await openParticipant(members.expert)
  const caller = await openCaller({ hasAr: true })

  await caller.requestExpert()
  await expert.getButton('Answer').waitFor()
  await captureScreen(expert.page, 'call-incoming')
  await captureScreen(caller.page, 'call-screen-capture')
  await expert.answerCall()
  await expert.page.getByText('Waiting for video').waitFor()
  await captureScreen(expert.page, 'call-expert-waiting')
  await caller.shareView()
  await new PumpRoom(caller.page).aimAtPart('casingBolts')
  await expert.expectReceiving('video')

  await expert.selectTool('Pin')
  await expert.frozenFrame.waitFor()
  await captureScreen(expert.page, 'call-expert-pin')
  await expert.frozenFrame.click({ position: { x: 90, y: 440 } })
  await expert.video.waitFor()
  await expert.drawStroke(CIRCLE_POINTS)
  await captureScreen(caller.page, 'call-operator-ar')
  await expert.page.getByText('Pin A placed').waitFor({ state: 'hidden' })
  await captureScreen(expert.page, 'call-expert-drawing')

  await expert.selectTool('Freeze')
  await expert.frozenFrame.waitFor()
  await expert.drawStroke(CIRCLE_POINTS, expert.frozenFrame)
  await caller.drawStroke(
    [0.2, 0.3, 0.4].map((x) => ({ x, y: 0.95 - x })),
    caller.frozenFrame
  )
  await captureScreen(caller.page, 'call-operator-frozen')
  await expert.getButton('Snapshot').click()
  await expert.page.getByText('Snapshot saved as evidence').waitFor()
  await captureScreen(expert.page, 'call-expert-frozen')
  if (await expert.getButton(/^Step 5/).isVisible()) await expert.getButton(/^Step 5/).click()
  await expect(expert.getButton('Open photo').locator('img')).toHaveCount(3)
  await captureScreen(expert.page, 'call-expert-evidence')

  await caller.endCall()
  await expert.callScreen.waitFor({ state: 'hidden' })
  await caller.page.goto(`/history/${jobId}`)
  await caller.page.getByRole('region', { name: 'Calls' }).scrollIntoViewIfNeeded()
  await captureScreen(caller.page, 'call-log')
})

test('a call without AR', async ({ organisation, defaultDevice, openCaller, openParticipant }) => {
  const { members, server } = organisation
  const otherDevice = defaultDevice === 'phone' ? 'smallPhone' : 'portraitTablet'
  for (const { id } of [members.operator, members.expert]) {
    const displayName = 'Maximiliana Wolkenstein-Rodenegg de la Fuente y Santamaría'
    await getUsersCollection(server.firestore).doc(id).update({ displayName })
  }
  const expert = await openParticipant(members.expert)
  const caller = await openCaller({ devSettings: { isCameraDenied: true } })

  await caller.requestExpert()
  await expert.getButton('Answer').waitFor()
  await captureAtSize(expert.page, 'call-incoming', otherDevice)
  await expert.answerCall()
  await expert.page.getByText('Audio only').waitFor()
  await captureAtSize(expert.page, 'call-expert-audio', otherDevice)
  await captureAtSize(caller.page, 'call-operator-audio', otherDevice)

  await caller.callerBar.getByRole('button', { name: 'Open settings' }).click()
  await expert.expectReceiving('video')
  await expert.page.getByRole('switch', { name: 'Mute' }).click()
  await expert.drawStroke(CIRCLE_POINTS)
  await captureScreen(caller.page, 'call-operator-camera')
  await captureScreen(expert.page, 'call-expert-camera')
  await captureAtSize(expert.page, 'call-expert-camera', otherDevice)
  await captureAtSize(caller.page, 'call-operator-camera', otherDevice)

  await expert.selectTool('Pin')
  const stepMarker = expert.page.getByRole('img', { name: /^Pin 2/ })
  const { x, y, width, height } = await stepMarker.boundingBox()
  await expert.page.mouse.click(x + width / 2 - 70, y + height / 2 + 64)
  await captureScreen(expert.page, 'call-expert-map')
  await captureScreen(caller.page, 'call-operator-map')
  await captureAtSize(expert.page, 'call-expert-map', otherDevice)
  if (defaultDevice !== 'phone') return

  await expert.selectTool('Draw')
  await caller.video.waitFor()
  await caller.getButton('Hide picture').click()
  await captureScreen(caller.page, 'call-operator-list')
  await new JobRunPage(caller.page).chooseMenuAction('Hands-free')
  await caller.page.setViewportSize(VIEWPORTS.headset)
  await new HandsFreePage(caller.page).getButton('End call').waitFor()
  await expert.expectReceiving('video')
  await expert.drawStroke(CIRCLE_POINTS)
  await captureScreen(caller.page, 'call-operator')
  await captureAtSize(caller.page, 'call-operator', 'smallHeadset')
})

test('a manager listens', async ({ organisation, jobId, openCaller, openParticipant }) => {
  const { members } = organisation
  const expert = await openParticipant(members.expert)
  const manager = await openParticipant(members.manager, { path: `/dashboard/jobs/${jobId}` })
  const caller = await openCaller({ device: 'phone' })
  await caller.requestExpert()
  await expert.answerCall()
  await manager.getButton('Join as viewer').click()
  await manager.expectReceiving('video')
  await captureScreen(manager.page, 'call-viewer')
  await captureScreen(expert.page, 'call-expert-watched')
})

test('both apps restart', async ({ organisation, openCaller, openParticipant, readCalls }) => {
  const expert = await openParticipant(organisation.members.expert)
  const caller = await openCaller()
  await caller.requestExpert()
  await expert.answerCall()
  await expert.expectReceiving('video')
  await expert.drawStroke(CIRCLE_POINTS)
  await expect.poll(readCalls).toMatchObject([{ annotations: [{ type: 'stroke' }] }])

  await expert.page.reload()
  await expert.rejoinCall()
  await expect(expert.strokes).toHaveCount(1)

  await caller.page.reload()
  await caller.getButton('Rejoin').waitFor()
  await captureScreen(caller.page, 'call-rejoin')
  await expert.page.getByText('Reconnecting').waitFor()
  await captureScreen(expert.page, 'call-expert-reconnecting')
  await caller.rejoinCall()
  await expert.expectReceiving('video')
  await caller.expectReceiving('audio')
  expect(await readCalls()).toMatchObject([{ status: 'active' }])
})

test('a headset restarts', async ({ defaultDevice, openCaller }) => {
  const device = defaultDevice === 'phone' ? 'smallHeadset' : 'headset'
  const caller = await openCaller({ device, devSettings: { headsetModel: 'vuzix' } })
  await new HandsFreePage(caller.page).sayText('get expert')
  await caller.page.getByText(/0:5[0-6]/).waitFor()

  await caller.page.goto('/')
  await caller.getButton('Rejoin').waitFor()
  await captureScreen(caller.page, 'call-rejoin')
})

test('a missed call', async ({ organisation, openCaller, openParticipant, readCalls }) => {
  const caller = await openCaller({ devSettings: { isMicrophoneDenied: true } })
  await caller.page.getByRole('img', { name: /^Photo .*of the equipment$/ }).waitFor()
  await caller.requestExpert()
  await caller.page.getByText('Calls need the microphone').waitFor()
  await captureScreen(caller.page, 'call-microphone')
  await caller.getButton('Open settings').click()
  await caller.requestExpert()
  await caller.video.waitFor()
  await captureScreen(caller.page, 'call-ringing')

  const [{ id: callId }] = await readCalls()
  organisation.clock.offsetMs = RING_TIMEOUT_MS
  await organisation.server.runFunction('timeOutHelpCall', { data: { callId } })
  await caller.getButton('Ask a question').waitFor()
  await captureScreen(caller.page, 'call-missed')
  await caller.getButton('Ask a question').click()
  await caller.getButton('Add a photo').click()
  await captureScreen(caller.page, 'call-question')

  const { page } = await openParticipant(organisation.members.expert, { path: '/inbox' })
  await page.getByRole('radio', { name: 'Missed calls' }).click()
  await page.getByText('called at step 2').waitFor()
  await captureScreen(page, 'inbox-missed-calls')
})
