import { randomUUID } from 'node:crypto'

import { Timestamp } from 'firebase-admin/firestore'

import { answerHelpCallCallable, startHelpCallCallable } from '@domain/calls/callables'
import { setUpAssignedJob } from '@functions/__tests__/support/jobs'
import { createMember, readDocument, server } from '@functions/__tests__/support/members'

export async function addExpert(
  { orgId },
  { heartbeatAgeMs = 0, active = true, ...presence } = {}
) {
  const expert = await createMember({ orgId, roles: ['expert'], active })
  const lastSeenAt = Timestamp.fromMillis(Date.now() - heartbeatAgeMs)
  await server.firestore.doc(`presence/${expert.id}`).set({ orgId, lastSeenAt, ...presence })
  return expert
}

export function createStartRequest({ jobId }) {
  return { callId: randomUUID(), jobId, stepOrder: 2 }
}

export async function startCall(setup) {
  return (await setup.operator.callFunction(startHelpCallCallable, createStartRequest(setup))).call
}

export async function setUpRingingCall() {
  const setup = await setUpAssignedJob()
  const expert = await addExpert(setup)
  return { ...setup, expert, callId: (await startCall(setup)).id }
}

export async function setUpActiveCall() {
  const setup = await setUpRingingCall()
  await setup.expert.callFunction(answerHelpCallCallable, { callId: setup.callId })
  return setup
}

export function readCall({ callId }) {
  return readDocument(`helpCalls/${callId}`)
}
