import { MAX_MESSAGE_LENGTH } from '@rigwright/domain';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useIsOnline } from '../../../context/ConnectivityContext';
import { useDraft } from '../../../hooks/chat/useDraft';
import { type MessageSender } from '../../../hooks/chat/useMessageSender';
import { useComposerAttachments } from '../../../hooks/media/useComposerAttachments';
import { Banner, IconButton } from '../../common';
import { AttachmentSourceSheet } from '../../media/AttachmentSourceSheet';
import { ComposerAttachments } from '../../media/ComposerAttachments';
import { ErrorBanner } from '../../shell/ErrorBanner';
import { OfflineBanner } from '../../shell/OfflineBanner';
import { ComposerInput } from './ComposerInput';
import { ComposerSuggestions } from './ComposerSuggestions';

interface ComposerProps {
  /** Must not change while the component is mounted. */
  draftKey: string;
  initialText: string;
  sender: MessageSender;
  /** Replaces Send with Stop. */
  onStop: (() => void) | null;
}

export const Composer = memo(function Composer({
  draftKey,
  initialText,
  sender,
  onStop,
}: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const draft = useDraft(draftKey, initialText);
  const attachments = useComposerAttachments(draftKey);
  const [isChoosingSource, setIsChoosingSource] = useState(false);

  // The draft stays stored until the server has the message, but the thread shows it meanwhile.
  const text = sender.isSending ? '' : draft.text;
  const messageText = text.trim();
  const excessLength = messageText.length - MAX_MESSAGE_LENGTH;
  const canSend = isOnline && excessLength <= 0 && (messageText !== '' || attachments.items.length > 0);

  function sendDraft(): void {
    Keyboard.dismiss();
    sender.send({
      text: messageText,
      uploadAttachments: attachments.uploadAll,
      onDelivered() {
        draft.setText('');
        attachments.clear();
      },
    });
  }

  return (
    <>
      <OfflineBanner text={t('chat.composer.offline')} />
      {isOnline && (
        <ErrorBanner
          error={sender.error ?? draft.storageError}
          action={sender.error && canSend ? { label: t('chat.answer.retry'), onPress: sendDraft } : undefined}
        />
      )}
      {excessLength > 0 ? (
        <Banner tone="danger" text={t('chat.composer.tooLong', { count: excessLength })} />
      ) : (
        <ComposerSuggestions text={text} onChangeText={draft.setText} />
      )}
      <ComposerAttachments attachments={attachments} isErrorHidden={Boolean(sender.error)} />
      <ComposerInput
        text={text}
        onChangeText={draft.setText}
        isEditable={!sender.isSending}
        onTakePhoto={attachments.photoPicker.takePhoto}
        onAttach={() => setIsChoosingSource(true)}
      >
        {onStop ? (
          <IconButton
            icon="stop"
            variant="inverse"
            accessibilityLabel={t('chat.composer.stop')}
            disabled={!isOnline}
            onPress={onStop}
          />
        ) : (
          <IconButton
            icon="arrow-up"
            variant="primary"
            accessibilityLabel={t('chat.composer.send')}
            isLoading={sender.isSending}
            disabled={!canSend}
            onPress={sendDraft}
          />
        )}
      </ComposerInput>
      <AttachmentSourceSheet
        visible={isChoosingSource}
        onClose={() => setIsChoosingSource(false)}
        photoPicker={attachments.photoPicker}
        pdfPicker={attachments.pdfPicker}
      />
    </>
  );
});
