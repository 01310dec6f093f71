import { getAssessedSeverity, isFinalState, type Message } from '@rigwright/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../common';

/** Announces `lastMessage` if it is an answer that was completed while the thread was open. */
export function useAnswerAnnouncement(lastMessage: Message | undefined): void {
  const { t } = useTranslation();
  const [streamedId, setStreamedId] = useState<string | null>(null);
  if (lastMessage && !isFinalState(lastMessage.state) && lastMessage.id !== streamedId)
    setStreamedId(lastMessage.id);

  const isCompleted =
    lastMessage?.role === 'assistant' && lastMessage.state === 'complete' && lastMessage.id === streamedId;
  useAnnouncement(
    isCompleted
      ? t('chat.answer.announcement', {
          severity: t(`ui.severity.${getAssessedSeverity(lastMessage) ?? 'notAssessed'}.label`),
          summary: lastMessage.cause ?? lastMessage.text,
        })
      : undefined,
  );
}
