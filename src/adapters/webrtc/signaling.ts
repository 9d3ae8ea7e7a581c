import {
  addDoc,
  type Firestore,
  onSnapshot,
  query,
  type QuerySnapshot,
  type Unsubscribe,
  where
} from 'firebase/firestore'
import Joi from 'joi'

import { getCollection } from '@/lib/query/documents'
import type { CallPeer } from '@/services/callTransport'
import type { OutgoingSignalingMessage, SignalingMessage } from '@domain/calls/types'
import { parseInput } from '@domain/common/schemas'

import type { IceCandidate, SessionDescription } from './peerConnection'

export type Signal = { description: SessionDescription } | { candidate: IceCandidate }

export interface SignalBatch {
  /** Distinguishes the connections of a participant who leaves and joins again. */
  connectionId: string
  signals: Signal[]
}

export interface Signaling {
  createMessage(toId: string, batch: SignalBatch): OutgoingSignalingMessage
  sendMessage(message: OutgoingSignalingMessage): void
  /** The rules deny it until the user is a participant. */
  startListening(): void
  stopListening(): void
}

interface SignalingOptions {
  roomName: string
  orgId: string
  localPeer: CallPeer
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
  { roomName, orgId, localPeer, onBatch }: SignalingOptions
): Signaling {
  const messages = getCollection<SignalingMessage>(
    firestore,
    `helpCalls/${roomName}/signalingMessages`
  )
  const sender = { orgId, fromId: localPeer.userId, fromRole: localPeer.role }
  // Starting from the time keeps the order when this device joins the same call again.
  let sequenceNumber = Date.now()
  let unsubscribe: Unsubscribe | undefined

  function deliverMessage({ fromId, fromRole, payload }: SignalingMessage): void {
    try {
      onBatch({ userId: fromId, role: fromRole }, parseInput(batchSchema, JSON.parse(payload)))
    } catch (error) {
      console.warn(`A signaling message from user ${fromId} was discarded`, error)
    }
  }

  function deliverSnapshot(snapshot: QuerySnapshot<SignalingMessage>): void {
    snapshot
      .docChanges()
      .filter(({ type }) => type === 'added')
      .map(({ doc }) => doc.data())
      .sort((first, second) => first.sequenceNumber - second.sequenceNumber)
      .forEach(deliverMessage)
  }

  return {
    createMessage(toId, batch) {
      sequenceNumber += 1
      return { toId, sequenceNumber, payload: JSON.stringify(batch) }
    },
    sendMessage(message) {
      // The SDK keeps the write while offline. The rules deny it once the call has ended.
      addDoc(messages, { ...sender, ...message }).catch(console.warn)
    },
    startListening() {
      const ownMessages = query(messages, where('toId', '==', localPeer.userId))
      unsubscribe = onSnapshot(ownMessages, { next: deliverSnapshot, error: console.warn })
    },
    stopListening: () => unsubscribe?.()
  }
}
