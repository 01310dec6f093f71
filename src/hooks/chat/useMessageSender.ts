import { type AttachmentSummary, type Message } from '@rigwright/domain';
import { randomUUID } from 'expo-crypto';
import { useLayoutEffect, useMemo, useState } from 'react';

import { useSession } from '../../context/SessionContext';
import { deliverMessage } from '../../services/chat/messageService';
import { useStableCallback } from '../common/useStableCallback';

export interface OutgoingMessage {
  text: string;
  uploadAttachments?: () => Promise<AttachmentSummary[]>;
  /** Called once, when the server is known to have the message; also after the screen has closed. */
  onDelivered?: () => void;
}

export interface PendingQuestion {
  id: string;
  text: string;
}

export interface MessageSender {
  /** The message to show at the end of the thread until the thread itself has it. */
  pendingQuestion: PendingQuestion | null;
  isSending: boolean;
  error: unknown;
  send: (message: OutgoingMessage) => void;
}

interface SenderOptions {
  chatId: string;
  isNewChat: boolean;
  vehicleId: string | null;
  messages: Message[] | undefined;
}

interface Delivery extends PendingQuestion {
  status: 'sending' | 'delivered' | 'inThread' | 'failed';
  error: unknown;
  notifyDelivered: () => void;
}

function createOneTimeCallback(callback: (() => void) | undefined): () => void {
  let isCalled = false;
  return () => {
    if (!isCalled) callback?.();
    isCalled = true;
  };
}

export function useMessageSender({ chatId, isNewChat, vehicleId, messages }: SenderOptions): MessageSender {
  const { scope } = useSession();
  const [delivery, setDelivery] = useState<Delivery | null>(null);

  // The thread also reveals a message that arrived although its request failed.
  if (delivery && delivery.status !== 'inThread' && messages?.some(({ id }) => id === delivery.id)) {
    setDelivery({ ...delivery, status: 'inThread', error: null });
  }
  useLayoutEffect(() => {
    if (delivery?.status === 'inThread') delivery.notifyDelivered();
  }, [delivery]);

  async function send({ text, uploadAttachments, onDelivered }: OutgoingMessage): Promise<void> {
    // The same id makes a repeat harmless if the failed request did reach the server.
    const id = delivery?.status === 'failed' && delivery.text === text ? delivery.id : randomUUID();
    const notifyDelivered = createOneTimeCallback(onDelivered);
    const endSending = (status: Delivery['status'], error: unknown): void =>
      setDelivery((current) =>
        current?.id === id && current.status === 'sending' ? { ...current, status, error } : current,
      );

    setDelivery({ id, text, status: 'sending', error: null, notifyDelivered });
    try {
      const attachmentIds = ((await uploadAttachments?.()) ?? []).map((attachment) => attachment.id);
      await deliverMessage(scope, { chatId, isNewChat, vehicleId, messageId: id, text, attachmentIds });
      notifyDelivered();
      endSending('delivered', null);
    } catch (error) {
      endSending('failed', error);
    }
  }

  const stableSend = useStableCallback((message: OutgoingMessage) => void send(message));
  return useMemo(
    () => ({
      pendingQuestion: delivery?.status === 'sending' || delivery?.status === 'delivered' ? delivery : null,
      isSending: delivery?.status === 'sending',
      error: delivery?.error ?? null,
      send: stableSend,
    }),
    [delivery, stableSend],
  );
}
