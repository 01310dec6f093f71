import { useNavigation } from '@react-navigation/native';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

interface BackButtonProps {
  variant?: 'plain' | 'onGradient';
}

export function BackButton({ variant }: BackButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon="chevron-back"
      variant={variant}
      accessibilityLabel={t('ui.back')}
      onPress={() => navigation.goBack()}
    />
  );
}
