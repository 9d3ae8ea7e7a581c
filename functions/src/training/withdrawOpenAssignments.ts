import type { Firestore } from 'firebase-admin/firestore'

import { getAssignmentsCollection } from './references'
import { deleteAssignment } from './writeAssignment'

/**
 * Withdraws what an inactive user can no longer pass, so that it does not lower training
 * completion. Passed assignments and runs are kept. It is safe to repeat.
 */
export async function withdrawOpenAssignments(firestore: Firestore, userId: string): Promise<void> {
  const query = getAssignmentsCollection(firestore)
    .where('userId', '==', userId)
    .where('status', '==', 'open')
  await firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(query)
    for (const snapshot of docs) deleteAssignment({ firestore, transaction }, snapshot.data())
  })
}
