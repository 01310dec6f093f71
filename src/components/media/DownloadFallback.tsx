import { hasErrorCode, type AttachmentSummary } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../context/ConnectivityContext';
import { useErrors } from '../../context/ErrorContext';
import { useAttachmentDetails } from '../../hooks/media/useAttachmentDetails';
import { type AttachmentFile } from '../../hooks/media/useAttachmentFile';
import { sizes } from '../../theme';
import { EmptyState, ErrorState, ProgressBar } from '../common';
import { CenteredContent } from './CenteredContent';

interface DownloadFallbackProps {
  attachment: AttachmentSummary;
  attachmentFile: AttachmentFile;
}

/** The progress, offline or error state of a viewer whose file is not on the device. */
export function DownloadFallback({ attachment, attachmentFile }: DownloadFallbackProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { describeError } = useErrors();
  const details = useAttachmentDetails(attachment);
  const { progress, error, retry } = attachmentFile;

  function renderState(): ReactElement {
    if (error === null) {
      const title = t('media.viewer.downloading');
      return (
        <EmptyState
          icon={attachment.kind === 'photo' ? 'image' : 'document-text'}
          title={title}
          message={details}
        >
          <ProgressBar progress={progress} accessibilityLabel={title} style={styles.progressBar} />
        </EmptyState>
      );
    }
    if (!isOnline) {
      return (
        <EmptyState
          icon="cloud-offline"
          tone="neutral"
          title={t('media.viewer.offlineTitle')}
          message={t('media.viewer.offlineMessage')}
        />
      );
    }
    return (
      <ErrorState {...describeError(error)} onRetry={hasErrorCode(error, 'not-found') ? undefined : retry} />
    );
  }

  return <CenteredContent>{renderState()}</CenteredContent>;
}

const styles = StyleSheet.create({ progressBar: { width: '70%', maxWidth: sizes.messageWidth } });
