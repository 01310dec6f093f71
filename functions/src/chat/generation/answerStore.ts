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
import { type DocumentSnapshot } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';

import { findCompanyDocument, getCollection } from '../../common/documents';
import { type MemberContext } from '../../common/memberContext';
import { addFaultCodes } from '../chatFields';

export const LEASE_DURATION_MS = 45_000;

type AttemptId = Pick<Answer, 'id' | 'chatId' | 'attempt'>;

export interface AnswerWatch {
  attemptId: AttemptId;
  /** The latest version of the answer that the listener has delivered. */
  snapshot: DocumentSnapshot<Message> | null;
  unsubscribe: () => void;
}

function isSameAttempt(message: Message | null | undefined, { attempt }: AttemptId): message is Answer {
  return message?.role === 'assistant' && message.attempt === attempt;
}

/** Returns whether `message` exists, is unfinished and has not been retried since `attempt`. */
function isCurrentAttempt(message: Message | null | undefined, attemptId: AttemptId): message is Answer {
  return isSameAttempt(message, attemptId) && !isFinalState(message.state);
}

function acceptsBatches(message: Message | null | undefined, attemptId: AttemptId): boolean {
  return isCurrentAttempt(message, attemptId) && !message.stopRequested;
}

function getFinalFields(answer: Answer): Partial<Answer> {
  return { leaseExpiresAt: null, searchTokens: createSearchTokens(getSearchableTexts(answer)) };
}

/** Calls `onCancel` when the answer is stopped, retried or deleted. */
export function watchAnswer(
  { firestore }: MemberContext,
  attemptId: AttemptId,
  onCancel: () => void,
): AnswerWatch {
  const reference = getCollection(firestore, messageCollection).doc(attemptId.id);
  // The next batch or lease renewal detects the cancellation instead.
  const logFailure = (error: unknown): void => logError(`watching message ${attemptId.id} failed`, error);

  async function handleSnapshot(snapshot: DocumentSnapshot<Message>): Promise<void> {
    watch.snapshot = snapshot;
    // A snapshot without this attempt can predate the commit that stored it, so a read decides.
    const latestSnapshot = isSameAttempt(snapshot.data(), attemptId) ? snapshot : await reference.get();
    if (!acceptsBatches(latestSnapshot.data(), attemptId)) onCancel();
  }

  const watch: AnswerWatch = {
    attemptId,
    snapshot: null,
    unsubscribe: reference.onSnapshot(
      (snapshot) => void handleSnapshot(snapshot).catch(logFailure),
      logFailure,
    ),
  };
  return watch;
}

/**
 * Updates the answer in one round trip, provided that it has not changed since `snapshot`. Returns `false`
 * after any failure, and the caller then decides in a transaction.
 */
function updateIfUnchanged(snapshot: DocumentSnapshot<Message>, fields: Partial<Answer>): Promise<boolean> {
  return snapshot.ref.update(fields, { lastUpdateTime: snapshot.updateTime }).then(
    () => true,
    () => false,
  );
}

/** Stores `fields` and renews the lease. Returns `false`, and stores nothing, if the attempt is cancelled. */
export async function writeBatch(
  context: MemberContext,
  { attemptId, snapshot }: AnswerWatch,
  fields: Partial<Answer>,
): Promise<boolean> {
  const { firestore, getTime } = context;
  const batch = { ...fields, leaseExpiresAt: getTime() + LEASE_DURATION_MS };
  if (snapshot && acceptsBatches(snapshot.data(), attemptId) && (await updateIfUnchanged(snapshot, batch))) {
    return true;
  }
  return firestore.runTransaction(async (transaction) => {
    const message = await findCompanyDocument(context, messageCollection, attemptId.id, transaction);
    if (!acceptsBatches(message, attemptId)) return false;
    transaction.update(getCollection(firestore, messageCollection).doc(attemptId.id), batch);
    return true;
  });
}

/** Stores `stopped` if the listener has seen a stop request, without waiting for `finishAnswer`. */
export async function confirmStop({ attemptId, snapshot }: AnswerWatch): Promise<void> {
  const message = snapshot?.data();
  if (snapshot && isCurrentAttempt(message, attemptId) && message.stopRequested) {
    await updateIfUnchanged(snapshot, { ...getFinalFields(message), state: 'stopped' });
  }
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
    if (chat === null || !isSameAttempt(message, attemptId)) return;

    const answer: Answer = message.stopRequested
      ? { ...message, state: 'stopped' }
      : { ...message, ...fields };
    if (!isFinalState(message.state)) {
      transaction.set(getCollection(firestore, messageCollection).doc(answer.id), {
        ...answer,
        ...getFinalFields(answer),
      });
    }

    const isLastAnswer = answer.createdAt >= chat.updatedAt;
    const severity = getAssessedSeverity(answer);
    transaction.update(getCollection(firestore, chatCollection).doc(chat.id), {
      ...addFaultCodes(chat, answer.faultCodes),
      severity: isLastAnswer ? (severity ?? chat.severity) : (chat.severity ?? severity),
    });
  });
}
