import { useNavigation } from '@react-navigation/native';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSession } from '../../context/SessionContext';
import { spacing } from '../../theme';
import { AppText, Avatar, GradientHeader, HeaderTileRow, Touchable } from '../common';
import { VehiclesTile } from '../fleet/VehiclesTile';
import { ServiceTile } from '../serviceJob/ServiceTile';
import { TeamTile } from '../team/TeamTile';

export function ChatsHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { company, member, isOwner } = useSession();

  return (
    <GradientHeader>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <AppText color="onGradient" numberOfLines={1}>
            {company.name}
          </AppText>
          <AppText role="heading" variant="title" color="onGradient">
            {t('chat.list.title')}
          </AppText>
        </View>
        <Touchable aria-label={t('chat.list.openSettings')} onPress={() => navigation.navigate('Settings')}>
          <Avatar name={member.displayName} tone="onGradient" />
        </Touchable>
      </View>
      <HeaderTileRow>
        <VehiclesTile />
        <ServiceTile />
        {isOwner && <TeamTile />}
      </HeaderTileRow>
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
