import { expect } from '@playwright/test'

import { test } from '../support/callFixtures'

test.beforeAll(() => {
  if (!process.env.TURN_URLS || !process.env.TURN_SECRET) {
    throw new Error('Set TURN_URLS and TURN_SECRET to a running TURN server; see docs/calls.md')
  }
})

test('call: audio, video and annotations pass through a TURN relay', async ({
  organisation,
  openCaller,
  openParticipant
}) => {
  const expert = await openParticipant(organisation.members.expert)
  const caller = await openCaller()
  for (const participant of [expert, caller]) await participant.requireRelay()

  await caller.requestExpert()
  await expert.answerCall()

  await expert.expectReceiving('video')
  await caller.expectReceiving('audio')
  await expert.drawStroke([{ x: 0.5, y: 0.5 }])
  await expect(caller.strokes).toHaveCount(1)
  for (const participant of [expert, caller]) {
    const candidates = await participant.listStats('local-candidate')
    expect(candidates).toContainEqual(expect.objectContaining({ candidateType: 'relay' }))
    expect(candidates.filter(({ relayProtocol }) => !relayProtocol)).toEqual([])
  }
})
