import { useNavigation } from '@react-navigation/native';
import { type AttachmentSummary, hasUnreadableText } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAttachmentDetails } from '../../hooks/media/useAttachmentDetails';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Icon, Touchable } from '../common';
import { PdfLabel } from './PdfLabel';
import { PhotoThumbnail } from './PhotoThumbnail';

const PHOTO_HEIGHT = 170;

/** A sent attachment at the full width of its chat bubble. Pressing it opens its viewer. */
export function AttachmentPreview({ attachment }: { attachment: AttachmentSummary }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const details = useAttachmentDetails(attachment);
  if (attachment.kind === 'photo') return <PhotoThumbnail attachment={attachment} style={styles.photo} />;

  const isUnreadable = hasUnreadableText(attachment);
  return (
    <Touchable
      aria-label={t('media.openFile', { name: attachment.name })}
      onPress={() => navigation.navigate('Pdf', { attachment })}
      style={styles.pdf}
    >
      <PdfLabel
        name={attachment.name}
        detail={isUnreadable ? t('media.unreadable.label') : details}
        tone={isUnreadable ? 'warning' : undefined}
      />
      <Icon name="chevron-forward" color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  photo: { width: '100%', height: PHOTO_HEIGHT, borderRadius: radii.button },
  pdf: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
}));
