import {
  chatCollection,
  createSearchTokens,
  getAssessedSeverity,
  getSearchableTexts,
  isFinalState,
  messageCollection,
  type Answer,
  type Message,
} from '@rigwright/domain';
import { error as logError } from 'firebase-functions/logger';

import { findCompanyDocument, getCollection } from '../../common/documents';
import { type MemberContext } from '../../common/memberContext';
import { addFaultCodes } from '../chatFields';

export const LEASE_DURATION_MS = 45_000;

type AttemptId = Pick<Answer, 'id' | 'chatId' | 'attempt'>;

/** Returns whether `message` exists, is unfinished and has not been retried since `attempt`. */
function isCurrentAttempt(message: Message | null | undefined, { attempt }: AttemptId): message is Answer {
  return message?.role === 'assistant' && message.attempt === attempt && !isFinalState(message.state);
}

function acceptsBatches(message: Message | null | undefined, attemptId: AttemptId): boolean {
  return isCurrentAttempt(message, attemptId) && !message.stopRequested;
}

/** Calls `onCancel` when the answer is stopped, retried or deleted. Returns the unsubscribe function. */
export function watchCancellation(
  { firestore }: MemberContext,
  attemptId: AttemptId,
  onCancel: () => void,
): () => void {
  return getCollection(firestore, messageCollection)
    .doc(attemptId.id)
    .onSnapshot(
      (snapshot) => {
        if (!acceptsBatches(snapshot.data(), attemptId)) onCancel();
      },
      // The next batch or lease renewal detects the cancellation instead.
      (error) => logError(`the listener on message ${attemptId.id} failed`, error),
    );
}

/** Stores `fields` and renews the lease. Returns `false`, and stores nothing, if the attempt is cancelled. */
export function writeBatch(
  context: MemberContext,
  attemptId: AttemptId,
  fields: Partial<Answer>,
): Promise<boolean> {
  const { firestore, getTime } = context;
  return firestore.runTransaction(async (transaction) => {
    const message = await findCompanyDocument(context, messageCollection, attemptId.id, transaction);
    if (!acceptsBatches(message, attemptId)) return false;
    transaction.update(getCollection(firestore, messageCollection).doc(attemptId.id), {
      ...fields,
      leaseExpiresAt: getTime() + LEASE_DURATION_MS,
    });
    return true;
  });
}

/**
 * Stores the final state and updates the chat. After a stop request, the answer keeps the text that it
 * had and `fields` is dropped, because the client froze the card at the tap.
 */
export function finishAnswer(
  context: MemberContext,
  attemptId: AttemptId,
  fields: Partial<Answer>,
): Promise<void> {
  const { firestore } = context;
  return firestore.runTransaction(async (transaction) => {
    const [message, chat] = await Promise.all([
      findCompanyDocument(context, messageCollection, attemptId.id, transaction),
      findCompanyDocument(context, chatCollection, attemptId.chatId, transaction),
    ]);
    if (chat === null || !isCurrentAttempt(message, attemptId)) return;

    const answer: Answer = message.stopRequested
      ? { ...message, state: 'stopped' }
      : { ...message, ...fields };
    transaction.set(getCollection(firestore, messageCollection).doc(answer.id), {
      ...answer,
      leaseExpiresAt: null,
      searchTokens: createSearchTokens(getSearchableTexts(answer)),
    });

    const isLastAnswer = answer.createdAt >= chat.updatedAt;
    const severity = getAssessedSeverity(answer);
    transaction.update(getCollection(firestore, chatCollection).doc(chat.id), {
      ...addFaultCodes(chat, answer.faultCodes),
      severity: isLastAnswer ? (severity ?? chat.severity) : (chat.severity ?? severity),
    });
  });
}
