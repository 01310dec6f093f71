import { getAnswerState, isFinalState, type Answer, type Message, type Outcome } from '@rigwright/domain';
import { useCallback, useMemo, useState } from 'react';

import { useIsOnline } from '../../context/ConnectivityContext';
import { useErrors } from '../../context/ErrorContext';
import { useSession } from '../../context/SessionContext';
import { createMessagesQuery, createOutcomesQuery } from '../../services/chat/chatQueries';
import { requestAnswerStop } from '../../services/chat/messageService';
import { useLastPassed } from '../common/useHasPassed';
import { useLiveQuery } from '../common/useLiveQuery';
import { usePagedLiveQuery, type PagedLiveQueryResult } from '../common/usePagedLiveQuery';
import { useStableCallback } from '../common/useStableCallback';

/** `data` is oldest first, and each answer's `state` already reflects a stop request or an expired lease. */
export interface Thread extends PagedLiveQueryResult<Message> {
  outcomesByAnswerId: Map<string, Outcome[]>;
  /** Stops the answer that is being written for this member; `null` if there is none. */
  stopAnswer: (() => void) | null;
}

const MESSAGE_PAGE_SIZE = 30;

function isUnfinishedAnswer(message: Message): message is Answer {
  return message.role === 'assistant' && !isFinalState(message.state);
}

function getAttemptKey({ id, attempt }: Answer): string {
  return `${id}/${attempt}`;
}

function useOutcomesByAnswerId(chatId: string): Map<string, Outcome[]> {
  const { scope } = useSession();
  const { data: outcomes } = useLiveQuery(useMemo(() => createOutcomesQuery(scope, chatId), [chatId, scope]));
  return useMemo(() => {
    const outcomesByAnswerId = new Map<string, Outcome[]>();
    for (const outcome of outcomes ?? []) {
      outcomesByAnswerId.set(outcome.messageId, [
        ...(outcomesByAnswerId.get(outcome.messageId) ?? []),
        outcome,
      ]);
    }
    return outcomesByAnswerId;
  }, [outcomes]);
}

export function useThread(chatId: string): Thread {
  const { scope, member } = useSession();
  const { showError } = useErrors();
  const isOnline = useIsOnline();
  const outcomesByAnswerId = useOutcomesByAnswerId(chatId);
  const result = usePagedLiveQuery(
    useCallback((messageLimit) => createMessagesQuery(scope, chatId, messageLimit), [chatId, scope]),
    MESSAGE_PAGE_SIZE,
  );
  const { data: newestFirst, isConfirmed } = result;

  // A cached lease proves nothing: the server may have renewed it or finished the answer.
  const leaseEnds =
    newestFirst?.filter(isUnfinishedAnswer).flatMap(({ leaseExpiresAt }) => leaseExpiresAt ?? []) ?? [];
  const checkedLeaseEnds = isOnline && isConfirmed ? leaseEnds : [];
  const lastPassedLeaseEnd = useLastPassed(checkedLeaseEnds);

  // Holds the card as it was at the tap, also while the request has not reached the server.
  const [stoppedAnswer, setStoppedAnswer] = useState<Answer | null>(null);

  const messages = useMemo(() => {
    function resolveState(message: Message): Message {
      if (!isUnfinishedAnswer(message)) return message;
      if (stoppedAnswer && getAttemptKey(stoppedAnswer) === getAttemptKey(message)) return stoppedAnswer;
      const state = getAnswerState(message, lastPassedLeaseEnd ?? 0);
      return state === message.state ? message : { ...message, state };
    }
    return newestFirst?.map(resolveState).reverse();
  }, [lastPassedLeaseEnd, newestFirst, stoppedAnswer]);

  const ownAnswer = messages?.filter(isUnfinishedAnswer).find(({ createdBy }) => createdBy === member.id);

  const stopAnswer = useStableCallback(() => {
    if (ownAnswer === undefined) return;
    setStoppedAnswer({ ...ownAnswer, state: 'stopped' });
    requestAnswerStop(scope, ownAnswer.id).catch((error: unknown) => {
      setStoppedAnswer(null);
      showError(error);
    });
  });

  return {
    ...result,
    data: messages,
    outcomesByAnswerId,
    stopAnswer: ownAnswer ? stopAnswer : null,
  };
}
