import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { type LocalFile } from '../../adapters/device/deviceFiles';
import { useShareFile } from '../../hooks/media/useShareFile';
import { IconButton } from '../common';

interface ShareButtonProps {
  /** The button is disabled while this is `null`. */
  file: LocalFile | null;
  variant?: 'plain' | 'onGradient';
}

export function ShareButton({ file, variant }: ShareButtonProps): ReactElement {
  const { t } = useTranslation();
  const { shareFile, isSharing } = useShareFile();

  return (
    <IconButton
      icon={Platform.OS === 'android' ? 'share-social-outline' : 'share-outline'}
      variant={variant}
      accessibilityLabel={t('media.share')}
      disabled={file === null}
      isLoading={isSharing}
      onPress={() => file && shareFile(file)}
    />
  );
}
