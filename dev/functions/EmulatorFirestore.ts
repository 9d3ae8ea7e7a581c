import { Firestore, GrpcStatus, type Transaction } from 'firebase-admin/firestore'

const EMULATOR_ABORT_MESSAGE = 'Transaction is invalid or closed'

/**
 * The emulator reports a query that loses a lock conflict as INVALID_ARGUMENT, where Firestore
 * reports ABORTED. This client restores the status, so that the SDK retries the transaction.
 */
export class EmulatorFirestore extends Firestore {
  override runTransaction<Result>(
    update: (transaction: Transaction) => Promise<Result>,
    options?: Parameters<Firestore['runTransaction']>[1]
  ): Promise<Result> {
    return super.runTransaction(async (transaction) => {
      try {
        return await update(transaction)
      } catch (error) {
        const isAborted = String(error).includes(EMULATOR_ABORT_MESSAGE)
        throw isAborted
          ? Object.assign(new Error(String(error)), { code: GrpcStatus.ABORTED })
          : error
      }
    }, options)
  }
}
