import {
  addDoc,
  type Firestore,
  onSnapshot,
  query,
  type Unsubscribe,
  where
} from 'firebase/firestore'
import Joi from 'joi'

import { getCollection } from '@/lib/query/documents'
import { createPeer } from '@domain/calls/peers'
import type { CallPeer, CallRole, SignalingMessage } from '@domain/calls/types'
import { parseInput } from '@domain/common/schemas'

import type { IceCandidate, SessionDescription } from './peerConnection'

export type Signal = { description: SessionDescription } | { candidate: IceCandidate }

export interface SignalBatch {
  /** Distinguishes the connections of a participant who leaves and joins again. */
  connectionId: string
  signals: Signal[]
}

export interface Signaling {
  sendBatch(toPeerId: string, batch: SignalBatch): void
  /** Passes on the messages that it has not seen before. */
  deliverMessages(messages: SignalingMessage[]): void
  startListening(): void
  stopListening(): void
}

interface SignalingOptions {
  roomName: string
  orgId: string
  userId: string
  role: CallRole
  /** Called once per batch, in the order in which each peer sent them. */
  onBatch(peer: CallPeer, batch: SignalBatch): void
}

const batchSchema = Joi.object<SignalBatch>({
  connectionId: Joi.string(),
  signals: Joi.array().items(
    Joi.object({ description: { type: Joi.valid('offer', 'answer'), sdp: Joi.string() } }),
    Joi.object({
      candidate: {
        candidate: Joi.string(),
        sdpMid: Joi.string().allow(null),
        sdpMLineIndex: Joi.number().allow(null)
      }
    })
  )
})

export function createSignaling(
  firestore: Firestore,
  { roomName, orgId, userId, role, onBatch }: SignalingOptions
): Signaling {
  const collection = getCollection<SignalingMessage>(
    firestore,
    `helpCalls/${roomName}/signalingMessages`
  )
  const sender = { orgId, fromId: userId, fromRole: role }
  const deliveredKeys = new Set<string>()
  // Starting from the time keeps the order when this device joins the same call again.
  let sequenceNumber = Date.now()
  let unsubscribe: Unsubscribe | undefined

  function deliverMessage(message: SignalingMessage): void {
    const { fromId, fromRole, payload } = message
    const key = `${fromId}/${message.sequenceNumber}`
    if (deliveredKeys.has(key)) return
    deliveredKeys.add(key)
    try {
      onBatch(createPeer(fromId, fromRole), parseInput(batchSchema, JSON.parse(payload)))
    } catch (error) {
      console.warn(`A signaling message from user ${fromId} was discarded`, error)
    }
  }

  function deliverMessages(messages: SignalingMessage[]): void {
    const sortedMessages = [...messages].sort(
      (first, second) => first.sequenceNumber - second.sequenceNumber
    )
    for (const message of sortedMessages) deliverMessage(message)
  }

  return {
    deliverMessages,
    sendBatch(toPeerId, batch) {
      sequenceNumber += 1
      const message = { ...sender, toPeerId, sequenceNumber, payload: JSON.stringify(batch) }
      // The SDK keeps the write while offline. The rules deny it once the call has ended.
      addDoc(collection, message).catch(console.warn)
    },
    startListening() {
      const ownMessages = query(collection, where('toPeerId', '==', createPeer(userId, role).id))
      unsubscribe = onSnapshot(ownMessages, {
        next: ({ docs }) => deliverMessages(docs.map((message) => message.data())),
        error: console.warn
      })
    },
    stopListening: () => unsubscribe?.()
  }
}
