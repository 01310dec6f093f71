import { useNavigation } from '@react-navigation/native';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMembers } from '../../hooks/account/useMembers';
import { HeaderTile } from '../common';

export function TeamTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const memberCount = useMembers().data?.filter(({ status }) => status === 'active').length;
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
