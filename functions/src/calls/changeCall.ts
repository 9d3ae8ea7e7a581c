import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore'

import { isCallOpen } from '@domain/calls/selectors'
import type { HelpCall } from '@domain/calls/types'
import type { ServerDependencies } from '@functions/common/dependencies'
import { requireDocument } from '@functions/common/documents'

import { getHelpCallsCollection, getSignalingCollection } from './references'

async function deleteSignalingMessages(firestore: Firestore, callId: string): Promise<void> {
  const references = await getSignalingCollection(firestore, callId).listDocuments()
  await Promise.all(references.map((reference) => reference.delete()))
}

export function writeCall(
  transaction: Transaction,
  reference: DocumentReference<HelpCall>,
  call: HelpCall
): HelpCall {
  const revisedCall = { ...call, revision: call.revision + 1 }
  transaction.set(reference, revisedCall)
  return revisedCall
}

/** Applies `getNextCall` in a transaction, and deletes the signaling messages of a closed call. */
export async function changeCall(
  { firestore, getNowMs }: ServerDependencies,
  { id, orgId }: Pick<HelpCall, 'id' | 'orgId'>,
  getNextCall: (call: HelpCall, nowMs: number, transaction: Transaction) => HelpCall
): Promise<HelpCall> {
  const reference = getHelpCallsCollection(firestore).doc(id)
  const call = await firestore.runTransaction(async (transaction) => {
    const storedCall = requireDocument(await transaction.get(reference), orgId)
    const nextCall = getNextCall(storedCall, getNowMs(), transaction)
    return nextCall === storedCall ? storedCall : writeCall(transaction, reference, nextCall)
  })
  if (!isCallOpen(call)) await deleteSignalingMessages(firestore, id)
  return call
}
