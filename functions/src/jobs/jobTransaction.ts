import type { Firestore, Transaction } from 'firebase-admin/firestore'

/** One attempt of the transaction that changes a job. */
export interface JobTransaction {
  firestore: Firestore
  transaction: Transaction
  /** The server time at which this attempt had locked the job. */
  nowMs: number
}
