import { randomUUID } from 'node:crypto'

import { offerHandoffCallable, type OfferHandoffRequest } from '@domain/handoffs/callables'

import type { SeedAccount } from './organisation'

type OfferFields = Omit<OfferHandoffRequest, 'handoffId' | 'note'> & { note?: string }

/** Resolves to the `handoffId` of the new offer. */
export async function addOffer(sender: SeedAccount, fields: OfferFields): Promise<string> {
  const handoffId = randomUUID()
  await sender.callFunction(offerHandoffCallable, { handoffId, note: '', ...fields })
  return handoffId
}
