import { useNavigation } from '@react-navigation/native';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext';
import { useMembers } from '../../hooks/account/useMembers';
import { HeaderTile } from '../common';

/** Renders nothing for a mechanic. */
export function TeamTile(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOwner } = useSession();
  const memberCount = useMembers().data?.filter(({ status }) => status === 'active').length;
  if (!isOwner) return null;

  const caption = memberCount === 1 ? t('team.invite') : t('team.memberCount', { memberCount });
  return (
    <HeaderTile
      icon="people"
      title={t('team.title')}
      caption={memberCount === undefined ? undefined : caption}
      onPress={() => navigation.navigate('Team')}
    />
  );
}
