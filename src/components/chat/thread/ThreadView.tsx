import { type EarlierFix, type Message } from '@rigwright/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../../context/ConnectivityContext';
import { useSession } from '../../../context/SessionContext';
import { type MessageSender } from '../../../hooks/chat/useMessageSender';
import { type Thread } from '../../../hooks/chat/useThread';
import { spacing } from '../../../theme';
import { Button, ScreenContent } from '../../common';
import { type AnswerActions } from './answerActions';
import { EarlierFixesSheet } from './EarlierFixesSheet';
import { MessageList } from './MessageList';
import { OutcomeSheet, type OutcomeTarget } from './OutcomeSheet';

interface ThreadViewProps {
  thread: Thread;
  messages: Message[];
  sender: MessageSender;
}

/** The messages of a chat, with the sheets that their cards open. */
export function ThreadView({ thread, messages, sender }: ThreadViewProps): ReactElement {
  const { t } = useTranslation();
  const { member } = useSession();
  const isOnline = useIsOnline();
  const [outcomeTarget, setOutcomeTarget] = useState<OutcomeTarget | null>(null);
  const [earlierFixes, setEarlierFixes] = useState<EarlierFix[] | null>(null);
  const actions = useMemo<AnswerActions>(
    () => ({
      reportOutcome: (answer, worked) => setOutcomeTarget({ answerId: answer.id, worked }),
      showEarlierFixes: (answer) => setEarlierFixes(answer.earlierFixes),
    }),
    [],
  );

  const { outcomesByAnswerId } = thread;
  const targetOutcomes = outcomeTarget ? outcomesByAnswerId.get(outcomeTarget.answerId) : undefined;
  const lastMessage = messages.at(-1);
  const hasLastFixFailed =
    lastMessage && outcomesByAnswerId.get(lastMessage.id)?.every(({ worked }) => !worked);

  return (
    <>
      <MessageList
        messages={messages}
        outcomesByAnswerId={outcomesByAnswerId}
        pendingQuestion={sender.pendingQuestion}
        actions={actions}
        onLoadEarlier={thread.hasMore && isOnline ? thread.loadMore : null}
      />
      {hasLastFixFailed && sender.pendingQuestion === null && (
        <ScreenContent style={styles.nextCause}>
          <Button
            icon="arrow-forward"
            label={t('chat.outcome.askNext')}
            disabled={!isOnline}
            onPress={() =>
              sender.send({ text: t('chat.outcome.nextCauseQuestion', { lng: lastMessage.language }) })
            }
          />
        </ScreenContent>
      )}
      <OutcomeSheet
        target={outcomeTarget}
        ownOutcome={targetOutcomes?.find(({ memberId }) => memberId === member.id)}
        onClose={() => setOutcomeTarget(null)}
      />
      <EarlierFixesSheet fixes={earlierFixes} onClose={() => setEarlierFixes(null)} />
    </>
  );
}

const styles = StyleSheet.create({ nextCause: { paddingVertical: spacing.sm } });
