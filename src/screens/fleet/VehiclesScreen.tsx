import { AppError, MAX_VEHICLE_COUNT } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, EmptyState, FloatingButton, Screen, ScreenHeader } from '../../components/common';
import { ReadOnlyBanner } from '../../components/fleet/ReadOnlyBanner';
import { UpgradeCard } from '../../components/fleet/UpgradeCard';
import { VehicleList } from '../../components/fleet/VehicleList';
import { OfflineBanner } from '../../components/shell/OfflineBanner';
import { QueryFallback } from '../../components/shell/QueryFallback';
import { useErrors } from '../../context/ErrorContext';
import { useSession } from '../../context/SessionContext';
import { useCanEditFleet } from '../../hooks/fleet/useCanEditFleet';
import { useVehicles } from '../../hooks/fleet/useVehicles';
import { type ScreenProps } from '../../navigation/types';

export function VehiclesScreen({ navigation }: ScreenProps<'Vehicles'>): ReactElement {
  const { t } = useTranslation();
  const { planState } = useSession();
  const { showError } = useErrors();
  const canEdit = useCanEditFleet();
  const result = useVehicles();
  const vehicles = result.data;

  if (planState === 'free' || vehicles === undefined) {
    return (
      <Screen header={<ScreenHeader variant="large" title={t('fleet.title')} />}>
        {planState === 'free' ? <UpgradeCard /> : <QueryFallback result={result} />}
      </Screen>
    );
  }

  const limit = MAX_VEHICLE_COUNT;
  const isFull = vehicles.length >= limit;

  function addVehicle(): void {
    if (isFull) showError(new AppError('vehicle-limit', `the company has ${limit} vehicles`, { limit }));
    else navigation.navigate('VehicleForm');
  }

  const header = (
    <ScreenHeader
      variant="large"
      title={t('fleet.title')}
      titleAccessory={
        <Badge
          tone={isFull ? 'warning' : 'primary'}
          label={`${vehicles.length}/${limit}`}
          accessibilityLabel={t('fleet.list.count', { used: vehicles.length, limit })}
        />
      }
    />
  );
  const banners = (
    <>
      <ReadOnlyBanner />
      <OfflineBanner text={t('fleet.offline')} />
    </>
  );

  if (vehicles.length === 0) {
    return (
      <Screen header={header}>
        {banners}
        <EmptyState
          icon="truck"
          title={t('fleet.list.emptyTitle')}
          message={t('fleet.list.emptyMessage')}
          action={{ label: t('fleet.list.add'), icon: 'add', disabled: !canEdit, onPress: addVehicle }}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} scrollable={false}>
      <VehicleList vehicles={vehicles} banners={banners} />
      {canEdit && <FloatingButton accessibilityLabel={t('fleet.list.add')} onPress={addVehicle} />}
    </Screen>
  );
}
