import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAttachmentDetails } from '../../hooks/media/useAttachmentDetails';
import { type UploadControls } from '../../hooks/media/useUpload';
import { spacing } from '../../theme';
import { Card, IconButton, ProgressBar } from '../common';
import { ErrorBanner } from '../shell/ErrorBanner';
import { PdfLabel } from './PdfLabel';

/** The card of a PDF upload from `useUpload`. Renders nothing while there is none. */
export function UploadProgress({
  upload,
  retry,
  cancel,
}: Omit<UploadControls, 'start'>): ReactElement | null {
  const { t } = useTranslation();
  const sizeText = useAttachmentDetails({ sizeBytes: upload?.file.sizeBytes ?? 0 });
  if (upload === null) return null;

  const { file, progress, error } = upload;
  // Once every chunk has arrived, the server completes the upload whatever the client does.
  const isBeingIndexed = progress === 1 && !error;
  const progressText = isBeingIndexed ? t('media.upload.reading') : sizeText;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <PdfLabel
          name={file.name}
          detail={error ? t('media.upload.failed') : progressText}
          tone={error ? 'danger' : undefined}
        />
        <IconButton
          icon="close"
          color="textSecondary"
          accessibilityLabel={t('ui.cancel')}
          isLoading={isBeingIndexed}
          onPress={cancel}
        />
      </View>
      {error ? (
        <ErrorBanner error={error} action={{ label: t('media.upload.retry'), onPress: retry }} />
      ) : (
        <ProgressBar
          progress={progress}
          accessibilityLabel={t('media.upload.uploading', { name: file.name })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
});
