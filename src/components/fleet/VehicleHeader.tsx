import { useNavigation } from '@react-navigation/native';
import { formatReading, getVehicleName, type Vehicle } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../hooks/common/useLanguage';
import { type PagedLiveQueryResult } from '../../hooks/common/usePagedLiveQuery';
import { useCanEditFleet } from '../../hooks/fleet/useCanEditFleet';
import { useDefects, useRecalls } from '../../hooks/fleet/useVehicleLists';
import { sizes, spacing } from '../../theme';
import { AppText, Badge, GradientHeader, HeaderTile, HeaderTileRow, IconAvatar, IconButton } from '../common';
import { VEHICLE_STATUS_TONES } from './tones';
import { type VehicleSheetName } from './VehicleSheets';

interface VehicleHeaderProps {
  vehicle: Vehicle;
  onOpenSheet: (name: VehicleSheetName) => void;
}

const UNKNOWN_COUNT = '–';

function formatCount({ data, hasMore }: PagedLiveQueryResult<unknown>): string {
  return data === undefined ? UNKNOWN_COUNT : `${data.length}${hasMore ? '+' : ''}`;
}

export function VehicleHeader({ vehicle, onOpenSheet }: VehicleHeaderProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const canEdit = useCanEditFleet();
  const { id: vehicleId, plate, year, status, lastReading, readingUnit } = vehicle;
  const recalls = useRecalls(vehicleId, 'open');
  const defects = useDefects(vehicleId, 'open');
  const statusText = t(`fleet.status.${status}`);
  // "0" would claim that the vehicle has no recalls, which nothing here can know.
  const hasNoRecordedRecall = recalls.data?.length === 0;

  return (
    <GradientHeader
      hasBackButton
      trailing={
        <>
          <IconButton
            variant="onGradient"
            icon="create-outline"
            accessibilityLabel={t('fleet.form.editTitle')}
            disabled={!canEdit}
            onPress={() => navigation.navigate('VehicleForm', { vehicleId })}
          />
          <IconButton
            variant="onGradient"
            icon="ellipsis-horizontal"
            accessibilityLabel={t('fleet.moreActions')}
            onPress={() => onOpenSheet('menu')}
          />
        </>
      }
    >
      <View style={styles.identity}>
        <IconAvatar icon={vehicle.category} tone="onGradient" size={sizes.avatarLarge} />
        <View style={styles.text}>
          <AppText role="heading" variant="headline" color="onGradient">
            {getVehicleName(vehicle)}
          </AppText>
          <View style={styles.badges}>
            {plate !== null && <Badge variant="plateOnGradient" label={plate} />}
            {year !== null && (
              <AppText variant="secondary" color="onGradient">
                {year}
              </AppText>
            )}
            <Badge
              tone={VEHICLE_STATUS_TONES[status]}
              label={statusText}
              accessibilityLabel={t('fleet.vehicle.statusLabel', { status: statusText })}
              onPress={canEdit ? () => onOpenSheet('status') : undefined}
              style={canEdit && styles.statusButton}
            />
          </View>
        </View>
      </View>
      <HeaderTileRow>
        {lastReading !== null && readingUnit !== null && (
          <HeaderTile
            label={t('fleet.vehicle.reading')}
            value={formatReading(lastReading, readingUnit, language)}
            onPress={() =>
              canEdit ? onOpenSheet('updateReading') : navigation.navigate('ReadingLog', { vehicleId })
            }
          />
        )}
        <HeaderTile
          label={t('fleet.recall.title')}
          value={hasNoRecordedRecall ? UNKNOWN_COUNT : formatCount(recalls)}
          accessibilityLabel={hasNoRecordedRecall ? t('fleet.recall.noneRecorded') : undefined}
          onPress={() => navigation.navigate('Recalls', { vehicleId })}
        />
        <HeaderTile
          label={t('fleet.defect.title')}
          value={formatCount(defects)}
          onPress={() => navigation.navigate('Defects', { vehicleId })}
        />
      </HeaderTileRow>
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  // The touch target extends beyond the row instead of making it taller.
  statusButton: { marginVertical: (sizes.badge - sizes.touchTarget) / 2 },
});
