import { expect } from '@playwright/test'

import { RING_TIMEOUT_MS } from '@domain/calls/limits'
import { calculateDistance } from '@domain/spatial/pose'
import { getSignalingCollection } from '@functions/calls/references'

import { HandsFreePage } from '../pages/HandsFreePage'
import { JobRunPage } from '../pages/JobRunPage'
import { PumpRoom } from '../pages/PumpRoom'
import { test } from '../support/callFixtures'

const STROKE_POINTS = [
  { x: 0.2, y: 0.3 },
  { x: 0.5, y: 0.35 },
  { x: 0.85, y: 0.6 }
]
const NETWORK_DROP_MS = 10_000

/** Returns a switch for all of the page's traffic. It affects only sockets that open after this. */
async function controlNetwork(page) {
  const session = await page.context().newCDPSession(page)
  await session.send('Network.enable')
  function setOffline(offline) {
    const conditions = { latency: 1, downloadThroughput: -1, uploadThroughput: -1 }
    return session.send('Network.emulateNetworkConditions', {
      ...conditions,
      offline,
      packetLoss: offline ? 100 : 0
    })
  }
  await setOffline(false)
  return setOffline
}

test('acceptance 08: the expert sees live video and draws, and the call is recorded as ended', async ({
  organisation,
  openCaller,
  openParticipant,
  readCalls
}) => {
  const { members, server } = organisation
  const expert = await openParticipant(members.expert, { device: 'tablet' })
  const caller = await openCaller({ hasAr: true, device: 'phone' })

  await caller.requestExpert()
  await caller.shareView()
  await expert.answerCall()
  await expert.expectReceiving('video')
  await caller.expectReceiving('audio')

  await expert.drawStroke(STROKE_POINTS)
  await expect(expert.strokes, 'the local stroke fades').toHaveCount(0)
  const expectedEnds = [STROKE_POINTS[0], STROKE_POINTS.at(-1)]
  for (const [index, { x, y }] of (await caller.getStrokeEnds()).entries()) {
    expect(Math.hypot(x - expectedEnds[index].x, y - expectedEnds[index].y)).toBeLessThan(0.01)
  }
  const cropRatio = await expert.video
    .locator('video')
    .evaluate(
      (video) => video.videoWidth / video.videoHeight / (video.clientWidth / video.clientHeight)
    )
  expect(Math.abs(cropRatio - 1), 'the expert draws on the whole frame').toBeLessThan(0.01)

  await expert.endCall()
  await expect(caller.callerBar).toBeHidden()
  await expect
    .poll(readCalls)
    .toMatchObject([
      { status: 'ended', expertId: members.expert.id, annotations: [{ type: 'stroke' }] }
    ])
  const signaling = getSignalingCollection(server.firestore, (await readCalls())[0].id)
  await expect.poll(async () => (await signaling.get()).size).toBe(0)
})

test('acceptance 09: an unanswered call is marked missed after 60 s', async ({
  organisation,
  openCaller,
  openParticipant,
  readCalls
}) => {
  const caller = await openCaller({ devSettings: { isCameraDenied: true } })

  await caller.requestExpert()
  await expect(caller.callerBar).toContainText('No expert is free right now')
  await expect(caller.page.getByText('No expert answered')).toBeVisible({
    timeout: RING_TIMEOUT_MS + 15_000
  })

  const [call] = await readCalls()
  expect(call.status).toBe('missed')
  expect(Date.now() - call.startedAt).toBeGreaterThanOrEqual(RING_TIMEOUT_MS)

  await test.step('the caller asks in writing, and an expert finds both in the inbox', async () => {
    await caller.getButton('Ask a question').click()
    await new JobRunPage(caller.page).submitText('The valve is stuck.', 'Post question')
    const { page } = await openParticipant(organisation.members.expert, { path: '/inbox' })
    await expect(page.getByRole('button', { name: 'The valve is stuck.' })).toBeVisible()
    await page.getByRole('radio', { name: 'Missed calls' }).click()
    await expect(page.getByText('called at step 2')).toBeVisible()
  })
})

test('call: one of two experts who answer at once gets the call', async ({
  organisation,
  openCaller,
  openParticipant,
  readCalls
}) => {
  const accounts = [organisation.members.expert, organisation.members.secondExpert]
  const experts = [await openParticipant(accounts[0]), await openParticipant(accounts[1])]
  const caller = await openCaller()
  const heldRoutes = []
  for (const { page } of experts)
    await page.route('**/answerHelpCall', (route) => heldRoutes.push(route))

  await caller.requestExpert()
  for (const expert of experts) await expert.getButton('Answer').click()
  await expect.poll(() => heldRoutes.length).toBe(2)
  await Promise.all(heldRoutes.map((route) => route.continue()))

  await expect.poll(readCalls).toMatchObject([{ status: 'active' }])
  const [{ expertId }] = await readCalls()
  const [winner, loser] = expertId === accounts[0].id ? experts : [...experts].reverse()
  await expect(loser.page.getByText('Answered by a colleague')).toBeVisible()
  await expect(loser.page.getByRole('dialog')).toBeHidden()
  await winner.expectReceiving('video')
})

