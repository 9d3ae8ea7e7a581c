import {
  type AnswerCallResponse,
  answerHelpCallCallable,
  type CallRequest
} from '@domain/calls/callables'
import { EXPERT_PEER } from '@domain/calls/peers'
import { answerCall } from '@domain/calls/transitions'
import type { HelpCall } from '@domain/calls/types'
import {
  authorizeMember,
  getCallerReference,
  type SignedInContext
} from '@functions/common/createCallable'
import { readDocumentPair, requireDocument } from '@functions/common/documents'

import { writeCall } from './changeCall'
import { createIceServers } from './iceServers'
import { getHelpCallsCollection, getSignalingCollection } from './references'

/** Reads the expert together with the call, which saves a round trip before the video starts. */
function storeAnswer(callId: string, context: SignedInContext): Promise<HelpCall> {
  const { firestore, getNowMs } = context
  const reference = getHelpCallsCollection(firestore).doc(callId)

  return firestore.runTransaction(async (transaction) => {
    const [userSnapshot, callSnapshot] = await readDocumentPair(
      transaction,
      getCallerReference(context),
      reference
    )
    const expert = authorizeMember(userSnapshot, answerHelpCallCallable)
    const storedCall = requireDocument(callSnapshot, expert.orgId)
    const call = answerCall(storedCall, expert, getNowMs())
    return call === storedCall ? call : writeCall(transaction, reference, call)
  })
}

/** Only the expert who wins gets the caller's messages. Any later one reaches their listener. */
export async function answerHelpCall(
  { callId }: CallRequest,
  context: SignedInContext
): Promise<AnswerCallResponse> {
  const { firestore, userId, getIceConfig, getNowMs } = context
  // Invalid settings must fail before the call changes.
  const iceServers = createIceServers(getIceConfig(), userId, getNowMs())
  const [call, messages] = await Promise.all([
    storeAnswer(callId, context),
    getSignalingCollection(firestore, callId).where('toPeerId', '==', EXPERT_PEER.id).get()
  ])
  return { call, iceServers, signalingMessages: messages.docs.map((message) => message.data()) }
}
