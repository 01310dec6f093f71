import { useNavigation } from '@react-navigation/native';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext';
import { Banner } from '../common';

/** Renders nothing unless Pro has expired. */
export function ReadOnlyBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { planState, isOwner } = useSession();
  if (planState !== 'expired') return null;

  return (
    <Banner
      tone="caution"
      icon="lock-closed"
      title={t('fleet.readOnly.title')}
      text={t(isOwner ? 'fleet.readOnly.owner' : 'fleet.readOnly.mechanic')}
      action={
        isOwner
          ? { label: t('fleet.readOnly.action'), onPress: () => navigation.navigate('Plan') }
          : undefined
      }
    />
  );
}