test('call: a manager joins as a listener whom everyone sees', async ({
  organisation,
  jobId,
  openCaller,
  openParticipant
}) => {
  const { members } = organisation
  const expert = await openParticipant(members.expert)
  const manager = await openParticipant(members.manager, { path: `/dashboard/jobs/${jobId}` })
  const caller = await openCaller()
  await caller.requestExpert()
  await expert.answerCall()
  await expert.expectReceiving('video')

  await manager.getButton('Join as viewer').click()

  const listeningText = `${members.manager.displayName} listening`
  await expect(caller.callerBar).toContainText(listeningText)
  await expect(expert.callScreen).toContainText(listeningText)
  await manager.expectReceiving('video')
  await expect
    .poll(async () => (await manager.listStats('inbound-rtp')).map(({ kind }) => kind).sort())
    .toEqual(['audio', 'audio', 'video'])
  expect(await manager.listStats('outbound-rtp')).toEqual([])

  await manager.drawStroke(STROKE_POINTS)
  await expert.drawStroke(STROKE_POINTS)
  await expect(manager.strokes).toHaveCount(1)
  await expect(caller.strokes).toHaveCount(1)

  await manager.getButton('Leave').click()
  await expect(caller.callerBar).not.toContainText(listeningText)
  await expect
    .poll(() =>
      caller.page.evaluate(() =>
        window.peerConnections.map(({ connectionState }) => connectionState)
      )
    )
    .toEqual(['connected', 'closed'])
})

test('call: a pin stays on its part after the operator moves', async ({
  organisation,
  openCaller,
  openParticipant
}) => {
  const expert = await openParticipant(organisation.members.expert)
  const caller = await openCaller({ hasAr: true })
  const room = new PumpRoom(caller.page)
  await caller.requestExpert()
  await caller.shareView()
  await expert.answerCall()
  await room.aimAtPart('terminalBox')
  await expert.expectReceiving('video')
  const { x, y } = await room.getPartScreenPoint('terminalBox')
  const expectedPosition = await room.getRoomPosition({ x, y })

  await expert.selectTool('Pin')
  await expect(expert.frozenFrame).toBeVisible()
  await room.aimAtPart('gauge')
  await expert.frozenFrame.click()
  await room.showOverview(40)

  const position = await room.getMarkerRoomPosition('A')
  expect(calculateDistance(position, expectedPosition)).toBeLessThan(0.05)
})

test('call: it is audio only without camera access, and the operator keeps working', async ({
  organisation,
  openCaller,
  openParticipant
}) => {
  const expert = await openParticipant(organisation.members.expert)
  const caller = await openCaller({ devSettings: { isCameraDenied: true } })

  await caller.requestExpert()
  await expert.answerCall()

  await expect(expert.callScreen).toContainText('Audio only')
  await expert.expectReceiving('audio')
  await caller.expectReceiving('audio')
  expect(await expert.countReceived('video')).toBe(0)

  await new JobRunPage(caller.page).completeStep()
  await expect(expert.callScreen).toContainText('Step 3 · Check the pressure is zero')

  await caller.callerBar.getByRole('button', { name: 'Open settings' }).click()
  await expert.expectReceiving('video')
})

test('call: audio and video return after the network drops for 10 s', async ({
  organisation,
  openCaller,
  openParticipant,
  readCalls
}) => {
  const expert = await openParticipant(organisation.members.expert)
  const caller = await openCaller()
  const setOffline = await controlNetwork(caller.page)
  const getIceUsername = async () =>
    (await caller.listStats('transport'))[0].iceLocalUsernameFragment
  await caller.requestExpert()
  await expert.answerCall()
  await expert.expectReceiving('video')
  const initialIceUsername = await getIceUsername()

  await setOffline(true)
  await Promise.all([
    caller.page.waitForTimeout(NETWORK_DROP_MS),
    expect(caller.callerBar).toContainText('Reconnecting'),
    expect(expert.callScreen).toContainText('Reconnecting')
  ])
  await setOffline(false)

  await expect.poll(getIceUsername, 'ICE restarts').not.toBe(initialIceUsername)
  await expect(expert.callScreen).not.toContainText('Reconnecting')
  await expert.expectReceiving('video')
  await expert.expectReceiving('audio')
  await caller.expectReceiving('audio')
  expect(await readCalls()).toMatchObject([{ status: 'active' }])
})

test('call: a head-mounted caller rejoins by voice after a restart', async ({
  organisation,
  openCaller,
  openParticipant,
  readCalls
}) => {
  const expert = await openParticipant(organisation.members.expert)
  const caller = await openCaller({ device: 'headset', devSettings: { headsetModel: 'vuzix' } })
  const headset = new HandsFreePage(caller.page)
  await headset.sayText('get expert')
  await expert.answerCall()
  await expert.expectReceiving('video')
  await expert.drawStroke(STROKE_POINTS)
  await expect.poll(readCalls).toMatchObject([{ annotations: [{ type: 'stroke' }] }])

  await caller.page.goto('/')
  await expect(headset.getText('Your call is still open')).toBeVisible()
  await caller.trackConnections()
  await headset.sayText('rejoin')

  await caller.expectReceiving('audio')
  await expect(caller.video).toBeVisible()
})
