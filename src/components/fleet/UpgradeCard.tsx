import { useNavigation } from '@react-navigation/native';
import { VEHICLE_CATEGORIES } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSession } from '../../context/SessionContext';
import { sizes, spacing } from '../../theme';
import { AppText, Banner, Button, Card, Gradient, IconAvatar, ListRow, VehicleIcon } from '../common';

const BENEFITS = [
  { name: 'vehicles', icon: 'time' },
  { name: 'answers', icon: 'chatbubble-ellipses' },
  { name: 'reminders', icon: 'notifications' },
  { name: 'reports', icon: 'document-text' },
] as const;

/** What a Free company sees in place of a Pro feature. `title` replaces the headline. */
export function UpgradeCard({ title }: { title?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOwner } = useSession();

  return (
    <Card padded={false}>
      <Gradient style={styles.header}>
        <View style={styles.icons}>
          {VEHICLE_CATEGORIES.map((category) => (
            <VehicleIcon key={category} category={category} size={sizes.iconExtraLarge} color="onGradient" />
          ))}
        </View>
        <AppText role="heading" variant="headline" color="onGradient">
          {title ?? t('fleet.upgrade.title')}
        </AppText>
      </Gradient>
      <View style={styles.body}>
        <View>
          {BENEFITS.map(({ name, icon }) => (
            <ListRow
              key={name}
              title={t(`fleet.upgrade.${name}.title`)}
              subtitle={t(`fleet.upgrade.${name}.text`)}
              leading={<IconAvatar icon={icon} size={sizes.avatarSmall} />}
            />
          ))}
        </View>
        {isOwner ? (
          <Button label={t('fleet.upgrade.action')} onPress={() => navigation.navigate('Plan')} />
        ) : (
          <Banner tone="primary" text={t('fleet.upgrade.askOwner')} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, padding: spacing.xl },
  icons: { flexDirection: 'row', gap: spacing.md },
  body: { gap: spacing.sm, padding: spacing.card, paddingTop: spacing.sm },
});
