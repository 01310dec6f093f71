import { Firestore } from 'firebase-admin/firestore';

const MAX_ATTEMPT_COUNT = 5;

/**
 * Makes `firestore` retry a transaction that the emulator closed under contention. The SDK retries the
 * production server's error for this, but it recognises that error by a message that the emulator lacks.
 */
export function retryClosedTransactions(firestore: Firestore): Firestore {
  const runTransaction = Firestore.prototype.runTransaction.bind(firestore);
  firestore.runTransaction = async (update, options) => {
    for (let attempt = 1; ; attempt++) {
      try {
        return await runTransaction(update, options);
      } catch (error) {
        const isClosed = String(error).includes('Transaction is invalid or closed');
        if (!isClosed || attempt === MAX_ATTEMPT_COUNT) throw error;
      }
    }
  };
  return firestore;
}
