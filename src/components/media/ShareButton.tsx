import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { type LocalFile } from '../../adapters/device/deviceFiles';
import { useFileAction } from '../../hooks/media/useFileAction';
import { IconButton } from '../common';

interface ShareButtonProps {
  /** The button is disabled while this is `null`. */
  file: LocalFile | null;
  variant?: 'plain' | 'onGradient';
}

export function ShareButton({ file, variant }: ShareButtonProps): ReactElement {
  const { t } = useTranslation();
  const share = useFileAction('shareFile');

  return (
    <IconButton
      icon={Platform.OS === 'android' ? 'share-social-outline' : 'share-outline'}
      variant={variant}
      accessibilityLabel={t('media.share')}
      disabled={file === null}
      isLoading={share.isPending}
      onPress={() => file && share.run(file)}
    />
  );
}
