import { hasUnreadableText } from '@rigwright/domain';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useIsOnline } from '../../context/ConnectivityContext';
import { type ComposerAttachmentControls } from '../../hooks/media/useComposerAttachments';
import { radii, sizes, spacing } from '../../theme';
import { Skeleton } from '../common';
import { ErrorBanner } from '../shell/ErrorBanner';
import { DraftAttachmentTile } from './DraftAttachmentTile';
import { UnreadableTextBanner } from './UnreadableTextBanner';

interface ComposerAttachmentsProps {
  attachments: ComposerAttachmentControls;
  /** Set while the composer itself shows why a send failed. */
  isErrorHidden?: boolean;
}

/** The strip of a draft's attachments, below the first upload error or else the first unreadable PDF. */
export function ComposerAttachments({
  attachments: { items, photoPicker, pdfPicker, remove, retry },
  isErrorHidden = false,
}: ComposerAttachmentsProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  // Above a small phone's keyboard there is no room for the notice. The tile still shows the problem.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const scrollViewRef = useRef<ScrollView>(null);
  const isPreparing = photoPicker.isPreparing || pdfPicker.isPreparing;
  if (items.length === 0 && !isPreparing) return null;

  const uploads = items.map(({ upload }) => upload);
  const failedUpload = uploads.find((upload) => upload.status === 'failed');
  const unreadableAttachment = uploads
    .flatMap((upload) => (upload.status === 'uploaded' ? [upload.attachment] : []))
    .find(hasUnreadableText);

  return (
    <>
      {failedUpload && isOnline && !isErrorHidden && (
        <ErrorBanner error={failedUpload.error} action={{ label: t('media.upload.retry'), onPress: retry }} />
      )}
      {!failedUpload && !isKeyboardVisible && unreadableAttachment && (
        <UnreadableTextBanner attachment={unreadableAttachment} />
      )}
      <ScrollView
        ref={scrollViewRef}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
        style={styles.strip}
        contentContainerStyle={styles.tiles}
      >
        {items.map((item) => (
          <DraftAttachmentTile key={item.id} item={item} onRemove={() => remove(item.id)} />
        ))}
        {isPreparing && <Skeleton width={sizes.thumbnail} height={sizes.thumbnail} radius={radii.input} />}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -spacing.screen },
  tiles: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.screen },
});
