import { randomUUID } from 'expo-crypto';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChatHeader } from '../../components/chat/ChatHeader';
import { ChatIntro } from '../../components/chat/ChatIntro';
import { Composer } from '../../components/chat/composer/Composer';
import { ThreadSkeleton } from '../../components/chat/thread/ThreadSkeleton';
import { ThreadView } from '../../components/chat/thread/ThreadView';
import { EmptyState, Screen, ScreenContent } from '../../components/common';
import { VehiclePickerSheet } from '../../components/fleet/VehiclePickerSheet';
import { QueryFallback } from '../../components/shell/QueryFallback';
import { useSession } from '../../context/SessionContext';
import { useChat } from '../../hooks/chat/useChat';
import { useChatVehicle } from '../../hooks/chat/useChatVehicle';
import { useMessageSender } from '../../hooks/chat/useMessageSender';
import { useThread } from '../../hooks/chat/useThread';
import { type ScreenProps } from '../../navigation/types';

export function ChatScreen({ route, navigation }: ScreenProps<'Chat'>): ReactElement {
  const { t } = useTranslation();
  const {
    chatId: openedChatId,
    vehicleId: initialVehicleId = null,
    draftText = '',
    title = '',
  } = route.params ?? {};
  const [chatId] = useState(() => openedChatId ?? randomUUID());
  const { chat, status } = useChat(chatId, openedChatId === undefined);
  const isNewChat = status === 'new';

  const { vehicle, selectedVehicleId, selectVehicle } = useChatVehicle(chat, initialVehicleId);
  const [isPickingVehicle, setIsPickingVehicle] = useState(false);
  const isPro = useSession().planState === 'pro';
  const openVehiclePicker = useCallback(() => setIsPickingVehicle(true), []);
  const pickVehicle = isPro ? openVehiclePicker : null;

  const thread = useThread(chatId);
  const sender = useMessageSender({
    chatId,
    isNewChat,
    vehicleId: isNewChat && isPro ? selectedVehicleId : null,
    messages: thread.data,
  });
  const draftKey = isNewChat ? `new/${initialVehicleId}/${draftText.slice(0, 80)}` : chatId;

  function renderContent(): ReactElement {
    if (status === 'deleted') {
      return (
        <EmptyState
          icon="trash-outline"
          tone="neutral"
          title={t('chat.thread.deletedTitle')}
          message={t('chat.thread.deletedMessage')}
          action={{ label: t('ui.back'), onPress: navigation.goBack }}
        />
      );
    }
    if (thread.data?.length || sender.pendingQuestion) {
      return <ThreadView thread={thread} messages={thread.data ?? []} sender={sender} />;
    }
    if (isNewChat) return <ChatIntro vehicle={vehicle} onPickVehicle={pickVehicle} />;
    return (
      <ScreenContent>
        <QueryFallback result={thread} skeleton={<ThreadSkeleton />} />
      </ScreenContent>
    );
  }

  return (
    <Screen
      scrollable={false}
      header={
        <ChatHeader
          title={chat?.title ?? (isNewChat ? t('chat.newDiagnosis') : title)}
          chat={chat}
          vehicle={vehicle}
          onPickVehicle={pickVehicle}
        />
      }
      footer={
        status !== 'deleted' && (
          <Composer
            key={draftKey}
            draftKey={draftKey}
            initialText={isNewChat ? draftText : ''}
            sender={sender}
            onStop={thread.stopAnswer}
          />
        )
      }
    >
      {renderContent()}
      <VehiclePickerSheet
        hasNoneOption
        visible={isPickingVehicle}
        selectedVehicleId={vehicle?.id ?? null}
        onSelect={selectVehicle}
        onClose={() => setIsPickingVehicle(false)}
      />
    </Screen>
  );
}
