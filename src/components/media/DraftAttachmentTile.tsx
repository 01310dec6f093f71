import { hasUnreadableText, PDF_MIME } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../context/ConnectivityContext';
import { useAttachmentDetails } from '../../hooks/media/useAttachmentDetails';
import { type DraftAttachment } from '../../hooks/media/useComposerAttachments';
import { createThemedStyles, radii, sizes, spacing, useTheme, type Tone } from '../../theme';
import { Icon, IconButton, ProgressBar, Touchable } from '../common';
import { PdfLabel } from './PdfLabel';
import { PhotoThumbnail } from './PhotoThumbnail';

interface TileProps {
  item: DraftAttachment;
  onRemove: () => void;
}

const PDF_TILE_WIDTH = 248;

function PhotoTile({ item: { file, upload }, onRemove }: TileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const isOnline = useIsOnline();

  function renderStatus(): ReactElement {
    if (!isOnline || upload.status === 'failed') {
      const icon = isOnline ? 'alert-circle' : 'cloud-offline';
      return <Icon name={icon} size={sizes.iconLarge} color="onMediaBackground" />;
    }
    return <ActivityIndicator aria-hidden color={colors.onMediaBackground} />;
  }

  return (
    <View>
      <PhotoThumbnail file={file} />
      {upload.status !== 'uploaded' && (
        <View
          accessible
          aria-label={
            !isOnline || upload.status === 'failed'
              ? t('media.upload.failed')
              : t('media.upload.uploading', { name: t('media.photo') })
          }
          style={[StyleSheet.absoluteFill, styles.photoStatus]}
        >
          {renderStatus()}
        </View>
      )}
      <Touchable aria-label={t('media.removePhoto')} onPress={onRemove} style={styles.removeButton}>
        <View style={styles.removeBadge}>
          <Icon name="close" size={sizes.iconSmall} color="onInverseSurface" />
        </View>
      </Touchable>
    </View>
  );
}

function PdfTile({ item: { file, upload }, onRemove }: TileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const details = useAttachmentDetails(upload.status === 'uploaded' ? upload.attachment : file);

  function describeUpload(): { detail: string; tone?: Tone } {
    if (upload.status === 'uploaded') {
      return hasUnreadableText(upload.attachment)
        ? { detail: t('media.unreadable.label'), tone: 'warning' }
        : { detail: details };
    }
    if (!isOnline) return { detail: t('media.upload.offline') };
    if (upload.status === 'failed') return { detail: t('media.upload.failed'), tone: 'danger' };
    if (upload.status === 'waiting') return { detail: t('media.upload.waiting') };
    return { detail: upload.progress < 1 ? details : t('media.upload.reading') };
  }

  return (
    <View style={styles.pdfTile}>
      <PdfLabel name={file.name} {...describeUpload()}>
        {upload.status === 'uploading' && (
          <ProgressBar
            progress={upload.progress}
            accessibilityLabel={t('media.upload.uploading', { name: file.name })}
            style={styles.progressBar}
          />
        )}
      </PdfLabel>
      <IconButton
        icon="close"
        color="textSecondary"
        accessibilityLabel={t('media.removeFile', { name: file.name })}
        onPress={onRemove}
      />
    </View>
  );
}

export function DraftAttachmentTile(props: TileProps): ReactElement {
  return props.item.file.mime === PDF_MIME ? <PdfTile {...props} /> : <PhotoTile {...props} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  photoStatus: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.scrim,
  },
  // The touch target stays inside the tile, because Android ignores touches outside a parent.
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: spacing.xxs,
  },
  removeBadge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.iconLarge,
    height: sizes.iconLarge,
    borderRadius: radii.full,
    borderWidth: sizes.borderThick,
    borderColor: colors.surface,
    backgroundColor: colors.inverseSurface,
  },
  pdfTile: {
    flexDirection: 'row',
    alignItems: 'center',
    width: PDF_TILE_WIDTH,
    minHeight: sizes.thumbnail,
    paddingLeft: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  progressBar: { height: spacing.xs, marginTop: spacing.xs, backgroundColor: colors.skeleton },
}));
