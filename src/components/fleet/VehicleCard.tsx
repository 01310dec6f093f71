import { useNavigation } from '@react-navigation/native';
import { formatReading, getVehicleName, type PlanWithStatus, type Vehicle } from '@rigwright/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../hooks/common/useLanguage';
import { spacing } from '../../theme';
import { AppText, Badge, Card, IconAvatar } from '../common';
import { PlanProgress } from './PlanProgress';
import { VEHICLE_STATUS_TONES } from './tones';

interface VehicleCardProps {
  vehicle: Vehicle;
  nextService: PlanWithStatus | undefined;
}

/** Below this, the status badge moves to its own line. */
const MIN_TITLE_WIDTH = 96;

export const VehicleCard = memo(function VehicleCard({
  vehicle,
  nextService,
}: VehicleCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { id, status, plate, customerName, lastReading, readingUnit } = vehicle;
  const readingText =
    lastReading === null || readingUnit === null ? null : formatReading(lastReading, readingUnit, language);

  return (
    <Card onPress={() => navigation.navigate('Vehicle', { vehicleId: id })} style={styles.card}>
      <View style={styles.row}>
        <IconAvatar icon={vehicle.category} tone={status === 'retired' ? 'neutral' : 'primary'} />
        <View style={styles.identity}>
          <View style={styles.titleRow}>
            <AppText variant="cardTitle" numberOfLines={2} style={styles.title}>
              {getVehicleName(vehicle)}
            </AppText>
            <Badge tone={VEHICLE_STATUS_TONES[status]} label={t(`fleet.status.${status}`)} />
          </View>
          <View style={styles.details}>
            {plate !== null && <Badge variant="plate" label={plate} />}
            {readingText !== null && (
              <AppText variant="secondary" color="textSecondary">
                {readingText}
              </AppText>
            )}
            {customerName !== null && (
              <AppText variant="secondary" color="textSecondary" numberOfLines={1} style={styles.customer}>
                {customerName}
              </AppText>
            )}
          </View>
        </View>
      </View>
      {nextService && <PlanProgress {...nextService} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  identity: { flex: 1, gap: spacing.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  title: { flexGrow: 1, flexBasis: MIN_TITLE_WIDTH },
  customer: { flexShrink: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
});
