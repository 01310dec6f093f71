import { isFinalState, type Message, type Outcome } from '@rigwright/domain';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSession } from '../../../context/SessionContext';
import { useMemberName } from '../../../hooks/account/useMembers';
import { type PendingQuestion } from '../../../hooks/chat/useMessageSender';
import { spacing } from '../../../theme';
import { Button, ListCell, ListSeparator, useContentPadding } from '../../common';
import { type AnswerActions } from './answerActions';
import { AnswerCard } from './AnswerCard';
import { QuestionBubble } from './QuestionBubble';
import { ThreadFooter } from './ThreadFooter';
import { useAnswerAnnouncement } from './useAnswerAnnouncement';
import { useThreadScroll } from './useThreadScroll';

interface MessageListProps {
  messages: Message[];
  outcomesByAnswerId: Map<string, Outcome[]>;
  pendingQuestion: PendingQuestion | null;
  actions: AnswerActions;
  /** `null` when the first message of the chat is loaded. */
  onLoadEarlier: (() => void) | null;
}

export function MessageList({
  messages,
  outcomesByAnswerId,
  pendingQuestion,
  actions,
  onLoadEarlier,
}: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const memberId = useSession().member.id;
  const getMemberName = useMemberName();
  const paddingHorizontal = useContentPadding();

  const lastMessage = messages.at(-1);
  const isStreaming = lastMessage !== undefined && !isFinalState(lastMessage.state);
  useAnswerAnnouncement(lastMessage);

  // A finished thread opens at its last question, where the severity and the cause are in view.
  const [initialScrollIndex] = useState(messages.length > 2 ? messages.length - 2 : undefined);
  const { listRef, isFarFromEnd, jumpToEnd, onScroll, followEnd } = useThreadScroll(
    pendingQuestion !== null,
    isStreaming ? messages.length - 1 : null,
  );
  const showPendingQuestion = useEffectEvent(jumpToEnd);
  const pendingId = pendingQuestion?.id;
  useEffect(() => {
    if (pendingId !== undefined) showPendingQuestion('answerTop');
  }, [pendingId]);

  const renderMessage = useCallback(
    ({ item }: ListRenderItemInfo<Message>) =>
      item.role === 'user' ? (
        <QuestionBubble
          text={item.text}
          attachments={item.attachments}
          caption={item.createdBy === memberId ? undefined : getMemberName(item.createdBy)}
        />
      ) : (
        <AnswerCard answer={item} outcomes={outcomesByAnswerId.get(item.id)} actions={actions} />
      ),
    [actions, getMemberName, memberId, outcomesByAnswerId],
  );

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        data={messages}
        keyExtractor={({ id }) => id}
        getItemType={({ role }) => role}
        renderItem={renderMessage}
        CellRendererComponent={ListCell}
        initialScrollIndex={initialScrollIndex}
        ItemSeparatorComponent={ListSeparator}
        ListHeaderComponent={
          onLoadEarlier && (
            <Button variant="text" label={t('chat.thread.showEarlier')} onPress={onLoadEarlier} />
          )
        }
        ListFooterComponent={
          <ThreadFooter
            hasMessages={messages.length > 0}
            isStreaming={isStreaming}
            pendingQuestion={pendingQuestion}
          />
        }
        onScroll={onScroll}
        onContentSizeChange={followEnd}
        onLayout={followEnd}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal, paddingTop: spacing.xs }}
      />
      {isFarFromEnd && (
        <Button
          compact
          icon="arrow-down"
          label={t('chat.thread.jumpToLatest')}
          onPress={() => jumpToEnd('end')}
          style={styles.jumpButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  jumpButton: { position: 'absolute', bottom: spacing.md, alignSelf: 'center' },
});
