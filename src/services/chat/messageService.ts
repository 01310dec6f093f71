import { messageCollection, sendMessageContract, type SendMessageRequest } from '@rigwright/domain';
import { doc, updateDoc } from 'firebase/firestore';

import { callFunction } from '../common/callFunction';
import { createItemQuery, type CompanyScope } from '../common/liveQuery';
import { rejectAfterTimeout } from '../common/rejectAfterTimeout';

const DELIVERY_TIMEOUT_MS = 45_000;

/**
 * Resolves once the server has stored the question. The call itself lasts until the answer is written, and
 * its failure after this point says nothing about the answer.
 */
export async function deliverMessage(scope: CompanyScope, request: SendMessageRequest): Promise<void> {
  let unsubscribe: (() => void) | undefined;
  const delivery = new Promise<void>((resolve, reject) => {
    callFunction(scope.firebase, sendMessageContract, request).then(resolve, reject);
    unsubscribe = createItemQuery(scope, messageCollection, request.messageId).subscribe((question) => {
      if (question !== null) resolve();
    }, reject);
  });
  try {
    await rejectAfterTimeout(delivery, DELIVERY_TIMEOUT_MS, `the delivery of message ${request.messageId}`);
  } finally {
    unsubscribe?.();
  }
}

export function requestAnswerStop({ firebase }: CompanyScope, answerId: string): Promise<void> {
  return updateDoc(doc(firebase.firestore, messageCollection.name, answerId), { stopRequested: true });
}
