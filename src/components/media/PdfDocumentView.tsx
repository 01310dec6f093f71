import { formatNumber, type AttachmentSummary } from '@rigwright/domain';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDependencies } from '../../context/DependenciesContext';
import { useLanguage } from '../../hooks/common/useLanguage';
import { type AttachmentFile } from '../../hooks/media/useAttachmentFile';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { AppText, ErrorState } from '../common';
import { CenteredContent } from './CenteredContent';
import { DownloadFallback } from './DownloadFallback';

interface PdfDocumentViewProps {
  attachment: AttachmentSummary;
  /** From `useAttachmentFile(attachment)`. */
  attachmentFile: AttachmentFile;
  pageNumber?: number;
  /** Keeps the page indicator above the bottom safe area, in a screen without a footer. */
  bottomInset?: number;
}

/** Fills its parent with the pages of a PDF, or with its download, offline or error state. */
export function PdfDocumentView({
  attachment,
  attachmentFile,
  pageNumber = 1,
  bottomInset = 0,
}: PdfDocumentViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const { PdfViewer } = useDependencies();
  const [position, setPosition] = useState<{ pageNumber: number; pageCount: number } | null>(null);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const updatePosition = useCallback(
    (currentPageNumber: number, pageCount: number) =>
      setPosition({ pageNumber: currentPageNumber, pageCount }),
    [],
  );
  const { uri } = attachmentFile;

  if (uri === null) return <DownloadFallback attachment={attachment} attachmentFile={attachmentFile} />;
  if (uri === failedUri) {
    return (
      <CenteredContent>
        <ErrorState
          icon="document-lock"
          title={t('media.viewer.failedTitle')}
          nextStep={t('media.viewer.failedNextStep')}
        />
      </CenteredContent>
    );
  }

  return (
    <View style={styles.container}>
      <PdfViewer
        key={`${uri}#${pageNumber}`}
        uri={uri}
        initialPageNumber={pageNumber}
        onPageChange={updatePosition}
        onError={() => setFailedUri(uri)}
      />
      {position && (
        <View style={[styles.indicator, { bottom: bottomInset + spacing.md }]}>
          <AppText variant="captionStrong" color="onInverseSurface">
            {t('media.pagePosition', {
              pageNumber: formatNumber(position.pageNumber, language),
              pageCount: formatNumber(position.pageCount, language),
            })}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, borderTopWidth: sizes.border, borderTopColor: colors.border },
  indicator: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.inverseSurface,
    pointerEvents: 'none',
  },
}));
