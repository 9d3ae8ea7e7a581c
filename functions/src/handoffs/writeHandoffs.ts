import {
  createHandoff,
  createHandoffClosure,
  createHandoffStepLists,
  listClosedOffers
} from '@domain/handoffs/handoffDocument'
import type { JobChange } from '@domain/jobs/jobChange'
import { listAppliedEvents } from '@domain/jobs/jobLog'
import type { JobTransaction } from '@functions/jobs/jobTransaction'

import { getHandoffsCollection } from './references'

/** Keeps the `handoffs` documents consistent with the offers in the job state. */
export function writeHandoffs({ firestore, transaction }: JobTransaction, change: JobChange): void {
  const handoffs = getHandoffsCollection(firestore)
  const { after } = change
  const offerEvents = listAppliedEvents(change.entries).filter(
    (event) => event.type === 'handoffOffered'
  )
  for (const offer of after.state.offers) {
    const offerEvent = offerEvents.find((event) => event.offer.id === offer.id)
    if (offerEvent) transaction.create(handoffs.doc(offer.id), createHandoff(after, offerEvent))
    else transaction.update(handoffs.doc(offer.id), createHandoffStepLists(after, offer))
  }
  for (const { offer, outcome } of listClosedOffers(change)) {
    transaction.update(handoffs.doc(offer.id), createHandoffClosure(outcome, change.committedAt))
  }
}
